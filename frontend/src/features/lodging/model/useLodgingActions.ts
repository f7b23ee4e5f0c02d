import { useWorkspace } from '@/shared/sync';
import { useToast } from '@/shared/ui/useToast';
import type { LodgingActions } from './lodgingForm';

export function useLodgingActions(tripId: string): LodgingActions {
  const { write } = useWorkspace();
  const toast = useToast();
  return {
    add: (values) => write.create('lodging', { ...values, tripId }),
    edit: ({ id }, changes) => write.update('lodging', { id, tripId }, changes),
    remove({ id, name }) {
      write.remove('lodging', { id, tripId });
      toast(`Deleted “${name}”`, { undo: () => write.restore('lodging', { id, tripId }) });
    },
  };
}
