import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const PORT = 8734;

/** The address of a running `npm run dev`. Without it, the dev entry is exported and served. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'benchmark', testMatch: 'benchmark.ts', fullyParallel: false, timeout: 300_000 },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npx expo export --platform web --source-maps && npx sirv dist --single --quiet --host 127.0.0.1 --port ${PORT}`,
        cwd: 'dev',
        port: PORT,
        timeout: 900_000,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
});
