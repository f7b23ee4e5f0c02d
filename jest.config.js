const { availableParallelism } = require('node:os');

// Workers inherit these, so no test depends on the machine's time zone or HTTP proxy.
process.env.TZ = 'UTC';
process.env.no_proxy = '*';

const ESM_ONLY_PACKAGES = [
  'file-type',
  'strtok3',
  'token-types',
  'uint8array-extras',
  '@tokenizer',
  '@borewit',
];

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/frontend/src/$1',
  // Jest misreads these packages' exports, so Node resolves them.
  '^chrono-node/en$': require.resolve('chrono-node/en'),
  '^file-type$': require.resolve('file-type'),
};

function phoneProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    configFile: require.resolve('./frontend/babel.config.js'),
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/{frontend,dev,test}/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { ...preset.transform, '\\.[jt]sx?$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list|@gorhom|uuid))',
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/screens/support/noStyles.js',
      ...preset.moduleNameMapper,
      ...moduleNameMapper,
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.js'],
  };
}

/** `*.test.ts` runs on Node; `*.test.tsx` runs under the iOS and the Android preset. */
module.exports = {
  testTimeout: 60_000,
  // Jest's default is one worker on two cores. The cap limits PostgreSQL connections.
  maxWorkers: Math.min(availableParallelism(), 3),
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{core,backend,frontend,dev,test}/**/*.test.ts'],
      transform: { '\\.(ts|m?js)$': '<rootDir>/test/support/esbuildTransform.js' },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
      moduleNameMapper,
      setupFiles: ['<rootDir>/test/support/fixedLocale.js'],
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
