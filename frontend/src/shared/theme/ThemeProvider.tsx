import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import '../../../global.css';
import './browser.css';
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
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </SchemeContext>
  );
}
