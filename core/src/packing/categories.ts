/** In the order that a list shows them. People can add categories of their own. */
export const PACKING_CATEGORIES = [
  'Essentials',
  'Clothes',
  'Toiletries',
  'Health',
  'Electronics',
  'Gear',
  'Kids',
  'Other',
] as const;
export type PackingCategory = (typeof PACKING_CATEGORIES)[number];
