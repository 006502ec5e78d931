export type { DateFormatter } from './dateFormatter';
export { describeAmountProblem } from './describeAmountProblem';
export { LanguageProvider, useDateFormatter, useLanguage, useTranslator } from './LanguageProvider';
export { LANGUAGES, resolveLanguage } from './languages';
