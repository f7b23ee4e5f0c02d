import { datePresets, endDateFor } from './datePresets';

function preset(label: string, today: string, pickedStart: string | null = null) {
  const found = datePresets(today, pickedStart).find((each) => each.label === label)!;
  return [found.startDate, found.endDate];
}

test('a weekend never starts in the past', () => {
  expect(preset('This weekend', '2027-04-12')).toEqual(['2027-04-17', '2027-04-18']);
  expect(preset('This weekend', '2027-04-18')).toEqual(['2027-04-18', '2027-04-18']);
  expect(preset('Next weekend', '2027-04-18')).toEqual(['2027-04-24', '2027-04-25']);
});

test('a length counts both ends, from the picked start', () => {
  expect(preset('1 week', '2027-04-12', '2027-12-28')).toEqual(['2027-12-28', '2028-01-03']);
});

test('the end follows only a start that passes it', () => {
  const june = { startDate: '2027-06-07', endDate: '2027-06-10' };
  expect(endDateFor('2027-06-09', june)).toBe('2027-06-10');
  expect(endDateFor('2027-07-05', june)).toBe('2027-07-08');
});
