import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const CLAIM_AFTER_PX = 20;
const TURN_AFTER_PX = 60;

interface MonthSwipeProps {
  onTurn: (months: number) => void;
  children: ReactNode;
}

/** Turns the month on a swipe to either side, and leaves scrolling up and down alone. */
export function MonthSwipe({ onTurn, children }: MonthSwipeProps): ReactNode {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-CLAIM_AFTER_PX, CLAIM_AFTER_PX])
    .failOffsetY([-CLAIM_AFTER_PX, CLAIM_AFTER_PX])
    .onEnd(({ translationX }, isFinished) => {
      if (isFinished && Math.abs(translationX) >= TURN_AFTER_PX) onTurn(-Math.sign(translationX));
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
