import { MAX_RATE_PERCENT, parsePercent } from '../interest';
import type { Rupees } from '../money';

/** Reads a typed inflation rate. Returns `null` unless it is from 0 to `MAX_RATE_PERCENT`. */
export function parseInflationRate(text: string): number | null {
  const ratePercent = parsePercent(text);
  return ratePercent !== null && ratePercent <= MAX_RATE_PERCENT ? ratePercent : null;
}

/** Discounts `amount`, due in `yearCount` years, at `inflationRate` percent compounded yearly. */
export function computePresentValue(
  amount: Rupees,
  inflationRate: number,
  yearCount: number,
): Rupees {
  return Math.round(amount / (1 + inflationRate / 100) ** yearCount);
}
