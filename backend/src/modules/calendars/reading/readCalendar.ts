import type { CalendarImport, ImportedItem, ImportedLodging } from '@dayfarer/core/api';
import type { DateRange } from '@dayfarer/core/dates';
import { compareText } from '@dayfarer/core/text';
import { memoize } from '../../../common/memoize';
import { childrenOf, parseCalendars } from './components';
import { contentsOf, type Contents } from './contents';
import { WorkBudget } from './workBudget';
import { readEvents } from './events';
import { extractLodgings } from './lodgings';
import { noticesOf } from './notices';
import { itemFor, lodgingFor } from './records';
import { selectOccurrences } from './selection';
import { zoneLookupFor } from './zoneNames';

interface ReadingOptions {
  tz: string;
  otherZones?: readonly string[];
  trip?: DateRange;
}

/** What an iCalendar file would add to a trip. Throws `invalid` for a file that is none. */
export async function readCalendar(
  bytes: Buffer,
  { tz, otherZones = [], trip }: ReadingOptions
): Promise<CalendarImport> {
  const budget = new WorkBudget();
  const { calendars, isWhole } = await parseCalendars(bytes, budget);
  const zoneNamed = zoneLookupFor(childrenOf(calendars, 'vtimezone'), budget);
  const { eventGroups, unreadable } = await readEvents(calendars, zoneNamed, budget);
  const { shown, ...leftOut } = await selectOccurrences(eventGroups, trip, budget);

  // Dayfarer's own exports declare each event's kind. For other producers it is inferred.
  const ownItems: ImportedItem[] = [];
  const ownLodgings: ImportedLodging[] = [];
  const externalItems: ImportedItem[] = [];
  const clocks = { tz, otherZones, zoneNamed };
  const read = new Set<Contents>();
  const contentsOnce = memoize(contentsOf);
  for (const occurrence of shown) {
    await budget.yieldIfDue();
    const contents = contentsOnce(occurrence.event.source);
    const kind = contents.extras?.kind;
    if (kind === 'trip') continue;
    read.add(contents);
    if (kind === 'lodging') ownLodgings.push(lodgingFor(occurrence, contents));
    else if (kind === 'itineraryItem') ownItems.push(itemFor(occurrence, contents, clocks));
    else externalItems.push(itemFor(occurrence, contents, clocks));
  }
  const extracted = extractLodgings(externalItems.sort(byStart));
  const items = [...ownItems, ...extracted.items].map((item) => clampToTripStart(item, trip));
  const lodgings = [...ownLodgings, ...extracted.lodgings];

  const omissions = {
    ...leftOut,
    isWhole,
    ambiguousCheckOutCount: extracted.ambiguousCheckOutCount,
    unreadable: unreadable + leftOut.unreadable,
    shortened: [...read].filter(({ isShortened }) => isShortened).length,
    garbled: [...read].some(({ title, address, note }) => (title + address + note).includes('�')),
  };
  return { items: items.sort(byStart), lodgings, notices: noticesOf(omissions, shown.length) };
}

/** An event of several days that is already on when the trip begins goes on its first day. */
function clampToTripStart(item: ImportedItem, trip: DateRange | undefined): ImportedItem {
  if (!trip || item.time || item.ride || !item.arrivalDate) return item;
  const isOn = item.dayDate < trip.startDate && item.arrivalDate >= trip.startDate;
  return isOn ? { ...item, dayDate: trip.startDate } : item;
}

function byStart(a: ImportedItem, b: ImportedItem): number {
  return compareText(a.dayDate, b.dayDate) || compareText(a.time ?? '', b.time ?? '');
}
