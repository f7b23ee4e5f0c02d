import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from './classes';

const FILLS = { brand: 'bg-brand', good: 'bg-good', warn: 'bg-warn', bad: 'bg-bad' };

interface ProgressBarProps {
  /** Read out, not shown. */
  label: string;
  /** From 0 to 1. */
  share: number;
  tone?: keyof typeof FILLS;
  thin?: boolean;
  className?: string;
}

export function ProgressBar({
  label,
  share,
  tone = 'brand',
  thin,
  className,
}: ProgressBarProps): ReactNode {
  // "0 of 0" arrives as NaN.
  const percent = Math.round(Math.min(Math.max(share || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={classes('overflow-hidden rounded-full bg-well', thin ? 'h-1.5' : 'h-2', className)}
    >
      <View className={classes('h-full', FILLS[tone])} style={{ width: `${percent}%` }} />
    </View>
  );
}
