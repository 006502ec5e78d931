import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { en } from './en';
import type { Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language.code,
    resources: { [language.code]: { translation: language.strings } },
    initAsync: false,
    // Strings are rendered as text. The HTML exporter escapes what it embeds.
    interpolation: { escapeValue: false },
  });
  return instance;
}
