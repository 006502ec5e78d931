import { expect, test, type Page } from '@playwright/test';

import { ASHA, ASHA_DEPOSITS, buildAppData } from '../dev/demoFamily';
import { openApp } from './support/openApp';
import { createUserActions } from './support/userActions';

const MAX_ACTION_COUNT = 12;

/** Starts counting the page's taps and field entries, and returns a reader of the count. */
async function countUserActions(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { actionCount: 0 };
    for (const eventName of ['pointerdown', 'input']) {
      window.addEventListener(eventName, () => (state.actionCount += 1), { capture: true });
    }
    return state;
  });
  return () => counter.evaluate((state) => state.actionCount);
}

test("enters Asha's 102 deposits in at most 12 taps and field entries", async ({ page }) => {
  const { pressButton, enterText, chooseDate } = createUserActions(page);
  await openApp(page, { url: '/passbook', data: buildAppData() });
  await pressButton('Add daughter');
  await enterText('Name', ASHA.name);
  await chooseDate('Date of birth', ASHA.dob);
  await chooseDate('Account opening date', ASHA.accountOpenDate);
  await pressButton('Save');
  const readActionCount = await countUserActions(page);

  await pressButton('Repeat a deposit');
  await enterText('Amount of each deposit', '5000');
  await pressButton('Preview 102 deposits');
  await pressButton('Save 102 deposits');
  await pressButton('Done');

  await expect(page.getByRole('button', { name: 'Add deposit' })).toBeVisible();
  await expect(page.getByText('₹6,78,699').filter({ visible: true })).toHaveCount(1);
  const actionCount = await readActionCount();
  test.info().annotations.push({ type: 'actionCount', description: String(actionCount) });
  expect(actionCount).toBeGreaterThan(0);
  expect(actionCount).toBeLessThanOrEqual(MAX_ACTION_COUNT);
});

test('types lines after a long paste with only digits and Next', async ({ page }) => {
  const { pressButton } = createUserActions(page);
  await openApp(page, {
    url: '/profile/asha/copy-lines',
    data: buildAppData({ profiles: [ASHA] }),
  });
  const pastedLines = ASHA_DEPOSITS.slice(0, 100).map(({ date, amount }) => `${date}\t${amount}`);
  await expect(page.getByRole('textbox', { name: 'Date' })).toBeFocused();
  await page.keyboard.insertText(pastedLines.join('\n'));

  for (const dateDigits of ['03122026', '03012027']) {
    await page.keyboard.type(`${dateDigits}5000`);
    await pressButton('Next');
  }
  await expect(page.getByRole('button', { name: '3 Jan 2027, ₹5,000' })).toBeInViewport();
  await pressButton('Save');

  await expect(page.getByText('₹6,78,699')).toBeVisible();
});
