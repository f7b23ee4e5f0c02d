import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Presence } from '../src/shared/services';

// Left on, NetInfo probes a Google address, and the app calls no host but its own server.
configure({ reachabilityShouldRun: () => false });

export const onNetworkChange: Presence['onNetworkChange'] = (listener) =>
  addEventListener(({ isConnected }) => listener(isConnected !== false));
