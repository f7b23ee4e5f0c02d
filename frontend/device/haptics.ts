import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { Haptics } from '../src/shared/services';

export const haptics: Haptics = {
  // Rejects on a device without haptic hardware.
  light: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
};
