import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import type { ChoiceProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> extends ChoiceProps<Value> {
  label: string;
  /** Tabs switch what the screen shows; radios set a value. */
  role?: 'tab' | 'radio';
  className?: string;
}

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
  className,
}: SegmentsProps<Value>): ReactNode {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={classes('flex-row flex-wrap rounded-control bg-well px-1', className)}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            className="grow rounded-control py-1"
          >
            <View
              className={classes(
                'min-h-9 items-center justify-center rounded-[9px] px-1.5',
                chosen && 'bg-brand'
              )}
            >
              <Text variant="label" tone={chosen ? 'onBrand' : 'quiet'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
