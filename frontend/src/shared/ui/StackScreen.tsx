import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_FONT_SCALES } from '../theme/largeText';
import { BackButton } from './BackButton';
import { Screen, type ScreenProps } from './Screen';
import { Text } from './Text';

interface StackScreenProps extends ScreenProps {
  title: string;
  /** One `TextLink` or `IconButton`. */
  action?: ReactNode;
}

export function StackScreen({ title, action, ...screen }: StackScreenProps): ReactNode {
  const header = (
    <View className="flex-row items-center pb-1.5 pl-2 pr-4 pt-3.5">
      <BackButton />
      <Text
        role="heading"
        variant="section"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALES.header}
        className="mr-3 flex-1"
      >
        {title}
      </Text>
      {action}
    </View>
  );
  return <Screen header={header} {...screen} />;
}
