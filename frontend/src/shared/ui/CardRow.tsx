import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from './classes';

// Cast below the last row only: a shadow on every slice would darken its neighbours.
const FOOT_SHADOW = { boxShadow: '0 5px 6px -2px rgba(0, 0, 0, 0.05)' };

interface CardRowProps {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One slice of a divided card, for rows that a list draws one at a time. */
export function CardRow({ first, last, children }: CardRowProps): ReactNode {
  return (
    <View
      style={last ? FOOT_SHADOW : undefined}
      className={classes(
        'overflow-hidden border-x border-b border-line bg-panel',
        first && 'rounded-t-card border-t',
        last && 'rounded-b-card'
      )}
    >
      {children}
    </View>
  );
}
