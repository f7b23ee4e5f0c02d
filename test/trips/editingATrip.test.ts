import { budgetAtHome, spendingOf } from '@dayfarer/core/money';
import { newTripValues, tripFormSchema, tripValuesOf } from '@/features/trips/model/tripForm';
import { updateTrip } from '@/features/trips/model/updateTrip';
import { describeInMemory } from '../support/eachStore';
import { openTrip } from './support';

const LISBON = {
  ...newTripValues('EUR', 0),
  name: 'Lisbon',
  startDate: '2027-06-07',
  endDate: '2027-06-10',
};

function errorsOf(typed, opened = null) {
  const issues = tripFormSchema(opened).safeParse({ ...LISBON, ...typed }).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

test.each([
  [{ endDate: '2027-08-05' }, {}],
  [{ endDate: '2027-08-06' }, { endDate: 'A trip can last at most 60 days.' }],
  [
    { endDate: '2027-06-06' },
    { endDate: 'The trip ends before it starts. Pick a later end date.' },
  ],
  [{ name: 'x'.repeat(81) }, { name: 'Use at most 80 characters.' }],
  [{ budget: '-5' }, { budget: 'Enter more than zero.' }],
  [{ budget: '500', currency: 'USD' }, { budgetRate: 'Enter the exchange rate.' }],
  [
    { name: ' ', startDate: null, budget: '10.5', currency: 'JPY', homeCurrency: 'JPY' },
    {
      name: 'Give the trip a name.',
      startDate: 'Pick a date.',
      budget: expect.stringContaining('no decimals'),
    },
  ],
])('the trip form answers %j with %j', (typed, errors) => {
  expect(errorsOf(typed)).toEqual(errors);
});

describeInMemory('saving a trip', (server) => {
  function save({ phone, all }, trip, typed) {
    const schema = tripFormSchema({ trip, prices: all('expense') });
    updateTrip(phone, trip, schema.parse({ ...tripValuesOf(trip), ...typed }));
  }

  test('a new home currency takes one rate, which converts the budget and the spending', async () => {
    const scene = await openTrip(server, { budget: '1000' });
    const paid = { date: '2027-06-07', rateHomeCurrency: 'EUR' };
    scene.add('expense', { ...paid, amount: '100', currency: 'EUR' });
    scene.add('expense', { ...paid, amount: '50', currency: 'USD', rateToHome: '0.9' });
    const opened = { trip: scene.trip(), prices: scene.all('expense') };
    expect(errorsOf({ budget: '1000', homeCurrency: 'USD' }, opened)).toEqual({
      homeRate: 'Enter the exchange rate.',
    });

    save(scene, scene.trip(), { homeCurrency: 'USD', homeRate: '1.2' });
    expect(budgetAtHome(scene.trip())).toBe('1200.00');
    expect(spendingOf(scene.all('expense'), 'USD')).toMatchObject({
      total: '170.00',
      needingRate: [],
    });
  });

  test('what another device changed while the editor was open is kept', async () => {
    const scene = await openTrip(server, { budget: '1000' });
    const opened = scene.trip();
    scene.phone.write.update('trip', opened, { endDate: '2027-06-12', budget: '1500' });
    save(scene, opened, { name: 'Porto' });
    expect(scene.trip()).toMatchObject({ name: 'Porto', endDate: '2027-06-12', budget: '1500' });
  });
});
