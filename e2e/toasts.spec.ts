import { expect, test } from '@playwright/test';

import { openApp } from './support/openApp';
import { createUserActions } from './support/userActions';

test('a toast stays above the floating button', async ({ page }) => {
  const { pressButton } = createUserActions(page);
  await openApp(page, { url: '/passbook' });
  await pressButton('Meera');
  await pressButton('Edit profile');
  await pressButton('Delete profile');
  await pressButton(/^Delete$/);
  const button = await page.getByRole('button', { name: /^Add / }).boundingBox();

  await expect(async () => {
    const toast = await page.getByText(/deleted/).boundingBox();
    expect(toast.y + toast.height).toBeLessThan(button.y);
  }).toPass({ timeout: 3_000 });
});
