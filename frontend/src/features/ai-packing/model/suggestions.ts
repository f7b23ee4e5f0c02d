import type { PackingResult } from '@dayfarer/core/api';
import { orderAfter } from '@dayfarer/core/order';
import { missingFrom, PACKING_CATEGORIES } from '@dayfarer/core/packing';
import { derivedId, type ClimateNote } from '@dayfarer/core/records';
import type { RecordEditor } from '@/shared/sync';

export type PackingSuggestion = PackingResult['items'][number];
export type Climate = PackingResult['climate'][number] & Pick<ClimateNote, 'id' | 'order'>;

/** In the order in which the packing list shows its categories. */
export function byCategory(
  suggestions: readonly PackingSuggestion[]
): { category: string; suggestions: PackingSuggestion[] }[] {
  const categories = new Set([
    ...PACKING_CATEGORIES,
    ...suggestions.map(({ category }) => category),
  ]);
  return [...categories]
    .map((category) => ({
      category,
      suggestions: suggestions.filter((each) => each.category === category),
    }))
    .filter((group) => group.suggestions.length > 0);
}

/** Ids follow the position, so that two members who both generate a list leave one set of notes. */
export function climateNotesOf(tripId: string, { climate }: PackingResult): Climate[] {
  return climate.map((note, index) => ({
    ...note,
    id: derivedId('climate', tripId, String(index)),
    order: orderAfter([], index),
  }));
}

/** Adds what the list lacks and replaces the climate notes, as one edit. Returns an undo function. */
export function mergeSuggestions(
  editor: RecordEditor,
  tripId: string,
  suggestions: readonly PackingSuggestion[],
  climate: readonly Climate[]
): () => void {
  const { plans, write } = editor;
  const list = plans().inTrip('packingItem', tripId);
  const earlierClimate = plans().inTrip('climateNote', tripId);
  const addedIds = write.batch(() => {
    replaceClimate(editor, tripId, climate);
    return missingFrom(list, suggestions).map((suggestion, index) =>
      write.create('packingItem', {
        ...suggestion,
        tripId,
        source: 'ai',
        order: orderAfter(list, index),
      })
    );
  });
  return () =>
    write.batch(() => {
      replaceClimate(editor, tripId, earlierClimate);
      for (const id of addedIds) write.remove('packingItem', { tripId, id });
    });
}

function replaceClimate(
  { plans, write }: RecordEditor,
  tripId: string,
  notes: readonly Climate[]
): void {
  for (const old of plans().inTrip('climateNote', tripId)) {
    if (!notes.some(({ id }) => id === old.id)) write.remove('climateNote', old);
  }
  for (const { id, placeName, month, highC, lowC, monthlyRainMm, order } of notes) {
    const fields = { placeName, month, highC, lowC, monthlyRainMm, order, deleted: false };
    // Written whole, so that notes from two devices never mix their fields.
    write.create('climateNote', { ...fields, tripId, id });
  }
}
