import { useFocusEffect } from '@react-navigation/native';
import { use, useCallback, type ReactNode } from 'react';
import { SHADOWS } from '../theme/tokens';
import type { Action } from './action';
import { Icon } from './Icon';
import { ADD_BUTTON_SIZE, BottomInsetContext, GUTTER } from './layout';
import { reserveToastClearance } from './toastStore';
import { Touchable } from './Touchable';

/** Floats at the lower right of a screen's body. `label` is read out, not shown. */
export function AddButton({ label, ...props }: Action & { testID?: string }): ReactNode {
  const bottom = use(BottomInsetContext) + GUTTER;
  useFocusEffect(useCallback(() => reserveToastClearance(bottom + ADD_BUTTON_SIZE), [bottom]));
  return (
    <Touchable
      {...props}
      aria-label={label}
      className="absolute right-4 items-center justify-center rounded-full bg-brand"
      style={{ ...SHADOWS.floating, bottom, width: ADD_BUTTON_SIZE, height: ADD_BUTTON_SIZE }}
    >
      <Icon name="plus" size={28} tone="onBrand" />
    </Touchable>
  );
}
