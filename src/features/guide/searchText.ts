import { normalizeDigits } from '@/domain';

const NUKTA_AND_PUNCTUATION_PATTERN = /[\u093c₹,.\-()?']/g;

/** Makes spellings that people mix equal: case, digit script, grouping, nukta and nasal marks. */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFD')
    .toLowerCase()
    .replace(NUKTA_AND_PUNCTUATION_PATTERN, '')
    .replace(/\u0901/g, '\u0902');
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

export function includesEveryTerm(normalizedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => normalizedText.includes(term));
}
