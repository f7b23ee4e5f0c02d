import type { CalendarImport, ImportedItem } from '@dayfarer/core/api';
import { getSignature } from './entries';

/** Combines several files' events. An event that an earlier file already contains is dropped. */
export function mergeCalendars(calendars: readonly CalendarImport[]): CalendarImport {
  const items: ImportedItem[] = [];
  for (const calendar of calendars) {
    const seenKeys = new Set(items.flatMap(listKeys));
    items.push(
      ...calendar.items.filter((item) => !listKeys(item).some((key) => seenKeys.has(key)))
    );
  }
  const lodgings = calendars.flatMap((calendar) => calendar.lodgings);
  return {
    items,
    lodgings: [...new Map(lodgings.map((lodging) => [lodging.importKey, lodging])).values()],
    notices: [...new Set(calendars.flatMap(({ notices }) => notices))],
  };
}

function listKeys({ importKey, title, dayDate, time }: ImportedItem): string[] {
  return [importKey, getSignature(title, dayDate, time)];
}
