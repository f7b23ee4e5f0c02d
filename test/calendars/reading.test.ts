import { calendarImportSchema } from '@dayfarer/core/api';
import { LIMITS } from '@dayfarer/core/limits';
import fc from 'fast-check';
import { readCalendar } from '../../backend/src/modules/calendars/reading/readCalendar';
import { FLIGHT_OUT, vcalendar, vevent } from '../support/calendarFiles';

const trip = { startDate: '2027-04-05', endDate: '2027-04-08' };

async function read(file: string | Buffer, options = {}) {
  const answer = await readCalendar(Buffer.from(file), { tz: 'Europe/Berlin', ...options });
  return calendarImportSchema.parse(answer);
}

async function startsIn(file: string, options = {}) {
  const { items } = await read(file, options);
  return items.map(({ dayDate, time }) => `${dayDate} ${time ?? ''}`.trim());
}

const single = (...lines: string[]) => vcalendar(vevent('UID:a', 'SUMMARY:Tea', ...lines));

describe('times', () => {
  test('a UTC time is read in each zone that was asked for', async () => {
    const { items } = await read(vcalendar(FLIGHT_OUT), { otherZones: ['Asia/Tokyo'] });
    expect(items).toMatchObject([
      { dayDate: '2027-04-05', time: '13:25', tz: 'Europe/Berlin', arrivalTime: '02:05' },
    ]);
    expect(items[0].note).toBe('Booking reference: Q7HK2P\nSeat 31A, window');
    expect(items[0].utcArrival!.readings).toEqual([
      { tz: 'Europe/Berlin', date: '2027-04-06', time: '02:05' },
      { tz: 'Asia/Tokyo', date: '2027-04-06', time: '09:05' },
    ]);
  });

  test('a flight is also read in the zone of a town that it names', async () => {
    const flight = vevent('DTSTART:20270405T100000Z', 'DURATION:PT6H', 'SUMMARY:Flight to Dubai');
    const { utcArrival } = (await read(vcalendar(flight))).items[0];
    expect(utcArrival!.town).toEqual({ name: 'Dubai', tz: 'Asia/Dubai' });
    expect(utcArrival!.readings[1]).toMatchObject({ tz: 'Asia/Dubai', time: '20:00' });
  });

  test.each([
    ['', null],
    [';TZID=America/Denver', 'America/Denver'],
    [';TZID=/example.org/2007_1/Asia/Tokyo', 'Asia/Tokyo'],
    [';TZID=Tokyo Standard Time', 'Asia/Tokyo'],
    [';TZID="(UTC+09:00) Osaka, Sapporo, Tokyo"', 'Asia/Tokyo'],
    [';TZID="(UTC-08:00) Pacific Time (US & Canada)"', 'America/Los_Angeles'],
    [';TZID=BST', null],
    [';TZID=Somewhere', null],
  ])('DTSTART%s keeps its clock time', async (parameter, tz) => {
    const { items } = await read(single(`DTSTART${parameter}:20270406T091500`));
    expect(items).toMatchObject([{ dayDate: '2027-04-06', time: '09:15', tz, utcStart: null }]);
  });

  test('a zone named UTC is UTC', async () => {
    expect(await startsIn(single('DTSTART;TZID=UTC:20270406T230000'))).toEqual([
      '2027-04-07 01:00',
    ]);
  });

  test('a duration in hours is exact across a clock change', async () => {
    const night = ['DTSTART;TZID=Europe/Vienna:20270327T220000', 'DURATION:PT9H30M'];
    const { items } = await read(vcalendar(vevent('SUMMARY:Train to Rome', ...night)));
    expect(items).toMatchObject([{ arrivalDate: '2027-03-28', arrivalTime: '08:30' }]);
    expect((await read(single(...night))).items).toMatchObject([{ durationMin: 570 }]);
  });

  test('an event of several days ends on its last, and joins a trip that begins during it', async () => {
    const fair = single('DTSTART;VALUE=DATE:20270403', 'DTEND:20270407');
    const last = { time: null, arrivalDate: '2027-04-06' };
    expect((await read(fair)).items).toMatchObject([{ dayDate: '2027-04-03', ...last }]);
    expect((await read(fair, { trip })).items).toMatchObject([{ dayDate: '2027-04-05', ...last }]);
  });
});

describe('repeats', () => {
  test('follow exceptions, moves and cancellations given in UTC, in a zone that is only named', async () => {
    const file = vcalendar(
      vevent(
        'UID:y',
        'RECURRENCE-ID:20270314T130000Z',
        'DTSTART;TZID=America/Denver:20270314T180000'
      ),
      vevent(
        'UID:y',
        'DTSTART;TZID=America/Denver:20270312T070000',
        'RRULE:FREQ=DAILY;UNTIL=20270317T125959Z',
        'EXDATE:20270313T140000Z',
        'RDATE;TZID=America/Denver:20270320T080000'
      ),
      vevent('UID:y', 'RECURRENCE-ID;TZID=America/Denver:20270315T070000', 'STATUS:CANCELLED')
    );
    expect(await startsIn(file)).toEqual(
      ['12 07:00', '14 18:00', '16 07:00', '20 08:00'].map((each) => `2027-03-${each}`)
    );
    expect((await read(file)).notices).toEqual(['Left out 1 cancelled event.']);
  });

  test('follow a zone that only the file defines', async () => {
    const zone = `BEGIN:VTIMEZONE TZID:Ours
      BEGIN:STANDARD DTSTART:16011028T030000 RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10
      TZOFFSETFROM:+0200 TZOFFSETTO:+0100 END:STANDARD
      BEGIN:DAYLIGHT DTSTART:16010325T020000 RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3
      TZOFFSETFROM:+0100 TZOFFSETTO:+0200 END:DAYLIGHT END:VTIMEZONE`.split(/\s+/);
    const daily = vevent(
      'DTSTART;TZID=Ours:20270326T090000',
      'RRULE:FREQ=DAILY;COUNT=4',
      'EXDATE:20270327T080000Z,20270328T070000Z'
    );
    expect(await startsIn(vcalendar(...zone, daily))).toEqual([
      '2027-03-26 09:00',
      '2027-03-29 09:00',
    ]);
  });

  test.each([
    ';TZID=Tokyo Standard Time:20270412T000000',
    ':20270411T150000Z',
    ';VALUE=DATE:20270412',
  ])('move an all-day instance named by RECURRENCE-ID%s, which keeps its key', async (id) => {
    const weekly = vevent('UID:m', 'DTSTART;VALUE=DATE:20270405', 'RRULE:FREQ=WEEKLY;COUNT=3');
    const moved = vevent('UID:m', `RECURRENCE-ID${id}`, 'DTSTART;VALUE=DATE:20270414');
    expect(await startsIn(vcalendar(weekly, moved))).toEqual([
      '2027-04-05',
      '2027-04-14',
      '2027-04-19',
    ]);
    const keysIn = async (file) => (await read(file)).items.map(({ importKey }) => importKey);
    expect(await keysIn(vcalendar(weekly, moved))).toEqual(await keysIn(vcalendar(weekly)));
  });

  test('take on a change to this and future instances', async () => {
    const file = vcalendar(
      vevent('UID:f', 'DTSTART:20270405T090000', 'RRULE:FREQ=DAILY;COUNT=3'),
      vevent(
        'UID:f',
        'RECURRENCE-ID;RANGE=THISANDFUTURE:20270406T090000',
        'DTSTART:20270406T110000'
      )
    );
    expect(await startsIn(file)).toEqual([
      '2027-04-05 09:00',
      '2027-04-06 11:00',
      '2027-04-07 11:00',
    ]);
  });

  test.each([
    ['19500102', 'FREQ=DAILY;INTERVAL=2', ['06', '08']],
    ['19990106', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,WE', ['05', '07']],
    ['20010102', 'FREQ=MONTHLY;BYDAY=1TU', ['06']],
    ['16040408', 'FREQ=YEARLY', ['08']],
    ['20200101', 'FREQ=DAILY;COUNT=2653', ['05', '06']],
    ['20200101', 'FREQ=DAILY;UNTIL=20210101', []],
  ])('from %s by %s are kept to the trip', async (start, rule, days) => {
    const file = single(`DTSTART;VALUE=DATE:${start}`, `RRULE:${rule}`);
    expect(await startsIn(file, { trip })).toEqual(days.map((day) => `2027-04-${day}`));
  });

  test('skip the months and years that lack the day', async () => {
    const monthly = single('DTSTART;VALUE=DATE:20270131', 'RRULE:FREQ=MONTHLY;UNTIL=20270601');
    expect(await startsIn(monthly)).toEqual(['2027-01-31', '2027-03-31', '2027-05-31']);
    const yearly = single('DTSTART;VALUE=DATE:20240229', 'RRULE:FREQ=YEARLY;UNTIL=20290101');
    expect(await startsIn(yearly)).toEqual(['2024-02-29', '2028-02-29']);
  });

  test.each([
    ['FREQ=DAILY', 366],
    ['FREQ=SECONDLY', 366],
    ['FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', 1],
    ['FREQ=SECONDLY;BYMONTH=2;BYMONTHDAY=30', 1],
    ['FREQ=DAILY;INTERVAL=999999999999', 1],
    ['FREQ=SOMETIMES', 1],
  ])('by %s are bounded, with a notice', async (rule, count) => {
    const { items, notices } = await read(single('DTSTART:20270405T090000', `RRULE:${rule}`));
    expect(items).toHaveLength(count);
    expect(notices).toEqual(['Not every repeat of 1 event is shown.']);
  });

  test('never crowd out a single event', async () => {
    const meetings = Array.from({ length: 9 }, (_, index) =>
      vevent(`UID:${index}`, 'DTSTART:20260101T090000', 'RRULE:FREQ=DAILY')
    );
    const { items, notices } = await read(vcalendar(...meetings, FLIGHT_OUT));
    expect(items).toHaveLength(LIMITS.calendarEvents);
    expect(items.at(-1)!.ride).toBe('flight');
    expect(notices).toContain('The file holds more events than the 2000 shown.');
  });
});

describe('files as they come', () => {
  const tea = vevent(
    'DTSTART:20270406T150000',
    'SUMMARY: Tee in Zürich',
    'DTSTAMP:20270101T000000Z'
  );
  const file = vcalendar(FLIGHT_OUT, tea);
  const bytes = Buffer.from(file);
  const inLetter = bytes.indexOf('ü') + 1;

  test.each([
    ['CRLF and a byte order mark', `\ufeff${file.replaceAll('\n', '\r\n')}`],
    ['blank lines and trailing spaces', `\n${file.replaceAll('\n', ' \n\n')}`],
    ['no-break spaces', file.replaceAll(' ', '\u00a0')],
    ['names in lower case', file.replace(/^[A-Z]+/gm, (name) => name.toLowerCase())],
    ['a stray line', file.replace('SUMMARY', 'Thank you for booking\nSUMMARY')],
    ['an alarm', file.replace('SUMMARY', 'BEGIN:VALARM\nDESCRIPTION:Ring\nEND:VALARM\nSUMMARY')],
    ['another export stamp', file.replace('20270101', '20270202')],
    ['everything twice', file + file],
    [
      'a fold inside a letter',
      Buffer.concat([bytes.subarray(0, inLetter), Buffer.from('\r\n '), bytes.subarray(inLetter)]),
    ],
  ])('%s changes nothing', async (_, variant) => {
    expect(await read(variant)).toEqual(await read(file));
  });

  test('legs that share a UID are kept apart, and a higher sequence replaces a lower', async () => {
    const leg = (day, sequence) =>
      vevent('UID:r', `DTSTART:202704${day}T090000`, `SEQUENCE:${sequence}`);
    const { items } = await read(vcalendar(leg('05', 0), leg('08', 0)));
    expect(new Set(items.map(({ importKey }) => importKey)).size).toBe(2);
    expect(await startsIn(vcalendar(leg('06', 1), leg('05', 0)))).toEqual(['2027-04-06 09:00']);
  });

  test('says what it left out or shortened', async () => {
    const long = vevent(
      'DTSTART:20270406T090000',
      `SUMMARY:${'🍵'.repeat(150)}`,
      `DESCRIPTION:${'a'.repeat(90_000)}`
    );
    const whole = vcalendar(long, vevent('DTSTART:20270230T090000'), FLIGHT_OUT);
    const { items, notices } = await read(whole.slice(0, -60));
    expect(items).toMatchObject([{ title: `${'🍵'.repeat(99)}…` }]);
    expect(items[0].note).toHaveLength(LIMITS.noteLength);
    expect(notices).toEqual([
      'The file ends early, so events may be missing. Download it again.',
      'Left out 2 events whose date could not be read.',
      'Shortened very long text in 1 event.',
    ]);
  });

  test('a cancellation adds nothing', async () => {
    expect((await read(vcalendar('METHOD:CANCEL', FLIGHT_OUT))).items).toEqual([]);
  });

  test('damage anywhere gives storable items or a message', async () => {
    const weekly = vevent(
      'DTSTART;TZID=Asia/Tokyo:20270405T090000',
      'DURATION:PT1H',
      'GEO:35.1;135.7',
      'RRULE:FREQ=WEEKLY;BYDAY=MO,TU;COUNT=9'
    );
    const sound = vcalendar(FLIGHT_OUT, weekly);
    const damage = fc.tuple(
      fc.nat(sound.length),
      fc.constantFrom(...'09:;=",-\\\n\0Z', '', '99999')
    );
    await fc.assert(
      fc.asyncProperty(fc.array(damage, { maxLength: 6 }), async (edits) => {
        const damaged = edits.reduce(
          (text, [at, put]) => text.slice(0, at) + put + text.slice(at + 1),
          sound
        );
        await read(damaged, { trip }).catch((error) =>
          expect(error.message).toMatch(/not a calendar/)
        );
      }),
      { seed: 7, numRuns: 300 }
    );
  });
});
