import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen, type ScreenProps } from './Screen';
import { Text } from './Text';

interface TabScreenProps extends ScreenProps {
  title: string;
  /** A quiet line above the title. */
  overline?: string;
  actions?: ReactNode;
}

export function TabScreen({ title, overline, actions, ...screen }: TabScreenProps): ReactNode {
  const header = (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-4 pb-3 pt-[22px]">
      <View className="min-h-[50px] max-w-full justify-center">
        {!!overline && <Text variant="secondary">{overline}</Text>}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {actions && (
        <View className="max-w-full flex-row flex-wrap items-center gap-x-2">{actions}</View>
      )}
    </View>
  );
  return <Screen header={header} {...screen} />;
}
