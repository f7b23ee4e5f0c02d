import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { MOTION_MS } from '../theme/tokens';
import { memoizeControl } from './memoizeControl';
import { Scrim } from './Scrim';

// Starts above 0, so that the first frame after the tap already differs.
const FADE_IN = css.keyframes({ from: { opacity: 0.3 } });
const FADE_OUT = css.keyframes({ to: { opacity: 0 } });

interface SheetScrimProps {
  isClosing: boolean;
  onPress: () => void;
}

/** Fades off the JavaScript thread, which is meanwhile mounting the sheet's body. */
export const SheetScrim = memoizeControl(function SheetScrim(props: SheetScrimProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const fade = {
    animationName: props.isClosing ? FADE_OUT : FADE_IN,
    animationDuration: isMotionReduced ? 0 : MOTION_MS,
    animationFillMode: 'forwards',
  } as const;
  return (
    <Animated.View testID="sheet-scrim" style={[StyleSheet.absoluteFill, fade]}>
      <Scrim onPress={props.onPress} />
    </Animated.View>
  );
});
