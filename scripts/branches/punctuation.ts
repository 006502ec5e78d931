/** The source's en dash, decoded with the wrong code page. */
const CORRUPT_DASH_PATTERN = /┬û/g;

/** Two or more single letters, such as "R K", "R. K" or "R.K". */
const INITIALS_PATTERN = /(?<![\w'&/-])[A-Z](?:(?:\. ?| )[A-Z](?![\w'&/]))+\.?/gi;

/**
 * Replaces encoding errors with spaces and brackets with parentheses. The result is ASCII, which
 * Hermes stores at one byte a character.
 */
export function sanitizeText(text: string): string {
  return text
    .replace(CORRUPT_DASH_PATTERN, ' - ')
    .replace(/[[{]/g, '(')
    .replace(/[\]}]/g, ')')
    .replace(/`/g, "'")
    .replace(/[^A-Za-z0-9.,()'&@/-]+/g, ' ')
    .trim();
}

/** Balances parentheses that truncation broke, removes empty ones and spaces the rest. */
function normalizeParentheses(text: string): string {
  return text
    .replace(/^([^(]*)\)/, '$1 ')
    .replace(/\([^)]*$/, '$&)')
    .replace(/\([\s.,-]*\)/g, ' ')
    .replace(/[\s,-]*\([\s,-]*/g, ' (')
    .replace(/[\s,-]*\)\.?/g, ') ');
}

/** Leaves no space before a period or comma, and one before the word that follows it. */
function normalizeSpacing(text: string): string {
  return text
    .replace(/[\s.]*\./g, '.')
    .replace(/(?<=[A-Z]{2}\.)(?=\w)|(?<=\.)(?=[A-Z]{2})/gi, ' ')
    .replace(/[\s,]*,\s*/g, ', ')
    .replace(/\s+/g, ' ');
}

/** "Sector46" and "Sector-46" become "Sector 46". */
function separateNumbers(text: string): string {
  return text.replace(/(?<=[A-Z]{3}|\bNo) ?-? ?(?=\d)|(?<=\d)(?=[A-Z]{4})/gi, ' ');
}

/** "R K" becomes "R.K.". */
function normalizeInitials(text: string): string {
  return text.replace(INITIALS_PATTERN, (initials) => initials.replace(/(\w)[. ]*/g, '$1.'));
}

/** Removes separators at either end, a final period (except an initial's), and outer parentheses. */
function trimPunctuation(text: string): string {
  return text
    .replace(/^[\s.,/&@'-]+|[\s,/&@-]+$/g, '')
    .replace(/(?<=[A-Z]{2}|\d)\.$/i, '')
    .replace(/^\(([^()]*)\)$/, '$1');
}

export function normalizePunctuation(text: string): string {
  const spacedText = normalizeSpacing(normalizeParentheses(text));
  return trimPunctuation(normalizeInitials(separateNumbers(spacedText)));
}
