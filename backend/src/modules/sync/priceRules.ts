import type { FieldErrors, Fields } from '@dayfarer/core/records';
import { stampOf, type MergeableRecord } from '../records';
import type { Edit } from './edits';

/** As on creation, a new `rateToHome` converts to the trip's home currency by default. */
export function addRateHomeCurrency(
  edit: Edit,
  stored: MergeableRecord | undefined,
  trip: Fields<'trip'> | undefined
): Edit {
  if (!stored || !trip || !('rateToHome' in edit.fields)) return edit;
  if (edit.at <= stampOf(stored.history.stamps, 'rateToHome')) return edit;
  return { ...edit, fields: { rateHomeCurrency: trip.homeCurrency, ...edit.fields } };
}

/** The stored rate is for the stored currency, so a new `currency` needs a `rateToHome`. */
export function checkCurrencyChange(
  edit: Edit,
  stored: MergeableRecord,
  merged: MergeableRecord
): FieldErrors | null {
  const changesCurrency = merged.fields.currency !== stored.fields.currency;
  if (!changesCurrency || 'rateToHome' in edit.fields) return null;
  return { rateToHome: 'Enter the exchange rate.' };
}
