import { budgetAtHome, formatEstimate, formatMoney, remainingBudget, spendingOf } from '.';

const trip = { budget: '1000', currency: 'EUR', homeCurrency: 'EUR', budgetRateToHome: null };

function expense(amount: string, currency: string, rateToHome: string, more = {}) {
  return {
    amount,
    currency,
    rateToHome,
    rateHomeCurrency: 'EUR',
    category: 'food' as const,
    ...more,
  };
}

test('acceptance 7: expense totals', () => {
  const { total, byCategory } = spendingOf(
    [expense('100', 'GBP', '1.5'), expense('200', 'EUR', '1', { category: 'lodging' })],
    'EUR'
  );
  expect([total, remainingBudget(trip, total)]).toEqual(['350.00', '650.00']);
  expect(byCategory).toEqual([
    { category: 'lodging', total: '200.00' },
    { category: 'food', total: '150.00' },
  ]);
});

test('a total is the exact sum, rounded half up once', () => {
  const half = expense('2.01', 'USD', '0.5');
  expect(spendingOf([expense('12.345', 'KWD', '2.95')], 'EUR').total).toBe('36.42');
  expect(spendingOf([half], 'EUR').total).toBe('1.01');
  expect(spendingOf([half, half], 'EUR').total).toBe('2.01');
});

test('an expense with a rate for another home currency is left out, unless it needs none', () => {
  const yen = expense('1500', 'JPY', '0.0067', { rateHomeCurrency: 'USD' });
  const euros = expense('10', 'EUR', '1.1', { rateHomeCurrency: 'USD' });
  expect(spendingOf([yen, euros], 'EUR')).toMatchObject({ total: '10.00', needingRate: [yen] });
});

test('a foreign budget is converted at its own rate, which is never assumed', () => {
  const inYen = { ...trip, budget: '300000', currency: 'JPY' };
  expect(budgetAtHome({ ...inYen, budgetRateToHome: '0.0061' })).toBe('1830.00');
  expect(budgetAtHome(inYen)).toBeNull();
});

test('what remains is negative when overspent, and null with no budget', () => {
  expect(remainingBudget(trip, '1000.01')).toBe('-0.01');
  expect(remainingBudget({ ...trip, budget: null }, '5')).toBeNull();
});

test.each([
  ['1180', 'EUR', 'en-US', '€1,180.00'],
  ['1204.5', 'EUR', 'de-DE', '1.204,50 €'],
  ['1500', 'JPY', 'en-US', '¥1,500'],
  ['1500', 'IQD', 'en-US', 'IQD 1,500.000'],
  ['1.005', 'HUF', 'en-US', 'HUF 1.01'],
  ['-0.001', 'USD', 'en-US', '$0.00'],
])('%s %s in %s reads %s', (amount, currency, locale, expected) => {
  expect(formatMoney(amount, currency, locale).replace(/\s/g, ' ')).toBe(expected);
});

test('an estimate shows decimals only when it has them', () => {
  expect(formatEstimate('590.00', 'EUR', 'en')).toBe('€590');
  expect(formatEstimate('2.5', 'EUR', 'en')).toBe('€2.50');
});
