import type { Page } from '@playwright/test';

export type UserActions = ReturnType<typeof createUserActions>;

type Role = Parameters<Page['getByRole']>[0];

/** `name` and `label` match a part of the accessible name; the first visible match is used. */
export function createUserActions(page: Page, doneLabel = 'Done') {
  async function pressControl(role: Role, name: string | RegExp) {
    await page.getByRole(role, { name }).first().click();
  }

  async function pressButton(name: string | RegExp) {
    await pressControl('button', name);
  }

  async function enterText(label: string | RegExp, text: string) {
    await page.getByRole('textbox', { name: label }).first().fill(text);
  }

  async function chooseDate(label: string, date: string) {
    await pressButton(`${label}, `);
    await enterText('YYYY-MM-DD', date);
    await page.getByRole('button', { name: doneLabel, exact: true }).last().click();
  }

  return { pressControl, pressButton, enterText, chooseDate };
}
