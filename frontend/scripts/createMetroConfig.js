const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Metro for an Expo project, in any folder, that bundles this frontend. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('woff2');
  // The address is compiled in, so a build for another server must not reuse this one's cache.
  config.cacheVersion +=
    process.env.NODE_ENV === 'production' ? (process.env.EXPO_PUBLIC_API_URL ?? '') : '';
  return withNativeWind(config, {
    input: path.join(__dirname, '../global.css'),
    // As in a browser, so that `p-4` is 16 points everywhere.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
