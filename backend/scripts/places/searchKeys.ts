import { wordsOf } from '@dayfarer/core/text';
import { keyOf, NAME_ROLES, type NameRole } from '../../src/modules/places/format';
import type { Draft } from './draft';

/** Words that people write either way. */
const OTHER_SPELLINGS = new Map([
  ['saint', 'st'],
  ['sankt', 'st'],
  ['st', 'saint'],
  ['sainte', 'ste'],
  ['mount', 'mt'],
  ['fort', 'ft'],
  ['koh', 'ko'],
  ['ko', 'koh'],
  ['and', ''],
]);
const GENERIC_ENDING =
  / (city|islands?|national park|province|prefecture|region|county|state|district)$/i;
/** Only for these is the end of a name, such as "Vegas", a name too. */
const FAME_FOR_PARTS = 62;
const MIN_PART_LENGTH = 4;
const MAX_KEY_LENGTH = 40;

/** Every key that finds the place, each with the most telling role that it has. */
export function searchKeysOf(place: Draft): Map<string, NameRole> {
  const ownNames = [place.name, ...place.ownNames];
  const shortName = place.name.replace(GENERIC_ENDING, '');
  const keysByRole: Record<NameRole, string[]> = {
    own: [...ownNames, ...(place.fame >= FAME_FOR_PARTS ? [shortName] : [])].flatMap(spellingsOf),
    other: [shortName, ...place.otherNames].map(keyOf),
    part: place.fame >= FAME_FOR_PARTS ? ownNames.flatMap(endingsOf) : [],
    code: place.codes.map((code) => code.toLowerCase()),
  };
  const keys = new Map<string, NameRole>();
  for (const role of NAME_ROLES) {
    for (const key of keysByRole[role]) {
      const isUsable = key !== '' && (role === 'own' || key.length <= MAX_KEY_LENGTH);
      if (isUsable && !keys.has(key)) keys.set(key, role);
    }
  }
  return keys;
}

function spellingsOf(name: string): string[] {
  return wordsOf(name).reduce(
    (starts, word) => {
      const other = OTHER_SPELLINGS.get(word);
      const choices = other === undefined ? [word] : [word, other];
      return starts.flatMap((start) => choices.map((choice) => start + choice));
    },
    ['']
  );
}

function endingsOf(name: string): string[] {
  const words = wordsOf(name.replace(GENERIC_ENDING, ''));
  return words
    .map((_, start) => words.slice(start).join(''))
    .filter((ending) => ending.length >= MIN_PART_LENGTH);
}
