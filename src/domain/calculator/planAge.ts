import { getMonthIndex, MONTHS_PER_YEAR, type IsoDate, type MonthIndex } from '../dates';
import { normalizeDigits } from '../digits';
import type { Fy } from '../financialYear';
import { MATURITY_YEAR_COUNT, OPENING_AGE_LIMIT } from '../scheme';
import { getPlanAnniversaryMonth } from './planGrowth';

/** The holder's age at maturity when the account opens at the oldest allowed age. */
export const MAX_PLAN_AGE = OPENING_AGE_LIMIT - 1 + MATURITY_YEAR_COUNT;

/** Reads a typed age. Returns `null` unless it is whole years from 0 to `MAX_PLAN_AGE`. */
export function parsePlanAge(text: string): number | null {
  const digits = normalizeDigits(text).trim();
  return /^\d+$/.test(digits) && Number(digits) <= MAX_PLAN_AGE ? Number(digits) : null;
}

/** Returns the years from the month of `today` to `month`, with a fraction; negative if past. */
export function countYearsUntil(month: MonthIndex, today: IsoDate): number {
  return (month - getMonthIndex(today)) / MONTHS_PER_YEAR;
}

/** Returns the likeliest age in `month` of a girl who is `age` today; negative before her birth. */
export function estimateAgeInMonth(age: number, month: MonthIndex, today: IsoDate): number {
  return age + Math.round(countYearsUntil(month, today));
}

/**
 * Returns `tooOld` if a girl who is `age` today is 10 or more now or is sure to be by `startFy`,
 * and `notBorn` if `startFy` is sure to have ended before her birth.
 */
export function findOpeningAgeProblem(
  age: number,
  startFy: Fy,
  today: IsoDate,
): 'tooOld' | 'notBorn' | null {
  const yearsUntilStart = countYearsUntil(getPlanAnniversaryMonth(startFy, 0), today);
  if (age + Math.max(0, yearsUntilStart) >= OPENING_AGE_LIMIT) return 'tooOld';
  const yearsSinceFyEnd = -yearsUntilStart - 1;
  return yearsSinceFyEnd >= age + 1 ? 'notBorn' : null;
}
