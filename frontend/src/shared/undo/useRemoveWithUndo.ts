import type { Kind, Ref } from '@dayfarer/core/records';
import { useCallback } from 'react';
import { useWorkspace } from '@/shared/sync';
import { useToast } from '@/shared/ui/useToast';

type RemoveWithUndo = <K extends Kind>(kind: K, ref: Ref<K>, message: string) => void;

/** Returns a function that deletes a record, and shows `message` in a toast that offers Undo. */
export function useRemoveWithUndo(): RemoveWithUndo {
  const { write } = useWorkspace();
  const toast = useToast();
  return useCallback(
    (kind, ref, message) => {
      write.remove(kind, ref);
      toast(message, { undo: () => write.restore(kind, ref) });
    },
    [write, toast]
  );
}
