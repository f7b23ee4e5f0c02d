import { currencyOfCountry } from '@dayfarer/core/money';
import { countries } from 'countries-list';
import { plugTypesOf, priceLevelOf, unitsPerDollar } from '.';

test('price levels are relative to the United States, also where the source has none', () => {
  expect(priceLevelOf('US')).toBe(1);
  expect(priceLevelOf('CH')).toBeGreaterThan(1.1);
  expect(priceLevelOf('VN')).toBeLessThan(0.5);
  expect(priceLevelOf('XK')).toBeLessThan(0.5);
  expect(priceLevelOf(null)).toBe(0.8);
});

test('a territory has its own sockets and not its neighbour’s', () => {
  expect(plugTypesOf('JP')).toEqual(['A', 'B']);
  expect(plugTypesOf('HK')).toEqual(['G']);
  expect(plugTypesOf('GI')).toEqual(['G']);
});

test('every country’s currency has a dollar rate', () => {
  const currencies = Object.keys(countries).flatMap((code) => currencyOfCountry(code) ?? []);
  expect(currencies.filter((currency) => !unitsPerDollar(currency))).toEqual([]);
  expect(currencyOfCountry('CH')).toBe('CHF');
});
