import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from './classes';
import { Deferred } from './Deferred';
import { Footer } from './Footer';
import { BottomInsetContext, TAB_BAR_HEIGHT, useIsWide, useTabBarGap } from './layout';
import { ScreenScroll } from './ScreenScroll';

export interface ScreenProps {
  /** Stays in view under the body, and above the keyboard. */
  footer?: ReactNode;
  /** An `AddButton`. */
  floating?: ReactNode;
  /** Turn it off when the body brings its own scroller, such as a `ScreenList`. */
  scroll?: boolean;
  /** Mounts the body in the same frame as the header. For the screen that replaces the splash. */
  eager?: boolean;
  children: ReactNode;
  testID?: string;
}

interface FrameProps extends ScreenProps {
  header?: ReactNode;
  /** Lets a cover reach the top edge. The header then keeps clear of the status bar itself. */
  underStatusBar?: boolean;
}

/** The frame of every screen: safe areas, a readable width and room for the keyboard. */
export function Screen({
  header,
  underStatusBar,
  footer,
  floating,
  scroll = true,
  eager,
  children,
  testID,
}: FrameProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const hasInsetCover = useIsWide() && underStatusBar;
  const body = (
    <>
      <BottomInsetContext value={footer ? 0 : bottomInset}>
        <View testID="screen-body" className="flex-1">
          {scroll ? <ScreenScroll>{children}</ScreenScroll> : children}
          {floating}
        </View>
      </BottomInsetContext>
      {footer && <Footer>{footer}</Footer>}
    </>
  );
  return (
    <View
      role="main"
      testID={testID}
      className="flex-1 bg-page"
      style={{ paddingTop: underStatusBar ? 0 : top, paddingLeft: left, paddingRight: right }}
    >
      <KeyboardAvoidingView behavior="padding" className="w-full max-w-readable flex-1 self-center">
        <View className={classes(hasInsetCover && 'mx-4 overflow-hidden rounded-b-sheet')}>
          {header}
        </View>
        {eager ? body : <Deferred>{body}</Deferred>}
      </KeyboardAvoidingView>
    </View>
  );
}

function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const tabBarGap = useTabBarGap();
  const isWide = useIsWide();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  return isTab && !isWide ? tabBarGap + TAB_BAR_HEIGHT : bottom;
}
