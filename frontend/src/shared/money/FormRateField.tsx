import { INVERSE_PREFIX } from '@dayfarer/core/money';
import type { ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import type { Binding } from '@/shared/ui/form/useBoundField';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';
import { formatRateHint } from './rateHint';

interface RateFieldProps {
  /** The rate is what one unit of `from` is worth in `to`. */
  from: string;
  to: string;
  label?: string;
  autoFocus?: boolean;
  disabled?: boolean;
  testID?: string;
}

/**
 * People know some rates only the other way round, such as 163 yen to the euro, so the field can be
 * turned. Its text holds the direction too: read it with `readTypedRate`.
 */
export function FormRateField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  from,
  to,
  label = 'Exchange rate',
  ...props
}: Binding<Values, Name, Output> & RateFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const text: string = value ?? '';
  const prefix = text.startsWith(INVERSE_PREFIX) ? INVERSE_PREFIX : '';
  const digits = text.slice(prefix.length);
  const [one, many] = prefix ? [to, from] : [from, to];

  return (
    <TextField
      {...props}
      ref={ref}
      label={label}
      inputMode="decimal"
      autoComplete="off"
      value={digits}
      onChangeText={(typed) => onChange(prefix + typed)}
      onBlur={onBlur}
      error={fieldState.error?.message}
      hint={formatRateHint(digits, one, many)}
      trailing={
        <>
          <Text variant="secondary">{`${many} per ${one}`}</Text>
          <IconButton
            icon="swap-horizontal"
            size={20}
            tone="brandText"
            label={`Enter ${one} per ${many} instead`}
            disabled={props.disabled}
            onPress={() => onChange(prefix ? digits : INVERSE_PREFIX + digits)}
          />
        </>
      }
    />
  );
}
