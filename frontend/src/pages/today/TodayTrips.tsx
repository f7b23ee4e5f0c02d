import type { CalendarDate } from '@dayfarer/core/dates';
import { phaseOf } from '@dayfarer/core/trips';
import { memo, type ReactNode } from 'react';
import { useCoverPhoto } from '@/features/attachments/model/dayFiles';
import { nearTrips } from '@/features/trip-today/model/nearTrips';
import type { TripDayProps } from '@/features/trip-today/ui/tripDayProps';
import { useTrip } from '@/features/trips/model/useTrip';
import { usePlans } from '@/shared/sync';
import { AfterTrip } from './AfterTrip';
import { BeforeTrip } from './BeforeTrip';
import { DuringTrip } from './DuringTrip';
import { useTripLinks } from './useTripLinks';

const CARDS = { upcoming: BeforeTrip, current: DuringTrip, past: AfterTrip };

export const TodayTrips = memo(function TodayTrips({ today }: { today: CalendarDate }): ReactNode {
  const trips = usePlans((plans) => nearTrips(plans.trips(), today));
  return trips.map((trip, index) => (
    <TodayTripCard key={trip.id} trip={trip} today={today} slim={index > 0} />
  ));
});

function TodayTripCard({ trip, today, slim }: TripDayProps & { slim: boolean }): ReactNode {
  // Half-loaded contents would show as nights to book, or as a debt.
  const isReady = useTrip(trip.id).status === 'ready';
  // The sheets live here, so that a half-typed expense outlasts the trip's last midnight.
  const { links, sheets } = useTripLinks(trip);
  const photoUri = useCoverPhoto(trip.id);
  const cover = { trip, slim, photoUri, onOpen: () => links.openTab('itinerary') };
  const Card = CARDS[phaseOf(trip, today)];
  return (
    <>
      {isReady && <Card trip={trip} today={today} cover={cover} links={links} />}
      {sheets}
    </>
  );
}
