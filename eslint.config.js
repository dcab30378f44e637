const fs = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Highest first. A layer imports only from its own row and the rows below it. */
const LAYERS = [['app'], ['features'], ['state', 'components'], ['db', 'lib', 'theme'], ['domain']];

const NATIVE_CAPABILITIES = [
  'expo-camera',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-media-library',
  'expo-print',
  'expo-sharing',
  'expo-sqlite',
  'react-native-snackbar',
  'react-native-view-shot',
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1).flatMap((row) => row.map((directory) => `./src/${directory}`)),
  message: `Imports point one way: ${LAYERS.map((row) => row.join(', ')).join(' → ')}.`,
}));

const featureZones = fs.readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'Features share code through src/components, and link through src/lib/routes.',
}));

const releaseZones = [
  {
    target: ['./src', './index.tsx'],
    from: ['./dev', './test', './e2e'],
    message: 'A release contains no tooling.',
  },
  {
    target: ['./src/*.tsx', './src/!(lib)/**/*', './src/lib/*.ts', './dev/**/*'],
    from: './src/lib/device',
    message: 'Only index.tsx imports the device adapters. Call useServices().',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'src/db/migrations/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.tsx', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'func-style': ['error', 'declaration'],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...releaseZones] },
      ],
      'max-lines': ['error', 250],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      // No network, no development-only branch, and nothing that Hermes lacks.
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        '__DEV__',
        'crypto',
        'document',
        'Intl',
        'window',
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/lib/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...NATIVE_CAPABILITIES.map((name) => ({
          name,
          message: 'Only src/lib/device imports a native capability.',
        })),
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\./|date-fns/)',
              message: 'The rules run under plain Node, with no path alias.',
            },
          ],
        },
      ],
    },
  },
]);
