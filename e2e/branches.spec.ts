import { expect, test } from '@playwright/test';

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

test('scrolls a long fallback list with few rows mounted', async ({ page }) => {
  const { enterText, pressButton } = createUserActions(page);
  const rows = page.getByRole('button', { name: /· 560\d{3}/ });
  await openApp(page, { url: '/branches' });
  await enterText('PIN code', '560999');
  await pressButton('Search');
  const firstRow = rows.filter({ hasText: '560300' });

  await firstRow.hover();
  await page.mouse.wheel(0, 20_000);

  await expect(firstRow).toHaveCount(0);
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(60);
});
