export const TEXT_TONES = {
  text: 'text-text',
  quiet: 'text-quiet',
  brand: 'text-brand',
  brandText: 'text-brand-text',
  onBrand: 'text-on-brand',
  brandWash: 'text-brand-wash',
  good: 'text-good',
  warn: 'text-warn',
  bad: 'text-bad',
  page: 'text-page',
  white: 'text-white',
  onWhite: 'text-on-white',
};

/** The colour of a text or an icon. */
export type Tone = keyof typeof TEXT_TONES;

export const TINTS = {
  neutral: { background: 'bg-well', tone: 'text' },
  brand: { background: 'bg-brand-wash', tone: 'brandText' },
  good: { background: 'bg-good-wash', tone: 'good' },
  warn: { background: 'bg-warn-wash', tone: 'warn' },
  bad: { background: 'bg-bad-wash', tone: 'bad' },
  /** For use on a cover, in either scheme. */
  white: { background: 'bg-white', tone: 'onWhite' },
} satisfies Record<string, { background: string; tone: Tone }>;

/** A ground, with the tone that reads well on it. */
export type Tint = keyof typeof TINTS;
