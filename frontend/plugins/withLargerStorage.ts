import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const SIZE_PROPERTY = 'AsyncStorage_db_size_in_MB';
const SIZE_MB = 1024;

/** AsyncStorage holds 6 MB on Android by default, which a few years of plans outgrow. */
export function withLargerStorage(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((line) => line.type !== 'property' || line.key !== SIZE_PROPERTY),
      { type: 'property', key: SIZE_PROPERTY, value: String(SIZE_MB) },
    ];
    return gradle;
  });
}
