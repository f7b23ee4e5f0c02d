// In a browser a worklet is an ordinary function, so the bundle needs no copy of its source text.
const WEB_WORKLETS_PLUGIN = ['react-native-worklets/plugin', { omitNativeOnlyData: true }];

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    plugins: isWeb ? [WEB_WORKLETS_PLUGIN] : [],
    // Keeps the parts of Paper that the app does not import out of the bundle.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
