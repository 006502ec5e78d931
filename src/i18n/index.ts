export { createI18n } from './createI18n';
export { createDateFormatter, type DateFormatter } from './dateFormatter';
export { describeAmountProblem } from './describeAmountProblem';
export { LanguageProvider, useDateFormatter, useLanguage } from './LanguageProvider';
export { LANGUAGES, resolveLanguage, type Language } from './languages';
