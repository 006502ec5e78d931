import { expect, test } from '@playwright/test';

import { openApp } from './support/openApp';
import { createUserActions } from './support/userActions';

test('a reminder enabled through the permission prompt survives a restart', async ({ page }) => {
  const { pressControl, pressButton } = createUserActions(page);
  await openApp(page, { url: '/reminders' });
  await pressControl('switch', 'Before 31 March');
  await pressButton('Continue');
  await page.getByText('Next reminder').waitFor();

  await page.reload();

  await expect(page.getByRole('switch', { checked: true })).toContainText('Next: 1 Mar 2027');
});
