import type { ComponentType } from 'react';
import type { TripTab } from '@/shared/navigation/routes';
import { ItineraryTab } from './ItineraryTab';
import type { TripTabProps } from './tripTabProps';

interface TabEntry {
  value: TripTab;
  label: string;
  Content: ComponentType<TripTabProps>;
}

/** The first one opens when a link names none. */
export const TRIP_TABS: [TabEntry, ...TabEntry[]] = [
  { value: 'itinerary', label: 'Itinerary', Content: ItineraryTab },
];
