import { test, type Page } from '@playwright/test';

import { LANGUAGES } from '@/i18n/languages';

import { SCENES } from './scenes';
import { openScene } from './support/scene';

const OUTPUT_DIRECTORY = 'screenshots';
const COLOR_SCHEMES = ['light', 'dark'] as const;
const PHONE_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
/** Shows what a phone reaches by scrolling. */
const TALL_VIEWPORT = { width: 390, height: 1800 };
const LAYOUT_DELAY_MS = 250;

async function captureVariant(page: Page, name: string, viewport, colorScheme) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const fileName = `${name}.${viewport.width}x${viewport.height}.${colorScheme}.png`;
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}`, animations: 'disabled' });
}

for (const language of LANGUAGES) {
  test.describe(() => {
    test.use({ locale: language.code });

    for (const scene of SCENES) {
      for (const textScale of [1, 2]) {
        const name = `${scene.name}.${language.code}.text${textScale * 100}`;
        test(name, async ({ page }) => {
          // Stops the timers that dismiss a toast while its variants are captured.
          await page.addInitScript(() => {
            const { setTimeout } = window;
            window.setTimeout = (handler, delay = 0, ...rest) =>
              delay >= 3_000 ? 0 : setTimeout(handler, delay, ...rest);
          });
          await openScene(page, scene, language, textScale);
          await page.mouse.move(0, 0);
          for (const viewport of PHONE_VIEWPORTS) {
            for (const colorScheme of textScale === 1 ? COLOR_SCHEMES : ['light']) {
              await captureVariant(page, name, viewport, colorScheme);
            }
          }
          await captureVariant(page, name, TALL_VIEWPORT, 'light');
        });
      }
    }
  });
}
