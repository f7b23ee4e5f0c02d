import { colorScheme } from 'nativewind';
import { useLayoutEffect } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { setWindowColor } from './setWindowColor';
import { PALETTES, type Scheme } from './tokens';

/** Settles light or dark, and hands the choice to NativeWind and the system. */
export function useAppliedScheme(preference: Scheme | 'system'): Scheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  useLayoutEffect(() => {
    // A phone stops reporting the system's scheme once given one; a page needs its class spelled out.
    colorScheme.set(Platform.OS === 'web' ? scheme : preference);
    setWindowColor(PALETTES[scheme].page);
  }, [preference, scheme]);

  return scheme;
}
