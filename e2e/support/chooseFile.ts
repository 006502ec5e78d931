import type { Page } from '@playwright/test';

/** Presses the button that opens the file picker, and picks a file that holds `text`. */
export async function chooseFile(page: Page, buttonName: string, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
  await page.getByRole('dialog').waitFor();
}
