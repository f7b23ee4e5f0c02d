import {
  decimalMarkOf,
  readAmount,
  readRate,
  typedAmount,
  typedRate,
  type Reading,
} from '@dayfarer/core/money';
import { z } from 'zod';
import { deviceLocale } from '@/shared/format/deviceLocale';

const decimalMark = decimalMarkOf(deviceLocale.languageTag);

export function readTypedAmount(
  text: string,
  currency: string,
  options?: { allowZero?: boolean }
): Reading {
  return readAmount(text, currency, decimalMark, options);
}

export function readTypedRate(text: string): Reading {
  return readRate(text, decimalMark);
}

/** A stored amount as the text of its field. */
export function amountText(amount: string | null, currency: string): string {
  return amount === null ? '' : typedAmount(amount, currency, decimalMark);
}

/** A stored rate as the text of its field. */
export function rateText(rate: string | null): string {
  return rate === null ? '' : typedRate(rate, decimalMark);
}

/** For a form schema's `transform`: the value that was read, or else an error beside `field`. */
export function valueOrIssue(reading: Reading, context: z.RefinementCtx, field: string): string {
  if (reading.ok) return reading.value;
  context.addIssue({ code: 'custom', path: field.split('.'), message: reading.message });
  return z.NEVER;
}
