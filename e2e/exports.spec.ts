import { readFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';
import { read, utils } from 'xlsx';

import { ASHA, ASHA_DEPOSITS, buildAppData } from '../dev/demoFamily';
import { openApp } from './support/openApp';
import { createUserActions } from './support/userActions';

const LEDGER_URL = '/ledger?amount=150000&mode=yearly&startFy=2026-27&rate=8.2';

/** Presses each of `buttonNames`, and returns the content of the file that is then shared. */
async function exportFile(page: Page, ...buttonNames: string[]) {
  const download = page.waitForEvent('download');
  for (const name of buttonNames) await createUserActions(page).pressButton(name);
  return readFile(await (await download).path());
}

/** Lays out `html` as a phone's printer does, and returns its page count and the fonts it used. */
async function printHtml(page: Page, html: Buffer) {
  const printPage = await page.context().newPage();
  await printPage.setContent(html.toString());
  const pdf = (await printPage.pdf({ preferCSSPageSize: true })).toString('latin1');
  const fontNames = Array.from(pdf.matchAll(/\/FontName \/\w+\+(\w+)/g), (match) => match[1]);
  return { pageCount: pdf.match(/\/Type \/Page\b/g)?.length, fontNames: new Set(fontNames) };
}

test('the ledger prints on one page in the bundled typeface', async ({ page }) => {
  await openApp(page, { url: LEDGER_URL });
  const html = await exportFile(page, 'Export', 'PDF');

  expect(await printHtml(page, html)).toEqual({ pageCount: 1, fontNames: new Set(['Figtree']) });
});

test.describe(() => {
  test.use({ locale: 'hi' });

  test('the Hindi ledger prints on one page in the bundled typefaces', async ({ page }) => {
    await openApp(page, { url: LEDGER_URL });
    const html = await exportFile(page, 'एक्सपोर्ट', 'PDF');

    expect(await printHtml(page, html)).toEqual({
      pageCount: 1,
      fontNames: new Set(['Figtree', 'NotoSansDevanagari']),
    });
  });
});

// Like Hermes, a browser has no `Buffer`, so SheetJS encodes the text with its own code here.
test('a workbook keeps a Devanagari name with an emoji', async ({ page }) => {
  const name = 'आशा 🌸';
  const data = buildAppData({ profiles: [{ ...ASHA, name }], deposits: ASHA_DEPOSITS });
  await openApp(page, { url: '/tax-statement', data });
  const workbook = read(await exportFile(page, 'Share statement', 'XLSX'));

  const rows = utils.sheet_to_json(workbook.Sheets['By daughter'], { header: 1 });
  expect(rows).toContainEqual([name, '4821', 50_000]);
});

test('the year column stays in view while a wide ledger scrolls sideways', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, { url: LEDGER_URL });
  const row = page.getByTestId('ledger-row-21');
  await row.getByText('71,82,127').scrollIntoViewIfNeeded();

  await expect(row.getByText('71,82,127')).toBeInViewport({ ratio: 0.99 });
  await expect(row.getByText('2046-47')).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByText('Closing', { exact: true })).toBeInViewport({ ratio: 0.99 });
});
