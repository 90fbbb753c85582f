const js = require('@eslint/js');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A layer may import only the layers after it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'contexts', 'lib', 'constants'];
const UI_LAYERS = LAYERS.slice(0, LAYERS.indexOf('lib'));
const getLayerPath = (layer) => `./src/${layer}`;

const RESTRICTED_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: getLayerPath(layer),
    from: LAYERS.slice(0, index + 1).map(getLayerPath),
  })),
  { target: [...LAYERS.map(getLayerPath), './App.js'], from: './src/services' },
  { target: './src/services', from: UI_LAYERS.map(getLayerPath) },
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './test', './bench', './scripts'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'test-results/']),
  js.configs.recommended,
  expoConfig,
  {
    rules: {
      'import/default': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: RESTRICTED_ZONES }],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/lib/**', 'src/constants/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo|gorhom|shopify)' }] }],
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js', '{bench,plugins,scripts,test}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    ignores: ['test/e2e/**'],
    languageOptions: { globals: globals.jest },
  },
]);
