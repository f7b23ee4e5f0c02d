import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { MOTION_MS } from '../theme/tokens';
import { Scrim } from './Scrim';
import { SheetTitleBar } from './SheetTitleBar';
import type { SheetControl } from './useSheet';

const SLIDE = { duration: MOTION_MS, easing: Easing.out(Easing.cubic) };

const BodyContext = createContext<ReactNode>(null);

// `BottomSheet` is memoised. With constant children, a keystroke in the body does not re-render it.
const BODY_SLOT = (
  <BottomSheetView>
    <BodySlot />
  </BottomSheetView>
);

function BodySlot(): ReactNode {
  return use(BodyContext);
}

interface SheetSliderProps {
  control: SheetControl;
  canDragAway: boolean;
  sideMargin: number;
  onPressOutside: () => void;
  children: ReactNode;
}

/** The motion of a sheet: it slides to the height of its content while the scrim fades in. */
export function SheetSlider({
  control,
  canDragAway,
  sideMargin,
  onPressOutside,
  children,
}: SheetSliderProps): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const position = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: position.get() + 1 }));
  const margins = useMemo(() => ({ marginHorizontal: sideMargin }), [sideMargin]);

  useEffect(() => {
    if (control.closing) sheet.current?.forceClose();
  }, [control.closing]);

  return (
    <BodyContext value={children}>
      <Animated.View style={[StyleSheet.absoluteFill, fade]}>
        <Scrim onPress={onPressOutside} />
      </Animated.View>
      <BottomSheet
        ref={sheet}
        // Unclipped, or a browser scrolls the sheet's frame to reach a field that has the focus.
        detached
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={position}
        animationConfigs={SLIDE}
        backgroundComponent={null}
        handleComponent={SheetTitleBar}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        enablePanDownToClose={canDragAway}
        onClose={control.close}
        style={margins}
      >
        {BODY_SLOT}
      </BottomSheet>
    </BodyContext>
  );
}
