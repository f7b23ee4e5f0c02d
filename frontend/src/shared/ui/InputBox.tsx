import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Icon, type IconName } from './Icon';

interface InputBoxProps {
  icon?: IconName;
  focused?: boolean;
  invalid?: boolean;
  disabled?: boolean;
  children: ReactNode;
}

/** The outline that typed and picked values share. */
export function InputBox({ icon, children, ...state }: InputBoxProps): ReactNode {
  return (
    <View
      className={classes(
        'min-h-[52px] flex-row items-center rounded-control border-[1.5px]',
        outlineOf(state)
      )}
    >
      {icon && (
        <View className="-mr-1.5 pl-3">
          <Icon name={icon} size={20} tone="quiet" />
        </View>
      )}
      {children}
    </View>
  );
}

function outlineOf({ focused, invalid, disabled }: Omit<InputBoxProps, 'children'>): string {
  if (disabled) return 'border-line bg-well';
  if (invalid) return 'border-bad';
  return focused ? 'border-brand' : 'border-edge';
}
