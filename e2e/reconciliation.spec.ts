import { expect, test } from '@playwright/test';

import { LATE_CHEQUE_DATA } from './scenes/reconciliation';
import { openApp } from './support/openApp';
import { createUserActions } from './support/userActions';

test('a lost month is traced to its deposit, fixed and confirmed', async ({ page }) => {
  const { pressButton, enterText, chooseDate } = createUserActions(page);
  await openApp(page, { url: '/profile/tara', data: LATE_CHEQUE_DATA });
  await pressButton('Match with your paper passbook');
  await enterText('Printed balance', '161275');
  await pressButton('Check balance');
  await expect(page.getByText('₹1,025 less, which is one lost month')).toBeVisible();

  await pressButton('Fix the 2 Apr 2025 entry');
  await chooseDate('Date credited', '2025-04-08');
  await pressButton('Save');
  await expect(page.getByRole('textbox', { name: 'Printed balance' })).toHaveValue('₹1,61,275');
  await pressButton('Confirm this year');
  await expect(page.getByText('Matches your entries')).toBeVisible();

  await page.reload();
  await expect(page.getByText('2025-26: ₹1,61,275')).toBeVisible();
});

test("reviving Meera's account for ₹850 raises her balance by ₹750", async ({ page }) => {
  const { pressButton } = createUserActions(page);
  await openApp(page, { url: '/profile/meera' });
  await expect(page.getByText('₹9,23,404').first()).toBeVisible();
  await pressButton(/^Revive$/);
  await expect(page.getByText('₹850').first()).toBeVisible();

  await pressButton('Record the payment');
  await pressButton(/^Save$/);
  await expect(page.getByRole('heading', { name: 'Account revived' })).toBeVisible();
  await pressButton('Done');

  await expect(page.getByText('₹9,24,154').first()).toBeVisible();
  await expect(page.getByText('2 years missed')).toBeHidden();
});
