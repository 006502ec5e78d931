import { expect, test, type Page } from '@playwright/test';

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

test("a tap on the chart shows that year's balance", async ({ page }) => {
  await openApp(page);
  await page.getByRole('slider', { name: 'Chart of' }).click({ position: { x: 5, y: 90 } });

  await expect(page.getByTestId('result-card')).toContainText('₹1,62,300');
});

test('a drag across the chart shows the balance of the year where it ends', async ({ page }) => {
  await openApp(page);
  const chart = page.getByRole('slider', { name: 'Chart of' });
  await chart.dragTo(chart, {
    sourcePosition: { x: 5, y: 90 },
    targetPosition: { x: 220, y: 90 },
    steps: 10,
  });

  await expect(page.getByTestId('result-card')).toContainText('₹44,75,994');
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  async function measureContentHeight(page: Page) {
    const top = await page.getByTestId('result-card').boundingBox();
    const bottom = await page.getByRole('button', { name: 'View Ledger' }).boundingBox();
    return Math.round((bottom?.y ?? NaN) - (top?.y ?? NaN));
  }

  test('invalid input moves nothing', async ({ page }) => {
    const { enterText } = createUserActions(page);
    await openApp(page);
    const expectedHeight = await measureContentHeight(page);

    await enterText('Deposit amount', '149990');
    await enterText('Interest rate', '8.125');
    await expect(page.getByText('Use at most two decimals')).toBeVisible();

    expect(await measureContentHeight(page)).toBe(expectedHeight);
  });

  test('entering an age moves nothing', async ({ page }) => {
    await openApp(page);
    const expectedHeight = await measureContentHeight(page);

    await createUserActions(page).enterText('Her age', '2');
    await expect(page.getByTestId('result-card')).toContainText(/age\s22/);

    expect(await measureContentHeight(page)).toBe(expectedHeight);
  });
});

test('a rate typed after a tap replaces the previous one', async ({ page }) => {
  await openApp(page);
  const rateField = page.getByRole('textbox', { name: 'Interest rate' });

  await rateField.click();
  await expect(rateField).toHaveJSProperty('selectionStart', 0);
  await page.keyboard.type('7.6');
  await rateField.blur();

  await expect(rateField).toHaveValue('7.6%');
});
