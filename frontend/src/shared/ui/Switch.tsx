import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch as PaperSwitch } from 'react-native-paper';
import type { SwitchProps } from './switchProps';

export function Switch({ label, onChange, ...props }: SwitchProps): ReactNode {
  return (
    <View className="min-h-11 justify-center px-2.5">
      <PaperSwitch
        {...props}
        accessible
        accessibilityLabel={label}
        accessibilityState={{ checked: props.value }}
        onValueChange={onChange}
      />
    </View>
  );
}
