import { hasCoordinates } from '@dayfarer/core/geo';
import { arrivalDayMark } from '@dayfarer/core/trips';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDistance } from '@/shared/format/numbers';
import { formatDuration, formatTime } from '@/shared/format/times';
import { DirectionsButton } from '@/shared/maps/DirectionsButton';
import type { DirectionsTarget } from '@/shared/maps/directionsLink';
import { RIDE_ICONS, routeOf } from '@/shared/stops/rides';
import { useTimeColumnWidth } from '@/shared/stops/useTimeColumnWidth';
import { factsLine } from '@/shared/ui/factsLine';
import { Text } from '@/shared/ui/Text';
import type { Tone } from '@/shared/ui/tones';
import { buildDepartureQuery } from '../model/departureQuery';
import type { LiveStop } from '../model/liveDay';
import { TripRow } from './TripRow';

const TIME_TONES: Record<LiveStop['status'], Tone> = {
  over: 'quiet',
  now: 'text',
  next: 'brandText',
  later: 'text',
  anytime: 'quiet',
};

export function LiveStopRow({ stop, onPress }: { stop: LiveStop; onPress: () => void }): ReactNode {
  const { item, time, status } = stop;
  const timeWidth = useTimeColumnWidth();
  const directionsTarget = getDirectionsTarget(stop);
  return (
    <TripRow
      testID="trip-today-stop"
      marked={status === 'next'}
      strong={status === 'next'}
      tone={status === 'over' ? 'quiet' : 'text'}
      title={stop.isArrival ? `Arrival: ${item.title}` : item.title}
      subtitle={factsOf(stop)}
      leading={
        <View className="-mr-3" style={{ width: timeWidth }}>
          <Text variant="label" tone={TIME_TONES[status]}>
            {time ? formatTime(time) : '—'}
          </Text>
        </View>
      }
      endControl={directionsTarget && <DirectionsButton to={directionsTarget} />}
      code={{ text: item.confirmationCode, indent: timeWidth }}
      onPress={onPress}
    />
  );
}

/** The way to a ride leads to where it leaves from. */
function getDirectionsTarget({ item, status, isArrival }: LiveStop): DirectionsTarget | null {
  if (isArrival || status === 'over' || status === 'later') return null;
  if (item.ride)
    return item.fromName ? { text: buildDepartureQuery(item.ride, item.fromName) } : null;
  if (!item.placeName && !hasCoordinates(item)) return null;
  return { text: item.placeName || item.title, lat: item.lat, lng: item.lng };
}

function factsOf(stop: LiveStop): ReactNode {
  const { item, status } = stop;
  const route = routeOf(item);
  const arrival = arrivalOf(stop);
  return factsLine([
    status === 'now' && { text: 'Now', tone: 'good' },
    stop.status === 'next' && { text: `Next, in ${formatDuration(stop.inMin)}` },
    stop.status === 'next' && stop.km !== null && { text: formatDistance(stop.km) },
    !!item.ride && !!route && { text: route, icon: RIDE_ICONS[item.ride] },
    arrival !== null && { text: arrival },
  ]);
}

function arrivalOf({ item, isArrival }: LiveStop): string | null {
  if (isArrival || !item.ride || !item.arrivalTime) return null;
  return ['Arrives', formatTime(item.arrivalTime), arrivalDayMark(item)].filter(Boolean).join(' ');
}
