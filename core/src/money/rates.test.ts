import { budgetRateAfterChange, currencyOfCountry, rateAfterChange, spendingOf } from '.';

const toDollars = { from: 'EUR', to: 'USD', rate: '1.1' };
const price = (amount, currency, rateToHome, rateHomeCurrency = 'EUR') => ({
  amount,
  currency,
  rateToHome,
  rateHomeCurrency,
  category: 'food' as const,
});
const changed = (before) => ({ ...before, ...rateAfterChange(before, toDollars) });

test('a new home currency converts every rate by one rate, and its own expenses get 1', () => {
  const after = [
    price('100', 'EUR', '1'),
    price('1000', 'JPY', '0.006'),
    price('50', 'USD', '0.9'),
  ].map(changed);
  expect(after.map(({ rateToHome }) => rateToHome)).toEqual(['1.1', '0.0066', '1']);
  expect(spendingOf(after, 'USD')).toMatchObject({ total: '166.60', needingRate: [] });
});

test('a rate that is already for the new home currency is kept', () => {
  expect(changed(price('10', 'EUR', '1.2', 'USD')).rateToHome).toBe('1.2');
});

test('an expense that needed a rate still needs one', () => {
  const stranded = price('1000', 'JPY', '0.005', 'GBP');
  expect(spendingOf([changed(stranded)], 'USD').needingRate).toEqual([stranded]);
});

test.each([
  ['EUR', null, '1.1'],
  ['USD', '0.9', null],
  ['JPY', '0.006', '0.0066'],
  ['JPY', null, null],
])('a budget in %s at %s gets the rate %s', (currency, budgetRateToHome, expected) => {
  expect(budgetRateAfterChange({ currency, budgetRateToHome }, toDollars)).toBe(expected);
});

test('a country gives the currency that people pay with there', () => {
  expect(['US', 'CH', 'JP', '419'].map(currencyOfCountry)).toEqual([
    'USD',
    'CHF',
    'JPY',
    undefined,
  ]);
});
