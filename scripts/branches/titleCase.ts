import { ACRONYMS, CONTRACTIONS, MINOR_WORDS } from './vocabulary';

const WORD_PATTERN = /\d*[A-Za-z]+(?:'[A-Za-z]+)?/g;
const ORDINAL_PATTERN = /^(\d*(1ST|2ND|3RD)|\d+TH)$/;
const ROMAN_NUMERAL_PATTERN = /^X{0,2}(IX|IV|V?I{0,3})$/;
const VOWEL_PATTERN = /[AEIOUY]/;

function isAcronym(upperCaseWord: string): boolean {
  if (CONTRACTIONS.has(upperCaseWord)) return false;
  return (
    ACRONYMS.has(upperCaseWord) ||
    ROMAN_NUMERAL_PATTERN.test(upperCaseWord) ||
    !VOWEL_PATTERN.test(upperCaseWord) ||
    /^\d/.test(upperCaseWord)
  );
}

/** "KPColony" becomes "KP Colony", and "NorthBazar" becomes "North Bazar". */
function splitJoinedWords(text: string): string {
  return text.replace(/([a-z]{3}|\b[A-Z]{2,})(?=[A-Z][a-z]{3})/g, '$1 ');
}

/** Capitalises each word of a place name, keeping acronyms and Roman numerals in upper case. */
export function toTitleCase(text: string): string {
  const isMixedCase = /[a-z]{2}/.test(text);
  return splitJoinedWords(text).replace(WORD_PATTERN, (word, offset: number, fullText: string) => {
    const upperCaseWord = word.toUpperCase();
    const isInnerWord = fullText[offset - 1] === ' ' && fullText[offset + word.length] === ' ';
    if (ORDINAL_PATTERN.test(upperCaseWord) || (isInnerWord && MINOR_WORDS.has(upperCaseWord))) {
      return word.toLowerCase();
    }
    const isSourceAcronym =
      isMixedCase && word === upperCaseWord && word.length <= 4 && !CONTRACTIONS.has(word);
    if (isSourceAcronym || isAcronym(upperCaseWord)) return upperCaseWord;
    return upperCaseWord.charAt(0) + word.slice(1).toLowerCase();
  });
}
