import { AppState } from 'react-native';
import type { Presence } from '../src/shared/services';
import { onNetworkChange } from './network';

export const presence: Presence = {
  isForeground: () => AppState.currentState !== 'background',
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active')
    );
    return () => subscription.remove();
  },
  onNetworkChange,
};
