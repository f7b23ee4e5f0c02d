import type { ItineraryItem, Trip } from '@dayfarer/core/records';
import { useMemo } from 'react';
import { usePlans, useWorkspace } from '@/shared/sync';
import { useToast } from '@/shared/ui/useToast';
import { useRemoveWithUndo } from '@/shared/undo/useRemoveWithUndo';
import { buildItineraryDays, itineraryRows, sectionOf, type Day, type ItineraryRow } from './rows';
import { addStop, editStop, moveStop, type StopChanges, type StopTarget } from './stopEdits';
import type { StopValues } from './stopForm';

interface StopActions {
  add(values: StopValues): void;
  edit(item: ItineraryItem, changes: StopChanges): void;
  move(item: ItineraryItem, target: StopTarget): void;
  remove(item: ItineraryItem): void;
}

export interface Itinerary {
  days: Day[];
  rows: ItineraryRow[];
  actions: StopActions;
}

export function useItinerary(trip: Trip): Itinerary {
  const workspace = useWorkspace();
  const toast = useToast();
  const removeWithUndo = useRemoveWithUndo();
  const items = usePlans((plans) => plans.inTrip('itineraryItem', trip.id));
  const destinations = usePlans((plans) => plans.inTrip('destination', trip.id));
  const days = useMemo(() => buildItineraryDays(trip, destinations), [trip, destinations]);
  const rows = useMemo(() => itineraryRows(trip, days, items), [trip, days, items]);

  const actions = useMemo<StopActions>(
    () => ({
      add: (values) => addStop(workspace, trip.id, values),
      edit: (item, changes) => editStop(workspace, item, changes),
      move(item, target) {
        const undo = moveStop(workspace, item, target);
        if (target.dayDate === item.dayDate) return;
        const day = days.find(({ date }) => date === sectionOf(target.dayDate, trip));
        toast(`Moved to ${day?.title}`, { undo });
      },
      remove(item) {
        removeWithUndo('itineraryItem', item, `Deleted “${item.title}”`);
      },
    }),
    [workspace, toast, removeWithUndo, trip, days]
  );

  return useMemo(() => ({ days, rows, actions }), [days, rows, actions]);
}
