import { describe, expect, it } from 'vitest';

import { findBundleViolations } from './bundleRules';

const VALID_BUNDLE = {
  platform: 'android',
  sizeBytes: 16_000_000,
  modulePaths: ['index.tsx', 'src/AppRoot.tsx'],
  assetPaths: [
    'assets/fonts/Figtree_400Regular.ttf',
    'node_modules/@expo/vector-icons/Fonts/MaterialCommunityIcons.ttf',
    'node_modules/expo-router/assets/arrow_down.png',
  ],
};

describe('findBundleViolations', () => {
  it('accepts a production bundle at the size limit', () => {
    expect(findBundleViolations(VALID_BUNDLE)).toEqual([]);
  });

  it('rejects a bundle over the size limit', () => {
    expect(findBundleViolations({ ...VALID_BUNDLE, sizeBytes: 16_000_001 })).toEqual([
      'The android bundle is 16000001 bytes; the limit is 16.00 MB.',
    ]);
  });

  it.each(['dev/demoFamily.ts', 'tests/support/renderApp.tsx', 'app/index.test.tsx'])(
    'rejects the module %s',
    (modulePath) => {
      const modulePaths = ['index.tsx', modulePath];
      expect(findBundleViolations({ ...VALID_BUNDLE, modulePaths })).toEqual([
        `The android bundle contains the development file ${modulePath}.`,
      ]);
    },
  );

  it("accepts a library's own dev directory", () => {
    const modulePaths = ['index.tsx', 'node_modules/example/dev/index.js'];
    expect(findBundleViolations({ ...VALID_BUNDLE, modulePaths })).toEqual([]);
  });

  it('rejects a bundle without the production entry', () => {
    expect(findBundleViolations({ ...VALID_BUNDLE, modulePaths: [] })).toEqual([
      'The android bundle lacks the production entry index.tsx.',
    ]);
  });

  it('rejects another icon font', () => {
    const fontPath = 'node_modules/@expo/vector-icons/Fonts/Ionicons.ttf';
    expect(findBundleViolations({ ...VALID_BUNDLE, assetPaths: [fontPath] })).toEqual([
      `The android bundle ships the unused font ${fontPath}.`,
    ]);
  });
});
