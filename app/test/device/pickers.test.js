import { copyFile, disk, pickFile as openFileChooser } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { clearTemporaryFiles } from '../../src/services/device/files';
import { PermissionDeniedError } from '../../src/services/device/permissions';
import { pickFile, pickPhoto, takePhoto } from '../../src/services/device/pickers';

const PDF = { types: ['application/pdf'] };
const copies = () => [...disk.keys()].filter((path) => path.startsWith('/cache/'));

function choose(source, file) {
  disk.set(source, file);
  openFileChooser.mockResolvedValueOnce([source]);
}

function photograph(launch) {
  disk.set('/tmp/1F0A.jpg', { size: 900 });
  launch.mockResolvedValueOnce({ assets: [{ uri: 'file:///tmp/1F0A.jpg', type: 'image/jpg', fileSize: 900 }] });
}

beforeEach(() => {
  disk.clear();
  launchCamera.mockClear();
  request.mockResolvedValue('granted');
});

test('a file chosen on iOS keeps its name, and its copy can be removed', async () => {
  choose('bookmark://Ym9vaw==', { size: 1200, originalFilepath: '/private/Documents/Zoë #2.PDF' });
  const picked = await pickFile(PDF);
  expect(picked).toMatchObject({ name: 'Zoë #2.PDF', size: 1200, type: 'application/pdf' });
  expect(picked.formValue).toEqual({ uri: `file://${copies()[0]}`, name: 'Zoë #2.PDF', type: 'application/pdf' });
  await picked.discard();
  expect(copies()).toEqual([]);
});

describe('on Android', () => {
  const blob = { data: { name: 'transcript.pdf' }, close: jest.fn() };
  let spies;
  beforeEach(() => {
    spies = [jest.replaceProperty(Platform, 'OS', 'android'), jest.spyOn(global, 'fetch').mockResolvedValue({ blob: async () => blob })];
  });
  afterEach(() => {
    spies[0].restore();
    spies[1].mockRestore();
  });

  test('a chosen file keeps its name', async () => {
    choose('content://media/document%3A7', { size: 1200 });
    expect(await pickFile(PDF)).toMatchObject({ name: 'transcript.pdf', size: 1200 });
    expect(blob.close).toHaveBeenCalled();
  });

  test("the photo picker's own spare copies go after a choice, and at sign-out", async () => {
    photograph(launchImageLibrary);
    disk.set('/cache/rn_image_picker_lib_temp_1.jpg', { size: 4000 });
    await (await pickPhoto()).discard();
    expect(disk.size).toBe(0);
    disk.set('/cache/rn_image_picker_lib_temp_2.jpg', { size: 4000 }).set('/cache/another-library', {});
    await clearTemporaryFiles();
    expect(copies()).toEqual(['/cache/another-library']);
  });

  test('a huge file is measured without being loaded into memory', async () => {
    choose('content://media/document%3A8', { size: 900e6 });
    expect(await pickFile(PDF)).toMatchObject({ size: 900e6 });
    expect(fetch).not.toHaveBeenCalled();
  });
});

test.each([() => pickFile(PDF), pickPhoto, takePhoto])('cancelling gives null (%#)', async (pick) => {
  expect(await pick()).toBeNull();
});

test('a file that may not be read is a denial, and any other failure is not', async () => {
  choose('bookmark://a', {});
  copyFile.mockRejectedValueOnce(Object.assign(new Error('Accès refusé'), { code: 'NSCocoaErrorDomain:257' }));
  await expect(pickFile(PDF)).rejects.toMatchObject({ name: 'PermissionDeniedError', permission: 'files' });
  choose('bookmark://a', {});
  copyFile.mockRejectedValueOnce(new Error('No space left on device'));
  await expect(pickFile(PDF)).rejects.not.toBeInstanceOf(PermissionDeniedError);
});

test.each(['denied', 'blocked'])('a camera that is %s is a denial, and is not opened', async (answer) => {
  request.mockResolvedValue(answer);
  await expect(takePhoto()).rejects.toMatchObject({ name: 'PermissionDeniedError', permission: 'camera' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test('a device with no camera says so', async () => {
  request.mockResolvedValue('unavailable');
  launchCamera.mockResolvedValueOnce({ errorCode: 'camera_unavailable' });
  await expect(takePhoto()).rejects.toMatchObject({ code: 'camera_unavailable' });
});

test('a photo gets a readable name and a true type, and never stays HEIC', async () => {
  photograph(launchImageLibrary);
  const picked = await pickPhoto();
  expect(picked).toMatchObject({ name: expect.stringMatching(/^Photo \d{4}-.*\.jpg$/), type: 'image/jpeg', size: 900 });
  expect(decodeURIComponent(picked.uri)).toBe(`file://${copies()[0]}`);
  expect(launchImageLibrary.mock.lastCall[0].quality).toBeLessThan(1);
});

test('clearing leaves no scan anywhere on the device', async () => {
  photograph(launchCamera);
  await takePhoto();
  await clearTemporaryFiles();
  expect(disk.size).toBe(0);
});
