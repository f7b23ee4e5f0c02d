import { readCalendar } from '../../backend/src/modules/calendars/reading/readCalendar';
import { vcalendar, vevent } from '../support/calendarFiles';

// Each fixture reproduces the conventions of one producer of iCalendar files.
describe.each([
  ['LF', (file) => file],
  ['CRLF', (file) => file.replaceAll('\n', '\r\n')],
  ['CRLF and a byte order mark', (file) => `\ufeff${file.replaceAll('\n', '\r\n')}`],
])('with %s', (_, encodeFile) => {
  async function parseItems(components, tz = 'Europe/Berlin') {
    const bytes = Buffer.from(encodeFile(vcalendar(...components)));
    return (await readCalendar(bytes, { tz })).items;
  }

  test('an airline’s UTC flight is converted to tz and keeps its folded description', async () => {
    const flight = vevent(
      'UID:xa310',
      'DTSTART:20270611T062000Z',
      'DTEND:20270611T084500Z',
      'SUMMARY:Flug nach PORTO PT',
      'DESCRIPTION:Buchungscode: K4M9TW\\nStatus: be',
      ' stätigt'
    );
    expect(await parseItems([flight])).toMatchObject([
      {
        ride: 'flight',
        dayDate: '2027-06-11',
        time: '08:20',
        arrivalTime: '10:45',
        confirmationCode: 'K4M9TW',
        note: 'Buchungscode: K4M9TW\nStatus: bestätigt',
      },
    ]);
  });

  test.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])(
    'a railway’s floating times are unchanged in %s',
    async (tz) => {
      const journey = vevent(
        'DTSTART:20270302T081500',
        'DTEND:20270302T104200',
        'SUMMARY:Journey Details: York (YRK) to Edinburgh (EDB)',
        'DESCRIPTION:Train company: Example Rail'
      );
      expect(await parseItems([journey], tz)).toMatchObject([
        { dayDate: '2027-03-02', time: '08:15', arrivalTime: '10:42' },
      ]);
    }
  );

  test('Apple Calendar: only the cancelled event is omitted', async () => {
    const events = ['TENTATIVE', 'CONFIRMED', 'CANCELLED'].map((status, index) =>
      vevent(
        `UID:${status}`,
        `DTSTART;TZID=America/Halifax:2027080${index + 1}T093000`,
        `SUMMARY:${status}`,
        `STATUS:${status}`
      )
    );
    expect(await parseItems(events)).toMatchObject([
      { title: 'TENTATIVE', dayDate: '2027-08-01', time: '09:30', tz: 'America/Halifax' },
      { title: 'CONFIRMED', dayDate: '2027-08-02', time: '09:30', tz: 'America/Halifax' },
    ]);
  });

  test('Google Calendar: an override changes the title of one occurrence', async () => {
    const series = vevent(
      'UID:swim',
      'DTSTART;TZID=Europe/Athens:20270510T160000',
      'RRULE:FREQ=DAILY;UNTIL=20270512T130000Z',
      'SUMMARY:Swim'
    );
    const override = vevent(
      'UID:swim',
      'RECURRENCE-ID;TZID=Europe/Athens:20270511T160000',
      'DTSTART;TZID=Europe/Athens:20270511T160000',
      'SUMMARY:Dive'
    );
    expect(await parseItems([override, series])).toMatchObject([
      { dayDate: '2027-05-10', time: '16:00', title: 'Swim' },
      { dayDate: '2027-05-11', time: '16:00', title: 'Dive' },
      { dayDate: '2027-05-12', time: '16:00', title: 'Swim' },
    ]);
  });

  test('Outlook: events without a UID keep their time in zones given by display name', async () => {
    const events = [
      '(UTC+09:00) Osaka, Sapporo, Tokyo',
      '(UTC-08:00) Pacific Time (US & Canada)',
    ].map((zone, index) => vevent(`DTSTART;TZID="${zone}":2027090${index + 1}T141500`));
    expect(await parseItems(events)).toMatchObject([
      { time: '14:15', tz: 'Asia/Tokyo' },
      { time: '14:15', tz: 'America/Los_Angeles' },
    ]);
  });

  test('Outlook: an all-day occurrence identified by local midnight is moved', async () => {
    const series = vevent(
      'UID:market',
      'DTSTART;VALUE=DATE:20270405',
      'RRULE:FREQ=WEEKLY;BYDAY=MO,WE;COUNT=3'
    );
    const override = vevent(
      'UID:market',
      'RECURRENCE-ID;TZID=Romance Standard Time:20270407T000000',
      'DTSTART;VALUE=DATE:20270408'
    );
    expect(await parseItems([series, override])).toMatchObject([
      { dayDate: '2027-04-05', time: null },
      { dayDate: '2027-04-08', time: null },
      { dayDate: '2027-04-12', time: null },
    ]);
  });
});
