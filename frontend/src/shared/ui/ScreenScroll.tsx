import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useScrollPadding } from './layout';

export function ScreenScroll(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const padding = useScrollPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...padding, flexGrow: 1 }}
      {...props}
    />
  );
}
