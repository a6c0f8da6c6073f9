import { CachesDirectoryPath, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';

// Picked and downloaded files all live here, so that signing out can remove them in one step.
const ROOT = `${CachesDirectoryPath}/temporary-files`;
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

export const clearTemporaryFiles = () => remove(ROOT);
