import { heatWeeks, monthStartIn } from './heatMap';

const days = new Map([
  ['2027-04-11', { granted: 30, tasks: 3, offsets: [0] }],
  ['2027-04-12', { granted: 2, tasks: 0, offsets: [] }],
]);
const countsOf = (weeks) => weeks.map((week) => week.map(({ tasks }) => tasks).join(''));

it('ends today, starts weeks as the locale does and leaves a day of subtasks blank', () => {
  expect(countsOf(heatWeeks(days, '2027-04-12', 2, 1))).toEqual(['0000003', '0']);
  expect(countsOf(heatWeeks(days, '2027-04-12', 2, 7))).toEqual(['0000000', '30']);
});

it('marks the week in which a month starts', () => {
  expect(heatWeeks(days, '2027-04-12', 3, 1).map(monthStartIn)).toEqual([
    '2027-04-01',
    undefined,
    undefined,
  ]);
});
