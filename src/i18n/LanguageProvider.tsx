import type { TFunction } from 'i18next';
import { createContext, useContext, useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from './createI18n';
import { createTranslator } from './createTranslator';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import type { Language } from './languages';

function createLocale(language: Language) {
  const i18n = createI18n(language);
  return {
    language,
    i18n,
    t: createTranslator(i18n),
    dateFormatter: createDateFormatter(language),
  };
}

type Locale = ReturnType<typeof createLocale>;

const LocaleContext = createContext<Locale | null>(null);

export function LanguageProvider({
  language,
  children,
}: PropsWithChildren<{ language: Language }>) {
  const locale = useMemo(() => createLocale(language), [language]);
  return (
    <LocaleContext value={locale}>
      <I18nextProvider i18n={locale.i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
}

function useLocale(): Locale {
  const locale = useContext(LocaleContext);
  if (!locale) throw new Error('useLocale requires a LanguageProvider ancestor.');
  return locale;
}

export function useLanguage(): Language {
  return useLocale().language;
}

/** Unlike react-i18next's `useTranslation`, this copies and subscribes to nothing on each mount. */
export function useTranslator(): TFunction {
  return useLocale().t;
}

export function useDateFormatter(): DateFormatter {
  return useLocale().dateFormatter;
}
