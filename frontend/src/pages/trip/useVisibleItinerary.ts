import type { Trip } from '@dayfarer/core/records';
import { useMemo } from 'react';
import { useDayFiles } from '@/features/attachments/model/dayFiles';
import { useItinerary, type Itinerary } from '@/features/itinerary/model/useItinerary';
import { getSectionLodgings } from '@/features/lodging/model/sectionLodgings';
import { usePlans } from '@/shared/sync';

/** Omits an empty Unscheduled section unless `canEdit`, where it is needed as a drop target. */
export function useVisibleItinerary(trip: Trip, canEdit: boolean): Itinerary {
  const itinerary = useItinerary(trip);
  const lodgings = usePlans((plans) => plans.inTrip('lodging', trip.id));
  const photos = useDayFiles(trip, null, 'photo');
  const documents = useDayFiles(trip, null, 'document');

  return useMemo(() => {
    const { days, rows } = itinerary;
    const showsUnscheduled =
      canEdit ||
      rows.some(({ type, day }) => type === 'stop' && day.date === null) ||
      getSectionLodgings(null, trip, lodgings).length + photos.length + documents.length > 0;
    if (showsUnscheduled) return itinerary;
    return {
      ...itinerary,
      days: days.filter(({ date }) => date !== null),
      rows: rows.filter(({ day }) => day.date !== null),
    };
  }, [itinerary, canEdit, trip, lodgings, photos, documents]);
}
