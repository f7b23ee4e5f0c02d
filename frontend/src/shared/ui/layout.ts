import { createContext, use, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const GUTTER = 16;
export const TAB_BAR_HEIGHT = 62;
export const ADD_BUTTON_SIZE = 56;
const TAB_BAR_MIN_GAP = 18;
const WIDE_FROM_PX = 900;

/** From this width the tabs are a rail at the side. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM_PX;
}

/** The gap under the floating tab bar. */
export function useTabBarGap(): number {
  return Math.max(useSafeAreaInsets().bottom, TAB_BAR_MIN_GAP);
}

/** How much of a screen's lower edge lies under the tab bar or the home bar. */
export const BottomInsetContext = createContext(0);

interface ScrollPadding {
  paddingHorizontal: number;
  paddingBottom: number;
}

/** For a scroller inside a screen: the gutters, and room to scroll clear of what floats over it. */
export function useScrollPadding(): ScrollPadding {
  const covered = use(BottomInsetContext);
  return useMemo(
    () => ({ paddingHorizontal: GUTTER, paddingBottom: covered + ADD_BUTTON_SIZE + 2 * GUTTER }),
    [covered]
  );
}
