import { addDays, type CalendarDate } from '@dayfarer/core/dates';
import { byOrder, placeAt, type Ordered } from '@dayfarer/core/order';
import type { ItineraryItem, NewFields, WritableFields } from '@dayfarer/core/records';
import { getArrivalDayOffset, placeByTime, type StopDates } from '@dayfarer/core/trips';
import type { RecordEditor } from '@/shared/sync';

export type StopChanges = Partial<WritableFields<'itineraryItem'>>;

export interface StopTarget {
  dayDate: CalendarDate | null;
  /** The stop to go before, or null to go last. Left out, the stop's time decides. */
  beforeId?: string | null;
}

/** A ride takes as long on any day, so its arrival follows its departure. */
export function computeDatesAfterMove(stop: StopDates, dayDate: CalendarDate | null): StopDates {
  const arrivalDayOffset = getArrivalDayOffset(stop);
  if (arrivalDayOffset === null)
    return { dayDate, arrivalDate: stop.arrivalDate, arrivalDayOffset };
  if (dayDate === null) return { dayDate, arrivalDate: null, arrivalDayOffset };
  return { dayDate, arrivalDate: addDays(dayDate, arrivalDayOffset), arrivalDayOffset: null };
}

export function addStop(
  editor: RecordEditor,
  tripId: string,
  fields: NewFields<'itineraryItem'>
): void {
  const others = neighboursOn(editor, { tripId }, fields.dayDate ?? null);
  // The new stop has no id yet, so it is placed under an empty one.
  const { own, renumbered } = splitWrites(placeByTime(others, '', fields.time ?? null), '');
  editor.write.batch(() => {
    editor.write.create('itineraryItem', { ...fields, tripId, order: own?.order });
    reorder(editor, tripId, renumbered);
  });
}

/** A stop that gets another day or time moves to where that time says. */
export function editStop(editor: RecordEditor, opened: ItineraryItem, changes: StopChanges): void {
  const item = editor.plans().find('itineraryItem', opened) ?? opened;
  const { dayDate, time, ride } = { ...item, ...changes };
  const moves = dayDate !== item.dayDate || (time !== null && time !== item.time);
  const writes = moves ? placeByTime(neighboursOn(editor, item, dayDate), item.id, time) : [];
  // Only a ride's form shows the date on which it ends. An imported event's follows its start.
  const dates = ride
    ? {}
    : computeDatesAfterMove({ ...item, ...changes, dayDate: item.dayDate }, dayDate);
  writeStop(editor, item, { ...changes, ...dates }, writes);
}

/** Returns an undo function. */
export function moveStop(
  editor: RecordEditor,
  item: ItineraryItem,
  target: StopTarget
): () => void {
  const { dayDate, beforeId } = target;
  const follower = neighboursOn(editor, item, item.dayDate).find((next) => byOrder(item, next) < 0);
  place(editor, item, computeDatesAfterMove(item, dayDate), beforeId);
  return () => place(editor, item, item, follower?.id ?? null);
}

function place(
  editor: RecordEditor,
  item: ItineraryItem,
  { dayDate, arrivalDate, arrivalDayOffset }: StopDates,
  beforeId: StopTarget['beforeId']
): void {
  const others = neighboursOn(editor, item, dayDate);
  const index = others.findIndex((other) => other.id === beforeId);
  const writes =
    beforeId === undefined
      ? placeByTime(others, item.id, item.time)
      : placeAt(others, item.id, index === -1 ? others.length : index);
  writeStop(editor, item, { dayDate, arrivalDate, arrivalDayOffset }, writes);
}

function writeStop(
  editor: RecordEditor,
  item: ItineraryItem,
  changes: StopChanges,
  writes: Ordered[]
): void {
  const { own, renumbered } = splitWrites(writes, item.id);
  editor.write.batch(() => {
    editor.write.update('itineraryItem', item, { ...changes, order: own?.order });
    reorder(editor, item.tripId, renumbered);
  });
}

function neighboursOn(
  editor: RecordEditor,
  stop: { id?: string; tripId: string },
  dayDate: CalendarDate | null
): ItineraryItem[] {
  return editor
    .plans()
    .inTrip('itineraryItem', stop.tripId)
    .filter((other) => other.dayDate === dayDate && other.id !== stop.id)
    .sort(byOrder);
}

function splitWrites(writes: Ordered[], id: string): { own?: Ordered; renumbered: Ordered[] } {
  return {
    own: writes.find((each) => each.id === id),
    renumbered: writes.filter((each) => each.id !== id),
  };
}

function reorder({ write }: RecordEditor, tripId: string, writes: Ordered[]): void {
  for (const { id, order } of writes) write.update('itineraryItem', { id, tripId }, { order });
}
