import { KINDS } from '@dayfarer/core/records';
import { useState } from 'react';
import type { DestinationValues } from '@/features/destinations/model/destinations';
import type { LodgingValues } from '@/features/lodging/model/lodgingForm';
import { useServices } from '@/shared/services';
import { useWorkspace } from '@/shared/sync';
import { changedValues } from '@/shared/ui/form/changedValues';

type Draft<Values> = Values & { id: string };

export interface Drafts<Values> {
  items: readonly Draft<Values>[];
  isDirty: boolean;
  add(values: Values): void;
  edit(draft: { id: string }, changes: Partial<Values>): void;
  remove(draft: { id: string }): void;
  /** Writes only what changed here, so edits made elsewhere meanwhile are kept. */
  saveTo(tripId: string): void;
}

/** A list in the trip editor, whose changes wait until the trip is saved. */
export function useDrafts<Values extends DestinationValues | LodgingValues>(
  kind: 'destination' | 'lodging',
  saved: readonly Draft<Values>[]
): Drafts<Values> {
  const { newId } = useServices();
  const { write } = useWorkspace();
  const [opened] = useState(saved);
  const [items, setItems] = useState(opened);

  function saveTo(tripId: string): void {
    for (const { id } of opened) {
      if (!items.some((item) => item.id === id)) write.remove(kind, { id, tripId });
    }
    for (const item of items) {
      const ref = { id: item.id, tripId };
      const before = opened.find(({ id }) => id === item.id);
      if (before) write.update(kind, ref, changedValues(before, item, KINDS[kind].together));
      else write.create(kind, { ...item, ...ref });
    }
  }

  return {
    items,
    isDirty: items !== opened,
    add: (values) => setItems([...items, { ...values, id: newId() }]),
    edit: ({ id }, changes) =>
      setItems((all) => all.map((item) => (item.id === id ? { ...item, ...changes } : item))),
    remove: ({ id }) => setItems(items.filter((item) => item.id !== id)),
    saveTo,
  };
}
