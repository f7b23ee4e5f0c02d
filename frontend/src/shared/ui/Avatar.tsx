import type { ReactNode } from 'react';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { FONTS } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

interface AvatarProps {
  name: string;
  size?: number;
  tint?: 'brand' | 'white';
}

/** A person's initials. Screen readers skip it, so name the person beside it. */
export function Avatar({ name, size = 36, tint = 'brand' }: AvatarProps): ReactNode {
  const palette = usePalette();
  return (
    <PaperAvatar.Text
      aria-hidden
      label={initialsOf(name)}
      size={size}
      color={tint === 'brand' ? palette.brandText : palette.onWhite}
      style={{ backgroundColor: tint === 'brand' ? palette.brandWash : palette.white }}
      labelStyle={{ fontFamily: FONTS.bold, fontSize: Math.max(11, size / 3), lineHeight: size }}
      maxFontSizeMultiplier={1}
    />
  );
}

function initialsOf(name: string): string {
  const words = name.trim().split(/[\s._]+/);
  return words
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
