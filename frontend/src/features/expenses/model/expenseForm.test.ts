import { newTrip } from '../../../../../test/support/changes';
import { openOfflinePlans } from '../../../../../test/support/offlinePlans';
import { editedExpense, expenseFormSchema, expenseValues, newExpenseValues } from './expenseForm';
import { guessCategory } from './guessCategory';
import { peopleOf } from './people';

let device, tripId;
beforeEach(async () => {
  device = await openOfflinePlans();
  tripId = device.write.create('trip', newTrip().fields);
});

const add = (kind, fields) => device.write.create(kind, { tripId, ...fields });
const spend = (fields) =>
  add('expense', {
    amount: '900',
    currency: 'JPY',
    rateToHome: '0.006',
    rateHomeCurrency: 'EUR',
    date: '2027-04-05',
    ...fields,
  });

function people() {
  const plans = device.plans();
  const [travellers, expenses, settlements] = ['traveller', 'expense', 'settlement'].map((kind) =>
    plans.inTrip(kind, tripId)
  );
  return peopleOf(plans, tripId, { travellers, expenses, settlements });
}

const newForm = (today = '2027-04-05') =>
  newExpenseValues(device.plans(), device.plans().trips()[0], people(), today);
const formFor = (id) => expenseValues(device.plans().find('expense', { id, tripId }), 'EUR');
const errorsOf = (values) =>
  expenseFormSchema.safeParse(values).error?.issues.map(({ message }) => message);

test("a new expense is in the day's currency, at its last rate and never at an assumed one", () => {
  add('destination', { name: 'Kyoto', currency: 'JPY', order: 1 });
  add('destination', { name: 'Seoul', currency: 'KRW', order: 2 });
  expect(newForm('2027-03-01')).toMatchObject({ currency: 'EUR', date: '2027-03-01' });

  spend({ rateToHome: '0.0059' });
  spend({ rateToHome: '0.0061' });
  spend({ rateToHome: '0.007', rateHomeCurrency: 'USD' });
  expect(newForm('2027-04-06')).toMatchObject({ currency: 'JPY', rate: '0.0061' });
  expect(newForm('2027-04-07')).toMatchObject({ currency: 'KRW', rate: '' });
  expect(errorsOf({ ...newForm('2027-04-07'), amount: '5' })).toEqual(['Enter the exchange rate.']);
});

test('an expense with a rate for another home currency opens without one', () => {
  expect(formFor(spend({ rateHomeCurrency: 'USD' }))).toMatchObject({ amount: '900', rate: '' });
});

test('shares by amount must add up, and an empty one is none', () => {
  const you = device.plans().account.id;
  const [ben, cy] = ['Ben', 'Cy'].map((name) => add('traveller', { name }));
  const withShares = (shares) => ({ ...newForm(), amount: '20', splitMode: 'amounts', shares });

  expect(errorsOf(withShares({ [you]: '12,50', [ben]: '5' }))).toEqual([
    'The shares must add up to the amount: €2.50 left to share.',
  ]);
  expect(errorsOf(withShares({ [you]: '21' }))).toEqual([
    'The shares must add up to the amount: €1.00 too much.',
  ]);
  expect(errorsOf(withShares({ [you]: 'half' }))).toEqual(['Enter a number, such as 12.50.']);
  expect(
    expenseFormSchema.parse(withShares({ [you]: '12,5', [ben]: '7.5', [cy]: ' ' })).split
  ).toEqual({
    mode: 'amounts',
    shares: [
      { travellerId: you, amount: '12.50' },
      { travellerId: ben, amount: '7.50' },
    ],
  });
});

test('a new payer for an expense that was not shared leaves it for the same person', () => {
  const ben = add('traveller', { name: 'Ben' });
  const fields = expenseFormSchema.parse({ ...formFor(spend({})), payerId: ben });
  expect(editedExpense(fields, { payerId: true })).toMatchObject({
    payerId: ben,
    split: { mode: 'equal', travellerIds: [device.plans().account.id] },
  });
});

test('editing the note saves nothing else', () => {
  const fields = expenseFormSchema.parse({ ...formFor(spend({})), note: ' Udon ' });
  expect(editedExpense(fields, { note: true })).toEqual({ note: 'Udon' });
});

test('a removed companion stays among the people, by name, while an expense names them', () => {
  const [cy, ben] = ['Cy', 'Ben'].map((name) => add('traveller', { name }));
  spend({ split: { mode: 'equal', travellerIds: [ben] } });
  for (const id of [ben, cy]) device.write.remove('traveller', { tripId, id });
  expect(people().map(({ name }) => name)).toEqual(['Mia Ode', 'Ben']);
});

test.each([
  ['Taxi to the hotel', 'transport'],
  ['Train tickets', 'transport'],
  ['Museum café', 'food'],
  ['Hôtel du Nord', 'lodging'],
  ['Postcards', 'other'],
])('the note "%s" suggests %s', (note, category) => {
  expect(guessCategory(note)).toBe(category);
});
