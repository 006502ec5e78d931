import type { Page } from '@playwright/test';

import type { AppData } from '@/domain';

import { DEMO_FAMILY, DEMO_TODAY } from '../../dev/demoFamily';
import { buildStorageItems, type StorageItems } from '../../dev/fakes/fakeStorage';
import { PREVIEW_SETTINGS_KEY, type PreviewSettings } from '../../dev/preview/previewSettings';

export interface AppOptions extends Partial<PreviewSettings> {
  url?: string;
  /** Defaults to the demo family. */
  data?: AppData;
  /** Replaces `data`; `{}` is a fresh install. */
  storageItems?: StorageItems;
}

/** Opens the dev entry with the given stored data and device state, and waits for a screen. */
export async function openApp(page: Page, options: AppOptions = {}) {
  const { url = '/', data = DEMO_FAMILY, storageItems, ...settings } = options;
  const previewSettings = { today: DEMO_TODAY, areControlsHidden: true, ...settings };
  const items = {
    ...(storageItems ?? (await buildStorageItems(data))),
    [PREVIEW_SETTINGS_KEY]: JSON.stringify(previewSettings),
  };
  await page.addInitScript((initialItems) => {
    // A reload keeps what the app has stored since.
    if (localStorage.length === 0) Object.assign(localStorage, initialItems);
  }, items);
  await page.goto(url);
  await page.getByRole('heading').first().waitFor();
}
