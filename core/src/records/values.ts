import { z } from 'zod';
import { CURRENCIES } from '../currencies';

// With the u flag, the surrogate range matches only halves that stand alone.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const DECIMAL = /^(0|[1-9]\d{0,14})(\.\d{1,20})?$/;
const SUPPORTED_YEAR = /^(19|20|21)\d\d-/;

/** Free text, kept exactly as typed. */
export function textSchema(maxLength: number): z.ZodString {
  return z
    .string('Enter some text.')
    .max(maxLength, { error: `Use at most ${maxLength} characters.`, abort: true })
    .refine((text) => !UNSTORABLE.test(text), 'This text holds a character that cannot be saved.');
}

/** A title or name: trimmed, and never empty. */
export function labelSchema(maxLength: number, whenEmpty: string): z.ZodString {
  return textSchema(maxLength).trim().min(1, whenEmpty);
}

export const idSchema = z.guid('This is not an id.').toLowerCase();

export const dateSchema = z.iso
  .date({ error: 'Pick a date.', abort: true })
  .regex(SUPPORTED_YEAR, 'Pick a date between 1900 and 2199.');

/** An upper bound of the days between two values of `dateSchema`. */
export const MAX_DATE_SPAN_DAYS = 300 * 366;

export const timeSchema = z
  .string('Pick a time.')
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Pick a time.');

/** Any ISO 8601 instant, rewritten in UTC with milliseconds so that two compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'This is not an ISO 8601 instant.', abort: true })
  .overwrite((text) =>
    text.length === 24 && text.endsWith('Z') ? text : new Date(text).toISOString()
  )
  .regex(SUPPORTED_YEAR, 'Use an instant between 1900 and 2199.');

/** An exact decimal of zero or more, as a string. */
export const decimalSchema = z
  .string('Enter a number.')
  .regex(DECIMAL, { error: 'Enter a number, such as 12.50.', abort: true });

export const positiveDecimalSchema = decimalSchema.regex(/[1-9]/, 'Enter more than zero.');

export const currencySchema = z
  .string('Pick a currency.')
  .toUpperCase()
  .refine((code) => CURRENCIES.has(code), 'This currency is unknown. Pick one from the list.');

export const emailSchema = z
  .string('Enter an email address.')
  .trim()
  .toLowerCase()
  .max(254, { error: 'This address is too long.', abort: true })
  .regex(z.regexes.email, 'Enter an email address, such as you@example.com.');

export const timeZoneSchema = z
  .string()
  .max(64, { abort: true })
  .refine(isTimeZone, 'This time zone is unknown.');

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** A sparse position in a list; ties are broken by id. */
export const orderSchema = z.int().default(0);

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}
