import { idFromRandomBytes } from '@dayfarer/core/records';

export type Random = ReturnType<typeof createRandom>;

/** The same choices for the same seed (SplitMix32). */
export function createRandom(seed: number) {
  let state = seed;
  function next(): number {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  }
  /** Both ends included. */
  const int = (min: number, max: number) => min + Math.floor(next() * (max - min + 1));
  return {
    int,
    chance: (probability: number) => next() < probability,
    pick: <Item>(items: readonly Item[]) => items[int(0, items.length - 1)]!,
    id: () => idFromRandomBytes(Uint8Array.from({ length: 16 }, () => int(0, 255))),
  };
}
