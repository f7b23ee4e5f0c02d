import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SHADOWS } from '../theme/tokens';
import { classes } from './classes';
import { Divider } from './Divider';

interface CardProps extends Omit<ViewProps, 'style'> {
  /** For free content. Rows bring their own padding. */
  padded?: boolean;
  /** Draws a line between children. */
  divided?: boolean;
}

export function Card({ padded, divided, className, children, ...props }: CardProps): ReactNode {
  return (
    <View
      {...props}
      style={SHADOWS.card}
      className={classes(
        'overflow-hidden rounded-card border border-line bg-panel',
        padded && 'p-3.5',
        className
      )}
    >
      {divided ? withDividers(children) : children}
    </View>
  );
}

function withDividers(children: ReactNode): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}
