import { expect, test } from '@playwright/test';

import { buildAppData } from '../dev/demoFamily';
import { swipeEntry } from './scenes/passbook';
import { openApp } from './support/openApp';
import { createUserActions } from './support/userActions';

test('a new profile and its first deposit survive a restart', async ({ page }) => {
  const { pressButton, enterText, chooseDate } = createUserActions(page);
  await openApp(page, { url: '/passbook', data: buildAppData() });

  await pressButton('Add daughter');
  await enterText('Name', 'Asha');
  await chooseDate('Date of birth', '2018-05-01');
  await pressButton('Save');
  await pressButton('Asha');
  await pressButton('Add deposit');
  await enterText('Amount', '5000');
  await pressButton(/^Save$/);
  await page.getByText('Saved ₹5,000 for 10 Jan 2027').waitFor();
  await page.reload();

  await expect(page.getByRole('button', { name: '10 Jan 2027' })).toContainText('₹5,000');
});

test('an entry deleted by a swipe comes back with Undo', async ({ page }) => {
  const { pressButton } = createUserActions(page);
  await openApp(page, { url: '/profile/asha' });

  await swipeEntry(page, '3 Jan 2027');
  await pressButton('Delete');
  await expect(page.getByText('₹6,73,699')).toBeVisible();
  await pressButton('Undo');

  await expect(page.getByText('₹6,78,699')).toBeVisible();
});
