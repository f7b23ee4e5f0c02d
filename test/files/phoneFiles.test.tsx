import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';
import { files } from '../../frontend/device/files';

// jest-expo provides an in-memory expo-file-system. The other native modules are mocked here.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => undefined) }));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const target = { url: 'http://localhost/content', headers: { Authorization: 'Bearer token' } };
const pdf = { name: '乗車券 Zürich #2.pdf', mime: 'application/pdf' };
const getLastSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall[0]);

function createPickedFile(content = '%PDF-1.4') {
  const file = new File(Paths.cache, 'picked.pdf');
  file.create({ overwrite: true });
  file.write(content);
  return file.uri;
}

beforeEach(() => jest.clearAllMocks());

test('inspect returns the size and leading bytes of a picked file', async () => {
  const { sizeBytes, head } = await files.temporary.inspect(createPickedFile());
  expect(sizeBytes).toBe(8);
  expect(Buffer.from(head).toString()).toBe('%PDF-1.4');
});

test("a stored file survives the release of the picker's copy", async () => {
  const pickedUri = createPickedFile();
  const storedUri = await files.getAccountDirectory('account-1').copyIn('a.pdf', pickedUri);
  files.temporary.release(pickedUri);
  files.temporary.releaseAll();

  expect(new File(pickedUri).exists).toBe(false);
  expect(storedUri.startsWith(Paths.document.uri)).toBe(true);
  expect(await new File(storedUri).text()).toBe('%PDF-1.4');
});

test("a stored file is listed only in its account's directory", async () => {
  const storedUri = await files
    .getAccountDirectory('account-2')
    .copyIn('a.pdf', createPickedFile());
  expect([...(await files.getAccountDirectory('account-2').list())]).toEqual([
    ['a.pdf', storedUri],
  ]);
  expect((await files.getAccountDirectory('account-3').list()).size).toBe(0);
});

test('remove deletes stored files and ignores missing ones', async () => {
  const directory = files.getAccountDirectory('account-4');
  await directory.copyIn('a.pdf', createPickedFile());
  await directory.remove(['a.pdf', 'missing.pdf']);
  expect((await directory.list()).size).toBe(0);
});

test.each([
  [
    { width: 3000, height: 4000 },
    { width: 1536, height: 2048 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])('a photo that is %j upright is saved as a JPEG of %j', async (uprightSize, expectedSize) => {
  const image = {
    ...uprightSize,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'out.jpg' })),
  };
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  expect(await files.temporary.toJpeg('in.heic', 2048)).toBe('out.jpg');
  expect(context.resize).toHaveBeenCalledWith(expectedSize);
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(image.release).toHaveBeenCalledTimes(2);
});

test('the camera does not open without permission', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  expect(await files.picker.pick('camera')).toBe('denied');
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('cancelling the camera returns no files', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await files.picker.pick('camera')).toEqual([]);
});

test.each([
  ['text', () => '%PDF-1.4'],
  ['bytes', () => new Uint8Array(Buffer.from('%PDF-1.4'))],
  ['a file', () => ({ uri: createPickedFile() })],
  ['a download', () => target],
])(
  'the share sheet gets %s under its name, until temporary files are released',
  async (_name, createContent) => {
    const body = new ReadableStream({
      start(stream) {
        for (const chunk of ['%PDF', '-1.4']) stream.enqueue(new Uint8Array(Buffer.from(chunk)));
        stream.close();
      },
    });
    jest.mocked(fetch).mockResolvedValue({ ok: true, body });
    await files.sharing.share({ ...pdf, content: createContent() });
    expect([getLastSharedFile().name, await getLastSharedFile().text()]).toEqual([
      pdf.name,
      '%PDF-1.4',
    ]);
    files.temporary.releaseAll();
    expect(getLastSharedFile().exists).toBe(false);
  }
);

test('open uses a viewer on Android and the share sheet on iOS', async () => {
  await files.sharing.open({ ...pdf, content: '%PDF' });
  expect(startActivityAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  expect(shareAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('open falls back to the share sheet when no viewer is installed', async () => {
  jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No activity'));
  await files.sharing.open({ ...pdf, name: 'Pass [2].pdf', content: '%PDF' });
  expect(getLastSharedFile().name).toBe('Pass _2_.pdf');
});

describe('transfers', () => {
  const error = { code: 'too_large', message: 'This file is larger than 20 MB.' };
  const errorBody = JSON.stringify({ error });
  const onProgress = jest.fn();
  const spyOnUpload = () => jest.spyOn(File.prototype, 'upload');
  const uploadFile = () =>
    files.transfers.upload(createPickedFile(), target, {
      signal: new AbortController().signal,
      onProgress,
    });

  test('an upload is an authorized PUT that reports its progress', async () => {
    const uploadSpy = spyOnUpload().mockImplementationOnce(async (_url, options) => {
      options.onProgress({ bytesSent: 4, totalBytes: 8 });
      return { status: 204, body: '', headers: {} };
    });
    await uploadFile();
    expect(uploadSpy.mock.lastCall).toMatchObject([
      target.url,
      { httpMethod: 'PUT', headers: target.headers },
    ]);
    expect(onProgress).toHaveBeenCalledWith(4);
  });

  test("an error response rejects with the server's error", async () => {
    spyOnUpload().mockResolvedValueOnce({ status: 413, body: errorBody, headers: {} });
    jest.mocked(fetch).mockResolvedValueOnce({
      ok: false,
      status: 413,
      headers: new Headers(),
      text: async () => errorBody,
    });
    await expect(uploadFile()).rejects.toMatchObject(error);
    await expect(files.transfers.download(target)).rejects.toMatchObject(error);
  });

  test('a network failure rejects with the code unreachable', async () => {
    spyOnUpload().mockRejectedValueOnce(new Error('Network'));
    jest.mocked(fetch).mockRejectedValueOnce(new Error('Network'));
    await expect(uploadFile()).rejects.toMatchObject({ code: 'unreachable' });
    await expect(files.transfers.download(target)).rejects.toMatchObject({ code: 'unreachable' });
  });
});
