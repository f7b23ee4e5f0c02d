import { isWithin, type CalendarDate } from '@dayfarer/core/dates';
import type { Trip } from '@dayfarer/core/records';
import { dayNumberOf, stopsOn } from '@dayfarer/core/trips';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatTime } from '@/shared/format/times';
import { usePlans } from '@/shared/sync';
import { tripColor } from '@/shared/theme/tripColor';
import { Card } from '@/shared/ui/Card';
import { factsLine } from '@/shared/ui/factsLine';
import { ListRow } from '@/shared/ui/ListRow';
import { SectionHeading } from '@/shared/ui/SectionHeading';

interface DayItineraryProps {
  date: CalendarDate;
  onOpenTrip: (tripId: string, date: CalendarDate) => void;
}

/** The plan of each trip that is under way on a date. */
export function DayItinerary(props: DayItineraryProps): ReactNode {
  const trips = usePlans((plans) => plans.trips().filter((trip) => isWithin(props.date, trip)));
  return trips.map((trip) => <TripDay key={trip.id} trip={trip} {...props} />);
}

function TripDay({ trip, date, onOpenTrip }: DayItineraryProps & { trip: Trip }): ReactNode {
  const items = stopsOn(
    usePlans((plans) => plans.inTrip('itineraryItem', trip.id)),
    date
  );
  const backgroundColor = tripColor(trip.colorIndex).base;
  const row = {
    leading: <View style={{ backgroundColor }} className="mx-1.5 h-3 w-3 rounded-full" />,
    chevron: true,
    onPress: () => onOpenTrip(trip.id, date),
  };

  return (
    <>
      <SectionHeading title={trip.name} detail={`Day ${dayNumberOf(trip, date)}`} />
      <Card divided>
        {items.map(({ id, title, time, placeName }) => (
          <ListRow
            key={id}
            {...row}
            title={title}
            subtitle={factsLine([
              time !== null && { text: formatTime(time) },
              !!placeName && placeName !== title && { text: placeName },
            ])}
          />
        ))}
        {items.length === 0 && (
          <ListRow {...row} title="A free day" subtitle="Open the itinerary" />
        )}
      </Card>
    </>
  );
}
