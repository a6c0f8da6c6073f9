import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { node, run } from '../run.js';
import { inApp, inOutput, inPackages } from './paths.js';

const cli = inPackages('react-native/cli.js');

// Each platform goes through the command that its own build tool calls, so both ways of finding the config are tried.
const BUNDLERS = {
  ios: [inPackages('react-native/scripts/bundle.js'), 'bundle', '--config-cmd', `"${process.execPath}" "${cli}" config`],
  android: [cli, 'bundle'],
};

const HERMESC = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
const HERMES_MAGIC = 'c61fbc03c103191f';

const megabytes = (file) => `${(statSync(file).size / 1e6).toFixed(1)} MB`;

function hermesc(args) {
  const compiler = inPackages('hermes-compiler/hermesc', HERMESC[process.platform]);
  // For Linux the compiler is published only as a static x86-64 program.
  const needsEmulator = process.platform === 'linux' && process.arch !== 'x64';
  return needsEmulator ? run('qemu-x86_64', [compiler, ...args], { quiet: true }) : run(compiler, args, { quiet: true });
}

/** Builds the release bundle with Metro and compiles it to Hermes bytecode. */
export async function checkBundle(platform) {
  const [bundle, map, bytecode] = ['js', 'js.map', 'hbc'].map((ending) => inOutput(`${platform}.${ending}`));
  const options = { 'entry-file': 'index.js', platform, dev: 'false', minify: 'false', 'bundle-output': bundle, 'sourcemap-output': map };
  await node([...BUNDLERS[platform], ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value])], { cwd: inApp(), quiet: true });

  const sources = JSON.parse(readFileSync(map, 'utf8')).sections.flatMap((section) => section.map.sources);
  const browserOnly = sources.filter((source) => /app[/\\]src[/\\].*\.web\.js$|[/\\]react-native-web[/\\]/.test(source));
  assert.deepEqual(browserOnly, [], `The ${platform} bundle holds browser-only code`);

  await hermesc(['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);
  assert.equal(readFileSync(bytecode).toString('hex', 0, 8), HERMES_MAGIC, `${bytecode} is not Hermes bytecode`);
  return `${platform}: ${sources.length} modules, ${megabytes(bundle)} of JavaScript, ${megabytes(bytecode)} of Hermes bytecode`;
}
