import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from './classes';

const MIN_BOTTOM_PADDING = 20;

interface FooterProps {
  ruled?: boolean;
  children: ReactNode;
}

/** Holds the main button at the foot of a screen or a sheet. */
export function Footer({ ruled = true, children }: FooterProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className={classes('gap-2 px-4 pt-3', ruled && 'border-t border-line')}
      style={{ paddingBottom: Math.max(bottom, MIN_BOTTOM_PADDING) }}
    >
      {children}
    </View>
  );
}
