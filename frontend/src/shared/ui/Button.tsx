import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { MAX_FONT_SCALES } from '../theme/largeText';
import { FONTS, RADII, TYPE_SCALE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { memoizeControl } from './memoizeControl';

const VARIANTS = {
  filled: { mode: 'contained', tone: 'onBrand' },
  outlined: { mode: 'outlined', tone: 'text' },
  tonal: { mode: 'contained-tonal', tone: 'brandText' },
  text: { mode: 'text', tone: 'brandText' },
  danger: { mode: 'text', tone: 'bad' },
  dangerFilled: { mode: 'contained', tone: 'onBrand' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  loading?: boolean;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

export const Button = memoizeControl(function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  loading,
  disabled,
  className,
  testID,
}: ButtonProps): ReactNode {
  const { mode, tone } = VARIANTS[variant];
  const palette = usePalette();
  const color = palette[tone];
  const mark = loading ? (
    <ActivityIndicator aria-hidden color={color} />
  ) : (
    icon && <Icon name={icon} size={18} tone={disabled ? 'quiet' : tone} />
  );

  return (
    <View className={className}>
      <PaperButton
        mode={mode}
        textColor={color}
        buttonColor={variant === 'dangerFilled' ? palette.bad : undefined}
        icon={mark && (() => mark)}
        disabled={disabled}
        onPress={() => {
          if (!loading) onPress();
        }}
        style={styles.button}
        contentStyle={mode === 'outlined' ? styles.outlinedContent : styles.content}
        labelStyle={styles.label}
        maxFontSizeMultiplier={MAX_FONT_SCALES.button}
        testID={testID}
      >
        {label}
      </PaperButton>
    </View>
  );
});

const styles = StyleSheet.create({
  button: { borderRadius: RADII.control },
  content: { minHeight: 52 },
  outlinedContent: { minHeight: 50 },
  label: { ...TYPE_SCALE.body, fontFamily: FONTS.bold },
});
