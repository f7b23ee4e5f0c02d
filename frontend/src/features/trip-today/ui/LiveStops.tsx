import { localTime } from '@dayfarer/core/dates';
import { useState, type ReactNode } from 'react';
import { usePlans } from '@/shared/sync';
import { useNow } from '@/shared/time/useNow';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { foldDay, liveDay } from '../model/liveDay';
import { LiveStopRow } from './LiveStopRow';
import type { TripDayProps } from './tripDayProps';
import { TripRow } from './TripRow';

/** The only part of Today that reads the minute, so that nothing else is redrawn as it passes. */
export function LiveStops({
  trip,
  today,
  onOpen,
}: TripDayProps & { onOpen: () => void }): ReactNode {
  const items = usePlans((plans) => plans.inTrip('itineraryItem', trip.id));
  const [isUnfolded, setIsUnfolded] = useState(false);
  const stops = liveDay(items, today, localTime(useNow()));
  const folded = foldDay(stops);

  if (stops.length === 0) {
    return (
      <TripRow
        icon="map-outline"
        title="A free day"
        subtitle="Open the itinerary"
        chevron
        onPress={onOpen}
      />
    );
  }
  return (
    <>
      {(isUnfolded ? stops : folded).map((stop) => (
        <LiveStopRow key={stop.item.id} stop={stop} onPress={onOpen} />
      ))}
      {folded.length < stops.length && (
        <Touchable
          feedback="fill"
          aria-expanded={isUnfolded}
          onPress={() => setIsUnfolded(!isUnfolded)}
          className="min-h-11 flex-row items-center justify-center gap-1 border-t border-line"
        >
          <Text variant="label" tone="brandText">
            {isUnfolded ? 'Show fewer' : `Show all ${stops.length} stops`}
          </Text>
          <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} size={18} tone="brandText" />
        </Touchable>
      )}
    </>
  );
}
