import { normalizeDigits } from '@/domain/digits';

const SEPARATOR_PATTERN = /[\s-]/g;
const PIN_PATTERN = /^[1-9]\d{5}$/;

/** Returns the PIN in `text` as six ASCII digits, or null when `text` is not a valid PIN. */
export function parsePin(text: string): string | null {
  const digits = normalizeDigits(text).replace(SEPARATOR_PATTERN, '');
  return PIN_PATTERN.test(digits) ? digits : null;
}
