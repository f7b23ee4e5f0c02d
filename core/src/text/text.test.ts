import { containsPhrase, countOf, foldText } from '.';

test.each([
  ['Málaga', 'malaga'],
  ['ŁÓDŹ', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['Straße', 'strasse'],
  ['京都', '京都'],
])('%s folds to %s', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

test('counts take the right ending', () => {
  expect([countOf(1, 'night'), countOf(0, 'night'), countOf(2, 'person', 'people')]).toEqual([
    '1 night',
    '0 nights',
    '2 people',
  ]);
});

test.each([
  ['Train to MÁLAGA, Spain', 'Malaga', true],
  ['Bathurst Station', 'Bath', false],
  ['', '🏖', false],
])('containsPhrase(%j, %j) is %s', (text, phrase, expected) => {
  expect(containsPhrase(text, phrase)).toBe(expected);
});
