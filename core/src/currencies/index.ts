import { currencies } from 'countries-list/currencies';

export interface Currency {
  code: string;
  name: string;
  /** As ISO 4217 has them; `Intl` disagrees on some. */
  decimals: number;
}

// Metals, funds and test codes are in ISO 4217, but nobody pays with them.
const NOT_MONEY = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|USS|UYI|UYW)$/;

export const CURRENCIES: ReadonlyMap<string, Currency> = new Map(
  Object.entries(currencies)
    .filter(([code]) => !NOT_MONEY.test(code))
    .map(([code, { name, decimals }]) => [code, { code, name, decimals }])
);

export function decimalsOf(code: string): number {
  return CURRENCIES.get(code)?.decimals ?? 2;
}
