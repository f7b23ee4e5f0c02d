import type { LinkingOptions } from '@react-navigation/native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { RootRoutes } from '@/shared/navigation/routes';
import type { AccountCleanup } from '@/shared/session';
import { STACK_PATHS, TAB_PATHS } from './paths';

const BASE_PATH = 'app';

export const LINKS: LinkingOptions<RootRoutes> = {
  prefixes: ['dayfarer://'],
  // The latest link, not the first: one may have arrived while the user was signing in.
  getInitialURL: getLinkingURL,
  config: {
    path: BASE_PATH,
    // Puts the tabs under a linked screen, so that it has a way back.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: TAB_PATHS }, ...STACK_PATHS },
  },
};

/** After signing out, the next sign-in opens Today. An expired session returns to where it was. */
export const clearInitialLink: AccountCleanup = async ({ keepUnsent: hasExpired }) => {
  if (Platform.OS !== 'web') clearInitialURL();
  // eslint-disable-next-line no-restricted-globals -- guarded by Platform.OS
  else if (!hasExpired) window.history.replaceState(null, '', `/${BASE_PATH}/`);
};
