/** Closes a parenthesis that truncation left open, and removes one that was never opened. */
function balanceParentheses(text: string): string {
  return text.replace(/^([^(]*)\)/, '$1 ').replace(/\([^)]*$/, '$&)');
}

/**
 * Replaces encoding debris with spaces and brackets with parentheses. The result is ASCII, which
 * Hermes stores at one byte a character.
 */
export function removeNoise(text: string): string {
  return text
    .replace(/┬û/g, ' - ')
    .replace(/[[{]/g, '(')
    .replace(/[\]}]/g, ')')
    .replace(/`/g, "'")
    .replace(/[^A-Za-z0-9.,()'&@/-]+/g, ' ')
    .trim();
}

export function normalizePunctuation(text: string): string {
  return balanceParentheses(text)
    .replace(/\([\s.,-]*\)/g, ' ')
    .replace(/\s*\([\s,-]*/g, ' (')
    .replace(/[\s,-]*\)\.?/g, ') ')
    .replace(/\s*\.+/g, '.')
    .replace(/([A-Za-z]{2}\.)(?=\w)|(\.)(?=[A-Za-z]{3})/g, '$1$2 ')
    .replace(/([A-Za-z]{4}|\bNo)-?(?=\d)/gi, '$1 ')
    .replace(/(\d)(?=[A-Za-z]{4})/g, '$1 ')
    .replace(/\s*,[\s,]*/g, ', ')
    .replace(/\s+/g, ' ')
    .replace(/^[\s.,/&@'-]+|[\s,/&@-]+$/g, '')
    .replace(/([A-Za-z]{5}|\d)\.$/, '$1')
    .replace(/^\(([^()]*)\)$/, '$1');
}
