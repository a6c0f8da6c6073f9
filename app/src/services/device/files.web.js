import { DownloadError } from './DownloadError';
import { newObjectUrl } from './temporaryFiles.web';

export { clearTemporaryFiles } from './temporaryFiles.web';

export async function saveDownload({ url, headers, name }) {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new DownloadError(response.status, await response.text());
  const { uri } = newObjectUrl(await response.blob());
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  return 'saved';
}
