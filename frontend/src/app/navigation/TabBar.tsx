import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALES } from '@/shared/theme/largeText';
import { SHADOWS } from '@/shared/theme/tokens';
import { useScheme } from '@/shared/theme/usePalette';
import { AppMark } from '@/shared/ui/AppMark';
import { classes } from '@/shared/ui/classes';
import { Icon } from '@/shared/ui/Icon';
import { TAB_BAR_HEIGHT, useIsWide, useTabBarGap } from '@/shared/ui/layout';
import { memoizeControl } from '@/shared/ui/memoizeControl';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { TABS, type Tab } from './tabs';

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const isWide = useIsWide();
  const Frame = isWide ? SideRail : FloatingBar;

  function open({ name }: Tab, index: number): void {
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    if (index !== state.index) navigation.navigate(name);
  }

  return (
    <Frame>
      {TABS.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          active={index === state.index}
          onPress={() => open(tab, index)}
          className={isWide ? 'py-2.5' : 'flex-1'}
        />
      ))}
    </Frame>
  );
}

function FloatingBar({ children }: { children: ReactNode }): ReactNode {
  const bottom = useTabBarGap();
  return (
    <View
      role="navigation"
      className="absolute w-[84.6%] max-w-sm self-center rounded-full"
      style={{ ...SHADOWS.bar, bottom, height: TAB_BAR_HEIGHT }}
    >
      <BlurBackground />
      <View role="tablist" className="flex-1 flex-row rounded-full bg-frost/90 px-2.5">
        {children}
      </View>
    </View>
  );
}

const BlurBackground = memo(function BlurBackground(): ReactNode {
  const scheme = useScheme();
  return (
    <View className="absolute inset-0 overflow-hidden rounded-full">
      <BlurView tint={scheme} intensity={60} style={StyleSheet.absoluteFill} />
    </View>
  );
});

function SideRail({ children }: { children: ReactNode }): ReactNode {
  const { top, left } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      className="border-r border-line bg-panel"
      style={{ paddingTop: top, paddingLeft: left }}
    >
      <View className="items-center py-7">
        <AppMark size={40} />
      </View>
      <View role="tablist" className="w-24 gap-2 px-2">
        {children}
      </View>
    </View>
  );
}

interface TabButtonProps {
  tab: Tab;
  active: boolean;
  onPress: () => void;
  className: string;
}

const TabButton = memoizeControl(function TabButton({
  tab,
  active,
  onPress,
  className,
}: TabButtonProps): ReactNode {
  const tone = active ? 'brand' : 'quiet';
  return (
    <Touchable
      role="tab"
      aria-label={tab.name}
      aria-selected={active}
      onPress={onPress}
      className={classes('items-center justify-center gap-0.5 rounded-card', className)}
    >
      <Icon name={active ? tab.activeIcon : tab.icon} size={26} tone={tone} />
      <Text
        variant="tab"
        tone={tone}
        weight={active ? 'bold' : 'medium'}
        maxFontSizeMultiplier={MAX_FONT_SCALES.tab}
      >
        {tab.name}
      </Text>
    </Touchable>
  );
});
