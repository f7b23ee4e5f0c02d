import type { ReactNode } from 'react';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { Field, type FieldProps } from './Field';
import type { ChoiceProps } from './option';

export type ChipsFieldProps<Value> = FieldProps & ChoiceProps<Value>;

/** One choice out of a few, all in view. */
export function ChipsField<Value>({
  options,
  value,
  onChange,
  ...field
}: ChipsFieldProps<Value>): ReactNode {
  return (
    <Field {...field}>
      <ChipRow role="radiogroup" aria-label={field.label} testID={field.testID}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            disabled={field.disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
