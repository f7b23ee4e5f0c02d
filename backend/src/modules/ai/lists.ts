export function sumBy<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

/** A copy with the highest value first. Ties keep their order. */
export function sortByDescending<Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number
): Item[] {
  return items
    .map((item) => ({ item, value: valueOf(item) }))
    .sort((a, b) => b.value - a.value)
    .map(({ item }) => item);
}

export function minBy<Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number
): Item | undefined {
  const values = items.map(valueOf);
  return items[values.indexOf(Math.min(...values))];
}
