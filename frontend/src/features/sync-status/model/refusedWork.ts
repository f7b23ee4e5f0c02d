import type { Kind } from '@dayfarer/core/records';
import type { NotSyncedGroup, RefusedChange } from '@/shared/sync';

export const KIND_LABELS: Record<Kind, string> = {
  user: 'Profile',
  routine: 'Routine',
  task: 'Task',
  subtask: 'Subtask',
  trip: 'Trip',
  traveller: 'Traveller',
  destination: 'Destination',
  lodging: 'Lodging',
  itineraryItem: 'Stop',
  packingItem: 'Packing item',
  climateNote: 'Weather note',
  expense: 'Expense',
  settlement: 'Payment',
  attachment: 'File',
  journalEntry: 'Journal entry',
};

const INTERNAL_FIELD = /Ids?$|^(order|source|colorIndex|importKey|mime)$/;

export function groupTitle({ tripId, tripName }: NotSyncedGroup): string {
  return tripId === undefined ? 'Tasks and routines' : (tripName ?? 'A trip');
}

/** One entry a record: its edits laid over each other, with the reason for its first refusal. */
export function byRecord(changes: readonly RefusedChange[]): RefusedChange[] {
  const records = new Map<string, RefusedChange>();
  for (const change of changes) {
    const key = `${change.kind}/${change.recordId}`;
    const earlier = records.get(key) ?? change;
    records.set(key, {
      ...earlier,
      title: change.title ?? earlier.title,
      fields: { ...earlier.fields, ...change.fields },
    });
  }
  return [...records.values()];
}

function inWords(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

function recordAsText({ kind, title, fields }: RefusedChange): string {
  const lines = Object.entries(fields)
    .filter(([name, value]) => !INTERNAL_FIELD.test(name) && value && typeof value !== 'object')
    .filter(([, value]) => value !== title)
    .map(([name, value]) => `  ${inWords(name)}: ${value === true ? 'yes' : value}`);
  return [title ? `${KIND_LABELS[kind]}: ${title}` : KIND_LABELS[kind], ...lines].join('\n');
}

/** Serializes the user-entered fields of `changes` as plain text, headed by `title`. */
export function formatChangesAsText(title: string, changes: readonly RefusedChange[]): string {
  return [title, ...byRecord(changes).map(recordAsText)].join('\n\n');
}
