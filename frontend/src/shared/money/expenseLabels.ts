import type { Expense } from '@dayfarer/core/records';

export const CATEGORY_LABELS: Record<Expense['category'], string> = {
  lodging: 'Lodging',
  transport: 'Transport',
  food: 'Food',
  activity: 'Activity',
  other: 'Other',
};

export function expenseTitle({ note, category }: Pick<Expense, 'note' | 'category'>): string {
  return note.trim() || CATEGORY_LABELS[category];
}
