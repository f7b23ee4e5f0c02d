import type { Trip } from '@dayfarer/core/records';
import { useTripFiles } from '@/shared/files';
import { useWorkspace } from '@/shared/sync';
import { useConfirm } from '@/shared/ui/useConfirm';
import { useToast } from '@/shared/ui/useToast';
import { useIsTripRefused } from './useTrip';

/** Asks first, because a trip's deletion is final. */
export function useDeleteTrip(trip: Trip, onDeleting: () => void): () => Promise<void> {
  const workspace = useWorkspace();
  const files = useTripFiles();
  const confirm = useConfirm();
  const toast = useToast();
  const isRefused = useIsTripRefused(trip.id);

  return async () => {
    const forWhom = trip.memberIds.length > 1 ? ' for everyone on the trip' : '';
    const isSure = await confirm({
      title: `Delete “${trip.name}”?`,
      message: `Its itinerary, packing list, expenses, files and journal are deleted${forWhom}. This cannot be undone.`,
      confirmLabel: 'Delete trip',
      danger: true,
    });
    if (!isSure) return;
    onDeleting();
    if (isRefused) files.discardRefusedChanges(trip.id);
    else workspace.write.remove('trip', trip);
    toast('Trip deleted');
  };
}
