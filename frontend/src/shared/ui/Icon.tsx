import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';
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
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
});
