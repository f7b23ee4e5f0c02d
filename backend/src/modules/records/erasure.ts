import { UNTICKED } from '@dayfarer/core/progress';
import { getDefaultFields, type FieldValues, type Kind } from '@dayfarer/core/records';
import { restamp } from './stamps';
import type { MergeableRecord } from './store';

export const DELETED_RECORD_RETENTION_DAYS = 30;

const PLACEHOLDER_NAME = 'Deleted';
const PLACEHOLDER_DATE = '1970-01-01';
const PLACEHOLDER_PAYMENT = { amount: '1', rateToHome: '1', date: PLACEHOLDER_DATE };

/** Replacement values for the content fields that have no default. */
const PLACEHOLDERS: Record<Kind, FieldValues> = {
  // Accounts and trips are hard-deleted at once.
  user: {},
  trip: {},
  routine: { title: PLACEHOLDER_NAME, weekdays: [1] },
  task: { title: PLACEHOLDER_NAME },
  subtask: { title: PLACEHOLDER_NAME },
  // `name` is retained: an offline device can push an expense that references it at any later time.
  traveller: {},
  destination: { name: PLACEHOLDER_NAME },
  lodging: { name: PLACEHOLDER_NAME, checkIn: PLACEHOLDER_DATE, checkOut: PLACEHOLDER_DATE },
  itineraryItem: { title: PLACEHOLDER_NAME },
  packingItem: { name: PLACEHOLDER_NAME },
  climateNote: { placeName: PLACEHOLDER_NAME, month: 1, highC: 0, lowC: 0, monthlyRainMm: 0 },
  expense: PLACEHOLDER_PAYMENT,
  settlement: PLACEHOLDER_PAYMENT,
  attachment: { fileName: PLACEHOLDER_NAME, sizeBytes: 0 },
  journalEntry: { text: '' },
};

const TICK_FIELDS = Object.keys(UNTICKED);
const IDENTIFYING_FIELDS = ['routineId', 'role', 'remotePath', 'dayDate', 'isAiSummary'];
const RETAINED_FIELDS = new Set(['deleted', ...TICK_FIELDS, ...IDENTIFYING_FIELDS]);

/** Returns the tombstone of `record`. It still matches its schema, so devices need no special case. */
export function eraseRecord(record: MergeableRecord): MergeableRecord {
  const { kind, fields, history } = record;
  const defaults = Object.entries(getDefaultFields(kind)).filter(
    ([name, value]) => value !== undefined && !RETAINED_FIELDS.has(name)
  );
  const erasedFields = { ...Object.fromEntries(defaults), ...PLACEHOLDERS[kind] };
  const stamps = restamp(history.stamps, Object.keys(erasedFields), 0);
  return {
    ...record,
    fields: { ...fields, ...erasedFields, deleted: true },
    history: { ...history, stamps, erased: true },
  };
}

export function replacesAllPlaceholders(kind: Kind, fields: FieldValues): boolean {
  return Object.keys(PLACEHOLDERS[kind]).every((name) => name in fields);
}
