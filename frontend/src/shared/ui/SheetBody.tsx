import { memo, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Footer } from './Footer';

export interface SheetBodyProps {
  footer?: ReactNode;
  /** Turn it off for a body that brings its own list. The sheet then takes its full height. */
  scroll?: boolean;
  /** Drops the gutters and gaps, for rows that reach the edges. */
  flush?: boolean;
  children: ReactNode;
  testID?: string;
}

interface LayoutProps extends SheetBodyProps {
  maxHeight: number;
  isClosing: boolean;
}

/** Ignores new props while `isClosing`, so that re-rendering a form does not delay the slide. */
export const SheetBody = memo(SheetBodyLayout, (_previous, next) => next.isClosing);

function SheetBodyLayout(props: LayoutProps): ReactNode {
  const { footer, scroll = true, flush, maxHeight, children, testID } = props;
  const spacing = flush ? '' : 'gap-3 px-4 pb-1 pt-0.5';
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const isOverflowing = contentHeight - viewportHeight >= 1;
  return (
    <View testID={testID} style={scroll ? { maxHeight } : { height: maxHeight }}>
      {/* The background extends below the body, so that no gap opens while its height changes. */}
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
