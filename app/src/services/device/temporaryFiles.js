import { CachesDirectoryPath, exists, mkdir, readDir, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

// Picked and downloaded files all live here, so that signing out can remove them in one step.
const ROOT = `${CachesDirectoryPath}/temporary-files`;
const PICKER_PREFIX = 'rn_image_picker_lib_temp_';
let foldersMade = 0;

const remove = async (path) => {
  if (await exists(path)) await unlink(path);
};

/** An unused path that ends in `name`, and a function that removes what was written there. */
export async function newTemporaryFile(name) {
  foldersMade += 1;
  const folder = `${ROOT}/${Date.now()}-${foldersMade}`;
  await mkdir(folder);
  const path = `${folder}/${name.replace(/[/\\]|^\.+/g, '_')}`;
  return { path, uri: `file://${path.split('/').map(encodeURIComponent).join('/')}`, discard: () => remove(folder) };
}

/** On Android the photo picker leaves a second copy of each chosen photo in the cache, and never names it. */
export async function removePickerLeftovers() {
  if (Platform.OS !== 'android') return;
  const cached = await readDir(CachesDirectoryPath);
  await Promise.all(cached.filter(({ name }) => name.startsWith(PICKER_PREFIX)).map(({ path }) => remove(path)));
}

export const clearTemporaryFiles = () => Promise.all([remove(ROOT), removePickerLeftovers()]);
