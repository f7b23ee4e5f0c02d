import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import { useIsLargeText } from '../theme/largeText';
import { classes } from './classes';
import { Landscape } from './Landscape';

// Keeps white text readable on the brightest photo.
const PHOTO_SHADE = ['rgba(0, 0, 0, 0.3)', 'rgba(0, 0, 0, 0.7)'] as const;

interface CoverProps extends ViewProps {
  colorIndex: number;
  photoUri?: string | null;
  /** For white text that would cross the sun, where it cannot be read. Implied by large text. */
  sunless?: boolean;
  /** Darkens `photoUri` for white text. Pass false when no text is drawn on the photo. */
  shaded?: boolean;
}

/** A trip's picture, behind its children: a photo, or else drawn hills and sun. */
export function Cover({
  colorIndex,
  photoUri,
  sunless,
  shaded = true,
  className,
  children,
  ...props
}: CoverProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View {...props} className={classes('overflow-hidden', className)}>
      <Landscape colorIndex={colorIndex} scene="hills" sunless={sunless || isLargeText} />
      {!!photoUri && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Image source={{ uri: photoUri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
          {shaded && <LinearGradient colors={PHOTO_SHADE} style={StyleSheet.absoluteFill} />}
        </View>
      )}
      {children}
    </View>
  );
}
