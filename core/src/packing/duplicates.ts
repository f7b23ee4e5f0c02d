import { foldText } from '../text';

interface Named {
  name: string;
}

const SPACING_AND_HYPHENS = /[\s\u00ad\u2010-\u2015\u2212-]/g;

// Each rule brings a singular and its plural to one ending, which need not be a word.
const PLURAL_ENDINGS: [RegExp, string][] = [
  [/ies?$/, 'y'],
  [/(ves?|fes?)$/, 'f'],
  [/(s|x|z|ch|sh|o)es?$/, '$1'],
  [/(.[^s])s$/, '$1'],
];

/** The same for names that differ only in case, accents, spacing, hyphens or a plural ending. */
export function packingKey(name: string): string {
  const joined = foldText(name).replace(SPACING_AND_HYPHENS, '');
  return PLURAL_ENDINGS.reduce((key, [ending, stem]) => key.replace(ending, stem), joined);
}

/** What merging `incoming` into `list` adds: the items that it lacks, each once. */
export function missingFrom<Item extends Named>(
  list: readonly Named[],
  incoming: readonly Item[]
): Item[] {
  const seen = new Set(list.map(({ name }) => packingKey(name)));
  return incoming.filter(({ name }) => {
    const key = packingKey(name);
    const isNew = !seen.has(key);
    seen.add(key);
    return isNew;
  });
}
