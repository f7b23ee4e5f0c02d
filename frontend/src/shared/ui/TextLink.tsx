import type { ReactNode } from 'react';
import type { Action } from './action';
import { classes } from './classes';
import { memoizeControl } from './memoizeControl';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

interface TextLinkProps extends Action {
  tone?: Tone;
  disabled?: boolean;
  'aria-label'?: string;
  testID?: string;
}

/** A small action such as "Move to today". Its touch area reaches past the room that it takes. */
export const TextLink = memoizeControl(function TextLink({
  label,
  tone = 'brandText',
  ...props
}: TextLinkProps): ReactNode {
  return (
    <Touchable
      {...props}
      className={classes(
        '-mx-2 -my-3 min-h-11 min-w-11 items-center justify-center rounded-control px-2 py-3',
        props.disabled && 'opacity-40'
      )}
    >
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
});
