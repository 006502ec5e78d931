import { expect, test } from '@playwright/test';

import { openApp } from './support/openApp';
import { createUserActions } from './support/userActions';

test('a goal is saved as a plan, and reopens after a restart', async ({ page }) => {
  const { pressButton, enterText } = createUserActions(page);
  await openApp(page);
  await pressButton('Set a goal');
  await enterText('Amount you want at maturity', '5000000');
  await pressButton('₹9,050 a month');
  await pressButton('Save as plan');
  await pressButton(/^Save$/);
  await expect(page.getByText('Plan saved for Asha')).toBeVisible();

  await page.reload();
  await pressButton('Saved plans');
  await pressButton(/^₹9,050 a month/);

  await expect(page.getByTestId('result-card')).toContainText('₹50,19,235');
});

test("a tap or a drag on the chart shows that year's figures", async ({ page }) => {
  await openApp(page);
  const chart = page.getByRole('slider', { name: 'Chart of' });

  await chart.click({ position: { x: 5, y: 90 } });
  await expect(page.getByTestId('result-card')).toContainText('₹1,62,300');

  await chart.dragTo(chart, {
    sourcePosition: { x: 5, y: 90 },
    targetPosition: { x: 220, y: 90 },
    steps: 10,
  });
  await expect(page.getByTestId('result-card')).toContainText('₹44,75,994');
});

test('invalid input moves nothing on a small phone', async ({ page }) => {
  const { enterText } = createUserActions(page);
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page);
  const measureContentHeight = async () => {
    const top = await page.getByTestId('result-card').boundingBox();
    const bottom = await page.getByRole('button', { name: 'View Ledger' }).boundingBox();
    return Math.round((bottom?.y ?? NaN) - (top?.y ?? NaN));
  };
  const validHeight = await measureContentHeight();

  await enterText('Deposit amount', '149990');
  await enterText('Interest rate', '8.125');
  await expect(page.getByText('Use at most two decimals')).toBeVisible();

  expect(await measureContentHeight()).toBe(validHeight);
});
