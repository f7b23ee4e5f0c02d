import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Perk } from '@/shared/navigation/routes';
import { MAX_FONT_SCALES } from '@/shared/theme/largeText';
import { BackButton } from '@/shared/ui/BackButton';
import { Cover } from '@/shared/ui/Cover';
import { Screen, type ScreenProps } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { PerkList } from './PerkList';
import { PERKS } from './perks';

const COVER_HEIGHT = { min: 124, max: 240 };
/** The cover takes the height that the plans and the footer leave. */
const HEIGHT_UNDER_COVER = 600;
/** Below this height the headline overlaps the sun. */
const MIN_COVER_HEIGHT_FOR_SUN = 160;

type PaywallFrameProps = Pick<ScreenProps, 'footer' | 'children'> & { perk?: Perk };

/** The picture and what Premium gives, above whatever can be offered. */
export function PaywallFrame({ perk, footer, children }: PaywallFrameProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const spareHeight = height - top - bottom - HEIGHT_UNDER_COVER * fontScale;
  const coverHeight = Math.min(Math.max(spareHeight, COVER_HEIGHT.min), COVER_HEIGHT.max);
  // On a short screen `children` go first, as they would be out of view below the perks.
  const isShortScreen = spareHeight < COVER_HEIGHT.min;
  const header = (
    <Cover
      colorIndex={0}
      sunless={coverHeight < MIN_COVER_HEIGHT_FOR_SUN}
      className="justify-between pb-3"
      style={{ paddingTop: top, minHeight: top + coverHeight }}
    >
      <StatusBar style="light" />
      <View className="flex-row items-center pl-2 pr-4 pt-3.5">
        <BackButton tone="white" />
        <Text
          role="heading"
          variant="section"
          tone="white"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.header}
          className="flex-1"
        >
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
        {isShortScreen && children}
        <PerkList first={perk} />
        {!isShortScreen && children}
      </View>
    </Screen>
  );
}
