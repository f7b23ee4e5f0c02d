import Big from 'big.js';
import { decimalsOf } from '../currencies';

// Making a formatter is slow on Hermes, where it calls into the platform.
const formatters = new Map<string, Intl.NumberFormat>();

/** "€1,180.00", with the currency's ISO 4217 decimals. With no locale, the runtime's own is used. */
export function formatMoney(amount: string, currency: string, locale?: string): string {
  return formatWithDecimals(amount, currency, decimalsOf(currency), locale);
}

/** "€590": an estimate drops the decimals of a whole amount. */
export function formatEstimate(amount: string, currency: string, locale?: string): string {
  const isWhole = new Big(amount).mod(1).eq(0);
  return formatWithDecimals(amount, currency, isWhole ? 0 : decimalsOf(currency), locale);
}

function formatWithDecimals(
  amount: string,
  currency: string,
  decimals: number,
  locale: string | undefined
): string {
  const key = `${locale} ${currency} ${decimals}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    formatters.set(key, formatter);
  }
  // Rounded here, because Hermes formats only floats and platforms round halves differently.
  return formatter.format(new Big(amount).round(decimals, Big.roundHalfUp).toNumber() || 0);
}
