import type { SuggestedStop } from '@dayfarer/core/api';
import type { NewFields } from '@dayfarer/core/records';
import type { Writer } from '@/shared/sync';
import type { Draft } from './draft';

/** Adds the draft's suggestions as one edit. Returns an undo function. */
export function acceptDraft(
  write: Writer,
  tripId: string,
  draft: Draft,
  currency: string
): () => void {
  const addedIds: string[] = [];
  write.batch(() => {
    for (const { type, stop, order } of draft.days.flatMap(({ slots }) => slots)) {
      if (type === 'suggested') {
        addedIds.push(
          write.create('itineraryItem', { ...fieldsOf(stop, currency), tripId, order })
        );
      } else if (order !== stop.order) {
        write.update('itineraryItem', stop, { order });
      }
    }
  });
  return () =>
    write.batch(() => addedIds.forEach((id) => write.remove('itineraryItem', { tripId, id })));
}

function fieldsOf(stop: SuggestedStop, estimatedCurrency: string): NewFields<'itineraryItem'> {
  const { dayDate, time, title, placeName, note, lat, lng, durationMin, estimatedCost } = stop;
  const fields = { dayDate, time, title, placeName, note, lat, lng, durationMin, estimatedCost };
  return { ...fields, estimatedCurrency, source: 'ai' };
}
