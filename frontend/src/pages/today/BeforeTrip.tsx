import { countdownOf } from '@dayfarer/core/trips';
import type { ReactNode } from 'react';
import { progressOf } from '@/features/packing/model/checklist';
import { Preparations } from '@/features/trip-today/ui/Preparations';
import { TripFrame } from '@/features/trip-today/ui/TripFrame';
import { listNightsToBook } from '@/shared/lodging/nightsToBook';
import { usePlans } from '@/shared/sync';
import type { TripPhaseProps } from './tripPhaseProps';

export function BeforeTrip({ trip, today, cover, links }: TripPhaseProps): ReactNode {
  const packingList = usePlans((plans) => plans.inTrip('packingItem', trip.id));
  const nights = usePlans((plans) => listNightsToBook(plans, trip));
  return (
    <TripFrame {...cover} when={countdownOf(trip, today)}>
      <Preparations
        packing={progressOf(packingList)}
        nightsToBook={nights.length}
        onPack={() => links.openTab('packing')}
        onBook={() => links.bookNight(nights[0])}
      />
    </TripFrame>
  );
}
