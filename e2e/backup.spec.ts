import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { chooseFile } from './support/chooseFile';
import { openApp } from './support/openApp';
import { createUserActions } from './support/userActions';

test('an exported backup brings the balances back after an erase', async ({ page }) => {
  const { pressButton, pressControl } = createUserActions(page);
  await openApp(page, { url: '/more' });
  await pressButton('Back up');
  const download = page.waitForEvent('download');
  await pressButton('Export backup');
  const backupText = await readFile(await (await download).path(), 'utf8');
  await pressButton('Yes, I saved it');
  await pressButton(/^Back$/);

  await pressButton('Settings');
  await pressButton('Erase all data');
  await pressButton('Erase everything');
  await pressButton('I understand');

  await pressControl('tab', 'Passbook');
  await pressButton('Restore from a backup');
  await chooseFile(page, 'Import a backup', backupText);
  await pressButton('Restore records');
  await expect(page.getByText('Records restored')).toBeVisible();

  await page.goto('/passbook');
  await expect(page.getByText('₹16,02,103')).toBeVisible();
});
