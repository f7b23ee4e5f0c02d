import { rateAfterChange } from '@dayfarer/core/money';
import type { Trip } from '@dayfarer/core/records';
import type { Workspace } from '@/shared/sync';
import { changedValues } from '@/shared/ui/form/changedValues';
import type { CheckedTrip } from './tripForm';

/** Writes what the editor changed, and converts the spending to a new home currency. */
export function updateTrip(
  { plans, write }: Pick<Workspace, 'plans' | 'write'>,
  opened: Trip,
  { homeChange, ...fields }: CheckedTrip
): void {
  const { startDate, endDate, budget, currency, budgetRateToHome, homeCurrency, ...rest } = fields;
  write.update('trip', opened, changedValues(opened, rest));
  // Written whole as the user saw them: half of another device's pair could end before it starts.
  const groups = [
    { startDate, endDate },
    { budget, currency, budgetRateToHome, homeCurrency },
  ];
  for (const group of groups) {
    if (Object.keys(changedValues<Partial<Trip>>(opened, group)).length > 0)
      write.update('trip', opened, group);
  }

  if (homeCurrency === opened.homeCurrency) return;
  for (const kind of ['expense', 'settlement'] as const) {
    for (const price of plans().inTrip(kind, opened.id)) {
      if (homeChange) write.update(kind, price, rateAfterChange(price, homeChange));
      else if (price.currency === homeCurrency) {
        write.update(kind, price, { rateToHome: '1', rateHomeCurrency: homeCurrency });
      }
    }
  }
}
