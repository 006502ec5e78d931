/** The zero of each digit block; the digits 1 to 9 follow it in Unicode order. */
const ZERO_CODE_POINTS = [
  0x0660, // Arabic-Indic
  0x06f0, // Urdu, Kashmiri, Sindhi
  0x0966, // Devanagari
  0x09e6, // Bengali, Assamese
  0x0a66, // Gurmukhi
  0x0ae6, // Gujarati
  0x0b66, // Odia
  0x0be6, // Tamil
  0x0c66, // Telugu
  0x0ce6, // Kannada
  0x0d66, // Malayalam
  0x0f20, // Tibetan, Ladakhi
  0x1946, // Limbu
  0x1c40, // Lepcha
  0x1c50, // Ol Chiki
  0xabf0, // Meetei Mayek
  0xff10, // Fullwidth
];

const NON_ASCII_PATTERN = /[^ -~]/g;
const INVISIBLE_MARK_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** Replaces the digits of Indian scripts with ASCII digits, and drops pasted direction marks. */
export function normalizeDigits(text: string): string {
  return text.replace(INVISIBLE_MARK_PATTERN, '').replace(NON_ASCII_PATTERN, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}
