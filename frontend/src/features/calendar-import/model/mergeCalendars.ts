import type { CalendarImport } from '@dayfarer/core/api';
import { getLodgingSignature, getSignature } from './entries';

/** Combines several files' events. An event that an earlier file already contains is dropped. */
export function mergeCalendars(calendars: readonly CalendarImport[]): CalendarImport {
  return {
    items: mergeByKeys(
      calendars.map(({ items }) => items),
      ({ importKey, title, dayDate, time }) => [importKey, getSignature(title, dayDate, time)]
    ),
    lodgings: mergeByKeys(
      calendars.map(({ lodgings }) => lodgings),
      (lodging) => [lodging.importKey, getLodgingSignature(lodging)]
    ),
    notices: [...new Set(calendars.flatMap(({ notices }) => notices))],
  };
}

function mergeByKeys<Event>(files: Event[][], listKeys: (event: Event) => string[]): Event[] {
  const merged: Event[] = [];
  for (const events of files) {
    const seenKeys = new Set(merged.flatMap(listKeys));
    merged.push(...events.filter((event) => !listKeys(event).some((key) => seenKeys.has(key))));
  }
  return merged;
}
