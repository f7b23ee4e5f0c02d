import { EXPENSE_CATEGORIES, type Expense, type Trip } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { CATEGORY_LABELS } from '@/shared/money/expenseLabels';
import { Button } from '@/shared/ui/Button';
import { FieldPair } from '@/shared/ui/FieldPair';
import { FormChipsField } from '@/shared/ui/form/FormChipsField';
import { FormDateField } from '@/shared/ui/form/FormDateField';
import { FormPickerField } from '@/shared/ui/form/FormPickerField';
import { FormTextField } from '@/shared/ui/form/FormTextField';
import { SaveOrDelete } from '@/shared/ui/form/SaveOrDelete';
import { Sheet } from '@/shared/ui/Sheet';
import { useSheet } from '@/shared/ui/useSheet';
import { personOptions } from '../model/people';
import { useExpenseForm } from '../model/useExpenseForm';
import { CATEGORY_ICONS } from './categoryStyles';
import { HomeValue } from './HomeValue';
import { PriceFields } from './PriceFields';
import { SplitFields, SplitStatus } from './SplitFields';

const CATEGORY_OPTIONS = EXPENSE_CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
  icon: CATEGORY_ICONS[value],
}));

interface ExpenseSheetProps {
  trip: Trip;
  /** The one to edit. Without it the sheet adds one. */
  expense?: Expense;
  onClose: () => void;
}

/** Needs only the trip, so any screen can open it. */
export function ExpenseSheet({ trip, expense, onClose }: ExpenseSheetProps): ReactNode {
  const sheet = useSheet(onClose);
  const { form, people, isDirty, save, remove, suggestCategory } = useExpenseForm(
    trip,
    expense,
    sheet.close
  );
  const field = { control: form.control, disabled: trip.readOnly };
  const isShared = people.length > 1;

  const buttons = expense ? (
    <SaveOrDelete onSave={save} onDelete={remove} />
  ) : (
    <Button label="Save" onPress={save} />
  );
  const footer = (
    <>
      <SplitStatus />
      <HomeValue />
      {!trip.readOnly && buttons}
    </>
  );

  return (
    <FormProvider {...form}>
      <Sheet
        control={sheet}
        title={expense ? 'Expense' : 'New expense'}
        dirty={isDirty}
        footer={footer}
      >
        <PriceFields
          tripId={trip.id}
          autoFocus={!expense}
          disabled={trip.readOnly}
          onSubmit={save}
        />
        <FormTextField
          {...field}
          name="note"
          label="Note"
          placeholder="What was it for?"
          onChangeText={suggestCategory}
          onSubmitEditing={trip.readOnly ? undefined : save}
        />
        <FormChipsField {...field} name="category" label="Category" options={CATEGORY_OPTIONS} />
        <FieldPair>
          <FormDateField {...field} name="date" label="Date" />
          {isShared && (
            <FormPickerField
              {...field}
              name="payerId"
              label="Paid by"
              options={personOptions(people)}
            />
          )}
        </FieldPair>
        {isShared && <SplitFields people={people} disabled={trip.readOnly} />}
      </Sheet>
    </FormProvider>
  );
}
