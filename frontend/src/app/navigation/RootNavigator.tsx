import { NavigationContainer, type DocumentTitleOptions } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { navigationTheme } from '@/shared/theme/libraryThemes';
import { useScheme } from '@/shared/theme/usePalette';
import { AccountEffects } from '../AccountEffects';
import { PlannerEffects } from '../PlannerEffects';
import { ErrorBoundary } from '../ErrorBoundary';
import { LINKS } from './links';
import { FreezeOnBlur } from './FreezeOnBlur';
import { STACK_SCREENS } from './screens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  freezeOnBlur: true,
  // In a browser, a screen below a card gets `display: none`. `FreezeOnBlur` hides it instead.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};

const DOCUMENT_TITLE: DocumentTitleOptions = {
  formatter: (options) => (options?.title ? `${options.title} · Dayfarer` : 'Dayfarer'),
};

export function RootNavigator(): ReactNode {
  const scheme = useScheme();
  const theme = useMemo(() => navigationTheme(scheme), [scheme]);
  return (
    <NavigationContainer theme={theme} linking={LINKS} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          layout={({ children }) => <FreezeOnBlur>{children}</FreezeOnBlur>}
        />
        <Stack.Group
          screenLayout={({ navigation, children }) => (
            <FreezeOnBlur>
              <ErrorBoundary onBack={navigation.goBack}>{children}</ErrorBoundary>
            </FreezeOnBlur>
          )}
        >
          {Object.entries(STACK_SCREENS).map(([name, { page, title }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={page as ComponentType}
              options={{ title }}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      <PlannerEffects />
      <AccountEffects />
    </NavigationContainer>
  );
}
