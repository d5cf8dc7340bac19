const expoConfig = require('eslint-config-expo/flat');
const reactNativePlugin = require('eslint-plugin-react-native');
const { defineConfig } = require('eslint/config');

/** A layer of src/ imports only from its own entry and the entries after it. */
const LAYERS = [
  ['screens'],
  ['layouts', 'components', 'hooks'],
  ['store'],
  ['services'],
  ['models', 'themes', 'configs', 'locales', 'utils'],
];
const UNIT_TEST_FILES = ['**/*.test.{ts,tsx}'];

function restrictImports(files, higherDirectories) {
  const toolingPattern = {
    group: ['@dev/*', '@test/*', '**/dev/*', '**/test/*'],
    message: 'Production code must not import from dev/ or test/.',
  };
  const layerPatterns = higherDirectories.map(directory => ({
    regex: `^(@/|(\\.\\./)+)${directory}/`,
    message: `This layer must not import from src/${directory}/.`,
  }));
  return {
    files,
    ignores: UNIT_TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [toolingPattern, ...layerPatterns] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/android/', '**/ios/', 'test-results/'] },
  expoConfig,
  {
    // The TypeScript compiler reports these, and the rules parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: UNIT_TEST_FILES,
    plugins: { 'react-native': reactNativePlugin },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  restrictImports(['index.ts', 'src/**/*.{ts,tsx}'], []),
  ...LAYERS.map((directories, layerIndex) =>
    restrictImports(
      directories.map(directory => `src/${directory}/**/*.{ts,tsx}`),
      LAYERS.slice(0, layerIndex).flat(),
    ),
  ),
]);
