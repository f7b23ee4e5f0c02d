import { countries } from 'countries-list';
import { CURRENCIES } from '../currencies';

const COUNTRIES = new Map(Object.entries(countries));

/** The main currency of an ISO 3166-1 country. */
export function currencyOfCountry(countryCode: string): string | undefined {
  return COUNTRIES.get(countryCode)?.currency.find((code) => CURRENCIES.has(code));
}

/** For each currency, what the countries that use it are called, in English and at home. */
export function countryNamesByCurrency(): Map<string, string[]> {
  const names = new Map<string, string[]>();
  for (const { currency, name, native, alias = [] } of COUNTRIES.values()) {
    for (const code of currency) {
      names.set(code, [...(names.get(code) ?? []), name, native, ...alias]);
    }
  }
  return names;
}
