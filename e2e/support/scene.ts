import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '@/i18n/createI18n';
import type { Language } from '@/i18n/languages';

import { openApp, type AppOptions } from './openApp';
import { createUserActions, type UserActions } from './userActions';

/** One screen in one state. The screenshots and the whole-app audit visit every scene. */
export interface Scene extends AppOptions {
  name: string;
  /** Finds controls through `t`, so that it works in every language. */
  prepare?: (context: UserActions & { page: Page; t: TFunction }) => Promise<unknown>;
}

/** The page's `locale` must be `language.code`, which the app follows. */
export async function openScene(page: Page, scene: Scene, language: Language, textScale = 1) {
  const { name, prepare, ...options } = scene;
  const { t } = createI18n(language);
  await openApp(page, { ...options, textScale });
  await prepare?.({ page, t, ...createUserActions(page, t('common.done')) });
}
