import { createHash } from 'node:crypto';
import type { Span } from './types';

export const DAY_MIN = 24 * 60;

export function clock(hours: number, minutes = 0): number {
  return hours * 60 + minutes;
}

export function roundUp(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

/** A copy with the highest value first. Ties keep their order. */
export function highestFirst<Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number
): Item[] {
  return items
    .map((item) => ({ item, value: valueOf(item) }))
    .sort((a, b) => b.value - a.value)
    .map(({ item }) => item);
}

export function lowest<Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number
): Item | undefined {
  const values = items.map(valueOf);
  return items[values.indexOf(Math.min(...values))];
}

/** From 0 to 1: as good as random, but always the same for one seed. */
export function seededFraction(seed: string): number {
  return createHash('sha256').update(seed).digest().readUInt16BE() / 0xffff;
}
