import { splitEqually } from '@dayfarer/core/money';
import type { ReactNode } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { joinFacts } from '@/shared/format/joinFacts';
import { formatAmount } from '@/shared/format/money';
import { readTypedAmount } from '@/shared/money/typedMoney';
import { Chip } from '@/shared/ui/Chip';
import { ChipRow } from '@/shared/ui/ChipRow';
import { Field } from '@/shared/ui/Field';
import { FormTextField } from '@/shared/ui/form/FormTextField';
import { Segments } from '@/shared/ui/Segments';
import { Text } from '@/shared/ui/Text';
import type { ExpenseValues } from '../model/expenseForm';
import { nameOf, type Person } from '../model/people';
import { describeGap } from '../model/splitForm';

const MODES = [
  { value: 'equal', label: 'Split equally' },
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
      {!props.disabled && (
        <Segments
          role="radio"
          label="Split"
          options={MODES}
          value={field.value}
          onChange={field.onChange}
        />
      )}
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
  const parts = people.flatMap(({ id }) => {
    const share = shares.find(({ travellerId }) => travellerId === id);
    return share ? `${nameOf(people, id)}\u00a0${formatAmount(share.amount, currency)}` : [];
  });
  const toggle = (id: string): void =>
    onChange(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);

  return (
    <Field label="Split equally" hideLabel={!disabled} hint={joinFacts(parts)}>
      <ChipRow>
        {people.map(({ id }) => (
          <Chip
            key={id}
            icon={ids.includes(id) ? 'check' : 'plus'}
            label={nameOf(people, id)}
            aria-label={`For ${nameOf(people, id, 'you')}`}
            selected={ids.includes(id)}
            disabled={disabled}
            onPress={() => toggle(id)}
          />
        ))}
      </ChipRow>
    </Field>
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
