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
  // Jest misreads this package's export patterns, so Node resolves it.
  '^chrono-node/en$': require.resolve('chrono-node/en'),
};

/** `*.test.ts` runs on Node; `*.test.tsx` runs under the iOS and the Android preset. */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{core,backend,frontend,dev,test}/**/*.test.ts'],
      transform: { '\\.(ts|m?js)$': '<rootDir>/test/support/esbuildTransform.js' },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
      moduleNameMapper,
    },
  ],
};
