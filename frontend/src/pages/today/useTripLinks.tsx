import type { CalendarDate } from '@dayfarer/core/dates';
import type { Trip } from '@dayfarer/core/records';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFileSheets, type FileControls } from '@/features/attachments/ui/useFileSheets';
import { ExpenseSheet } from '@/features/expenses/ui/ExpenseSheet';
import {
  newLodgingValues,
  type LodgingEntry,
  type TypedLodging,
} from '@/features/lodging/model/lodgingForm';
import { useLodgingActions } from '@/features/lodging/model/useLodgingActions';
import { LodgingSheet } from '@/features/lodging/ui/LodgingSheet';
import { listNightsToBook } from '@/shared/lodging/nightsToBook';
import type { TripTab } from '@/shared/navigation/routes';
import { useWorkspace } from '@/shared/sync';

/** Everywhere that a trip's card leads. */
export interface TripLinks {
  openTab(tab: TripTab, date?: CalendarDate): void;
  openFile: FileControls['open'];
  openLodging(lodging: LodgingEntry): void;
  bookNight(date: CalendarDate | undefined): void;
  addExpense(): void;
  settleUp(): void;
}

export function useTripLinks(trip: Trip): { links: TripLinks; sheets: ReactNode } {
  const { id: tripId } = trip;
  const navigation = useNavigation();
  const { plans } = useWorkspace();
  const files = useFileSheets(trip);
  const lodgingActions = useLodgingActions(tripId);
  const [lodging, setLodging] = useState<LodgingEntry | TypedLodging | null>(null);
  const [isAddingExpense, setIsAddingExpense] = useState(false);

  const openTab: TripLinks['openTab'] = (tab, date) =>
    navigation.navigate('Trip', { tripId, tab, date });
  const openLodging = (opened: LodgingEntry | TypedLodging): void =>
    trip.readOnly ? openTab('itinerary', opened.checkIn ?? undefined) : setLodging(opened);

  const links: TripLinks = {
    openTab,
    openFile: files.controls.open,
    openLodging,
    bookNight: (date) => openLodging(newLodgingValues(trip, listNightsToBook(plans(), trip), date)),
    addExpense: () => setIsAddingExpense(true),
    settleUp: () => navigation.navigate('SettleUp', { tripId }),
  };
  const sheets = (
    <>
      {files.sheets}
      {lodging && (
        <LodgingSheet opened={lodging} actions={lodgingActions} onClose={() => setLodging(null)} />
      )}
      {isAddingExpense && <ExpenseSheet trip={trip} onClose={() => setIsAddingExpense(false)} />}
    </>
  );
  return { links, sheets };
}
