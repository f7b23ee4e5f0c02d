import type { ReactNode } from 'react';
import type { Action } from './action';
import { ChipFace } from './ChipFace';
import { classes } from './classes';
import type { IconName } from './Icon';
import { memoizeControl } from './memoizeControl';
import { Removable } from './Removable';
import type { Tint } from './tones';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  icon?: IconName;
  tint?: Tint;
  /** Makes the chip a choice: a checkbox, unless `role` says that it is one of several. */
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  onRemove?: () => void;
  disabled?: boolean;
  'aria-label'?: string;
  testID?: string;
}

/** 36 points tall inside a touch area of 44, so rows of chips need no gap between them. */
export const Chip = memoizeControl(function Chip({
  label,
  icon,
  tint,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  onRemove,
  ...props
}: ChipProps): ReactNode {
  const shownTint = selected ? 'brand' : tint;
  return (
    <Removable
      label={`Remove ${label}`}
      onRemove={onRemove}
      tone={shownTint === 'brand' ? 'brandText' : 'quiet'}
    >
      <Touchable
        {...props}
        role={role}
        aria-checked={role === 'button' ? undefined : !!selected}
        className={classes('rounded-full', props.disabled && 'opacity-50')}
      >
        <ChipFace label={label} icon={icon} tint={shownTint} removable={!!onRemove} />
      </Touchable>
    </Removable>
  );
});
