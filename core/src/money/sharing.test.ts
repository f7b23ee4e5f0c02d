import fc from 'fast-check';
import { decimalsOf } from '../currencies';
import { amountLeft, balancesOf, settlingPayments, signOf, splitEqually } from '.';
import { fromUnits } from './units';

const PEOPLE = ['ana', 'ben', 'cy', 'di', 'ed', 'flo'];
const inHome = (home) => ({ currency: home, rateToHome: '1', rateHomeCurrency: home });
const paid = (payerId, amount, travellerIds, more = {}) => ({
  ...inHome('EUR'),
  payerId,
  amount,
  split: travellerIds && { mode: 'equal' as const, travellerIds },
  ...more,
});
const byPerson = (list) => Object.fromEntries(list.map((each) => [each.travellerId, each.amount]));
const balances = (amounts) =>
  amounts.map((amount, index) => ({ travellerId: PEOPLE[index], amount: String(amount) }));

test.each([
  ['2000', 'JPY', { ana: '667', ben: '667', cy: '666' }],
  ['20.00', 'EUR', { ana: '6.67', ben: '6.67', cy: '6.66' }],
  ['0.01', 'EUR', { ana: '0.01', ben: '0.00', cy: '0.00' }],
])('%s %s among three is shared alike, however a device lists them', (amount, currency, shares) => {
  expect(byPerson(splitEqually(amount, currency, ['ana', 'ben', 'cy']))).toEqual(shares);
  expect(byPerson(splitEqually(amount, currency, ['cy', 'ana', 'ben', 'cy']))).toEqual(shares);
});

test('balances are in the home currency, and count payments', () => {
  const expenses = [
    paid('ana', '90', ['ana', 'ben', 'cy']),
    paid('ben', '3000', ['ana', 'ben'], { currency: 'JPY', rateToHome: '0.006' }),
    paid('cy', '500', null),
  ];
  const payment = { ...inHome('EUR'), fromId: 'cy', toId: 'ana', amount: '10' };
  expect(byPerson(balancesOf(expenses, [payment], 'EUR'))).toEqual({
    ana: '41.00',
    ben: '-21.00',
    cy: '-20.00',
  });
});

test('an expense that needs a rate moves no balance', () => {
  const stranded = paid('ana', '3000', ['ben'], { currency: 'JPY', rateHomeCurrency: 'USD' });
  expect(byPerson(balancesOf([stranded], [], 'EUR'))).toEqual({ ana: '0.00', ben: '0.00' });
});

test('people whose amounts match pay each other', () => {
  expect(settlingPayments(balances([-70, -30, 30, 70]), 'JPY')).toEqual([
    { fromId: 'ana', toId: 'di', amount: '70' },
    { fromId: 'ben', toId: 'cy', amount: '30' },
  ]);
});

test('recording one suggested payment leaves the others as they were', () => {
  const before = settlingPayments(balances([-50, -45, -12, 61, 46]), 'JPY');
  expect(before[0]).toEqual({ fromId: 'ana', toId: 'di', amount: '50' });
  expect(settlingPayments(balances([0, -45, -12, 11, 46]), 'JPY')).toEqual(before.slice(1));
});

const anyCurrency = fc.constantFrom('EUR', 'JPY', 'KWD');
const anyExpense = (home) =>
  fc
    .record({
      payerId: fc.constantFrom(...PEOPLE),
      currency: anyCurrency,
      rate: fc.bigInt({ min: 1n, max: 10n ** 9n }),
      isEqual: fc.boolean(),
      parts: fc.uniqueArray(
        fc.tuple(fc.constantFrom(...PEOPLE), fc.bigInt({ min: 1n, max: 10n ** 7n })),
        { minLength: 1, selector: ([id]) => id }
      ),
    })
    .map(({ payerId, currency, rate, isEqual, parts }) => {
      const money = (units) => fromUnits(units, decimalsOf(currency));
      const shares = parts.map(([travellerId, units]) => ({ travellerId, amount: money(units) }));
      const amount = money(parts.reduce((sum, [, units]) => sum + units, 0n));
      return paid(payerId, amount, Object.keys(byPerson(shares)), {
        currency,
        rateToHome: fromUnits(rate, 7),
        rateHomeCurrency: home,
        ...(!isEqual && { split: { mode: 'amounts', shares } }),
      });
    });
const anyTrip = anyCurrency.chain((home) =>
  fc.record({ home: fc.constant(home), expenses: fc.array(anyExpense(home), { maxLength: 20 }) })
);

test('balances sum to zero, in whatever order a device holds the expenses', () => {
  fc.assert(
    fc.property(anyTrip, ({ home, expenses }) => {
      const open = balancesOf(expenses, [], home);
      const amounts = open.map(({ amount }) => amount);
      expect(signOf(amountLeft('0', amounts, home))).toBe(0);
      expect(balancesOf(expenses.toReversed(), [], home)).toEqual(open);
    }),
    { seed: 1, numRuns: 300 }
  );
});

test('settling up brings every balance to zero, in fewer payments than there are people', () => {
  fc.assert(
    fc.property(anyTrip, ({ home, expenses }) => {
      const open = balancesOf(expenses, [], home);
      const payments = settlingPayments(open, home).map((each) => ({ ...each, ...inHome(home) }));
      const after = balancesOf(expenses, payments, home);
      expect(after.filter(({ amount }) => signOf(amount) !== 0)).toEqual([]);
      expect(payments.length).toBeLessThan(Math.max(open.length, 1));
    }),
    { seed: 1, numRuns: 300 }
  );
});
