import { gazetteer, type RowFilter } from './gazetteer';
import { nameIndex } from './nameIndex';

/** One way to understand a query: "paris tx" is a place of that name, or a Paris in Texas. */
export interface ParsedPlaceQuery {
  key: string;
  filters: RowFilter[];
  /** In points of fame. */
  penalty: number;
}

/** A region and a country. */
const MAX_QUALIFIERS = 2;
const MAX_QUALIFIER_WORDS = 4;
const MIN_NAME_LENGTH = 2;
const PENALTY = { wholeQualifier: 8, begunQualifier: 28 };

export function interpretQuery(
  words: readonly string[],
  qualifiersLeft = MAX_QUALIFIERS
): ParsedPlaceQuery[] {
  const readings: ParsedPlaceQuery[] = [{ key: words.join(''), filters: [], penalty: 0 }];
  if (qualifiersLeft === 0) return readings;

  for (let split = Math.max(1, words.length - MAX_QUALIFIER_WORDS); split < words.length; split++) {
    const name = words.slice(0, split);
    if (name.join('').length < MIN_NAME_LENGTH) continue;
    const qualifiers = qualifiersFor(words.slice(split).join(''));
    if (qualifiers.length === 0) continue;
    for (const { key, filters, penalty } of interpretQuery(name, qualifiersLeft - 1)) {
      for (const qualifier of qualifiers) {
        readings.push({
          key,
          filters: [...filters, qualifier.filter],
          penalty: penalty + qualifier.penalty,
        });
      }
    }
  }
  return readings;
}

/** "mi" is Michigan's code before it is the start of Mississippi. */
function qualifiersFor(key: string): { filter: RowFilter; penalty: number }[] {
  const places = gazetteer();
  const whole: number[] = [];
  const begun: number[] = [];
  nameIndex().forEachStartingWith(key, (row, role, isWhole) => {
    if (places.kindOf(row) === 'town') return;
    if (isWhole) whole.push(row);
    else if (role === 'own') begun.push(row);
  });
  return [
    { rows: whole, penalty: PENALTY.wholeQualifier },
    { rows: begun, penalty: PENALTY.begunQualifier },
  ]
    .filter(({ rows }) => rows.length > 0)
    .map(({ rows, penalty }) => ({ filter: places.inside(rows), penalty }));
}
