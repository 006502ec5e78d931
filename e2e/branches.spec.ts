import { expect, test, type Page } from '@playwright/test';

import { openApp } from './support/openApp';
import { createUserActions } from './support/userActions';

test('finds a bank offline, starting from More', async ({ page }) => {
  const { enterText, pressButton, pressControl } = createUserActions(page);
  await openApp(page, { url: '/more', isOffline: true });

  await pressButton('Branch Finder');
  await enterText('PIN code', '175 140');
  await page.keyboard.press('Enter');
  await pressControl('radio', 'Bank');
  await pressButton('State Bank of India, Gondhla');

  await expect(page.getByRole('dialog')).toContainText('Map unavailable offline');
});

test.describe('a long fallback list', () => {
  const findRows = (page: Page, name = /· 560\d{3}/) => page.getByRole('button', { name });

  test.beforeEach(async ({ page }) => {
    const { enterText, pressButton } = createUserActions(page);
    await openApp(page, { url: '/branches' });
    await enterText('PIN code', '560999');
    await pressButton('Search');
    await findRows(page, /· 560300/).hover();
  });

  test('scrolls with few rows mounted', async ({ page }) => {
    await page.mouse.wheel(0, 20_000);

    await expect(findRows(page, /· 560300/)).toHaveCount(0);
    await expect(findRows(page).first()).toBeVisible();
    expect(await findRows(page).count()).toBeLessThan(60);
  });

  test('loads pages up to the farthest PIN', async ({ page }) => {
    await expect(async () => {
      await page.mouse.wheel(0, 20_000);
      expect(await findRows(page, /· 560001/).count()).toBeGreaterThan(0);
    }).toPass({ intervals: [100] });
  });
});
