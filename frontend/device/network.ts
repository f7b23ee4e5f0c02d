import { addEventListener, configure } from '@react-native-community/netinfo';
import type { DeviceStatus } from '../src/shared/services';

// Left on, NetInfo probes a Google address, and the app calls no host but its own server.
configure({ reachabilityShouldRun: () => false });

export const onNetworkChange: DeviceStatus['onNetworkChange'] = (listener) =>
  addEventListener(({ isConnected }) => listener(isConnected !== false));
