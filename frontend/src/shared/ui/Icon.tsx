import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { usePalette } from '../theme/usePalette';
import type { Tone } from './tones';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration, which screen readers skip. It can also sit inside a line of text. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'text' }: IconProps): ReactNode {
  const color = usePalette()[tone];
  // The library's component checks the font on every mount. `useAppFonts` has already loaded it.
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, { fontSize: size, color }]}>
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: {
    fontFamily: MaterialCommunityIcons.getFontFamily(),
    fontStyle: 'normal',
    fontWeight: 'normal',
    userSelect: 'none',
  },
});
