import { AppState } from 'react-native';
import type { DeviceStatus } from '../src/shared/services';
import { onNetworkChange } from './network';

export const deviceStatus: DeviceStatus = {
  isForeground: () => AppState.currentState !== 'background',
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active')
    );
    return () => subscription.remove();
  },
  onNetworkChange,
};
