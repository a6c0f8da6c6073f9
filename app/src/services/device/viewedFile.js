import { read, stat } from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import { DownloadError } from './DownloadError';
import { newTemporaryFile } from './temporaryFiles';

const PIECE_BYTES = 512 * 1024;

const aborted = () => Object.assign(new Error('Aborted'), { name: 'AbortError' });

/** Downloads a document and hands it to `onPiece` as base64, a piece at a time. No copy stays on the device. */
export async function fetchInPieces({ url, headers, signal, onProgress, onPiece }) {
  const file = await newTemporaryFile('viewed');
  try {
    if (signal.aborted) throw aborted();
    const task = BlobUtil.config({ path: file.path }).fetch('GET', url, headers);
    task.progress((received) => onProgress(Number(received)));
    signal.addEventListener('abort', () => task.cancel());
    const response = await task;
    const { status } = response.info();
    if (status !== 200) throw new DownloadError(status, await response.readFile('utf8'));

    const { size } = await stat(file.path);
    for (let position = 0; position < size; position += PIECE_BYTES) {
      const piece = await read(file.path, Math.min(PIECE_BYTES, size - position), position, 'base64');
      if (signal.aborted) throw aborted();
      onPiece(piece);
    }
  } catch (error) {
    throw signal.aborted ? aborted() : error;
  } finally {
    await file.discard();
  }
}
