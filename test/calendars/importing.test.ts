import { buildEntries, isSelectedByDefault } from '@/features/calendar-import/model/entries';
import {
  buildImportContext,
  selectImportRecords,
} from '@/features/calendar-import/model/importContext';
import { importEntries } from '@/features/calendar-import/model/importEntries';
import { mergeCalendars } from '@/features/calendar-import/model/mergeCalendars';
import { listTimeZones } from '@/features/calendar-import/model/timeZones';
import { arrivalDayMark, stopsOn } from '@dayfarer/core/trips';
import { readCalendar } from '../../backend/src/modules/calendars/reading/readCalendar';
import { readTripCalendar } from '../../backend/src/modules/calendars';
import { FLIGHT_OUT, vcalendar, vevent } from '../support/calendarFiles';
import { startTestServer } from '../support/testServer';
import { syncAll } from '../sync/support/engine';
import { openTrip } from '../trips/support';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** A Kyoto trip on 5–8 April 2027, for a user whose home is Berlin. */
async function createFixture() {
  const fixture = await openTrip(server, { startDate: '2027-04-05', endDate: '2027-04-08' });
  const { phone, tripId, trip, add, all } = fixture;
  add('destination', { name: 'Kyoto', tz: 'Asia/Tokyo' });

  async function previewFiles(files, { device = phone, defaultTz = undefined } = {}) {
    const records = { ...selectImportRecords(device.plans(), tripId), homeTz: 'Europe/Berlin' };
    const context = buildImportContext(trip(), records);
    const [tz, ...otherZones] = listTimeZones(context);
    const calendars = await Promise.all(
      files.map((file) => readCalendar(Buffer.from(file), { tz, otherZones, trip: trip() }))
    );
    return buildEntries(mergeCalendars(calendars), context, { byEndpoint: {}, defaultTz });
  }

  /** Imports the entries that the preview selects by default, and returns the undo function. */
  async function importFile(file, options = {}) {
    const entries = await previewFiles([file], options);
    return importEntries(options.device ?? phone, tripId, entries.filter(isSelectedByDefault));
  }

  return { ...fixture, previewFiles, importFile, listItems: () => all('itineraryItem') };
}

const FLIGHT_FILE = vcalendar(FLIGHT_OUT);
const DINNER_FILE = vcalendar(vevent('UID:dinner', 'DTSTART:20270406T100000Z', 'SUMMARY:Dinner'));

describe('time zones', () => {
  test('an outbound UTC flight leaves in the home zone and arrives in the destination’s', async () => {
    const { importFile, listItems } = await createFixture();
    await importFile(FLIGHT_FILE);
    expect(listItems()).toMatchObject([
      { time: '13:25', tz: 'Europe/Berlin', arrivalTime: '09:05', arrivalTz: 'Asia/Tokyo' },
    ]);
  });

  test('a flight between destinations leaves in the previous one’s zone', async () => {
    const { add, importFile, listItems } = await createFixture();
    add('destination', { name: 'Hanoi', tz: 'Asia/Bangkok', arrivalDate: '2027-04-07', order: 1 });
    const times = ['DTSTART:20270407T020000Z', 'DTEND:20270407T070000Z'];
    await importFile(vcalendar(vevent(...times, 'SUMMARY:Flight VN 331 KIX-HAN')));
    expect(listItems()).toMatchObject([{ time: '11:00', arrivalTime: '14:00' }]);
  });

  test('another UTC event defaults to the destination’s zone', async () => {
    const { importFile, listItems } = await createFixture();
    await importFile(DINNER_FILE);
    expect(listItems()).toMatchObject([{ time: '19:00', tz: 'Asia/Tokyo' }]);
  });

  test('the zone that the user selects overrides the default', async () => {
    const { importFile, listItems } = await createFixture();
    await importFile(DINNER_FILE, { defaultTz: 'Europe/Berlin' });
    expect(listItems()).toMatchObject([{ time: '12:00', tz: 'Europe/Berlin' }]);
  });

  test('a flight from Tokyo that lands in Los Angeles the day before is marked “−1 day”', async () => {
    const { phone, trip, importFile, listItems } = await createFixture();
    phone.write.update('trip', trip(), { endDate: '2027-04-16' });
    const flight = vevent(
      'DTSTART;TZID=Asia/Tokyo:20270416T003000',
      'DTEND;TZID=America/Los_Angeles:20270415T182500',
      'SUMMARY:Flight to Los Angeles'
    );
    await importFile(vcalendar(flight));
    expect(listItems()).toMatchObject([
      { dayDate: '2027-04-16', time: '00:30', arrivalDate: '2027-04-15', arrivalTime: '18:25' },
    ]);
    expect(arrivalDayMark(listItems()[0])).toBe('−1 day');
  });
});

describe('importing twice adds nothing', () => {
  test.each([
    ['the same file', FLIGHT_FILE, undefined],
    ['a download with a new UID', FLIGHT_FILE.replace('UID:out', 'UID:new'), undefined],
    ['a different selected zone', FLIGHT_FILE, 'Asia/Tokyo'],
  ])('with %s', async (_, secondFile, defaultTz) => {
    const { importFile, previewFiles, listItems } = await createFixture();
    await importFile(FLIGHT_FILE);
    expect(await previewFiles([secondFile], { defaultTz })).toMatchObject([
      { status: 'duplicate' },
    ]);
    await importFile(secondFile, { defaultTz });
    expect(listItems()).toHaveLength(1);
  });

  test('after the item was renamed', async () => {
    const { phone, importFile, listItems } = await createFixture();
    await importFile(FLIGHT_FILE);
    phone.write.update('itineraryItem', listItems()[0], { title: 'Outbound' });
    await importFile(FLIGHT_FILE);
    expect(listItems()).toMatchObject([{ title: 'Outbound' }]);
  });

  test('when two downloads of one event are picked together', async () => {
    const { previewFiles } = await createFixture();
    const files = [FLIGHT_FILE, FLIGHT_FILE.replace('UID:out', 'UID:new')];
    expect(await previewFiles(files)).toHaveLength(1);
  });

  test('on a second device that has not synced, and keeps the first device’s edit', async () => {
    const { phone, openTablet, importFile, listItems } = await createFixture();
    const tablet = await openTablet();
    await syncAll(phone, tablet);
    await importFile(FLIGHT_FILE);
    phone.write.update('itineraryItem', listItems()[0], { note: 'Aisle seat' });
    await importFile(FLIGHT_FILE, { device: tablet });
    await syncAll(phone, tablet);
    expect(listItems()).toMatchObject([{ note: 'Aisle seat' }]);
  });

  test('with the trip’s own export', async () => {
    const { phone, trip, add, previewFiles } = await createFixture();
    add('itineraryItem', { title: 'Tea', dayDate: '2027-04-06', time: '09:00' });
    add('lodging', { name: 'Ryokan', checkIn: '2027-04-05', checkOut: '2027-04-08' });
    await phone.sync();
    const exported = await readTripCalendar(server.services.stores, trip());
    expect(await previewFiles([exported])).toMatchObject([
      { kind: 'lodging', status: 'duplicate' },
      { kind: 'itineraryItem', status: 'duplicate' },
    ]);
  });
});

describe('a rescheduled event', () => {
  const LATER_DEPARTURE = FLIGHT_FILE.replace('T112500Z', 'T122500Z');
  const LATER_ARRIVAL = FLIGHT_FILE.replace('T000500Z', 'T010500Z');

  test('is not applied by default', async () => {
    const { importFile, listItems } = await createFixture();
    await importFile(FLIGHT_FILE);
    await importFile(LATER_DEPARTURE);
    expect(listItems()).toMatchObject([{ time: '13:25' }]);
  });

  test.each([
    ['departure', LATER_DEPARTURE, { time: '14:25', arrivalTime: '09:05' }],
    ['arrival', LATER_ARRIVAL, { time: '13:25', arrivalTime: '10:05' }],
  ])('updates the existing item’s %s when selected', async (_, file, expected) => {
    const { phone, tripId, importFile, previewFiles, listItems } = await createFixture();
    await importFile(FLIGHT_FILE);
    const entries = await previewFiles([file]);
    expect(entries).toMatchObject([{ status: 'rescheduled' }]);
    importEntries(phone, tripId, entries);
    expect(listItems()).toMatchObject([expected]);
  });

  test('returns to its previous time on undo', async () => {
    const { phone, tripId, importFile, previewFiles, listItems } = await createFixture();
    await importFile(FLIGHT_FILE);
    const undo = importEntries(phone, tripId, await previewFiles([LATER_DEPARTURE]));
    undo();
    expect(listItems()).toMatchObject([{ time: '13:25' }]);
  });
});

describe('a hotel booking', () => {
  const HOTEL_FILE = vcalendar(
    vevent(
      'UID:hotel',
      'DTSTART:20270405T150000',
      'DTEND:20270407T110000',
      'SUMMARY:Stay at Ryokan Sakura'
    )
  );
  const EXTENDED_STAY = HOTEL_FILE.replace('20270407', '20270408');

  test('is added once when it is downloaded again with a new UID', async () => {
    const { importFile, all } = await createFixture();
    await importFile(HOTEL_FILE);
    await importFile(HOTEL_FILE.replace('UID:hotel', 'UID:new'));
    expect(all('lodging')).toMatchObject([{ name: 'Ryokan Sakura', checkOut: '2027-04-07' }]);
  });

  test('is previewed once when two downloads are picked together', async () => {
    const { previewFiles } = await createFixture();
    const entries = await previewFiles([HOTEL_FILE, HOTEL_FILE.replace('UID:hotel', 'UID:new')]);
    expect(entries.map(({ kind }) => kind)).toEqual(['lodging', 'itineraryItem']);
  });

  test('with new dates updates the existing lodging when selected', async () => {
    const { phone, tripId, importFile, previewFiles, all } = await createFixture();
    await importFile(HOTEL_FILE);
    const [entry] = await previewFiles([EXTENDED_STAY]);
    expect(entry).toMatchObject({ kind: 'lodging', status: 'rescheduled' });
    importEntries(phone, tripId, [entry]);
    expect(all('lodging')).toMatchObject([{ checkOut: '2027-04-08' }]);
  });

  test('returns to its previous dates on undo', async () => {
    const { phone, tripId, importFile, previewFiles, all } = await createFixture();
    await importFile(HOTEL_FILE);
    const [entry] = await previewFiles([EXTENDED_STAY]);
    const undo = importEntries(phone, tripId, [entry]);
    undo();
    expect(all('lodging')).toMatchObject([{ checkOut: '2027-04-07' }]);
  });
});

test('an item is inserted among the day’s stops by its time', async () => {
  const { add, importFile, listItems } = await createFixture();
  add('itineraryItem', { title: 'Tea', dayDate: '2027-04-06', time: '15:00', order: 1 });
  add('itineraryItem', { title: 'Bar', dayDate: '2027-04-06', time: '22:00', order: 2 });
  await importFile(DINNER_FILE);
  const titles = stopsOn(listItems(), '2027-04-06').map(({ title }) => title);
  expect(titles).toEqual(['Tea', 'Dinner', 'Bar']);
});

test('an event outside the trip’s dates is not selected by default', async () => {
  const { importFile, listItems } = await createFixture();
  await importFile(DINNER_FILE.replace('20270406', '20270420'));
  expect(listItems()).toEqual([]);
});

test('after an undo, the event can be imported in a different zone', async () => {
  const { importFile, listItems } = await createFixture();
  const undo = await importFile(DINNER_FILE);
  undo();
  expect(listItems()).toEqual([]);
  await importFile(DINNER_FILE, { defaultTz: 'Europe/Berlin' });
  expect(listItems()).toMatchObject([{ time: '12:00' }]);
});
