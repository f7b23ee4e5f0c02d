import cyrillicExtended from '@fontsource-variable/inter/files/inter-cyrillic-ext-wght-normal.woff2';
import cyrillic from '@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2';
import symbols from '@fontsource-variable/inter/files/inter-extra-wght-normal.woff2';
import greek from '@fontsource-variable/inter/files/inter-greek-wght-normal.woff2';
import latinExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import vietnamese from '@fontsource-variable/inter/files/inter-vietnamese-wght-normal.woff2';
import { FONTS } from './tokens';

const WEIGHTS = {
  [FONTS.regular]: '400',
  [FONTS.medium]: '500',
  [FONTS.semibold]: '600',
  [FONTS.bold]: '700',
};

/** One variable font per script. Where `unicodeRange` values overlap, the later entry has priority. */
const SUBSETS = [
  { url: symbols, unicodeRange: 'U+E3F, U+2000-22FF' },
  { url: cyrillicExtended, unicodeRange: 'U+460-52F, U+20B4' },
  { url: cyrillic, unicodeRange: 'U+400-45F, U+490-491, U+4B0-4B1, U+2116' },
  { url: greek, unicodeRange: 'U+370-3FF' },
  { url: latinExtended, unicodeRange: 'U+100-328, U+1E00-1EFF, U+20A0-20BF' },
  { url: vietnamese, unicodeRange: 'U+1EA0-1EF9' },
  { url: latin, unicodeRange: 'U+0-FF, U+131, U+152-153, U+2000-2044, U+20AC, U+2122, U+2212' },
];

/** Loads the Latin subset. The browser fetches another subset when rendered text needs it. */
export function loadTextFonts(): Promise<unknown> {
  for (const [family, weight] of Object.entries(WEIGHTS)) {
    for (const { url, unicodeRange } of SUBSETS) {
      const descriptors = { weight, unicodeRange, display: 'swap' } as const;
      document.fonts.add(new FontFace(family, `url("${url}")`, descriptors));
    }
  }
  return Promise.all(Object.keys(WEIGHTS).map((family) => document.fonts.load(`1em ${family}`)));
}
