import { Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { DownloadError } from './DownloadError';
import { newTemporaryFile } from './temporaryFiles';

export { clearTemporaryFiles } from './temporaryFiles';

const ANDROID_10 = 29;

async function handOver({ path, uri, discard }, name, type) {
  if (Platform.OS === 'ios') {
    const { action } = await Share.share({ url: uri });
    await discard();
    return action === Share.sharedAction ? 'shared' : 'cancelled';
  }
  if (Platform.Version >= ANDROID_10) {
    await BlobUtil.MediaCollection.copyToMediaStore({ name, parentFolder: '', mimeType: type }, 'Download', path);
    await discard();
    return 'saved';
  }
  // Before Android 10, Downloads needs access to all storage. Another app reads our copy instead, which stays until sign-out.
  await BlobUtil.android.actionViewIntent(path, type, name);
  return 'shared';
}

/** Downloads a file and hands it to the person. Answers 'saved' (in Downloads), 'shared' or 'cancelled'. */
export async function saveDownload({ url, headers, name, type }) {
  const file = await newTemporaryFile(name);
  try {
    const response = await BlobUtil.config({ path: file.path }).fetch('GET', url, headers);
    const { status } = response.info();
    if (status !== 200) throw new DownloadError(status, await response.readFile('utf8'));
    return await handOver(file, name, type);
  } catch (error) {
    await file.discard();
    throw error;
  }
}
