import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';
import { PALETTES } from '../src/shared/theme/tokens';

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = 'colorAccent';
const COLOR_RESOURCES = [
  { withColors: withAndroidColors, value: PALETTES.light.brand },
  { withColors: withAndroidColorsNight, value: PALETTES.dark.brand },
];

/** Android's date and time dialogs and text selection handles are teal without a `colorAccent`. */
export function withAccentColor(config: ExpoConfig): ExpoConfig {
  for (const { withColors, value } of COLOR_RESOURCES) {
    config = withColors(config, (colors) => {
      colors.modResults = Colors.assignColorValue(colors.modResults, { name: COLOR_NAME, value });
      return colors;
    });
  }
  return withAndroidStyles(config, (styles) => {
    styles.modResults = Styles.assignStylesValue(styles.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return styles;
  });
}
