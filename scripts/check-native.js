// Everything about the phone builds that can be checked without Xcode or the Android SDK.
import { mkdirSync, rmSync } from 'node:fs';
import { checkBundle } from './native/bundles.js';
import { checkLaunches } from './native/launches.js';
import { checkAutolinking, checkCodegen } from './native/linking.js';
import { applyPatches } from './native/patches.js';
import { inOutput } from './native/paths.js';
import { checkProjects } from './native/projects.js';

rmSync(inOutput(), { recursive: true, force: true });
mkdirSync(inOutput(), { recursive: true });

console.log(checkProjects());
console.log(applyPatches());
console.log(await checkAutolinking());
console.log(await checkCodegen());
for (const platform of ['ios', 'android']) {
  console.log(await checkBundle(platform));
  console.log(await checkLaunches(platform));
}
