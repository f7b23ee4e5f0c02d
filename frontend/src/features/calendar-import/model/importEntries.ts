import { byOrder } from '@dayfarer/core/order';
import {
  timeZoneSchema,
  type ItineraryItem,
  type Lodging,
  type NewFields,
  type Ref,
  type WritableFields,
} from '@dayfarer/core/records';
import { placeByTime, stopsOn } from '@dayfarer/core/trips';
import type { RecordEditor } from '@/shared/sync';
import type { ImportEntry, ItemEntry, ItemFields } from './entries';

type OrderedStop = Pick<ItineraryItem, 'id' | 'order' | 'time'>;
type StayDates = Pick<Lodging, 'checkIn' | 'checkOut'>;
type Schedule = Pick<
  ItineraryItem,
  'dayDate' | 'time' | 'tz' | 'arrivalDate' | 'arrivalTime' | 'arrivalTz' | 'durationMin'
>;

/** Creates the new `entries` and updates the rescheduled ones in one batch. Returns an undo function. */
export function importEntries(
  editor: RecordEditor,
  tripId: string,
  entries: readonly ImportEntry[]
): () => void {
  const { write } = editor;
  const itemEntries = entries.filter((entry) => entry.kind === 'itineraryItem');
  const lodgingEntries = entries.filter((entry) => entry.kind === 'lodging');
  const orderById = computeOrders(itemEntries, editor.plans().inTrip('itineraryItem', tripId));
  const supportedZones = findSupportedZones(itemEntries);

  write.batch(() => {
    for (const { id, fields: fileFields, existingLodging } of lodgingEntries) {
      const { importKey, ...fields } = fileFields;
      if (existingLodging) write.update('lodging', existingLodging, pickStayDates(fields));
      else upsertRecord(editor, 'lodging', { id, tripId }, fields);
    }
    for (const { id, fields: fileFields, existingItem } of itemEntries) {
      const fields = {
        ...clearUnsupportedZones(fileFields, supportedZones),
        order: orderById.get(id),
      };
      if (existingItem) write.update('itineraryItem', existingItem, pickSchedule(fields));
      else upsertRecord(editor, 'itineraryItem', { id, tripId }, fields);
    }
    for (const [id, order] of orderById) write.update('itineraryItem', { id, tripId }, { order });
  });

  return () => undoImport(editor, tripId, entries);
}

function undoImport(
  { write }: RecordEditor,
  tripId: string,
  entries: readonly ImportEntry[]
): void {
  write.batch(() => {
    for (const entry of entries) {
      if (entry.kind === 'itineraryItem' && entry.existingItem) {
        const previous = entry.existingItem;
        write.update(entry.kind, previous, { ...pickSchedule(previous), order: previous.order });
      } else if (entry.kind === 'lodging' && entry.existingLodging) {
        write.update(entry.kind, entry.existingLodging, pickStayDates(entry.existingLodging));
      } else {
        write.remove(entry.kind, { id: entry.id, tripId });
      }
    }
  });
}

/** Uses `generate`, so that the same import on an offline device overwrites no edit when it syncs. */
function upsertRecord<K extends ImportEntry['kind']>(
  { plans, write }: RecordEditor,
  kind: K,
  ref: Ref<K>,
  fields: NewFields<K> & Partial<WritableFields<K>>
): void {
  if (plans().everExisted(kind, ref)) write.update(kind, ref, { ...fields, deleted: false });
  else write.generate(kind, { ...fields, ...ref });
}

/** Maps record id to `order`, for each entry and each existing item that must be renumbered. */
function computeOrders(
  entries: readonly ItemEntry[],
  items: readonly ItineraryItem[]
): Map<string, number> {
  const rescheduledIds = new Set(entries.map(({ existingItem }) => existingItem?.id));
  const unchangedItems = items.filter(({ id }) => !rescheduledIds.has(id));
  const orderById = new Map<string, number>();
  const stopsByDate = new Map<string, OrderedStop[]>();

  for (const entry of entries) {
    const { id } = entry.existingItem ?? entry;
    const { dayDate, time } = entry.fields;
    const stops = stopsByDate.get(dayDate) ?? stopsOn(unchangedItems, dayDate);
    for (const stop of placeByTime(stops, id, time)) orderById.set(stop.id, stop.order);
    const updatedStops = [...stops, { id, time, order: 0 }].map((stop) => ({
      id: stop.id,
      time: stop.time,
      order: orderById.get(stop.id) ?? stop.order,
    }));
    stopsByDate.set(dayDate, updatedStops.sort(byOrder));
  }
  return orderById;
}

/** A device's time zone database can be older than the server's, and would reject a newer name. */
function findSupportedZones(entries: readonly ItemEntry[]): Set<string | null> {
  const zones = new Set(entries.flatMap(({ fields }) => [fields.tz, fields.arrivalTz]));
  return new Set([...zones].filter((tz) => timeZoneSchema.safeParse(tz).success));
}

function clearUnsupportedZones(fields: ItemFields, supportedZones: Set<string | null>): ItemFields {
  return {
    ...fields,
    tz: supportedZones.has(fields.tz) ? fields.tz : null,
    arrivalTz: supportedZones.has(fields.arrivalTz) ? fields.arrivalTz : null,
  };
}

function pickStayDates({ checkIn, checkOut }: StayDates): StayDates {
  return { checkIn, checkOut };
}

function pickSchedule(item: Schedule): Schedule {
  const { dayDate, time, tz, arrivalDate, arrivalTime, arrivalTz, durationMin } = item;
  return { dayDate, time, tz, arrivalDate, arrivalTime, arrivalTz, durationMin };
}
