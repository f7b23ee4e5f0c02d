import { arrivalDayMark } from '@dayfarer/core/trips';
import { newStopValues, stopFormSchema, withoutHiddenFields } from './stopForm';

const blank = newStopValues('2027-04-16');
const flight = {
  ...blank,
  ride: 'flight',
  fromName: 'Tokyo',
  toName: ' Los Angeles ',
  time: '00:30',
};

test('a flight that lands the day before it left is saved, and marked "−1 day"', () => {
  const saved = stopFormSchema.parse({
    ...flight,
    arrivalDate: '2027-04-15',
    arrivalTime: '18:25',
  });
  expect(saved).toMatchObject({ title: 'Flight to Los Angeles', arrivalTime: '18:25' });
  expect(arrivalDayMark(saved)).toBe('−1 day');
});

test.each([
  [{ ...blank, title: ' ' }, 'Enter a title.'],
  [{ ...blank, title: 'x'.repeat(201) }, 'Use at most 200 characters.'],
  [
    { ...flight, arrivalDate: '2027-03-16' },
    'The arrival is days before the departure. Pick a later date.',
  ],
])('a wrong stop is refused with its cause (%#)', (values, message) => {
  expect(stopFormSchema.safeParse(values).error?.issues).toMatchObject([{ message }]);
});

test('a ride turned into a stop loses its route, and one that stays a ride loses nothing', () => {
  const imported = { ...flight, placeName: 'Terminal 3', durationMin: 595 };
  expect(withoutHiddenFields({ ...imported, ride: null }, imported).toName).toBeNull();
  expect(withoutHiddenFields(imported, imported)).toEqual(imported);
});
