import { parseCsv } from '../../common/parseCsv';
import { sightRowSchema } from './schemas';

const HEADER = 'name,kind,lat,lng,minutes,price,setting,time,months,closed';
const ICE_CAVE = 'Ice cave,nature,63.5,-19.1,90,3,in,morning,11-2,mon sun';

const parse = (text) => parseCsv('vik.csv', text, sightRowSchema);

test('reads a season that runs through the new year, and weekdays from Monday', () => {
  expect(parse(`${HEADER}\n${ICE_CAVE}`)).toEqual([
    {
      name: 'Ice cave',
      kind: 'nature',
      lat: 63.5,
      lng: -19.1,
      durationMin: 90,
      priceBand: 3,
      indoors: true,
      timeOfDay: 'morning',
      months: [11, 12, 1, 2],
      closedWeekdays: [1, 7],
    },
  ]);
});

test('blank cells mean any time, all year and every day', () => {
  expect(parse(`${HEADER}\nBeach,beach,63.4,-19,45,0,out,,,`)).toMatchObject([
    { timeOfDay: null, months: null, closedWeekdays: [] },
  ]);
});

test('a file saved by a spreadsheet reads like a clean one', () => {
  expect(parse(`\uFEFF${HEADER}\r\n\r\n${ICE_CAVE}\r\n,,,,\r\n`)).toEqual(
    parse(`${HEADER}\n${ICE_CAVE}`)
  );
});

test.each([
  ['Beach,seaside,63.4,-19,45,0,out,,,', 'kind'],
  ['Beach,beach,,-19,45,0,out,,,', 'lat'],
  ['Beach,beach,63.4,-19,45,9,out,,,', 'price'],
  ['Beach,beach,63.4,-19,45,0,out,,5-13,', 'months'],
  ['Beach,beach,63.4,-19,45,0,out,,,mon,tue', 'tue'],
])('refuses %s, naming the file, line and cause', (row, cause) => {
  expect(() => parse(`${HEADER}\n${ICE_CAVE}\n${row}`)).toThrow(
    new RegExp(`vik.csv, line 3: .*${cause}`, 's')
  );
});

test('reads a quoted cell that contains a comma', () => {
  const row = ICE_CAVE.replace('Ice cave', '"Ice cave, Katla"');
  expect(parse(`${HEADER}\n${row}`)).toMatchObject([{ name: 'Ice cave, Katla' }]);
});
