import { splitEqually } from '@dayfarer/core/money';
import type { ReactNode } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { formatAmount } from '@/shared/format/money';
import { readTypedAmount } from '@/shared/money/typedMoney';
import { Card } from '@/shared/ui/Card';
import { Checkbox } from '@/shared/ui/Checkbox';
import { ChipsField } from '@/shared/ui/ChipsField';
import { FormTextField } from '@/shared/ui/form/FormTextField';
import { ListRow } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';
import type { ExpenseValues } from '../model/expenseForm';
import { nameOf, type Person } from '../model/people';
import { describeGap } from '../model/splitForm';

const MODES = [
  { value: 'equal', label: 'Equally' },
  { value: 'amounts', label: 'By amounts' },
] as const;

interface SplitFieldsProps {
  people: readonly Person[];
  disabled?: boolean;
}

/** Whom an expense was for. */
export function SplitFields(props: SplitFieldsProps): ReactNode {
  const { field } = useController<ExpenseValues, 'splitMode'>({ name: 'splitMode' });
  return (
    <>
      <ChipsField
        label="Split"
        options={MODES}
        value={field.value}
        onChange={field.onChange}
        disabled={props.disabled}
      />
      {field.value === 'equal' ? <EqualShares {...props} /> : <TypedShares {...props} />}
    </>
  );
}

/** Stays beside the Save button, because the people can be scrolled out of view. */
export function SplitStatus(): ReactNode {
  const { control } = useFormContext<ExpenseValues>();
  const error = useFormState({ control }).errors.splitMode?.message;
  const [mode, amount, currency, shares] = useWatch({
    control,
    name: ['splitMode', 'amount', 'currency', 'shares'],
  });
  const status = error ?? (mode === 'amounts' && describeGap({ amount, currency, shares }));
  if (!status) return null;
  return (
    <Text
      role={error ? 'alert' : undefined}
      variant="secondary"
      tone={error ? 'bad' : 'warn'}
      className="text-center"
    >
      {status}
    </Text>
  );
}

function EqualShares({ people, disabled }: SplitFieldsProps): ReactNode {
  const { control } = useFormContext<ExpenseValues>();
  const { value: ids, onChange } = useController({ control, name: 'sharerIds' }).field;
  const [amount, currency] = useWatch({ control, name: ['amount', 'currency'] });
  const total = readTypedAmount(amount, currency);
  const shares = total.ok ? splitEqually(total.value, currency, ids) : [];

  return (
    <Card divided>
      {people.map(({ id }) => {
        const share = shares.find(({ travellerId }) => travellerId === id);
        return (
          <ListRow
            key={id}
            title={nameOf(people, id)}
            value={share && formatAmount(share.amount, currency)}
            startControl={
              <Checkbox
                label={`For ${nameOf(people, id, 'you')}`}
                checked={ids.includes(id)}
                disabled={disabled}
                onChange={(isIn) =>
                  onChange(isIn ? [...ids, id] : ids.filter((each) => each !== id))
                }
              />
            }
          />
        );
      })}
    </Card>
  );
}

function TypedShares({ people, disabled }: SplitFieldsProps): ReactNode {
  const { control } = useFormContext<ExpenseValues>();
  return people.map(({ id }) => (
    <View key={id} className="flex-row gap-3">
      <Text numberOfLines={2} className="flex-1 pt-4">
        {nameOf(people, id)}
      </Text>
      <FormTextField
        control={control}
        name={`shares.${id}`}
        label={`Share for ${nameOf(people, id, 'you')}`}
        hideLabel
        inputMode="decimal"
        autoComplete="off"
        placeholder="0"
        disabled={disabled}
        className="flex-1"
      />
    </View>
  ));
}
