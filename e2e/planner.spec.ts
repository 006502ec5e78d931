import { expect, test } from '@playwright/test';

import { openApp } from './support/openApp';
import { createUserActions } from './support/userActions';

test('a what-if withdrawal lowers the amount at maturity', async ({ page }) => {
  const { pressButton, pressControl, enterText } = createUserActions(page);
  await openApp(page, { url: '/planner' });

  await pressButton('What if she withdraws');
  await pressButton('Year, ');
  await pressControl('radio', '2039-40');
  await enterText('Total to take out', '120000');
  await pressButton('Apply');

  await expect(page.getByRole('img', { name: 'Projected: ₹26,36,083' })).toBeVisible();
});

test('a recorded withdrawal is still in the Planner after a restart', async ({ page }) => {
  const { pressButton, pressControl, enterText } = createUserActions(page);
  await openApp(page, { url: '/planner' });

  await pressControl('radio', 'Meera');
  await pressButton('Record a withdrawal');
  await enterText('Amount', '120000');
  await enterText('Note', 'College fees');
  await pressButton('Save');
  await page.getByText("She has taken this year's instalment").waitFor();
  await page.reload();
  await pressControl('radio', 'Meera');

  await expect(page.getByRole('button', { name: 'College fees' })).toContainText('₹1,20,000');
});
