import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { LIMITS } from '@dayfarer/core/limits';
import { removeUnusedFile } from '../../backend/src/modules/files';
import { writeRecord } from '../../backend/src/modules/records';
import { edit, newTrip } from '../support/changes';
import { describeOnEachStore } from '../support/eachStore';
import { waitUntil } from '../support/waitUntil';
import {
  attachFile,
  contentPath,
  filesIn,
  newAttachment,
  pdfBytes,
  PNG_BYTES,
} from '../support/files';

describeOnEachStore('attachments', (server) => {
  let owner, trip, attachment, earlierFiles;
  const upload = (bytes, headers?) => owner.request('PUT', contentPath(attachment), bytes, headers);
  const download = (which = attachment) => owner.request('GET', contentPath(which));
  const newFiles = async () =>
    (await filesIn(server.filesDir)).filter((name) => !earlierFiles.includes(name));
  const expectFileCount = (count) =>
    waitUntil(async () => expect(await newFiles()).toHaveLength(count));

  function beginUpload(headers = {}) {
    return httpRequest(server.url + contentPath(attachment), {
      method: 'PUT',
      headers: { authorization: `Bearer ${owner.token}`, ...headers },
    }).on('error', () => undefined);
  }

  /** Runs `event` when the next file is in the store, but not yet in its record. */
  function afterNextPut(event) {
    const { put } = server.services.files;
    jest.spyOn(server.services.files, 'put').mockImplementationOnce(async (path, content) => {
      await put(path, content);
      await event();
    });
  }

  beforeEach(async () => {
    owner = await server.signIn();
    trip = newTrip();
    attachment = newAttachment(trip);
    await owner.save(trip, attachment);
    earlierFiles = await filesIn(server.filesDir);
  });
  afterEach(() => jest.restoreAllMocks());

  test('a file keeps its name and bytes, and is never served as something to run', async () => {
    const fileName = '乗車券 Zürich #2.pdf';
    const { bytes, headers } = await download(await attachFile(owner, trip, { fileName }));
    expect(bytes).toEqual(pdfBytes());
    const [, encoded] = /^attachment;.*filename\*=UTF-8''(.+)$/.exec(
      headers.get('content-disposition')
    );
    expect(decodeURIComponent(encoded)).toBe(fileName);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-length': '1000',
      'x-content-type-options': 'nosniff',
      'content-security-policy': "default-src 'none'; sandbox",
      'cache-control': 'private, no-store',
    });
  });

  test('a name stays text in the header, and ends as the real type does', async () => {
    const file = await attachFile(owner, trip, { fileName: 'in/out\r\n"A".html' });
    expect((await download(file)).headers.get('content-disposition')).toBe(
      'attachment; filename="in_out__\\"A\\".html.pdf"'
    );
  });

  test('the bytes correct the type and size, and a later push does not undo that', async () => {
    expect((await upload(PNG_BYTES, { 'content-type': 'application/json' })).status).toBe(204);
    await owner.save(edit(attachment, { ...attachment.fields, fileName: 'map.png' }));
    expect(await owner.read(attachment)).toMatchObject({
      fileName: 'map.png',
      mime: 'image/png',
      sizeBytes: PNG_BYTES.length,
      remotePath: expect.any(String),
    });
  });

  test('a PDF may begin with a byte order mark and a blank line', async () => {
    expect((await upload(Buffer.from(`\ufeff\r\n${pdfBytes()}`))).status).toBe(204);
  });

  test.each([
    ['a web page', '<html><!-- %PDF-1.4 --></html>'],
    ['an SVG', '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>'],
    ['an archive', 'PK\x03\x04 and no more'],
    ['an empty file', ''],
  ])('%s is refused, whatever it claims to be', async (_name, content) => {
    const { status, body } = await upload(content, { 'content-type': 'application/pdf' });
    expect([status, body.error.message]).toEqual([415, 'Only photos and PDFs can be attached.']);
    expect((await download()).status).toBe(404);
    expect(await newFiles()).toEqual([]);
  });

  test('20 MB fit, and one byte more is refused, announced or not', async () => {
    const error = { code: 'too_large', message: 'This file is larger than 20 MB.' };
    const tooLarge = pdfBytes(LIMITS.attachmentBytes + 1);
    expect(await upload(tooLarge)).toMatchObject({ status: 413, body: { error } });

    const chunked = beginUpload();
    chunked.write(tooLarge);
    const [answer] = await once(chunked, 'response');
    expect(await json(answer)).toEqual({ error });
    chunked.destroy();

    expect((await upload(tooLarge.subarray(0, -1))).status).toBe(204);
    await expectFileCount(1);
  });

  test('a full trip takes no more files, until one is deleted', async () => {
    const others = Array.from({ length: 5 }, () => newAttachment(trip));
    await owner.save(...others);
    for (const other of others) {
      const fields = { remotePath: `00/${other.id}`, sizeBytes: LIMITS.tripFileBytes / 5 - 1 };
      await server.services.transaction((tx) =>
        writeRecord(tx, 'attachment', other, fields, server.now())
      );
    }
    expect((await upload(pdfBytes())).body.error.message).toMatch('at most 10 GB');
    await owner.save(edit(others[0], { deleted: true }));
    await waitUntil(async () => expect((await upload(pdfBytes())).status).toBe(204));
  });

  test('an upload that is cut off leaves the earlier file as it was', async () => {
    await upload(pdfBytes());
    const arrived = once(server.app.server, 'request');
    const cutOff = beginUpload({ 'content-length': 500_000 });
    cutOff.write(pdfBytes(200_000));
    const [incoming] = await arrived;
    await waitUntil(() => expect(incoming.readableDidRead).toBe(true));
    cutOff.destroy();
    await waitUntil(() => expect(incoming.destroyed).toBe(true));
    expect((await download()).bytes).toEqual(pdfBytes());
    await expectFileCount(1);
  });

  test('uploads that repeat and overlap leave one whole file', async () => {
    const answers = await Promise.all([1, 2, 3, 4].map((n) => upload(pdfBytes(n * 100_000))));
    expect(answers.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
    await expectFileCount(1);
    const { sizeBytes } = await owner.read(attachment);
    expect((await download()).bytes.equals(pdfBytes(sizeBytes))).toBe(true);
  });

  test('the check for abandoned uploads spares a file that is in use', async () => {
    await upload(pdfBytes());
    const { remotePath } = await owner.read(attachment);
    await removeUnusedFile(server.services, { tripId: trip.id, id: attachment.id, remotePath });
    expect((await download()).status).toBe(200);
  });

  test('a trip deleted during an upload keeps no file', async () => {
    afterNextPut(() => owner.save(edit(trip, { deleted: true })));
    expect((await upload(pdfBytes())).status).toBe(404);
    await expectFileCount(0);
  });

  test('a store that fails gives 503 and keeps no file', async () => {
    afterNextPut(() => Promise.reject(new Error('No answer')));
    expect((await upload(pdfBytes())).status).toBe(503);
    jest.mocked(server.services.files.put).mockRejectedValueOnce(new Error('Disk full'));
    expect((await upload(pdfBytes())).status).toBe(503);
    await expectFileCount(0);
  });

  test('a read-only trip gives its files and takes none', async () => {
    await upload(pdfBytes());
    await server.services.transaction((tx) =>
      writeRecord(tx, 'trip', { id: trip.id }, { readOnly: true }, server.now())
    );
    expect((await upload(PNG_BYTES)).body.error.code).toBe('read_only');
    expect((await download()).bytes).toEqual(pdfBytes());
  });

  test('a file goes with its record, even if the store fails at first', async () => {
    await upload(pdfBytes());
    const kept = await attachFile(owner, trip);
    jest.spyOn(server.services.files, 'remove').mockRejectedValueOnce(new Error('No answer'));
    await owner.save(edit(attachment, { deleted: true }));
    expect((await download()).status).toBe(404);
    await expectFileCount(1);
    expect(await owner.read(attachment)).toMatchObject({ remotePath: null });
    expect((await download(kept)).status).toBe(200);
  });

  test.each([
    ['trip', () => owner.save(edit(trip, { deleted: true }))],
    [
      'record and trip at once',
      () => owner.save(edit(attachment, { deleted: true }), edit(trip, { deleted: true })),
    ],
    ['account', () => owner.request('DELETE', '/me')],
  ])('files go with their %s', async (_name, remove) => {
    await upload(pdfBytes());
    await attachFile(owner, trip);
    await expectFileCount(2);
    await remove();
    await expectFileCount(0);
  });
});
