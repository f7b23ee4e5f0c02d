import type { CalendarImport, ImportedItem, ImportedLodging } from '@dayfarer/core/api';
import { isWithin, type CalendarDate, type ClockTime } from '@dayfarer/core/dates';
import { derivedId, type ItineraryItem, type Lodging } from '@dayfarer/core/records';
import { foldText } from '@dayfarer/core/text';
import type { ImportContext } from './importContext';
import { buildZoneChoice, type Endpoint, type ZoneChoice } from './timeZones';

export type ItemFields = Omit<ImportedItem, 'utcStart' | 'utcArrival'>;

interface BaseEntry {
  /** Derived from the trip and the event, so that imports on two devices create one record. */
  id: string;
  date: CalendarDate;
  /** `rescheduled`: the trip has this event at a different time than the file. */
  status: 'new' | 'duplicate' | 'rescheduled';
  isOutsideTrip: boolean;
}

export interface ItemEntry extends BaseEntry {
  kind: 'itineraryItem';
  fields: ItemFields;
  zoneChoices: ZoneChoice[];
  existingItem: ItineraryItem | undefined;
}

interface LodgingEntry extends BaseEntry {
  kind: 'lodging';
  fields: ImportedLodging;
  existingLodging: Lodging | undefined;
}

/** One event of the file, compared with the trip's records. */
export type ImportEntry = ItemEntry | LodgingEntry;

export interface ZoneOverrides {
  /** Keyed by `getEndpointKey`. */
  byEndpoint: Readonly<Record<string, string>>;
  /** Applies to every endpoint that is not in `byEndpoint`. */
  defaultTz?: string;
}

type ItemIndex = ReadonlyMap<string, ItineraryItem>;

export function getEndpointKey({ importKey }: { importKey: string }, endpoint: Endpoint): string {
  return `${importKey}/${endpoint}`;
}

/** Identifies an event by title and start, because some railways generate a new UID per download. */
export function getSignature(
  title: string,
  date: CalendarDate | null,
  time: ClockTime | null
): string {
  return `${date} ${time} ${foldText(title)}`;
}

export function getLodgingSignature({ name, checkIn }: Pick<Lodging, 'name' | 'checkIn'>): string {
  return getSignature(name, checkIn, null);
}

export function buildEntries(
  calendar: CalendarImport,
  context: ImportContext,
  overrides: ZoneOverrides
): ImportEntry[] {
  const itemIndex = indexItems(context.items);
  return [
    ...calendar.lodgings.map((lodging) => buildLodgingEntry(lodging, context)),
    ...calendar.items.map((item) => buildItemEntry(item, itemIndex, context, overrides)),
  ];
}

export function isSelectedByDefault({ status, isOutsideTrip }: ImportEntry): boolean {
  return status === 'new' && !isOutsideTrip;
}

function buildItemEntry(
  item: ImportedItem,
  itemIndex: ItemIndex,
  context: ImportContext,
  { byEndpoint, defaultTz }: ZoneOverrides
): ItemEntry {
  const [start, arrival] = (['start', 'arrival'] as const).map((endpoint) => {
    const overrideTz = byEndpoint[getEndpointKey(item, endpoint)] ?? defaultTz;
    return buildZoneChoice(item, endpoint, overrideTz, context);
  });
  const { utcStart, utcArrival, ...fileFields } = item;
  const fields = {
    ...fileFields,
    ...(start && {
      dayDate: start.selected.date,
      time: start.selected.time,
      tz: start.selected.tz,
    }),
    ...(arrival && {
      arrivalDate: arrival.selected.date,
      arrivalTime: arrival.selected.time,
      arrivalTz: arrival.selected.tz,
    }),
  };
  const existingItem = findExistingItem(item, itemIndex);
  return {
    kind: 'itineraryItem',
    id: deriveRecordId(item, context),
    date: fields.dayDate,
    status: getItemStatus(item, existingItem),
    isOutsideTrip: !isWithin(fields.dayDate, context.trip),
    fields,
    zoneChoices: [start, arrival].filter((choice) => choice !== undefined),
    existingItem,
  };
}

function buildLodgingEntry(fields: ImportedLodging, context: ImportContext): LodgingEntry {
  const { checkIn, checkOut } = fields;
  const { startDate, endDate } = context.trip;
  const id = deriveRecordId(fields, context);
  const existingLodging =
    context.lodgings.find((lodging) => [id, fields.importKey].includes(lodging.id)) ??
    context.lodgings.find(
      (lodging) => getLodgingSignature(lodging) === getLodgingSignature(fields)
    );
  const isOutsideTrip = checkOut < startDate || checkIn > endDate;
  return {
    kind: 'lodging',
    id,
    date: !isOutsideTrip && checkIn < startDate ? startDate : checkIn,
    status: getLodgingStatus(fields, existingLodging),
    isOutsideTrip,
    fields,
    existingLodging,
  };
}

function getLodgingStatus(lodging: ImportedLodging, existing?: Lodging): LodgingEntry['status'] {
  if (!existing) return 'new';
  const hasSameDates =
    lodging.checkIn === existing.checkIn && lodging.checkOut === existing.checkOut;
  return hasSameDates ? 'duplicate' : 'rescheduled';
}

function deriveRecordId({ importKey }: { importKey: string }, { trip }: ImportContext): string {
  return derivedId('import', trip.id, importKey);
}

/** Includes each item's `id`, which is the `importKey` of an event that Dayfarer exported. */
function indexItems(items: readonly ItineraryItem[]): ItemIndex {
  const itemIndex = new Map<string, ItineraryItem>();
  for (const item of items) {
    itemIndex.set(item.id, item);
    if (item.importKey) itemIndex.set(item.importKey, item);
    itemIndex.set(getSignature(item.title, item.dayDate, item.time), item);
  }
  return itemIndex;
}

function findExistingItem(item: ImportedItem, itemIndex: ItemIndex): ItineraryItem | undefined {
  const signatures = listStartTimes(item).map(({ date, time }) =>
    getSignature(item.title, date, time)
  );
  return [item.importKey, ...signatures].map((key) => itemIndex.get(key)).find(Boolean);
}

function getItemStatus(item: ImportedItem, existing?: ItineraryItem): ItemEntry['status'] {
  if (!existing) return 'new';
  const hasSameStart = listStartTimes(item).some(
    ({ date, time }) => date === existing.dayDate && time === existing.time
  );
  const arrivalTimes: (ClockTime | null)[] = item.utcArrival?.readings.map(({ time }) => time) ?? [
    item.arrivalTime,
  ];
  const hasSameArrival = item.arrivalTime === null || arrivalTimes.includes(existing.arrivalTime);
  return hasSameStart && hasSameArrival ? 'duplicate' : 'rescheduled';
}

/** An earlier import may have converted the same UTC start to any candidate time zone. */
function listStartTimes(item: ImportedItem): { date: CalendarDate; time: ClockTime | null }[] {
  return item.utcStart?.readings ?? [{ date: item.dayDate, time: item.time }];
}
