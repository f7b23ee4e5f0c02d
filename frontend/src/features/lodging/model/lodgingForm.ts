import { addDays, type CalendarDate, type DateRange } from '@dayfarer/core/dates';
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

/** Covers the night of `checkIn` and the consecutive `nightsToBook` that follow it. */
export function newLodgingValues(
  trip: DateRange | null,
  nightsToBook: readonly CalendarDate[],
  checkIn: CalendarDate | undefined = nightsToBook[0] ?? trip?.startDate
): TypedLodging {
  const blank = { name: '', address: '', confirmationCode: '' };
  if (!checkIn) return { ...blank, checkIn: null, checkOut: null };
  let checkOut = addDays(checkIn, 1);
  while (nightsToBook.includes(checkOut)) checkOut = addDays(checkOut, 1);
  return { ...blank, checkIn, checkOut };
}
