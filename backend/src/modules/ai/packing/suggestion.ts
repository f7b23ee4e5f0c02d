import type { PackingResult } from '@dayfarer/core/api';
import type { PackingCategory } from '@dayfarer/core/packing';

export type Suggestion = PackingResult['items'][number] & { category: PackingCategory };

/** A rule lists `condition && item(…)`, so whatever is not needed stays in as a falsy value. */
export type Suggestions = (Suggestion | false | undefined)[];

type Suggest = (name: string, details?: Partial<Pick<Suggestion, 'qty' | 'reason'>>) => Suggestion;

function suggestUnder(category: PackingCategory): Suggest {
  return (name, { qty = 1, reason = null } = {}) => ({ name, category, qty, reason });
}

export const essential = suggestUnder('Essentials');
export const clothing = suggestUnder('Clothes');
export const toiletry = suggestUnder('Toiletries');
export const health = suggestUnder('Health');
export const electronics = suggestUnder('Electronics');
export const gear = suggestUnder('Gear');
export const forKids = suggestUnder('Kids');
