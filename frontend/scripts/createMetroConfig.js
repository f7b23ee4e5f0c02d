const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Metro for an Expo project, in any folder, that bundles this frontend. */
function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, '../global.css'),
    // As in a browser, so that `p-4` is 16 points everywhere.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
