/** An error's message can quote student data, so only its kind and its place in the code are logged. */
export function logFailure(during, error) {
  const frames = (error.stack ?? '').split('\n').filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line));
  console.error([`${during} failed: ${error.name} ${error.original?.code ?? error.code ?? ''}`.trim(), ...frames].join('\n'));
}
