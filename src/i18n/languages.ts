import { en } from './en';
import { hi } from './hi';

/** The first language is the fallback. `script` selects the typeface in the theme. */
export const LANGUAGES = [
  { code: 'en', nativeName: 'English', script: 'latin', strings: en },
  { code: 'hi', nativeName: 'हिन्दी', script: 'devanagari', strings: hi },
] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first of `preferredCodes` that the app has strings for. */
export function resolveLanguage(preferredCodes: readonly (string | undefined)[]): Language {
  const matches = preferredCodes.flatMap((code) => LANGUAGES.filter((item) => item.code === code));
  return matches[0] ?? LANGUAGES[0];
}
