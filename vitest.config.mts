import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// `*.test.ts` files run here under plain Node; `*.test.tsx` files need React Native and run in Jest.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: {
    include: ['{src,dev,scripts,plugins,tests}/**/*.test.ts'],
    setupFiles: ['tests/support/configureFastCheck.ts'],
    testTimeout: 30_000,
  },
});
