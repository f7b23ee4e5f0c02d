import { unwrittenDays } from './unwrittenDays';

test('blank entries and undated summaries do not count as written days', () => {
  const entries = [
    { dayDate: '2027-04-05', text: 'Arrived.' },
    { dayDate: '2027-04-06', text: ' \n' },
    { dayDate: null, text: 'A summary.' },
  ];
  const trip = { startDate: '2027-04-05', endDate: '2027-04-07' };
  expect(unwrittenDays(trip, entries)).toEqual(['2027-04-06', '2027-04-07']);
});
