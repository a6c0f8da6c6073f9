import { distance } from 'fastest-levenshtein';
import { OFTEN_MISTYPED, PHRASES } from './phrases.js';
import { keyOfWords, runsFrom } from './words.js';

export const is = (part, ...kinds) => kinds.includes(part?.kind);

const fixedMeaning = (key) => PHRASES.find(({ pattern }) => pattern.test(key))?.meaning;

function meaningOf(run, previous, { vocabulary, since }) {
  if (run.length === 1 && run[0].isContact) return { kind: 'contact' };
  const key = keyOfWords(run);
  const meanings = vocabulary(run);
  const named = meanings.length > 0 && { kind: 'named', meanings };
  // After "state", even "OR" is a name.
  if (previous?.kind === 'cue' && meanings.some(({ field, partial }) => field === previous.field && !partial)) return named;
  const start = since(key);
  if (start) return { kind: 'since', filter: { created_since: start.toISOString() } };
  const intended = run.length === 1 && OFTEN_MISTYPED.find((word) => distance(word, key) === 1);
  return fixedMeaning(key) || named || (intended && fixedMeaning(intended));
}

/** Cuts a question into parts of {kind, words}, taking at each point the longest run of words that means something. */
export function partsOf(words, readers) {
  const parts = [];
  for (let start = 0; start < words.length; start += parts.at(-1).words.length) {
    const known = runsFrom(words, start).map((run) => ({ ...meaningOf(run, parts.at(-1), readers), words: run }));
    parts.push(known.find(({ kind }) => kind) ?? { kind: 'unknown', words: [words[start]] });
  }
  return parts;
}

/** The words of each unbroken stretch of parts that pass the test. */
export function stretchesOf(parts, test) {
  const stretches = [];
  parts.forEach((part, index) => {
    if (!test(part)) return;
    if (index > 0 && test(parts[index - 1])) stretches.at(-1).push(...part.words);
    else stretches.push([...part.words]);
  });
  return stretches;
}
