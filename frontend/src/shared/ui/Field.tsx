import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** The label is then only read out. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View className={classes('max-w-full gap-1.5', className)}>
      {!hideLabel && (
        <Text variant="label" tone="quiet">
          {label}
        </Text>
      )}
      {children}
      {!!error && (
        <Text role="alert" variant="secondary" tone="bad">
          {error}
        </Text>
      )}
      {!error && !!hint && <Text variant="secondary">{hint}</Text>}
    </View>
  );
}
