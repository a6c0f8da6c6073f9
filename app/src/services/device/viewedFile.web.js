import { DownloadError } from './DownloadError';

function asBase64(bytes) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(new Blob([bytes]));
  });
}

export async function fetchInPieces({ url, headers, signal, onProgress, onPiece }) {
  const response = await fetch(url, { headers, signal });
  if (!response.ok) throw new DownloadError(response.status, await response.text());
  const body = response.body.getReader();
  let received = 0;
  for (let { value } = await body.read(); value; { value } = await body.read()) {
    const piece = await asBase64(value);
    signal.throwIfAborted();
    onPiece(piece);
    onProgress((received += value.length));
  }
}
