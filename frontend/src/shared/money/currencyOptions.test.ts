import { matchOptions } from '@/shared/ui/matchOptions';
import { currencyOptions } from './currencyOptions';

test('the given currencies come first, once each, then the common ones, then the rest by name', () => {
  const codes = currencyOptions(['JPY', 'EUR', 'JPY', 'nonsense']).map(({ value }) => value);
  expect(codes.slice(0, 8)).toEqual(['JPY', 'EUR', 'USD', 'GBP', 'CAD', 'AUD', 'CHF', 'AFN']);
  expect(new Set(codes).size).toBe(codes.length);
});

test.each([
  ['yen', 'JPY'],
  ['chf', 'CHF'],
  ['try', 'TRY'],
  ['Portugal', 'EUR'],
  ['espana', 'EUR'],
  ['india', 'INR'],
  ['UK', 'GBP'],
  ['thai', 'THB'],
])('searching for %s puts %s first', (query, code) => {
  expect(matchOptions(currencyOptions(['USD']), query)[0].value).toBe(code);
});
