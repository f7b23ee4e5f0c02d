import { orderAfter } from '@dayfarer/core/order';
import type { PackingItem } from '@dayfarer/core/records';
import { countOf } from '@dayfarer/core/text';
import { useMemo } from 'react';
import { useServices } from '@/shared/services';
import { useWorkspace } from '@/shared/sync';
import { useToast } from '@/shared/ui/useToast';
import { useRemoveWithUndo } from '@/shared/undo/useRemoveWithUndo';
import { copiesFor } from './copying';
import type { ItemFields } from './itemForm';

export interface PackingActions {
  add(fields: ItemFields): void;
  update(item: PackingItem, fields: Partial<ItemFields>): void;
  tick(item: PackingItem, packed: boolean): void;
  remove(id: string): void;
  /** For packing again, on the way home. */
  untickAll(): void;
  copyFrom(otherTripId: string): void;
}

export function usePackingActions(tripId: string): PackingActions {
  const { write, plans } = useWorkspace();
  const { haptics } = useServices();
  const toast = useToast();
  const removeWithUndo = useRemoveWithUndo();

  return useMemo(() => {
    const list = (): readonly PackingItem[] => plans().inTrip('packingItem', tripId);
    const setAll = (ids: string[], fields: { packed: boolean } | { deleted: true }): void =>
      write.batch(() => ids.forEach((id) => write.update('packingItem', { tripId, id }, fields)));

    return {
      add: (fields) =>
        write.create('packingItem', { tripId, ...fields, order: orderAfter(list()) }),
      update: (item, fields) => write.update('packingItem', item, fields),
      tick(item, packed) {
        write.update('packingItem', item, { packed });
        if (packed) haptics.light();
      },
      remove(id) {
        removeWithUndo('packingItem', { tripId, id }, 'Item deleted');
      },
      untickAll() {
        const ids = list().flatMap(({ id, packed }) => (packed ? id : []));
        setAll(ids, { packed: false });
        toast(`${countOf(ids.length, 'item')} unticked`, {
          undo: () => setAll(ids, { packed: true }),
        });
      },
      copyFrom(otherTripId) {
        const copies = copiesFor(list(), plans().inTrip('packingItem', otherTripId));
        if (copies.length === 0) return toast('Everything on that list is here already');
        const ids = write.batch(() =>
          copies.map((copy) => write.create('packingItem', { tripId, ...copy }))
        );
        toast(`${countOf(ids.length, 'item')} copied`, {
          undo: () => setAll(ids, { deleted: true }),
        });
      },
    };
  }, [write, plans, haptics, toast, removeWithUndo, tripId]);
}
