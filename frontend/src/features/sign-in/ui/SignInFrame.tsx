import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/shared/ui/Text';
import { Welcome } from './Welcome';

const PICTURE_HEIGHT = { min: 150, max: 300 };
const HEIGHT_UNDER_PICTURE = 500;

/** The picture gives way as the keyboard opens, and the form is scrolled into what is left. */
export function SignInFrame({ children }: { children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(useWindowDimensions().height);
  const spareHeight = height - HEIGHT_UNDER_PICTURE;
  const pictureHeight = Math.min(Math.max(spareHeight, PICTURE_HEIGHT.min), PICTURE_HEIGHT.max);

  function fitTo(newHeight: number): void {
    if (newHeight < Math.min(height, HEIGHT_UNDER_PICTURE))
      scroller.current?.scrollTo({ y: PICTURE_HEIGHT.min });
    setHeight(newHeight);
  }

  return (
    <KeyboardAvoidingView role="main" behavior="padding" className="flex-1 bg-page">
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
        onLayout={({ nativeEvent }) => fitTo(nativeEvent.layout.height)}
      >
        <Welcome pictureHeight={pictureHeight} />
        <View className="w-full max-w-md grow gap-4 self-center px-6 pt-8">{children}</View>
        <Text variant="secondary" className="px-6 py-7 text-center">
          No ads. Your data is never sold.
        </Text>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
