import type { CalendarDate } from '@dayfarer/core/dates';
import { compareText } from '@dayfarer/core/text';
import type { ImportEntry } from './entries';

export type PreviewRow = { key: string } & (
  | { type: 'day'; date: CalendarDate }
  | { type: 'outsideTrip' }
  | { type: 'entry'; entry: ImportEntry; isFirst: boolean; isLast: boolean }
);

/** One section per trip day in date order, then one for the entries outside the trip's dates. */
export function buildPreviewRows(entries: readonly ImportEntry[]): PreviewRow[] {
  const sorted = [...entries].sort(
    (a, b) =>
      Number(a.isOutsideTrip) - Number(b.isOutsideTrip) || compareText(getSortKey(a), getSortKey(b))
  );
  const sectionKeys = sorted.map((entry) => buildHeadingRow(entry).key);

  return sorted.flatMap((entry, index): PreviewRow[] => {
    const isFirst = sectionKeys[index] !== sectionKeys[index - 1];
    const isLast = sectionKeys[index] !== sectionKeys[index + 1];
    const row: PreviewRow = { type: 'entry', key: entry.id, entry, isFirst, isLast };
    return isFirst ? [buildHeadingRow(entry), row] : [row];
  });
}

function buildHeadingRow({ date, isOutsideTrip }: ImportEntry): PreviewRow {
  return isOutsideTrip
    ? { type: 'outsideTrip', key: 'outsideTrip' }
    : { type: 'day', key: date, date };
}

/** Within a day, all-day events sort first and lodging last. */
function getSortKey(entry: ImportEntry): string {
  return `${entry.date} ${entry.kind === 'lodging' ? '24:00' : (entry.fields.time ?? '')}`;
}
