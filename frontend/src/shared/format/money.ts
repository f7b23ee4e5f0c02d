import { formatEstimate, formatMoney } from '@dayfarer/core/money';
import { deviceLocale } from './deviceLocale';

const RATE_DIGITS = 8;
let rateFormatter: Intl.NumberFormat | undefined;

/** "€1,180.00". */
export function formatAmount(amount: string, currency: string): string {
  return formatMoney(amount, currency, deviceLocale.languageTag);
}

/** "€590", for an estimate. */
export function formatRoughAmount(amount: string, currency: string): string {
  return formatEstimate(amount, currency, deviceLocale.languageTag);
}

/** "1 JPY = 0.0061 EUR". Thousands are not grouped, so that 1085 cannot be taken for 1.085. */
export function formatRate(rate: string, from: string, to: string): string {
  rateFormatter ??= new Intl.NumberFormat(deviceLocale.languageTag, {
    maximumSignificantDigits: RATE_DIGITS,
    useGrouping: false,
  });
  return `${rateFormatter.format(1)} ${from} = ${rateFormatter.format(Number(rate))} ${to}`;
}
