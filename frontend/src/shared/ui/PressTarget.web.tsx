import type { DOMAttributes, ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import type { PressTargetProps } from './pressTargetProps';

const PRESS_KEYS = ['Enter', ' '];

/**
 * Replaces `Pressable`, which in a browser ignores Space on checkboxes and tabs, and renders for
 * each hover, focus and press. CSS draws those states.
 */
export function PressTarget({
  onPress,
  disabled,
  className,
  ...props
}: PressTargetProps): ReactNode {
  const handlers: Pick<DOMAttributes<HTMLElement>, 'onClick' | 'onKeyDown'> = {
    onClick(event) {
      event.stopPropagation();
      onPress();
    },
    onKeyDown(event) {
      // A `<button>` turns these keys into a click itself.
      if (props.role === 'button' || event.target !== event.currentTarget) return;
      if (!PRESS_KEYS.includes(event.key)) return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
  return (
    <View
      tabIndex={disabled ? -1 : 0}
      aria-disabled={disabled}
      {...props}
      {...(!disabled && handlers)}
      // A caret left in the label costs Chromium milliseconds a frame once a sheet covers it.
      className={classes(
        'select-none',
        !disabled && 'cursor-pointer touch-manipulation',
        className
      )}
    />
  );
}
