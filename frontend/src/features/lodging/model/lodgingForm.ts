import type { CalendarDate, DateRange } from '@dayfarer/core/dates';
import { dateSchema, KINDS, type Lodging } from '@dayfarer/core/records';
import { z } from 'zod';
import { asRefinement } from '@/shared/ui/form/asRefinement';

const pickedDate = z.string().nullable().pipe(dateSchema);

export const lodgingFormSchema = z
  .object(KINDS.lodging.fields)
  .omit({ deleted: true })
  .extend({ checkIn: pickedDate, checkOut: pickedDate })
  .superRefine(asRefinement(KINDS.lodging.check));

export type LodgingValues = z.output<typeof lodgingFormSchema>;
export type TypedLodging = z.input<typeof lodgingFormSchema>;
/** A saved lodging, or one that waits in the trip editor. */
export type LodgingEntry = LodgingValues & Pick<Lodging, 'id'>;

export interface LodgingActions {
  add(values: LodgingValues): void;
  edit(lodging: LodgingEntry, changes: Partial<LodgingValues>): void;
  remove(lodging: LodgingEntry): void;
}

/** A new lodging runs from `checkIn` until the next one begins, or else to the trip's end. */
export function newLodgingValues(
  trip: DateRange | null,
  others: readonly LodgingEntry[],
  checkIn: CalendarDate | undefined = trip?.startDate
): TypedLodging {
  const blank = { name: '', address: '', confirmationCode: '' };
  if (!trip || !checkIn) return { ...blank, checkIn: null, checkOut: null };
  const later = others.map((other) => other.checkIn).filter((date) => date > checkIn);
  const [checkOut = trip.endDate] = [...later, trip.endDate].sort();
  return { ...blank, checkIn, checkOut };
}
