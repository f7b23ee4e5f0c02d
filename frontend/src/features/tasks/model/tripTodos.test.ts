import { listLeadOptions } from './tripTodos';

test.each([
  ['2027-04-08', [0, 1, 2, 3, 7]],
  ['2027-04-20', [0]],
])('on %s, a trip starting on 15 April offers the lead times %j', (today, expected) => {
  expect(listLeadOptions({ startDate: '2027-04-15' }, today)).toEqual(expected);
});
