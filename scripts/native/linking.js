import assert from 'node:assert/strict';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { node } from '../run.js';
import { inApp, inOutput, inPackages } from './paths.js';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));
const reactNative = (args) => node([inPackages('react-native/cli.js'), ...args], { cwd: inApp(), quiet: true });

const hasNativeCode = (name) => existsSync(inPackages(name, 'android')) && name !== 'react-native';
const nativeLibraries = Object.keys(readJson(inApp('package.json')).dependencies).filter(hasNativeCode);

/** Every library with native code is found for both platforms. */
export async function checkAutolinking() {
  const { project, dependencies } = JSON.parse(await reactNative(['config']));
  assert.equal(project.android?.applicationId, 'org.admissions.app');
  assert.equal(project.ios?.xcodeProject.name, 'Admissions.xcodeproj');
  assert.deepEqual(Object.keys(dependencies).sort(), nativeLibraries.toSorted());
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    assert.ok(platforms.ios?.podspecPath, `${name} is not linked on iOS`);
    assert.ok(platforms.android?.packageInstance, `${name} is not linked on Android`);
  }
  return `autolinking: ${nativeLibraries.length} libraries on both platforms`;
}

/** Every library that declares a native interface gets its generated sources on both platforms. */
export async function checkCodegen() {
  const specs = nativeLibraries.map((name) => readJson(inPackages(name, 'package.json')).codegenConfig?.name).filter(Boolean);
  for (const platform of ['ios', 'android']) {
    const folder = inOutput('codegen', platform);
    await reactNative(['codegen', '--platform', platform, '--outputPath', folder]);
    const generated = readdirSync(folder, { recursive: true }).map((path) => basename(path, '.h'));
    const missing = specs.filter((spec) => !generated.includes(spec));
    assert.deepEqual(missing, [], `Codegen wrote nothing for these on ${platform}`);
  }
  return `codegen: ${specs.length} interfaces on both platforms`;
}
