import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';

/**
 * Registers the output of `scripts/writeIconSubset.js` under the icon font's family name. Called
 * before the first render, this prevents the download of the full 1.3 MB font.
 */
export function registerIconSubset(): void {
  // The app stays usable without icons, so a failed download is ignored.
  loadAsync(MaterialCommunityIcons.getFontFamily(), '/app/icon-subset.woff2').catch(() => {});
}
