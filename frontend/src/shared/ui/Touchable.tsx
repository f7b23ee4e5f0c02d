import { use, type ReactNode } from 'react';
import { classes } from './classes';
import { PressTarget } from './PressTarget';
import type { PressTargetProps } from './pressTargetProps';
import { SwipeGuardContext } from './swipeGuard';

const FEEDBACK = { fade: 'active:opacity-60', fill: 'active:bg-well' };

interface TouchableProps extends PressTargetProps {
  /** How a press shows: rows fill, small controls fade. */
  feedback?: keyof typeof FEEDBACK;
}

/** The base of every control that is light enough to appear by the hundred. */
export function Touchable({
  role = 'button',
  feedback = 'fade',
  className,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const isSwiping = use(SwipeGuardContext);
  return (
    <PressTarget
      {...props}
      role={role}
      onPress={() => {
        if (!isSwiping) onPress();
      }}
      className={classes(FEEDBACK[feedback], className)}
    />
  );
}
