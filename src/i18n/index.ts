export type { DateFormatter } from './dateFormatter';
export { describeAmountProblem } from './describeAmountProblem';
export { LanguageProvider, useDateFormatter, useLanguage } from './LanguageProvider';
export { LANGUAGES, resolveLanguage } from './languages';
