import { rateAfterChange } from '@dayfarer/core/money';
import type { Trip } from '@dayfarer/core/records';
import type { RecordEditor } from '@/shared/sync';
import { changedValues } from '@/shared/ui/form/changedValues';
import { tripFormSchema, tripValuesOf, type CheckedTrip } from './tripForm';

/** Writes what the editor changed, and converts the spending to a new home currency. */
export function updateTrip(editor: RecordEditor, opened: Trip, checked: CheckedTrip): void {
  const { homeChange, name, colorIndex, startDate, endDate, ...money } = checked;
  // As the form reads it, so that 1000 becoming 1000.00 is no change.
  const before = tripFormSchema(null).safeParse(tripValuesOf(opened)).data ?? opened;
  // A group goes whole, as the user saw it: one date beside another device's could be reversed.
  for (const group of [{ name }, { colorIndex }, { startDate, endDate }, money]) {
    const changes = changedValues<Partial<Trip>>(before, group);
    if (Object.keys(changes).length > 0) editor.write.update('trip', opened, group);
  }
  if (money.homeCurrency !== opened.homeCurrency) convertSpending(editor, opened.id, checked);
}

function convertSpending(
  { plans, write }: RecordEditor,
  tripId: string,
  checked: CheckedTrip
): void {
  const { homeChange, homeCurrency } = checked;
  for (const kind of ['expense', 'settlement'] as const) {
    for (const price of plans().inTrip(kind, tripId)) {
      if (homeChange) write.update(kind, price, rateAfterChange(price, homeChange));
      else if (price.currency === homeCurrency) {
        write.update(kind, price, { rateToHome: '1', rateHomeCurrency: homeCurrency });
      }
    }
  }
}
