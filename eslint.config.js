const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

/** Directories of `src/`, top to bottom. A layer imports only from itself and the layers below. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'providers',
  'atoms',
  'services',
  'storage',
  'content',
  'platform',
  'lib',
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: `./src/${layer}`,
    from: ['./src/App.tsx', ...LAYERS.slice(0, index).map((upperLayer) => `./src/${upperLayer}`)],
  })),
  {
    target: [
      './src/App.tsx',
      ...LAYERS.filter((layer) => layer !== 'platform').map((layer) => `./src/${layer}`),
    ],
    from: './src/platform/native',
  },
  { target: ['./src', './index.tsx'], from: ['./dev', './server', './tests'] },
  { target: './server', from: ['./dev', './tests'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'src/storage/migrations'] },
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      // `tsc` covers these rules, which parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
]);
