import { normalizeDigits } from './digits';
import type { Rupees } from './money';

export const MAX_RATE_PERCENT = 20;

/** One rupee for one month at one basis point a year earns 1/120,000 of a rupee. */
export const INTEREST_UNITS_PER_RUPEE = 120_000;

export function toBasisPoints(ratePercent: number): number {
  return Math.round(ratePercent * 100);
}

/**
 * Rounds exact interest to the rupee, 50 paise up. `interestUnits` is the sum over months of
 * balance × rate in basis points, which stays an integer.
 */
export function roundInterest(interestUnits: number): Rupees {
  return Math.floor((interestUnits + INTEREST_UNITS_PER_RUPEE / 2) / INTEREST_UNITS_PER_RUPEE);
}

/** Accepts more than 0 and up to `MAX_RATE_PERCENT`, with at most two decimals. */
export function isValidRate(ratePercent: number): boolean {
  const hasTwoDecimals = toBasisPoints(ratePercent) / 100 === ratePercent;
  return ratePercent > 0 && ratePercent <= MAX_RATE_PERCENT && hasTwoDecimals;
}

/** Reads a percentage such as `8.2`, `8,2 %` or `८.२`. It does not check the range. */
export function parsePercent(text: string): number | null {
  const numberText = normalizeDigits(text).replace('%', '').replace(',', '.').trim();
  return /^(?:\d{1,3}(?:\.\d*)?|\.\d+)$/.test(numberText) ? Number(numberText) : null;
}

/** Reads a typed interest rate. Returns `null` unless `isValidRate` accepts it. */
export function parseRate(text: string): number | null {
  const ratePercent = parsePercent(text);
  return ratePercent !== null && isValidRate(ratePercent) ? ratePercent : null;
}
