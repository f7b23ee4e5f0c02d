import type * as dates from './dates';
import type * as numbers from './numbers';
import type * as times from './times';

function formatsFor(deviceLocale): typeof dates & typeof times & typeof numbers {
  jest.resetModules();
  jest.doMock('./deviceLocale', () => ({ deviceLocale }));
  return Object.assign({}, ...['./dates', './times', './numbers'].map(jest.requireActual));
}

const american = formatsFor({ languageTag: 'en-US', firstWeekday: 7, uses24HourClock: false });
const german = formatsFor({ languageTag: 'de-DE', firstWeekday: 1, uses24HourClock: true });
const plainSpaces = (text) => text.replace(/\s/g, ' ');
const WEEK = { startDate: '2027-04-15', endDate: '2027-04-21' };

test('dates, times, numbers and the week follow the locale', () => {
  expect(american.formatDate('2027-04-12', 'long')).toBe('Monday, April 12');
  expect(german.formatDate('2027-04-12', 'long')).toBe('Montag, 12. April');
  expect(plainSpaces(american.formatTime('00:05'))).toBe('12:05 AM');
  expect(german.formatTime('00:05')).toBe('00:05');
  expect(german.formatNumber(1480)).toBe('1.480');
  expect(american.weekdaysInOrder()).toEqual([7, 1, 2, 3, 4, 5, 6]);
  expect(german.weekdaysInOrder()).toEqual([1, 2, 3, 4, 5, 6, 7]);
  expect(american.formatWeekday(7)).toBe('Sun');
});

test.each([
  ['2027-12-30', 'Yesterday'],
  ['2028-01-01', 'Tomorrow'],
  ['2027-12-20', 'Mon, Dec 20'],
  ['2028-01-02', 'Jan 2, 2028'],
])('on the last day of 2027, %s is "%s"', (date, words) => {
  expect(american.formatRelativeDate(date, '2027-12-31')).toBe(words);
});

test('a range names its year only when that is another one', () => {
  expect(plainSpaces(american.formatDateRange(WEEK, '2027-01-01'))).toBe('Apr 15 – 21');
  expect(plainSpaces(american.formatDateRange(WEEK, '2028-01-01'))).toBe('Apr 15 – 21, 2027');
});

test('a range is shown on an engine without formatRange', () => {
  const { prototype } = Intl.DateTimeFormat;
  const { formatRange } = prototype;
  prototype.formatRange = undefined;
  try {
    expect(american.formatDateRange(WEEK)).toBe('Apr 15 – Apr 21');
  } finally {
    prototype.formatRange = formatRange;
  }
});

test('dates stay Gregorian on an engine that ignores the calendar option', () => {
  const { DateTimeFormat } = Intl;
  const constructor = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { ...options, calendar: undefined })
    );
  const text = formatsFor({ languageTag: 'th-TH' }).formatDate('2027-04-12', 'shortWithYear');
  constructor.mockRestore();
  expect(text).toContain('2027');
});

test('durations, distances and sizes round into the next unit', () => {
  expect([0, 59.6, 90, 2880].map(american.formatDuration)).toEqual([
    '0 min',
    '1 h',
    '1 h 30 min',
    '2 days',
  ]);
  expect([0.304, 0.998, 1.24, 36.4].map(american.formatDistance)).toEqual([
    '300 m',
    '1 km',
    '1.2 km',
    '36 km',
  ]);
  expect([1, 1024 * 1024 - 1].map(american.formatFileSize)).toEqual(['1 KB', '1 MB']);
});
