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
  neutral: { ground: 'bg-well', tone: 'text' },
  brand: { ground: 'bg-brand-wash', tone: 'brandText' },
  good: { ground: 'bg-good-wash', tone: 'good' },
  warn: { ground: 'bg-warn-wash', tone: 'warn' },
  bad: { ground: 'bg-bad-wash', tone: 'bad' },
  /** For use on a cover, in either scheme. */
  white: { ground: 'bg-white', tone: 'onWhite' },
} satisfies Record<string, { ground: string; tone: Tone }>;

/** A ground, with the tone that reads well on it. */
export type Tint = keyof typeof TINTS;
