const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const SOURCE_LAYERS = [
  'adapters',
  'components',
  'data',
  'domain',
  'features',
  'i18n',
  'services',
  'stores',
  'theme',
];

const DEV_CODE_PATTERN = {
  regex: '(^|/)(dev|tests|e2e|bench)/',
  message: 'Production code must not import from dev/, tests/, e2e/ or bench/.',
};
const FEATURE_INTERNALS_PATTERN = {
  regex: '^@/features/[^/]+/',
  message: "Import another feature through its index.ts ('@/features/<name>').",
};
const DEVICE_MODULE_PATTERN = {
  regex:
    '^(expo-(?!router|font|status-bar)|react-native-maps|@react-native-async-storage|@react-native-community/datetimepicker)',
  message: 'Device modules belong in src/adapters; use the interface from @/services.',
};
const TRANSLATION_HOOK_PATTERN = {
  regex: '^react-i18next$',
  importNames: ['useTranslation'],
  message: "Use useTranslator from '@/i18n', which is cheaper to mount.",
};
const REACT_PATTERN = {
  regex: '^(react|expo|zustand)',
  message: 'src/domain must load under plain Node: no React, React Native or Expo imports.',
};

/** Restricts `files` to importing the source layers listed in `allowedLayers`. */
function restrictImports(files, allowedLayers, extraPatterns = [DEVICE_MODULE_PATTERN]) {
  const forbiddenLayers = SOURCE_LAYERS.filter((layer) => !allowedLayers.includes(layer));
  const layerPattern = {
    regex: `^(@/|(\\.\\./)+)(${forbiddenLayers.join('|')})(/|$)`,
    message: `${files} may import only these layers: ${allowedLayers.join(', ')}.`,
  };
  const patterns = [
    layerPattern,
    DEV_CODE_PATTERN,
    FEATURE_INTERNALS_PATTERN,
    TRANSLATION_HOOK_PATTERN,
    ...extraPatterns,
  ];
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const BASE_LAYERS = ['domain', 'data', 'theme', 'i18n', 'services'];
const FEATURE_LAYERS = [...BASE_LAYERS, 'components', 'stores', 'features'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'src/data/branches/']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // TypeScript checks these, and the import plugin re-parses every dependency to do so.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  restrictImports('app/**', ['features']),
  restrictImports('src/features/**', FEATURE_LAYERS, [
    DEVICE_MODULE_PATTERN,
    { regex: '^\\.\\./\\.\\./', message: "Import other directories through '@/'." },
  ]),
  restrictImports('src/components/**', [...BASE_LAYERS, 'components']),
  restrictImports('src/stores/**', ['domain', 'data', 'services', 'stores']),
  restrictImports('src/adapters/**', [...BASE_LAYERS, 'components', 'adapters'], []),
  restrictImports('src/services/**', ['domain', 'services']),
  restrictImports('src/theme/**', ['domain', 'theme']),
  restrictImports('src/i18n/**', ['domain', 'i18n']),
  restrictImports('src/data/**', ['domain', 'data']),
  restrictImports('src/domain/**', ['domain'], [REACT_PATTERN]),
  {
    files: ['app/**', 'src/**', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'].map((name) => ({
          name,
          message: 'The app makes no network calls.',
        })),
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['fetch', 'downloadFileAsync', 'getExpoPushTokenAsync', 'getDevicePushTokenAsync'].map(
          (property) => ({ property, message: 'The app makes no network calls.' }),
        ),
        ...['toSorted', 'toReversed', 'toSpliced', 'groupBy', 'formatToParts'].map((property) => ({
          property,
          message: 'Hermes does not implement this method on every platform.',
        })),
      ],
    },
  },
]);
