import { useWorkspace } from '@/shared/sync';
import { useRemoveWithUndo } from '@/shared/undo/useRemoveWithUndo';
import type { LodgingActions } from './lodgingForm';

export function useLodgingActions(tripId: string): LodgingActions {
  const { write } = useWorkspace();
  const removeWithUndo = useRemoveWithUndo();
  return {
    add: (values) => write.create('lodging', { ...values, tripId }),
    edit: ({ id }, changes) => write.update('lodging', { id, tripId }, changes),
    remove({ id, name }) {
      removeWithUndo('lodging', { id, tripId }, `Deleted “${name}”`);
    },
  };
}
