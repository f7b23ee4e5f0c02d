import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Deferred } from './Deferred';
import { Overlay } from './Overlay';
import { SheetBody, type SheetBodyProps } from './SheetBody';
import { SheetScrim } from './SheetScrim';
import { SheetSlider } from './SheetSlider';
import { SheetTitleBarContext } from './SheetTitleBar';
import { ToastOutlet } from './ToastOutlet';
import { DISCARD_QUESTION, useConfirm } from './useConfirm';
import type { SheetControl } from './useSheet';

const MAX_WIDTH = 560;
/** The header, and a strip of the screen behind. */
const BODY_TOP_OFFSET = 104;

interface SheetProps extends SheetBodyProps {
  /** From `useSheet`. */
  control: SheetControl;
  title: string;
  /** Asks before closing, so that typed text is not lost. */
  dirty?: boolean;
}

export function Sheet({ control, title, dirty, ...body }: SheetProps): ReactNode {
  const confirm = useConfirm();
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [heightAboveKeyboard, setHeightAboveKeyboard] = useState(height);
  const isScreenFocused = useIsFocused();

  async function requestClose(): Promise<void> {
    if (control.closing) return;
    if (!dirty || (await confirm(DISCARD_QUESTION))) control.close();
  }

  if (!isScreenFocused) return null;
  return (
    <Overlay role="dialog" label={title} onRequestClose={requestClose}>
      <SheetScrim isClosing={control.closing} onPress={requestClose} />
      <Deferred>
        <KeyboardAvoidingView
          behavior="padding"
          className="absolute inset-0"
          style={styles.passThrough}
        >
          <View
            className="flex-1"
            style={styles.passThrough}
            onLayout={({ nativeEvent }) => setHeightAboveKeyboard(nativeEvent.layout.height)}
          >
            <SheetTitleBarContext value={{ title, onClose: requestClose }}>
              <SheetSlider
                control={control}
                canDragAway={!dirty}
                sideMargin={Math.max(0, (width - MAX_WIDTH) / 2)}
              >
                <SheetBody
                  {...body}
                  isClosing={control.closing}
                  maxHeight={heightAboveKeyboard - top - BODY_TOP_OFFSET}
                />
              </SheetSlider>
            </SheetTitleBarContext>
          </View>
        </KeyboardAvoidingView>
        {/* While it slides away, a second tap must not save twice. */}
        {control.closing ? (
          <View collapsable={false} className="absolute inset-0" />
        ) : (
          <ToastOutlet edge="top" />
        )}
      </Deferred>
    </Overlay>
  );
}

// A tap above the sheet must reach the scrim.
const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });
