import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Footer } from './Footer';
import { Overlay } from './Overlay';
import { SheetTitleBarContext } from './SheetTitleBar';
import { SheetSlider } from './SheetSlider';
import { ToastOutlet } from './ToastOutlet';
import { DISCARD_QUESTION, useConfirm } from './useConfirm';
import type { SheetControl } from './useSheet';

const MAX_WIDTH = 560;
/** The header, and a strip of the screen behind. */
const ROOM_ABOVE_BODY = 104;

interface SheetBodyProps {
  footer?: ReactNode;
  /** Turn it off for a body that brings its own list. The sheet then takes its full height. */
  scroll?: boolean;
  /** Drops the gutters and gaps, for rows that reach the edges. */
  flush?: boolean;
  children: ReactNode;
  testID?: string;
}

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
  const isScreenInFront = useIsFocused();

  async function requestClose(): Promise<void> {
    if (control.closing) return;
    if (!dirty || (await confirm(DISCARD_QUESTION))) control.close();
  }

  if (!isScreenInFront) return null;
  return (
    <Overlay role="dialog" label={title} onRequestClose={requestClose}>
      <KeyboardAvoidingView behavior="padding" className="absolute inset-0">
        <View
          className="flex-1"
          onLayout={({ nativeEvent }) => setHeightAboveKeyboard(nativeEvent.layout.height)}
        >
          <SheetTitleBarContext value={{ title, onClose: requestClose }}>
            <SheetSlider
              control={control}
              canDragAway={!dirty}
              sideMargin={Math.max(0, (width - MAX_WIDTH) / 2)}
              onPressOutside={requestClose}
            >
              <SheetBody {...body} maxHeight={heightAboveKeyboard - top - ROOM_ABOVE_BODY} />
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
    </Overlay>
  );
}

function SheetBody({
  footer,
  scroll = true,
  flush,
  maxHeight,
  children,
  testID,
}: SheetBodyProps & { maxHeight: number }): ReactNode {
  const spacing = flush ? '' : 'gap-3 px-4 pb-1 pt-0.5';
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const isOverflowing = contentHeight - viewportHeight >= 1;
  return (
    <View testID={testID} style={scroll ? { maxHeight } : { height: maxHeight }}>
      {/* The ground runs on below the body, so that no gap opens while its height changes. */}
      <View className="absolute inset-x-0 -bottom-96 -top-px bg-panel" />
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerClassName={spacing}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        >
          {children}
        </ScrollView>
      ) : (
        <View className={`flex-1 ${spacing}`}>{children}</View>
      )}
      <Footer ruled={isOverflowing && !!footer}>{footer}</Footer>
    </View>
  );
}
