import type { Expense, Trip } from '@dayfarer/core/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { formatAmount } from '@/shared/format/money';
import { useWorkspace } from '@/shared/sync';
import { useToday } from '@/shared/time/useToday';
import { useToast } from '@/shared/ui/useToast';
import { useRemoveWithUndo } from '@/shared/undo/useRemoveWithUndo';
import {
  editedExpense,
  expenseFormSchema,
  expenseValues,
  newExpenseValues,
  type ExpenseFields,
  type ExpenseValues,
} from './expenseForm';
import { guessCategory } from './guessCategory';
import type { Person } from './people';
import { useRevalidateOnChange } from './useRevalidateOnChange';
import { usePeople } from './useTripCosts';

interface ExpenseForm {
  form: UseFormReturn<ExpenseValues, unknown, ExpenseFields>;
  people: Person[];
  isDirty: boolean;
  save: () => void;
  remove: () => void;
  /** Lets a new expense's category follow its note, until the user picks one. */
  suggestCategory: (note: string) => void;
}

export function useExpenseForm(
  trip: Trip,
  expense: Expense | undefined,
  onDone: () => void
): ExpenseForm {
  const { write, plans } = useWorkspace();
  const toast = useToast();
  const removeWithUndo = useRemoveWithUndo();
  const today = useToday();
  const people = usePeople(trip.id);
  const [defaultValues] = useState(() =>
    expense
      ? expenseValues(expense, trip.homeCurrency)
      : newExpenseValues(plans(), trip, people, today)
  );
  const form = useForm({ defaultValues, resolver: zodResolver(expenseFormSchema) });
  const { isDirty, dirtyFields } = form.formState;
  const guessed = useRef(defaultValues.category);
  useRevalidateOnChange(form);

  const save = form.handleSubmit((fields) => {
    if (expense) {
      write.update('expense', expense, editedExpense(fields, dirtyFields));
    } else {
      write.create('expense', { tripId: trip.id, ...fields });
      toast(`${formatAmount(fields.amount, fields.currency)} added`);
    }
    onDone();
  });

  function remove(): void {
    if (!expense) return;
    removeWithUndo('expense', expense, 'Expense deleted');
    onDone();
  }

  function suggestCategory(note: string): void {
    if (expense || form.getValues('category') !== guessed.current) return;
    guessed.current = guessCategory(note);
    form.setValue('category', guessed.current);
  }

  return { form, people, isDirty, save: () => void save(), remove, suggestCategory };
}
