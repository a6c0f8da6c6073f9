import { copyFile, moveFile, pickFile as openFileChooser, stat } from '@dr.pogodin/react-native-fs';
import dayjs from 'dayjs';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, RESULTS, request } from 'react-native-permissions';
import { PermissionDeniedError } from './PermissionDeniedError';
import { newTemporaryFile, removePickerLeftovers } from './temporaryFiles';

// A quality below 1 makes iOS turn HEIC into a real JPEG. 3,000 pixels keep an A4 page legible at about 1 MB.
const PHOTO_OPTIONS = { mediaType: 'photo', quality: 0.8, maxWidth: 3000, maxHeight: 3000, assetRepresentationMode: 'compatible' };

const TYPE_BY_EXTENSION = { pdf: 'application/pdf', jpg: 'image/jpeg', jpeg: 'image/jpeg', png: 'image/png', csv: 'text/csv' };

// Android tells a file's name only by loading it. Anything larger is past every upload limit, so its name is not worth the memory.
const LARGEST_NAMED_FILE = 64 * 1024 * 1024;
const UNNAMED = 'Document';

const extensionOf = (name) => name.split('.').pop().toLowerCase();

function describe({ uri, discard }, name, size) {
  const type = TYPE_BY_EXTENSION[extensionOf(name)] ?? 'application/octet-stream';
  return { name, size, type, uri, formValue: { uri, name, type }, discard };
}

/** The chooser answers with a content URI on Android and a bookmark on iOS, and neither spells the name. */
async function nameOfChosen(source, size) {
  // A patch in scripts/native/patches.js makes `stat` report the path behind a bookmark.
  if (Platform.OS === 'ios') return (await stat(source)).originalFilepath.split('/').pop();
  if (size > LARGEST_NAMED_FILE) return UNNAMED;
  const blob = await (await fetch(source)).blob();
  const { name } = blob.data;
  blob.close();
  return name ?? UNNAMED;
}

const isRefusal = (error) => /permission|EACCES|NSCocoaErrorDomain:?257/i.test(`${error.code} ${error.message}`);

/**
 * Every picker answers null when cancelled, and otherwise { name, size, type, uri, formValue, discard }.
 * `formValue` goes into FormData, and `discard` removes the app's copy.
 */
export async function pickFile({ types }) {
  const [source] = await openFileChooser({ mimeTypes: types });
  if (!source) return null;
  const copy = await newTemporaryFile('chosen');
  try {
    await copyFile(source, copy.path);
    const { size } = await stat(copy.path);
    return describe(copy, await nameOfChosen(source, size), size);
  } catch (error) {
    await copy.discard();
    throw isRefusal(error) ? new PermissionDeniedError('files') : error;
  }
}

async function keepPhoto({ didCancel, errorCode, errorMessage, assets }, permission) {
  if (didCancel) return null;
  if (errorCode === 'permission') throw new PermissionDeniedError(permission);
  if (errorCode) throw Object.assign(new Error(errorMessage ?? errorCode), { code: errorCode });
  const [{ uri, fileSize }] = assets;
  // The picker's own names are random ids.
  const name = `Photo ${dayjs().format('YYYY-MM-DD HH.mm.ss')}.${extensionOf(uri)}`;
  const copy = await newTemporaryFile(name);
  await moveFile(decodeURI(uri), copy.path);
  await removePickerLeftovers();
  return describe(copy, name, fileSize);
}

/** The system's photo picker needs no permission on either platform. */
export const pickPhoto = async () => keepPhoto(await launchImageLibrary(PHOTO_OPTIONS), 'files');

/** Rejects with code 'camera_unavailable' on a device that has none. */
export async function takePhoto() {
  const answer = await request(Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA);
  if (answer === RESULTS.DENIED || answer === RESULTS.BLOCKED) throw new PermissionDeniedError('camera');
  return keepPhoto(await launchCamera(PHOTO_OPTIONS), 'camera');
}
