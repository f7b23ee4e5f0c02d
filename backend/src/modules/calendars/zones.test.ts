import { ianaZone, instantOf, timeOf, wallTimeAt, wallTimeOf } from './zones';

test.each([
  ['Europe/Berlin', '2027-03-28', '01:59', '2027-03-28T00:59', '01:59'],
  ['Europe/Berlin', '2027-03-28', '02:30', '2027-03-28T01:30', '03:30'],
  ['Europe/Berlin', '2027-10-31', '02:30', '2027-10-31T00:30', '02:30'],
  ['Europe/Berlin', '2027-10-31', '03:00', '2027-10-31T02:00', '03:00'],
  ['America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30', '01:30'],
  ['Australia/Lord_Howe', '2027-10-03', '02:15', '2027-10-02T15:45', '02:45'],
  ['Asia/Kathmandu', '2027-03-28', '02:30', '2027-03-27T20:45', '02:30'],
])('in %s, %s %s is %s UTC', (tz, date, time, utc, shown) => {
  const zone = ianaZone(tz);
  const instant = instantOf(wallTimeOf(date, time), zone);
  expect(new Date(instant).toISOString()).toBe(`${utc}:00.000Z`);
  expect(timeOf(wallTimeAt(instant, zone))).toBe(shown);
});
