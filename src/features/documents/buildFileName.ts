/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a name stays under the 255-byte limit. */
const MAX_STEM_LENGTH = 80;

const JOINER_PATTERN = /[\u200C\u200D]/g;
/** Marks are the vowel signs of Indian scripts. */
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

function listWords(text: string): string[] {
  return text.replace(JOINER_PATTERN, '').match(WORD_PATTERN) ?? [];
}

/** Joins the words of `parts` with hyphens. Punctuation, such as a path separator, is dropped. */
export function buildFileName(parts: readonly string[], extension: string): string {
  const truncatedStem = parts.flatMap(listWords).join('-').slice(0, MAX_STEM_LENGTH);
  // Truncation can leave a trailing hyphen or half of a surrogate pair.
  return `${listWords(truncatedStem).join('-')}.${extension}`;
}
