import { dayCount } from '@dayfarer/core/dates';
import { signOf, withoutSign } from '@dayfarer/core/money';
import { countOf } from '@dayfarer/core/text';
import type { ReactNode } from 'react';
import { useTripCosts } from '@/features/expenses/model/useTripCosts';
import { YOUR_BALANCE } from '@/features/expenses/model/labels';
import { unwrittenDays } from '@/features/trip-today/model/unwrittenDays';
import { useDismissal } from '@/features/trip-today/model/useDismissal';
import { TripFrame } from '@/features/trip-today/ui/TripFrame';
import { TripRow } from '@/features/trip-today/ui/TripRow';
import { formatAmount } from '@/shared/format/money';
import { usePlans } from '@/shared/sync';
import type { TripPhaseProps } from './tripPhaseProps';

/** What is left to do after a trip. It goes by itself once that is done. */
export function AfterTrip({ trip, cover, links }: TripPhaseProps): ReactNode {
  const { isShown, dismiss } = useDismissal(trip);
  const balance = useTripCosts(trip).yourBalance ?? '0';
  const entries = usePlans((plans) => plans.inTrip('journalEntry', trip.id));
  const unwritten = unwrittenDays(trip, entries);
  const sign = signOf(balance);
  if (!isShown || trip.readOnly || (sign === 0 && unwritten.length === 0)) return null;

  const days = dayCount(trip);
  return (
    <TripFrame {...cover} when="Just ended" onDismiss={dismiss}>
      {sign !== 0 && (
        <TripRow
          icon="swap-horizontal"
          title="Settle up"
          subtitle={`${YOUR_BALANCE[sign]} ${formatAmount(withoutSign(balance), trip.homeCurrency)}`}
          chevron
          onPress={links.settleUp}
        />
      )}
      {unwritten.length > 0 && (
        <TripRow
          icon="notebook-outline"
          title="Finish the journal"
          subtitle={`${days - unwritten.length} of ${countOf(days, 'day')} written`}
          chevron
          onPress={() => links.openTab('journal', unwritten[0])}
        />
      )}
    </TripFrame>
  );
}
