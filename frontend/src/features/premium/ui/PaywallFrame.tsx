import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Perk } from '@/shared/navigation/routes';
import { BackButton } from '@/shared/ui/BackButton';
import { Cover } from '@/shared/ui/Cover';
import { Screen, type ScreenProps } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { PerkList } from './PerkList';
import { PERKS } from './perks';

const COVER_SHARE_OF_SCREEN = 0.22;

type PaywallFrameProps = Pick<ScreenProps, 'footer' | 'children'> & { perk?: Perk };

/** The picture and what Premium gives, above whatever can be offered. */
export function PaywallFrame({ perk, footer, children }: PaywallFrameProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const header = (
    <Cover
      colorIndex={0}
      className="justify-between pb-3"
      style={{ paddingTop: top, minHeight: top + height * COVER_SHARE_OF_SCREEN }}
    >
      <StatusBar style="light" />
      <View className="flex-row items-center pl-2 pr-4 pt-3.5">
        <BackButton tone="white" />
        <Text role="heading" variant="section" tone="white" numberOfLines={1} className="flex-1">
          Dayfarer Premium
        </Text>
      </View>
      <Text variant="heading" tone="white" numberOfLines={2} className="px-4">
        {PERKS.find(({ id }) => id === perk)?.headline ?? 'Go further with your plans'}
      </Text>
    </Cover>
  );

  return (
    <Screen underStatusBar header={header} footer={footer} testID="premium-paywall-screen">
      <View className="gap-6 pt-5">
        <PerkList first={perk} />
        {children}
      </View>
    </Screen>
  );
}
