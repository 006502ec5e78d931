import { createContext, useContext, useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from './createI18n';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { LANGUAGES, type Language } from './languages';

const LanguageContext = createContext<Language>(LANGUAGES[0]);

export function LanguageProvider({
  language,
  children,
}: PropsWithChildren<{ language: Language }>) {
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useDateFormatter(): DateFormatter {
  const language = useLanguage();
  return useMemo(() => createDateFormatter(language), [language]);
}
