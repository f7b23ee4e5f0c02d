import { countdownOf } from '@dayfarer/core/trips';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDayFiles } from '@/features/attachments/model/dayFiles';
import { DocumentChips } from '@/features/attachments/ui/DocumentChips';
import { LiveStops } from '@/features/trip-today/ui/LiveStops';
import { SpendingRow } from '@/features/trip-today/ui/SpendingRow';
import { Tonight } from '@/features/trip-today/ui/Tonight';
import { TripFrame } from '@/features/trip-today/ui/TripFrame';
import { ChipRow } from '@/shared/ui/ChipRow';
import type { TripPhaseProps } from './tripPhaseProps';

export function DuringTrip({ cover, links, ...day }: TripPhaseProps): ReactNode {
  const { trip, today } = day;
  const hasDocuments = useDayFiles(trip, today, 'document').length > 0;
  return (
    <TripFrame {...cover} when={countdownOf(trip, today)}>
      <LiveStops {...day} onOpen={() => links.openTab('itinerary', today)} />
      {hasDocuments && (
        <View className="border-t border-line px-3.5 py-2.5">
          <ChipRow>
            <DocumentChips trip={trip} date={today} onOpen={links.openFile} />
          </ChipRow>
        </View>
      )}
      <Tonight {...day} onOpen={links.openLodging} onBook={() => links.bookNight(today)} />
      <SpendingRow {...day} onOpen={() => links.openTab('expenses')} onAdd={links.addExpense} />
    </TripFrame>
  );
}
