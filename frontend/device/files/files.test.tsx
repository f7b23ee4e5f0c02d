import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from '.';

// expo-file-system runs on the in-memory native module that ships with it.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  CameraType: { back: 'back' },
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CONTENT = '%PDF-1.7';

function createPickedFile() {
  const file = new File(Paths.cache, 'picked.pdf');
  file.create({ overwrite: true });
  file.write(CONTENT);
  return file;
}

function createTicket() {
  return { name: 'Ticket.pdf', mime: 'application/pdf', content: { uri: createPickedFile().uri } };
}

afterEach(() => jest.clearAllMocks());

test('a stored file outlives the picked copy, and is listed by name', async () => {
  const { uri } = createPickedFile();
  await files.getAccountDirectory('mia').copyIn('ticket.pdf', uri);
  files.temporary.release(uri);

  const urisByName = await files.getAccountDirectory('mia').list();
  expect([...urisByName.keys()]).toEqual(['ticket.pdf']);
  expect(await new File(urisByName.get('ticket.pdf')).text()).toBe(CONTENT);
});

test('a shared file has its display name', async () => {
  await files.sharing.share(createTicket());
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/Ticket\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' })
  );
});

test('a file opens in a viewer on Android and in the share sheet on iOS', async () => {
  startActivityAsync.mockResolvedValue({});
  await files.sharing.open(createTicket());
  expect(startActivityAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  expect(shareAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('a file with no viewer installed opens in the share sheet', async () => {
  startActivityAsync.mockRejectedValue(new Error('No Activity found to handle Intent'));
  await files.sharing.open(createTicket());
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a denied camera permission is reported without launching the camera', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await files.picker.pick('camera')).toBe('denied');
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('cancelling the camera returns no files', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.picker.pick('camera')).toEqual([]);
});

test('a portrait photo is resized by its height', async () => {
  const image = { width: 3024, height: 4032, release: jest.fn(), saveAsync: async () => ({}) };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  await files.temporary.toJpeg('file:///photo.heic', 2048);
  expect(context.resize).toHaveBeenCalledWith({ width: 1536, height: 2048 });
});

describe('an upload', () => {
  const upload = jest.spyOn(File.prototype, 'upload');
  const uploadFile = () =>
    files.transfers.upload(
      createPickedFile().uri,
      { url: 'https://dayfarer.test/content', headers: {} },
      { signal: new AbortController().signal, onProgress: jest.fn() }
    );

  test('rejects with the error code of the response', async () => {
    const body = JSON.stringify({ error: { code: 'read_only', message: 'Read-only.' } });
    upload.mockResolvedValue({ status: 403, body, headers: {} });
    await expect(uploadFile()).rejects.toMatchObject({ code: 'read_only' });
  });

  test('rejects as unreachable when the native task fails', async () => {
    upload.mockRejectedValue(new Error('The network connection was lost.'));
    await expect(uploadFile()).rejects.toMatchObject({ code: 'unreachable' });
  });
});
