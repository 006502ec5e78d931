// `*.test.tsx` files run here under each platform's preset; `*.test.ts` files run in Vitest.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'gifted-charts-core',
  'sonner-native',
  'standard-navigation',
];

function createProject(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupJest.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    // As in Metro, the React Compiler runs on the app's code and not on its dependencies.
    transform: { '^(?!.*node_modules).*\\.tsx?$': ['babel-jest', { caller }] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
      '/src/data/branches/.*\\.js$',
    ],
  };
}

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  // The first test of a file also transforms and loads every route.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1.5GB',
};
