import { byOrder } from '@dayfarer/core/order';
import { PACKING_CATEGORIES, packingKey } from '@dayfarer/core/packing';
import type { PackingItem } from '@dayfarer/core/records';
import { compareText } from '@dayfarer/core/text';

export interface Progress {
  packed: number;
  total: number;
}

export type ChecklistRow = { key: string } & (
  | { type: 'category'; category: string; progress: Progress }
  | { type: 'item'; item: PackingItem; first: boolean; last: boolean }
  | { type: 'add'; category: string }
);

const LAST_CATEGORY = 'Other';

export function progressOf(items: readonly PackingItem[]): Progress {
  return { packed: items.filter(({ packed }) => packed).length, total: items.length };
}

/** The usual categories, then the list's own by name, then Other. Each has one spelling. */
export function categoriesOf(items: readonly PackingItem[]): string[] {
  const own = [...new Set(items.map(({ category }) => category))].sort(compareText);
  const byKey = new Map<string, string>();
  for (const category of [...PACKING_CATEGORIES, ...own]) {
    if (!byKey.has(packingKey(category))) byKey.set(packingKey(category), category);
  }
  return [...[...byKey.values()].filter((name) => name !== LAST_CATEGORY), LAST_CATEGORY];
}

/** A category as the list spells it. */
export function getCanonicalCategory(items: readonly PackingItem[], category: string): string {
  return categoriesOf(items).find((name) => packingKey(name) === packingKey(category)) ?? category;
}

export function checklistRows(
  items: readonly PackingItem[],
  { hidePacked, canAdd }: { hidePacked: boolean; canAdd: boolean }
): ChecklistRow[] {
  const keyed = [...items].sort(byOrder).map((item) => ({ item, key: packingKey(item.category) }));

  return categoriesOf(items).flatMap((category): ChecklistRow[] => {
    const categoryKey = packingKey(category);
    const all = keyed.filter(({ key }) => key === categoryKey).map(({ item }) => item);
    const shown = all.filter(({ packed }) => !(hidePacked && packed));
    if (shown.length === 0) return [];
    return [
      { type: 'category', key: `category/${category}`, category, progress: progressOf(all) },
      ...shown.map((item, index) => ({
        type: 'item' as const,
        key: item.id,
        item,
        first: index === 0,
        last: !canAdd && index === shown.length - 1,
      })),
      ...(canAdd ? [{ type: 'add' as const, key: `add/${category}`, category }] : []),
    ];
  });
}
