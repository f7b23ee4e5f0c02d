import { calendarImportSchema } from '@dayfarer/core/api';
import { readCalendar } from '../../backend/src/modules/calendars/reading/readCalendar';
import { vcalendar, vevent } from '../support/calendarFiles';

const APRIL_5_TO_8 = ['DTSTART;VALUE=DATE:20270405', 'DTEND;VALUE=DATE:20270409'];
const CODE_NOTE = 'Confirmation number: 88213-44';
const CHECK_TIMES_NOTE = 'Check-in: from 15:00\\nCheck-out: until 09:00';

const createAllDayEvent = (title, note = '') =>
  vevent(...APRIL_5_TO_8, `SUMMARY:${title}`, `DESCRIPTION:${note}`);

async function parseEvents(events, options = {}) {
  const bytes = Buffer.from(vcalendar(...events));
  return calendarImportSchema.parse(await readCalendar(bytes, { tz: 'Europe/Berlin', ...options }));
}

test('a hotel event becomes lodging with its address and code, and no stop', async () => {
  const event = vevent(
    ...APRIL_5_TO_8,
    'SUMMARY:Stay at Ryokan Sakura',
    'LOCATION:Kiyamachi 1\\, Kyoto',
    `DESCRIPTION:${CODE_NOTE}`
  );
  expect(await parseEvents([event])).toMatchObject({
    items: [],
    lodgings: [
      {
        name: 'Ryokan Sakura',
        address: 'Kiyamachi 1, Kyoto',
        checkIn: '2027-04-05',
        checkOut: '2027-04-08',
        confirmationCode: '88213-44',
      },
    ],
  });
});

test.each([
  ['Your stay at Casa Azul', '', 'Casa Azul'],
  ['Airbnb: Loft in Gion', '', 'Loft in Gion'],
  ['Hotel Granvia', CODE_NOTE, 'Hotel Granvia'],
  ['Booking Hotel Granvia', CODE_NOTE, 'Hotel Granvia'],
  ['Reservation at Casa Azul', CHECK_TIMES_NOTE, 'Casa Azul'],
  ['Ihr Aufenthalt im Hotel Adler', 'Buchungsnummer: 55512345', 'Hotel Adler'],
])('"%s" is lodging', async (title, note, name) => {
  const { lodgings } = await parseEvents([createAllDayEvent(title, note)]);
  expect(lodgings).toMatchObject([{ name }]);
});

test.each([
  ['Stay at home', ''],
  ['Hotel Expo', ''],
  ['Wedding at Hotel Adler', CODE_NOTE],
  ['Cancel Hotel Adler', CODE_NOTE],
  ['Reservation at Rent-a-Car', CODE_NOTE],
  ['Séjour à Paris', ''],
  ['Design summit', 'Check-in opens at 8. Check out the agenda.'],
])('"%s" remains a stop', async (title, note) => {
  expect(await parseEvents([createAllDayEvent(title, note)])).toMatchObject({
    items: [{ title }],
    lodgings: [],
  });
});

test.each([
  ['within one date', ['DTSTART:20270405T100000', 'DTEND:20270405T160000']],
  ['for one whole day', ['DTSTART;VALUE=DATE:20270405']],
])('a hotel service booked %s remains a stop', async (_, times) => {
  const event = vevent(...times, 'SUMMARY:Hotel spa', `DESCRIPTION:${CODE_NOTE}`);
  expect((await parseEvents([event])).lodgings).toEqual([]);
});

describe('the check-out date of an all-day event', () => {
  test.each([
    ['3 nights', '2027-04-08'],
    ['4 nights', '2027-04-09'],
    ['Check-out: Friday 9 April 2027\\, 08:00', '2027-04-09'],
    ['Check-out: 2027-04-08 at 9 am', '2027-04-08'],
  ])('follows the description "%s"', async (note, checkOut) => {
    expect(await parseEvents([createAllDayEvent('Stay at Casa Azul', note)])).toMatchObject({
      lodgings: [{ checkOut }],
      notices: [],
    });
  });

  test('gets a notice when the description does not state it', async () => {
    const { notices } = await parseEvents([createAllDayEvent('Hotel: Adler', CHECK_TIMES_NOTE)]);
    expect(notices).toEqual([expect.stringContaining('check-out date')]);
  });

  test('is the next day when the event lasts one day', async () => {
    const event = vevent('DTSTART;VALUE=DATE:20270405', 'SUMMARY:Stay at Casa Azul');
    expect((await parseEvents([event])).lodgings).toMatchObject([{ checkOut: '2027-04-06' }]);
  });
});

test('a UTC event gets the destination’s dates, not those at home', async () => {
  const event = vevent('DTSTART:20270405T230000Z', 'DTEND:20270408T180000Z', 'SUMMARY:Hotel: Ace');
  const { lodgings } = await parseEvents([event], { otherZones: ['America/Los_Angeles'] });
  expect(lodgings).toMatchObject([{ checkIn: '2027-04-05', checkOut: '2027-04-08' }]);
});

test('a stay that begins before the trip keeps its check-in date', async () => {
  const trip = { startDate: '2027-04-06', endDate: '2027-04-10' };
  const { lodgings } = await parseEvents([createAllDayEvent('Stay at Casa Azul')], { trip });
  expect(lodgings).toMatchObject([{ checkIn: '2027-04-05' }]);
});

test.each(['Door code 4711', 'Booking reference K4M9TW ring twice'])(
  'the description "%s" is kept as the note of a check-in stop',
  async (note) => {
    const { items } = await parseEvents([createAllDayEvent('Stay at Casa Azul', note)]);
    expect(items).toMatchObject([{ title: 'Check-in: Casa Azul', note, arrivalDate: null }]);
  }
);

describe('separate check-in and check-out events', () => {
  const CHECK_IN = vevent('DTSTART:20270405T150000', 'SUMMARY:Check-in: Casa Azul');
  const CHECK_OUT = vevent('DTSTART:20270409T110000', 'SUMMARY:Check-out: Casa Azul');
  const EXPECTED = [{ name: 'Casa Azul', checkIn: '2027-04-05', checkOut: '2027-04-09' }];

  test('add one lodging and remain stops', async () => {
    expect(await parseEvents([CHECK_OUT, CHECK_IN])).toMatchObject({
      lodgings: EXPECTED,
      items: [{ time: '15:00' }, { time: '11:00' }],
    });
  });

  test('take precedence over an all-day event for the same stay', async () => {
    const events = [createAllDayEvent('Stay at Casa Azul'), CHECK_IN, CHECK_OUT];
    expect(await parseEvents(events)).toMatchObject({ lodgings: EXPECTED, notices: [] });
  });

  test('add no lodging without a check-out', async () => {
    expect((await parseEvents([CHECK_IN])).lodgings).toEqual([]);
  });
});
