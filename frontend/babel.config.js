module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Keeps the parts of Paper that the app does not import out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
