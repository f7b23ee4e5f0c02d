import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../format/numbers';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Read out, not shown. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  disabled?: boolean;
}

export function Stepper({ label, value, onChange, min, max, disabled }: StepperProps): ReactNode {
  return (
    <View
      role="group"
      aria-label={label}
      className="flex-row items-center justify-between rounded-control bg-well"
    >
      <IconButton
        icon="minus"
        size={20}
        label={`Decrease ${label}`}
        disabled={disabled || value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text weight="semibold" aria-live="polite" className="min-w-8 text-center">
        {formatNumber(value)}
      </Text>
      <IconButton
        icon="plus"
        size={20}
        label={`Increase ${label}`}
        disabled={disabled || value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
