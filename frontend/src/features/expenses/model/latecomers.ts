import { LIMITS } from '@dayfarer/core/limits';
import type { Expense } from '@dayfarer/core/records';
import type { Writer } from '@/shared/sync';
import { sharerIds, type Person } from './people';

interface Latecomer {
  person: Person;
  /** Shared equally by everyone who was there before them. */
  missed: Expense[];
}

/** Someone who joined after the spending began, and is in none of it yet. */
export function latecomerOf(
  people: readonly Person[],
  expenses: readonly Expense[]
): Latecomer | null {
  const person = people.find(({ isInCosts }) => !isInCosts);
  if (!person) return null;
  const earlier = people.filter(({ isInCosts, role }) => isInCosts && role !== 'former');
  const missed = expenses.filter((expense) => {
    const ids = sharerIds(expense);
    const hasRoom = expense.split?.mode !== 'amounts' && ids.length < LIMITS.splitTravellers;
    return hasRoom && earlier.every(({ id }) => ids.includes(id));
  });
  return missed.length > 0 ? { person, missed } : null;
}

/** Adds `travellerId` to the split of each of `expenses` in one batch. Returns an undo function. */
export function addToEqualSplits(
  write: Writer,
  expenses: readonly Expense[],
  travellerId: string
): () => void {
  function writeSplits(getSplit: (expense: Expense) => Expense['split']): void {
    write.batch(() => {
      for (const expense of expenses)
        write.update('expense', expense, { split: getSplit(expense) });
    });
  }

  writeSplits((expense) => ({ mode: 'equal', travellerIds: [...sharerIds(expense), travellerId] }));
  return () => writeSplits(({ split }) => split);
}
