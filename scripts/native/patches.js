import { readFileSync, writeFileSync } from 'node:fs';
import { inPackages } from './paths.js';

const ANDROID_FILES = '@dr.pogodin/react-native-fs/android/src/main/java/com/drpogodin/reactnativefs/ReactNativeFsModule.kt';

const PATCHES = [
  {
    // The file chooser answers with a bookmark, and nothing else tells the file's name. Android's `stat` already reports the path.
    file: '@dr.pogodin/react-native-fs/ios/ReactNativeFs.mm',
    before: '@"originalFilepath": @"NOT_SUPPORTED_ON_IOS"',
    after: '@"originalFilepath": url.path',
  },
  {
    // The chooser is registered once, with the first activity. After Android has replaced that one, no choice would ever arrive.
    file: ANDROID_FILES,
    before: 'if (pickFileLauncher == null) {',
    after: 'run { // Registers the chooser for each use.',
  },
  {
    // Under one key, the answer to a chooser that was open when the app ended would be taken for the next one's, which then crashes.
    file: ANDROID_FILES,
    before: '"RNFS_pickFile",',
    after: '"RNFS_pickFile_" + System.nanoTime(),',
  },
  {
    // notifee asks React Native for a flag that no longer exists, concludes that this is the old architecture, and throws on every tap.
    file: '@notifee/react-native/android/src/main/java/io/invertase/notifee/HeadlessTask.java',
    before: 'return (result == Boolean.TRUE);\n    } catch (Exception e) {\n      return false;',
    after: 'return (result == Boolean.TRUE);\n    } catch (Exception e) {\n      return true;',
  },
];

/** Mends the libraries' native sources in node_modules, and throws if an upgrade has changed the place to mend. */
export function applyPatches() {
  for (const { file, before, after } of PATCHES) {
    const source = readFileSync(inPackages(file), 'utf8');
    if (source.includes(after)) continue;
    if (!source.includes(before)) throw new Error(`${file} has changed. Update or drop its patch in scripts/native/patches.js.`);
    writeFileSync(inPackages(file), source.replace(before, after));
  }
  return `patches: ${PATCHES.length} in place`;
}
