import { LIMITS } from '@dayfarer/core/limits';
import { edit, newTrip } from '../support/changes';
import { attachFile, contentPath } from '../support/files';
import {
  button,
  expect,
  expectAccessible,
  field,
  goOffline,
  goOnline,
  openApp,
  question,
  returnToApp,
  sheet,
  test,
  text,
} from './support';
import { downloadBy, lookAtPhoto, pdfFile, photoFile, pickFiles } from './support/files';

const DOCUMENT = /^Add a document/;
const attach = (page, choice, ...files) =>
  pickFiles(button(page, 'Attach to Day 1'), choice, ...files);

const countLocalCopies = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('dayfarer-files');
        opening.addEventListener('success', () => {
          const counting = opening.result.transaction('files').objectStore('files').count();
          counting.addEventListener('success', () => resolve(counting.result));
        });
      })
  );

let trip;
test.beforeEach(async ({ page, user }) => {
  trip = newTrip({ startDate: '2099-04-05', endDate: '2099-04-06' });
  await user.save(trip);
  await openApp(page, user, `trips/${trip.id}`);
  // A test that goes offline needs the first pull to have finished.
  await expect(button(page, 'Attach to Day 1')).toBeVisible();
});

test('photos and a PDF added offline outlast a reload and open on a second device', async ({
  page,
  user,
  newDevice,
}) => {
  const ticket = pdfFile('乗車券 Zürich #2.pdf');
  const turned = await photoFile(page, 'gate.jpg', 4000, 3000, { turned: true });
  await goOffline(page);
  await attach(page, 'Choose photos', turned, await photoFile(page, 'small.jpg', 800, 600));
  await expect(button(page, 'small.jpg, Upload pending')).toBeVisible();
  await attach(page, DOCUMENT, ticket);
  await expect(button(page, /, Upload pending$/)).toHaveCount(3);

  // Only the page itself can be fetched during the reload.
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort()
  );
  await goOnline(page);
  await page.reload();
  await expect(button(page, /, Upload pending$/)).toHaveCount(3);
  await page.unrouteAll();
  await returnToApp(page);
  await expect
    .poll(async () => (await user.all('attachment')).filter((file) => file.remotePath))
    .toHaveLength(3);

  const tablet = await newDevice();
  await openApp(tablet, user, `trips/${trip.id}`);
  await button(tablet, 'gate.jpg').tap();
  const { bytes } = await downloadBy(button(tablet, 'Save a copy'));
  expect(await lookAtPhoto(tablet, bytes)).toEqual({ width: 1536, height: 2048, topRight: 'red' });
  expect([turned.buffer.includes('Exif'), bytes.includes('Exif')]).toEqual([true, false]);
  await button(tablet, 'Next photo').tap();
  const [viewer] = await Promise.all([
    tablet.context().waitForEvent('page'),
    button(sheet(tablet, 'small.jpg'), 'Open').tap(),
  ]);
  await expect(viewer).toHaveTitle(/800×600/);
  await viewer.close();
  await expectAccessible(tablet);
  await button(sheet(tablet, 'small.jpg'), 'Close').tap();

  const chip = button(tablet, `${ticket.name}, Ready offline`);
  await expect(chip).toBeVisible();
  await goOffline(tablet);
  await chip.tap();
  expect(await downloadBy(button(tablet, 'Save a copy'))).toEqual({
    name: ticket.name,
    bytes: ticket.buffer,
  });
});

test('a failed upload says why and goes through on Retry; deleting asks first', async ({
  page,
  user,
  watchdog,
}) => {
  watchdog.allow(/status of 503/);
  const error = { code: 'unavailable', message: 'Files cannot be reached right now.' };
  await page.route('**/content', (route) => route.fulfill({ status: 503, json: { error } }));
  const booking = pdfFile('booking.pdf');
  await attach(page, DOCUMENT, booking);
  await button(page, 'booking.pdf, Upload failed').tap();
  await expect(text(page, error.message)).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Retry').tap();
  await expect(text(sheet(page, 'booking.pdf'), 'Ready offline')).toBeVisible();
  const [attachment] = await user.all('attachment');
  expect((await user.request('GET', contentPath(attachment))).bytes).toEqual(booking.buffer);
  expect(await countLocalCopies(page)).toBe(1);

  await button(page, 'Delete').tap();
  await button(question(page), 'Delete').tap();
  await expect(text(page, 'booking.pdf')).toHaveCount(0);
  await expect.poll(() => countLocalCopies(page)).toBe(0);
  await expect
    .poll(async () => (await user.request('GET', contentPath(attachment))).status)
    .toBe(404);
});

test('a file that is too large or of another type is refused by name, and the rest are kept', async ({
  page,
}) => {
  await attach(
    page,
    DOCUMENT,
    pdfFile('atlas.pdf', LIMITS.attachmentBytes + 1),
    { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Buy tea') },
    { name: 'IMG_1.HEIC', mimeType: 'image/heic', buffer: Buffer.from('\0\0\0\x18ftypheic') },
    pdfFile('visa.pdf')
  );
  await expect(question(page)).toContainText('3 files were not attached');
  await expect(question(page)).toContainText('atlas.pdfThis file is larger than 20 MB.');
  await expect(question(page)).toContainText('notes.txtOnly photos and PDFs can be attached.');
  await expect(question(page)).toContainText('IMG_1.HEICThis device cannot read HEIC photos.');
  await button(page, 'OK').tap();
  await expect(button(page, 'visa.pdf, Ready offline')).toBeVisible();
  expect(await countLocalCopies(page)).toBe(1);
});

test('a file outside the dates waits under Unscheduled, and its copy goes with the trip', async ({
  page,
  user,
}) => {
  await attachFile(user, trip, { dayDate: '2099-04-09' });
  await returnToApp(page);
  const feet = page.getByTestId('itinerary-day-foot');
  const footOf = (title) => feet.filter({ has: button(page, `Add stop to ${title}`) });
  await button(footOf('Unscheduled'), 'ticket.pdf, Ready offline').tap();
  await field(sheet(page, 'ticket.pdf'), 'Day').fill('2099-04-06');
  await button(sheet(page, 'ticket.pdf'), 'Close').tap();
  await expect(button(footOf('Day 2'), 'ticket.pdf, Ready offline')).toBeVisible();

  await user.save(edit(trip, { deleted: true }));
  await returnToApp(page);
  await expect.poll(() => countLocalCopies(page)).toBe(0);
});
