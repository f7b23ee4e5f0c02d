import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { TabRoutes } from '@/shared/navigation/routes';
import { useIsWide } from '@/shared/ui/layout';
import { ErrorBoundary } from '../ErrorBoundary';
import { FreezeOnBlur } from './FreezeOnBlur';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  return (
    <Tabs.Navigator
      // A browser's Back retraces every step; Android's goes to the first tab.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true, tabBarPosition }}
      screenLayout={({ children }) => (
        <FreezeOnBlur>
          <ErrorBoundary>{children}</ErrorBoundary>
        </FreezeOnBlur>
      )}
    >
      {TABS.map(({ name, page }) => (
        <Tabs.Screen key={name} name={name} component={page} options={{ title: name }} />
      ))}
    </Tabs.Navigator>
  );
}
