import { buildIsoDate, toIsoDate, toLocalNoon, type IsoDate } from '../dates';
import { normalizeDigits } from '../digits';

export type DateTextProblem = 'notADate' | 'impossibleDate';

export type ParsedDate =
  { date: IsoDate; problem: null } | { date: null; problem: DateTextProblem };

const DATE_DIGIT_COUNT = 8;
export const MONTH_ABBREVIATIONS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const SEPARATED_PATTERN = /^(\d\d?)[\s/.–-]+(\d\d?)[\s/.,–-]+(\d\d|\d{4})$/;
const NAMED_MONTH_PATTERN = /^(\d\d?)(?:st|nd|rd|th)?[\s/.–-]*([a-z]{3,9})[\s/.,–-]*(\d\d|\d{4})$/;
const DIGITS_ONLY_PATTERN = /^(\d\d)(\d\d)(\d\d|\d{4})$/;
const ISO_PATTERN = /^(\d{4})-(\d\d)-(\d\d)$/;

/** Returns the 1-based month of a number or an English name, and 0 for an unknown name. */
function parseMonth(text: string): number {
  return /\d/.test(text) ? Number(text) : MONTH_ABBREVIATIONS.indexOf(text.slice(0, 3)) + 1;
}

/**
 * Reads `03042019`, `3/4/2019`, `03-04-19`, `03.04.2019`, `3 Apr 2019` or `2019-04-03`.
 * A two-digit year is in the 2000s.
 */
export function parseDayFirstDate(text: string): ParsedDate {
  const dateText = normalizeDigits(text).trim().toLowerCase().replace(ISO_PATTERN, '$3-$2-$1');
  const [, day, month, year] =
    SEPARATED_PATTERN.exec(dateText) ??
    NAMED_MONTH_PATTERN.exec(dateText) ??
    DIGITS_ONLY_PATTERN.exec(dateText) ??
    [];
  if (!day || !month || !year) return { date: null, problem: 'notADate' };

  const date = buildIsoDate(Number(year.padStart(4, '20')), parseMonth(month), Number(day));
  // `Date` rolls an out-of-range day or month over, so only a real date survives the round trip.
  const isRealDate = toIsoDate(toLocalNoon(date)) === date;
  return isRealDate ? { date, problem: null } : { date: null, problem: 'impossibleDate' };
}

/** Inserts the slashes of `DD/MM/YYYY` into typed digits. Other separators stay as typed. */
export function formatDateInput(text: string): string {
  return normalizeDigits(text)
    .replace(/^(\d\d)\/?(\d\d)(\d+)$/, '$1/$2/$3')
    .replace(/^(\d\d)(\d\d?)$/, '$1/$2');
}

/** Tells whether `text` holds at least the eight digits of `DDMMYYYY`. */
export function hasAllDateDigits(text: string): boolean {
  return normalizeDigits(text).replace(/\D/g, '').length >= DATE_DIGIT_COUNT;
}
