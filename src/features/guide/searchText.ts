import { normalizeDigits } from '@/domain';

const NUKTA_AND_PUNCTUATION_PATTERN = /[\u093c₹,.।\-()?'‘’"“”]/g;
const CHANDRABINDU_PATTERN = /\u0901/g;
const ANUSVARA = '\u0902';

/** Makes spellings that people mix equal: case, punctuation, nukta and nasal marks. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(NUKTA_AND_PUNCTUATION_PATTERN, '')
    .replace(CHANDRABINDU_PATTERN, ANUSVARA);
}

/** Also converts digits to ASCII, which the guide uses in every language. */
export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(normalizeDigits(query)).split(/\s+/).filter(Boolean);
}

export function includesEveryTerm(normalizedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => normalizedText.includes(term));
}
