const { existsSync, readdirSync } = require('node:fs');
const path = require('node:path');
const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');
const { createPhoneConfig } = require('./eslint.phones');

const FEATURES = 'frontend/src/features';
const MODULES = 'backend/src/modules';
const LAYERS = ['app', 'pages', 'features', 'shared'].map((layer) => `frontend/src/${layer}`);
const TESTS = ['test/**', '**/*.test.{ts,tsx}'];
const DEV_GLOBAL = { name: '__DEV__', message: 'The dev entry point hands stand-ins in.' };

function foldersIn(folder) {
  const absolute = path.join(__dirname, folder);
  return existsSync(absolute) ? readdirSync(absolute) : [];
}

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1),
    message: 'Imports point down: app, pages, features, shared, core.',
  })),
  ...foldersIn(FEATURES).map((name) => ({
    target: `${FEATURES}/${name}`,
    from: FEATURES,
    except: [`./${name}`],
    message: 'A feature imports no other feature. Join them in a page.',
  })),
  ...foldersIn(MODULES).map((name, _, all) => ({
    target: `${MODULES}/${name}`,
    from: MODULES,
    except: [`./${name}`, ...all.map((other) => `./${other}/index.ts`)],
    message: "A module imports only another module's index.",
  })),
  {
    target: 'frontend/src',
    from: 'frontend/device',
    message: 'The entry point hands device services in.',
  },
  { target: ['core', 'frontend'], from: 'backend', message: 'Share code through core.' },
  { target: ['core', 'backend'], from: 'frontend', message: 'Share code through core.' },
  {
    target: ['core', 'backend', 'frontend'],
    from: ['dev', 'test', 'bench'],
    message: 'Shipped code takes nothing from dev, test or bench.',
  },
];

const strictRules = Object.assign({}, ...typescript.configs.strict.map(({ rules }) => rules));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'frontend/{ios,android}', 'test-results', 'dev/.data']),
  expo,
  {
    settings: {
      react: { version: '19.2' },
      'import/ignore': ['node_modules'],
      'import/resolver': {
        typescript: { project: path.join(__dirname, 'frontend/tsconfig.json') },
      },
    },
    rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...strictRules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{core,backend,frontend}/src/**', 'frontend/device/**'],
    rules: { 'no-restricted-globals': ['error', DEV_GLOBAL] },
  },
  createPhoneConfig([DEV_GLOBAL]),
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
]);
