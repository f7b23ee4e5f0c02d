import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { LIMITS } from '@dayfarer/core/limits';
import { openFileStore } from '../../backend/src/modules/files';
import { edit, newTrip } from '../support/changes';
import { waitUntil } from '../support/waitUntil';
import { attachFile, contentPath, filesIn, pdfBytes } from '../support/files';
import { describeWithS3, S3_SETTINGS } from '../support/s3';
import { startTestServer } from '../support/testServer';

const contentOf = (bytes) => ({ stream: Readable.from([bytes]), sizeBytes: bytes.length });

function testTheContract(settingsOf) {
  let store, path;
  beforeEach(async () => {
    store = await openFileStore(settingsOf());
    path = `ab/${randomUUID()}`;
  });
  afterEach(() => store.remove(path));

  test.each([
    ['one byte', () => randomBytes(1)],
    ['a file that compresses well', () => pdfBytes(300_000)],
    ['the largest file', () => randomBytes(LIMITS.attachmentBytes)],
  ])('gives back %s', async (_name, make) => {
    const bytes = make();
    await store.put(path, contentOf(bytes));
    const { stream, sizeBytes } = await store.get(path);
    expect(sizeBytes).toBe(bytes.length);
    expect(bytes.equals(await buffer(stream))).toBe(true);
  });

  test('has nothing at a removed path, which can be removed again', async () => {
    await store.put(path, contentOf(pdfBytes()));
    await store.remove(path);
    await store.remove(path);
    expect(await store.get(path)).toBeNull();
  });

  test('shows nothing of a file that was cut off', async () => {
    async function* half() {
      yield randomBytes(100_000);
      throw new Error('Cut off');
    }
    const content = { stream: Readable.from(half()), sizeBytes: 200_000 };
    await expect(store.put(path, content)).rejects.toThrow();
    expect(await store.get(path)).toBeNull();
  });
}

describe('the folder store', () => {
  let folder;
  beforeAll(async () => void (folder = await mkdtemp(join(tmpdir(), 'dayfarer-files-'))));
  afterAll(() => rm(folder, { recursive: true }));
  testTheContract(() => ({ folder }));

  test('is empty once its files, whole and cut off, are removed', async () => {
    expect(await filesIn(folder)).toEqual([]);
  });

  test('names its setting when the folder cannot be made', async () => {
    await expect(openFileStore({ folder: join(__filename, 'files') })).rejects.toThrow('FILES_DIR');
  });
});

describeWithS3('the S3 store', () => {
  testTheContract(() => S3_SETTINGS);

  test('takes a wrong key for a fault, not for a missing file', async () => {
    const store = await openFileStore({ ...S3_SETTINGS, secretAccessKey: 'wrong' });
    await expect(store.get('ab/none')).rejects.toMatchObject({ code: 'S3_403' });
  });

  test("holds an attachment from its upload to its trip's deletion", async () => {
    const files = await openFileStore(S3_SETTINGS);
    const server = await startTestServer({ services: { files } });
    try {
      const [user, trip] = [await server.signIn(), newTrip()];
      await user.save(trip);
      const attachment = await attachFile(user, trip);
      expect((await user.request('GET', contentPath(attachment))).bytes).toEqual(pdfBytes());
      const { remotePath } = await user.read(attachment);
      await user.save(edit(trip, { deleted: true }));
      await waitUntil(async () => expect(await files.get(remotePath)).toBeNull());
    } finally {
      await server.close();
    }
  });
});
