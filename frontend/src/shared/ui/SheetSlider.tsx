import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { Easing } from 'react-native-reanimated';
import { MOTION_MS } from '../theme/tokens';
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
  children: ReactNode;
}

/** The motion of a sheet: it slides to the height of its content. */
export function SheetSlider({
  control,
  canDragAway,
  sideMargin,
  children,
}: SheetSliderProps): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const margins = useMemo(() => ({ marginHorizontal: sideMargin }), [sideMargin]);

  useEffect(() => {
    if (control.closing) sheet.current?.forceClose();
  }, [control.closing]);

  return (
    <BodyContext value={children}>
      <BottomSheet
        ref={sheet}
        // Unclipped, or a browser scrolls the sheet's frame to reach a field that has the focus.
        detached
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SLIDE}
        backgroundComponent={null}
        handleComponent={SheetTitleBar}
        enableContentPanningGesture={false}
        // Without it, a drag that ends below the closed position never calls `onClose`.
        enableOverDrag
        enablePanDownToClose={canDragAway}
        onClose={control.close}
        style={margins}
      >
        {BODY_SLOT}
      </BottomSheet>
    </BodyContext>
  );
}
