import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { Footer } from '@/shared/ui/Footer';
import { BottomInsetContext } from '@/shared/ui/layout';
import type { ScreenProps } from '@/shared/ui/Screen';

type TabFrameProps = Pick<ScreenProps, 'footer' | 'floating' | 'children'>;

/** Gives a tab of the trip a footer or an add button of its own. The tab brings its scroller. */
export function TabFrame({ footer, floating, children }: TabFrameProps): ReactNode {
  const bottomInset = use(BottomInsetContext);
  return (
    <>
      <BottomInsetContext value={footer ? 0 : bottomInset}>
        <View className="flex-1">
          {children}
          {floating}
        </View>
      </BottomInsetContext>
      {footer && <Footer>{footer}</Footer>}
    </>
  );
}
