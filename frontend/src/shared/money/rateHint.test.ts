import { formatRateHint } from './rateHint';

test('a probably inverted rate suggests the other direction', () => {
  expect(formatRateHint('163', 'JPY', 'EUR')).toBe(
    '1 JPY = 163 EUR. For 1 EUR = 163 JPY, tap the arrows.'
  );
});

test('a plausible rate is only repeated', () => {
  expect(formatRateHint('163', 'EUR', 'JPY')).toBe('1 EUR = 163 JPY');
});
