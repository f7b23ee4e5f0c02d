import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext, type AppServices } from '@/shared/services';
import { SessionContext, SessionManager } from '@/shared/session';
import { ACCOUNT_CLEANUPS } from './accountCleanups';
import { Shell } from './Shell';

void preventAutoHideAsync();

interface AppProps {
  services: AppServices;
  /** Further ways to sign in, shown under the form. */
  signInExtras?: ReactNode;
}

export function App({ services, signInExtras }: AppProps): ReactNode {
  const [session] = useState(() => new SessionManager(services, ACCOUNT_CLEANUPS));
  useEffect(() => session.start(), [session]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <SessionContext value={session}>
            <Shell signInExtras={signInExtras} />
          </SessionContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
