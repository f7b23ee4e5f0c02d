import type { ComponentType } from 'react';
import type { TripTab } from '@/shared/navigation/routes';
import { ExpensesTab } from './ExpensesTab';
import { ItineraryTab } from './ItineraryTab';
import { JournalTab } from './JournalTab';
import { PackingTab } from './PackingTab';
import type { TripTabProps } from './tripTabProps';

interface TabEntry {
  value: TripTab;
  label: string;
  Content: ComponentType<TripTabProps>;
}

/** The first one opens when a link names none. */
export const TRIP_TABS: [TabEntry, ...TabEntry[]] = [
  { value: 'itinerary', label: 'Itinerary', Content: ItineraryTab },
  { value: 'packing', label: 'Packing', Content: PackingTab },
  { value: 'expenses', label: 'Expenses', Content: ExpensesTab },
  { value: 'journal', label: 'Journal', Content: JournalTab },
];
