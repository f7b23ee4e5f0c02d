import { LIMITS } from '@dayfarer/core/limits';

// Small enough for one stored value, and for one request on a slow connection.
const BATCH_CHARS = 250_000;

/** Splits `items`, in order, into batches that are bounded in count and serialized size. */
export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  const batches: Item[][] = [];
  let batch: Item[] = [];
  let chars = Infinity;
  for (const item of items) {
    const size = JSON.stringify(item).length;
    if (chars + size > BATCH_CHARS || batch.length === LIMITS.pushChanges) {
      batch = [];
      chars = 0;
      batches.push(batch);
    }
    batch.push(item);
    chars += size;
  }
  return batches;
}
