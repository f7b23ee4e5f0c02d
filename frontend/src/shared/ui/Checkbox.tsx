import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  /** Read out, not shown. */
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

export function Checkbox({ label, checked, onChange, ...props }: CheckboxProps): ReactNode {
  return (
    <Touchable
      {...props}
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className={classes(
        'h-11 w-11 items-center justify-center rounded-full',
        props.disabled && 'opacity-50'
      )}
    >
      <View
        className={classes(
          'h-6 w-6 items-center justify-center rounded-full',
          checked ? 'bg-brand' : 'border-[1.5px] border-edge'
        )}
      >
        {checked && <Icon name="check" size={16} tone="onBrand" />}
      </View>
    </Touchable>
  );
}
