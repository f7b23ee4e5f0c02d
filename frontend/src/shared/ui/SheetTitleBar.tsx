import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_FONT_SCALES } from '../theme/largeText';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The sheet library draws its handle without props of ours, so they travel by context. */
export const SheetTitleBarContext = createContext({ title: '', onClose: () => {} });

/** The grabber and the title, which drag the sheet together. */
export function SheetTitleBar(): ReactNode {
  const { title, onClose } = use(SheetTitleBarContext);
  return (
    <View className="rounded-t-sheet bg-panel pt-2.5">
      <View className="h-1 w-9 self-center rounded-full bg-edge" />
      <View className="flex-row items-center pl-4 pr-1.5 pt-[3px]">
        <Text
          role="heading"
          aria-level={2}
          variant="section"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALES.header}
          className="my-2 flex-1"
        >
          {title}
        </Text>
        <IconButton icon="close" size={20} tone="quiet" label="Close" onPress={onClose} />
      </View>
    </View>
  );
}
