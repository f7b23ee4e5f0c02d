import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import '../../../global.css';
import './browser.css';
import { LARGE_TEXT_MIN_SCALE, LargeTextContext } from './largeText';
import { paperTheme } from './libraryThemes';
import type { Scheme } from './tokens';
import { useAppliedScheme } from './useAppliedScheme';
import { SchemeContext } from './usePalette';

interface ThemeProviderProps {
  preference: Scheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const scheme = useAppliedScheme(preference);
  const theme = useMemo(() => paperTheme(scheme), [scheme]);
  const isLargeText = useWindowDimensions().fontScale >= LARGE_TEXT_MIN_SCALE;
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <LargeTextContext value={isLargeText}>
        <PaperProvider theme={theme}>{children}</PaperProvider>
      </LargeTextContext>
    </SchemeContext>
  );
}
