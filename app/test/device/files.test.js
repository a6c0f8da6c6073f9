import { disk } from '@dr.pogodin/react-native-fs';
import { Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { saveDownload } from '../../src/services/device/files';

const EXPORT = { url: 'https://cases.example.org/exports/leads', headers: { Authorization: 'Bearer t' }, name: 'leads.csv', type: 'text/csv' };
const sent = jest.fn();

function serverAnswers(status, body) {
  BlobUtil.config.mockImplementation(({ path }) => ({
    fetch: async (...request) => {
      sent(...request);
      disk.set(path, { size: body.length });
      return { info: () => ({ status }), readFile: async () => body };
    },
  }));
}

function onAndroid(version) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  disk.clear();
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  serverAnswers(200, 'name\nPriya');
});
afterEach(() => jest.restoreAllMocks());

test('iOS offers the share sheet, then removes its copy', async () => {
  expect(await saveDownload(EXPORT)).toBe('shared');
  expect(sent).toHaveBeenLastCalledWith('GET', EXPORT.url, EXPORT.headers);
  expect(Share.share).toHaveBeenCalledWith({ url: expect.stringMatching(/^file:\/\/\/cache\/.*\/leads\.csv$/) });
  expect(disk.size).toBe(0);
});

test('Android 10 and later save to Downloads', async () => {
  onAndroid(29);
  expect(await saveDownload(EXPORT)).toBe('saved');
  const file = { name: 'leads.csv', parentFolder: '', mimeType: 'text/csv' };
  expect(BlobUtil.MediaCollection.copyToMediaStore).toHaveBeenCalledWith(file, 'Download', expect.stringMatching(/leads\.csv$/));
  expect(disk.size).toBe(0);
});

test('older Android hands the file to another app, and a name cannot leave its folder', async () => {
  onAndroid(28);
  expect(await saveDownload({ ...EXPORT, name: '../../leads.csv' })).toBe('shared');
  const [path] = BlobUtil.android.actionViewIntent.mock.lastCall;
  expect(disk.has(path)).toBe(true);
  expect(path).not.toContain('../');
});

test.each([
  [403, '{"ok":false,"code":"forbidden","error":"You may not export."}', { code: 'forbidden', message: 'You may not export.' }],
  [502, '<html>Bad gateway</html>', { code: 'unavailable' }],
])('a %i is an error, never a saved file', async (status, body, expected) => {
  serverAnswers(status, body);
  await expect(saveDownload(EXPORT)).rejects.toMatchObject({ status, ...expected });
  expect(Share.share).not.toHaveBeenCalled();
  expect(disk.size).toBe(0);
});
