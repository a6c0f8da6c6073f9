import { disk } from '@dr.pogodin/react-native-fs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import BlobUtil from 'react-native-blob-util';
import { postMessage } from 'react-native-webview';
import { DocumentViewer } from '../../src/scenes/Documents/viewer/DocumentViewer';
import { renderScreen } from '../support/renderScreen';

// The phone's side of the viewer. The page itself is the one that the browser tests drive.

jest.mock('../../src/hooks/useTransfers', () => ({
  useTransfers: () => ({ download: (path, _params, fetchFile) => fetchFile({ url: path, headers: { Authorization: 'Bearer t' } }) }),
}));

const BYTES = Buffer.from(Array.from({ length: 1_200_001 }, (_, index) => index % 251));
const DOCUMENT = { id: 'one', name: 'Passport.pdf', mime: 'application/pdf', size_bytes: BYTES.length };
const cancel = jest.fn();

/** Without a status the download never ends. */
function serverAnswers(status, bytes = BYTES) {
  BlobUtil.config.mockImplementation(({ path }) => ({
    fetch() {
      disk.set(path, { size: bytes.length, bytes });
      const task = new Promise((resolve, reject) => {
        cancel.mockImplementation(() => reject(new Error('canceled')));
        if (status) resolve({ info: () => ({ status }), readFile: async () => bytes.toString() });
      });
      return Object.assign(task, { progress() {}, cancel });
    },
  }));
}

const webView = () => screen.getByTestId('web-view');
const pageSays = (message) => act(async () => webView().props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
const sent = () => postMessage.mock.calls.map(([text]) => JSON.parse(text));

beforeEach(async () => {
  postMessage.mockClear();
  await renderScreen(() => <DocumentViewer document={DOCUMENT} />);
});

test('the page gets every byte, never the session, and no copy stays on the phone', async () => {
  serverAnswers(200);
  await pageSays({ type: 'ready' });
  const pieces = sent().filter(({ type }) => type === 'piece');
  expect(pieces.length).toBeGreaterThan(1);
  expect(Buffer.concat(pieces.map(({ base64 }) => Buffer.from(base64, 'base64'))).equals(BYTES)).toBe(true);
  expect(sent().at(-1)).toMatchObject({ type: 'open', mime: 'application/pdf' });
  expect(JSON.stringify([sent(), webView().props.source])).not.toContain('Bearer');
  expect(disk.size).toBe(0);

  await pageSays({ type: 'shown', pages: 2 });
  await fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
  expect(sent().at(-1)).toEqual({ type: 'zoom', factor: 1.5 });
});

test("a refusal is shown in the server's words, and trying again starts afresh", async () => {
  serverAnswers(404, Buffer.from(JSON.stringify({ code: 'not_available', error: 'The file is missing on the server.' })));
  await pageSays({ type: 'ready' });
  expect(screen.getByText('The file is missing on the server.')).toBeOnTheScreen();
  expect(sent()).toEqual([]);

  serverAnswers(200);
  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await pageSays({ type: 'ready' });
  expect(sent().at(-1).type).toBe('open');
});

test('leaving stops the download and removes its part', async () => {
  serverAnswers();
  await pageSays({ type: 'ready' });
  expect(disk.size).toBe(1);
  await screen.unmount();
  expect(cancel).toHaveBeenCalled();
  expect(disk.size).toBe(0);
});

test('the WebView goes nowhere else, and hands no address to another app', () => {
  const { onShouldStartLoadWithRequest: mayLoad, originWhitelist, source } = webView().props;
  expect([source.baseUrl, 'https://example.org/', 'tel:123'].map((url) => mayLoad({ url }))).toEqual([true, false, false]);
  expect(originWhitelist).toEqual(['*']);
});

test('a page that never starts is reported', async () => {
  await act(async () => jest.advanceTimersByTime(20_000));
  expect(screen.getByText(/viewer is not responding/)).toBeOnTheScreen();
});
