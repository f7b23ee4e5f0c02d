import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import type { SwitchProps } from './switchProps';
import { Touchable } from './Touchable';

/** Paper's switch is 20 points tall in a browser, too small for a thumb. */
export function Switch({ label, value, onChange, ...props }: SwitchProps): ReactNode {
  return (
    <Touchable
      {...props}
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className={classes('rounded-full px-2.5 py-2', props.disabled && 'opacity-50')}
    >
      <View
        className={classes(
          'h-7 w-12 rounded-full p-[3px]',
          value ? 'items-end bg-brand' : 'items-start bg-edge'
        )}
      >
        <View className="h-[22px] w-[22px] rounded-full bg-white" />
      </View>
    </Touchable>
  );
}
