import { normalizeDigits } from '@/domain';

const NUKTA_AND_PUNCTUATION_PATTERN = /[\u093c₹,.।\-()?'‘’"“”]/g;
const WORD_SEPARATOR_PATTERN = /[\s/]+/g;
const CHANDRABINDU_PATTERN = /\u0901/g;
const ANUSVARA = '\u0902';

/** Makes spellings that people mix equal: case, punctuation, nukta and nasal marks. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(NUKTA_AND_PUNCTUATION_PATTERN, '')
    .replace(WORD_SEPARATOR_PATTERN, ' ')
    .replace(CHANDRABINDU_PATTERN, ANUSVARA);
}

/** Also converts digits to ASCII, which the guide uses in every language. */
export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(normalizeDigits(query)).split(' ').filter(Boolean);
}

/** A term must start a word, unless it starts with a digit, as `7c` does in `sb7c`. */
export function includesEveryTerm(normalizedText: string, terms: readonly string[]): boolean {
  const paddedText = ` ${normalizedText}`;
  return terms.every((term) => paddedText.includes(/^\d/.test(term) ? term : ` ${term}`));
}
