import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { classes } from './classes';

/** Chips side by side, wrapping onto further lines. */
export function ChipRow({ className, ...props }: ViewProps): ReactNode {
  return <View {...props} className={classes('-my-1 flex-row flex-wrap gap-x-2', className)} />;
}
