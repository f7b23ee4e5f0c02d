import { memo, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { classes } from './classes';
import { TEXT_TONES, type Tone } from './tones';

const WEIGHTS = {
  regular: 'font-inter-regular',
  medium: 'font-inter-medium',
  semibold: 'font-inter-semibold',
  bold: 'font-inter-bold',
};

type Weight = keyof typeof WEIGHTS;

const VARIANTS = {
  title: { size: 'text-title tracking-[-0.4px]', weight: 'bold', tone: 'text' },
  heading: { size: 'text-heading tracking-[-0.3px]', weight: 'bold', tone: 'text' },
  section: { size: 'text-section', weight: 'bold', tone: 'text' },
  body: { size: 'text-body', weight: 'regular', tone: 'text' },
  secondary: { size: 'text-secondary', weight: 'regular', tone: 'quiet' },
  label: { size: 'text-secondary', weight: 'semibold', tone: 'text' },
  pill: { size: 'text-pill', weight: 'semibold', tone: 'text' },
  tab: { size: 'text-tab', weight: 'medium', tone: 'quiet' },
} satisfies Record<string, { size: string; weight: Weight; tone: Tone }>;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: Weight;
  tone?: Tone;
}

export const Text = memo(function Text({
  variant = 'body',
  weight,
  tone,
  className,
  ...props
}: TextProps): ReactNode {
  const preset = VARIANTS[variant];
  return (
    <NativeText
      aria-level={props.role === 'heading' ? 1 : undefined}
      {...props}
      className={classes(
        preset.size,
        WEIGHTS[weight ?? preset.weight],
        TEXT_TONES[tone ?? preset.tone],
        className
      )}
    />
  );
});
