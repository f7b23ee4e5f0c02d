import { use, type ReactNode } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';
import { classes } from './classes';
import { SwipeGuardContext } from './swipeGuard';

const FEEDBACK = { fade: 'active:opacity-60', fill: 'active:bg-well' };

interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  /** How a press shows: rows fill, small controls fade. */
  feedback?: keyof typeof FEEDBACK;
}

/** In a browser Space presses only buttons, yet people expect it of checkboxes and tabs too. */
function pressOnSpace(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || event.target !== event.currentTarget) return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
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
  const needsSpaceKey = Platform.OS === 'web' && role !== 'button' && !props.disabled;
  return (
    <Pressable
      {...props}
      {...(needsSpaceKey && pressOnSpace(onPress))}
      role={role}
      onPress={() => {
        if (!isSwiping) onPress();
      }}
      className={classes(FEEDBACK[feedback], className)}
    />
  );
}
