import type { Theme } from '@react-navigation/native';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { FONTS, PALETTES, type Scheme } from './tokens';

export function paperTheme(scheme: Scheme): MD3Theme {
  const palette = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    fonts: configureFonts({
      config: { fontFamily: FONTS.regular, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: palette.brand,
      onPrimary: palette.onBrand,
      primaryContainer: palette.brandWash,
      onPrimaryContainer: palette.brandText,
      secondaryContainer: palette.brandWash,
      onSecondaryContainer: palette.brandText,
      background: palette.page,
      onBackground: palette.text,
      surface: palette.panel,
      onSurface: palette.text,
      surfaceVariant: palette.well,
      onSurfaceVariant: palette.quiet,
      surfaceDisabled: palette.line,
      onSurfaceDisabled: palette.edge,
      outline: palette.edge,
      outlineVariant: palette.line,
      error: palette.bad,
      errorContainer: palette.badWash,
    },
  };
}

export function navigationTheme(scheme: Scheme): Theme {
  const palette = PALETTES[scheme];
  return {
    dark: scheme === 'dark',
    colors: {
      primary: palette.brand,
      background: palette.page,
      card: palette.panel,
      text: palette.text,
      border: palette.line,
      notification: palette.bad,
    },
    fonts: {
      regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONTS.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONTS.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: FONTS.bold, fontWeight: 'normal' },
    },
  };
}
