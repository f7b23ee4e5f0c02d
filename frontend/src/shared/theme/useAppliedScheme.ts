import { colorScheme } from 'nativewind';
import { useLayoutEffect, useSyncExternalStore } from 'react';
import { Appearance, Platform } from 'react-native';
import { setWindowColor } from './setWindowColor';
import { PALETTES, type Scheme } from './tokens';

function subscribeToSystemScheme(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

const getSystemScheme = (): Scheme => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

/** Settles light or dark, and hands the choice to NativeWind and the system. */
export function useAppliedScheme(preference: Scheme | 'system'): Scheme {
  // On the web, `useColorScheme` misses a change that happens before its effect subscribes.
  const systemScheme = useSyncExternalStore(subscribeToSystemScheme, getSystemScheme);
  const scheme = preference === 'system' ? systemScheme : preference;

  useLayoutEffect(() => {
    // A phone stops reporting the system's scheme once given one; a page needs its class spelled out.
    colorScheme.set(Platform.OS === 'web' ? scheme : preference);
    setWindowColor(PALETTES[scheme].page);
  }, [preference, scheme]);

  return scheme;
}
