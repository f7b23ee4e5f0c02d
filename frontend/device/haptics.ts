import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { Haptics } from '../src/shared/services';

export const haptics: Haptics = {
  // A device with no motor refuses, and the tick is none the worse for it.
  light: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
};
