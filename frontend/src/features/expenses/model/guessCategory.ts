import type { Expense } from '@dayfarer/core/records';
import { foldText } from '@dayfarer/core/text';

type Category = Expense['category'];

// The first that matches wins, so "taxi to the hotel" is transport and "hotel bar" is food.
const CATEGORY_KEYWORDS: [Category, string][] = [
  [
    'transport',
    'flight train bus taxi cab metro subway tram ferry rail car fuel petrol parking toll',
  ],
  [
    'food',
    'breakfast brunch lunch dinner coffee cafe snack drink beer wine bar restaurant groceries supermarket bakery pizza burger sandwich sushi ramen noodles tapas',
  ],
  ['activity', 'museum tour ticket entry show concert temple castle gallery zoo lesson spa'],
  ['lodging', 'hotel hostel motel guesthouse apartment campsite camping room'],
];

/** The category that a note suggests. */
export function guessCategory(note: string): Category {
  const words = new Set(foldText(note).split(/\W+/));
  const isInNote = (keyword: string): boolean => words.has(keyword) || words.has(`${keyword}s`);
  return (
    CATEGORY_KEYWORDS.find(([, keywords]) => keywords.split(' ').some(isInNote))?.[0] ?? 'other'
  );
}
