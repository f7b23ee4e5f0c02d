const path = require('node:path');
const { FONTS, PALETTES, RADII, TYPE_SCALE } = require('./src/shared/theme/tokens');

const kebab = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const mapEntries = (object, toEntry) => Object.fromEntries(Object.entries(object).map(toEntry));
const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));
const variables = (palette) =>
  mapEntries(palette, ([name, hex]) => [`--${kebab(name)}`, channels(hex).join(' ')]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // The class is set at run time, so Tailwind would not otherwise keep its rule.
  safelist: ['dark'],
  // React Native's components bring their own reset, and this one styles two pseudo-elements of each.
  corePlugins: { preflight: false },
  future: { hoverOnlyWhenSupported: true },
  // Otherwise a `*` rule sets 50 custom properties on every element, which slows style resolution.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    extend: {
      colors: mapEntries(PALETTES.light, ([name]) => [
        kebab(name),
        `rgb(var(--${kebab(name)}) / <alpha-value>)`,
      ]),
      borderRadius: mapEntries(RADII, ([name, radius]) => [name, `${radius}px`]),
      fontFamily: mapEntries(FONTS, ([weight, family]) => [
        `inter-${weight}`,
        [family, 'sans-serif'],
      ]),
      fontSize: mapEntries(TYPE_SCALE, ([name, { fontSize, lineHeight }]) => [
        name,
        [`${fontSize}px`, `${lineHeight}px`],
      ]),
      maxWidth: { readable: '720px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({ ':root': variables(PALETTES.light), '.dark:root': variables(PALETTES.dark) }),
  ],
};
