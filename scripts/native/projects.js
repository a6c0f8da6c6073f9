import assert from 'node:assert/strict';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { inApp } from './paths.js';

const read = (path) => readFileSync(path, 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map(([, capture]) => capture);

/** What the native projects name outside themselves, and an upgrade or a rename would silently break. */
export function checkProjects() {
  for (const script of ['android/settings.gradle', 'android/build.gradle', 'android/app/build.gradle']) {
    const paths = captures(read(inApp(script)), /["'](\.\.\/[^"']+)["']/g);
    assert.notDeepEqual(paths, [], `${script} names no package`);
    for (const path of paths) assert.ok(existsSync(inApp(dirname(script), path)), `${script} names ${path}, which does not exist`);
  }

  const fonts = readdirSync(inApp('assets/fonts')).filter((file) => file.endsWith('.ttf'));
  const listed = captures(read(inApp('ios/Admissions/Info.plist')), /<string>fonts\/(.+)<\/string>/g);
  assert.deepEqual(listed.sort(), fonts.sort(), 'UIAppFonts in Info.plist differs from assets/fonts');
  return 'projects: package paths and fonts are in place';
}
