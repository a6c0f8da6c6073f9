/** The device's files, as path to { size, originalFilepath, bytes }. Folders are implied. */
export const disk = new Map();

const under = (folder) => [...disk.keys()].filter((path) => path.startsWith(folder));

function fileAt(path) {
  const file = disk.get(path.replace('file://', ''));
  if (!file) throw new Error(`ENOENT: ${path}`);
  return file;
}

export const CachesDirectoryPath = '/cache';
export const pickFile = jest.fn(async () => []);
export const mkdir = async () => {};
export const exists = async (path) => under(path).length > 0;
export const readDir = async (folder) => under(folder).map((path) => ({ path, name: path.slice(folder.length + 1) }));
export const stat = async (path) => fileAt(path);
export const read = async (path, length, position, encoding) => fileAt(path).bytes.toString(encoding, position, position + length);
export const unlink = async (path) => under(path).forEach((each) => disk.delete(each));
export const copyFile = jest.fn(async (from, into) => void disk.set(into, fileAt(from)));

export async function moveFile(from, into) {
  disk.set(into, fileAt(from));
  disk.delete(from.replace('file://', ''));
}
