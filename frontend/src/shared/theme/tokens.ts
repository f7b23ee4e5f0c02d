// The one source of the look. Tailwind, Paper, React Navigation and the app config all read it.

const light = {
  page: '#FFFFFF',
  panel: '#FFFFFF',
  well: '#F6F5F4',
  frost: '#FFFFFF',
  line: '#ECEAE8',
  edge: '#8C8884',
  text: '#211F1E',
  quiet: '#686461',
  brand: '#D9254B',
  onBrand: '#FFFFFF',
  brandText: '#B4183A',
  brandWash: '#FFE8EC',
  good: '#0B6B5C',
  goodWash: '#E3F5F0',
  warn: '#8A5200',
  warnWash: '#FFF2DA',
  bad: '#B3261E',
  badWash: '#FDEBE9',
  white: '#FFFFFF',
  onWhite: '#211F1E',
};

export type Palette = typeof light;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  page: '#141213',
  panel: '#1E1B1C',
  well: '#292526',
  frost: '#292526',
  line: '#332F30',
  edge: '#847E80',
  text: '#F5F2F2',
  quiet: '#B0A9AB',
  brand: '#FF6B85',
  onBrand: '#2B040D',
  brandText: '#FF9AAB',
  brandWash: '#3D1821',
  good: '#63D6BE',
  goodWash: '#11322C',
  warn: '#F5BE62',
  warnWash: '#382A0F',
  bad: '#FF8F85',
  badWash: '#401A17',
  white: light.white,
  onWhite: light.onWhite,
};

export const PALETTES: Record<Scheme, Palette> = { light, dark };

export const SUN_COLOR = '#FBD7B0';

/** `base` carries white text. The rest paint the trip's drawn cover. */
export const TRIP_PALETTES = [
  { base: '#B8324B', glow: '#EE8559', farHill: '#9A2A3F', nearHill: '#782131' },
  { base: '#0F6E6A', glow: '#55B39B', farHill: '#0D5C59', nearHill: '#0A4845' },
  { base: '#3551A8', glow: '#8688DA', farHill: '#2D448D', nearHill: '#23356E' },
  { base: '#7A3E9D', glow: '#D27DB8', farHill: '#663484', nearHill: '#502967' },
  { base: '#A04A12', glow: '#E9A443', farHill: '#863E0F', nearHill: '#69300C' },
  { base: '#2F6B2F', glow: '#94B856', farHill: '#275A27', nearHill: '#1F461F' },
] as const;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPE_SCALE = {
  title: { fontSize: 26, lineHeight: 34 },
  heading: { fontSize: 22, lineHeight: 29 },
  section: { fontSize: 17, lineHeight: 23 },
  body: { fontSize: 15, lineHeight: 20 },
  secondary: { fontSize: 13, lineHeight: 18 },
  pill: { fontSize: 12, lineHeight: 16 },
  tab: { fontSize: 11, lineHeight: 14 },
} as const;

export const RADII = { control: 12, card: 16, sheet: 24 } as const;

export const SHADOWS = {
  card: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.05)' },
  bar: { boxShadow: '0 3px 14px rgba(0, 0, 0, 0.12)' },
  floating: { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.16)' },
} as const;

export const MOTION_MS = 180;
