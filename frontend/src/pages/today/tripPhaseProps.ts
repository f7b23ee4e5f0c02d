import type { TripDayProps } from '@/features/trip-today/ui/tripDayProps';
import type { TripCoverProps } from '@/features/trip-today/ui/TripFrame';
import type { TripLinks } from './useTripLinks';

export interface TripPhaseProps extends TripDayProps {
  cover: TripCoverProps;
  links: TripLinks;
}
