import type { Plans } from '@/shared/sync';
import { foldedTextOf } from './matching';
import { SOURCES, type Source } from './sources';

const FOLDED_PER_SLICE = 2000;

/** Folds every text in short slices, while the user starts to type. Returns a way to stop. */
export function foldAhead(plans: Plans): () => void {
  const slices = foldInSlices(plans);
  let timer = setTimeout(function foldNext() {
    if (!slices.next().done) timer = setTimeout(foldNext);
  });
  return () => clearTimeout(timer);
}

function* foldInSlices(plans: Plans): Generator<undefined> {
  let count = 0;
  for (const source of Object.values<Source<object>>(SOURCES)) {
    for (const item of source.list(plans)) {
      foldedTextOf(item, source);
      count += 1;
      if (count % FOLDED_PER_SLICE === 0) yield;
    }
  }
}
