import type { IsoDate } from './dates';
import { getQuarterStart } from './financialYear';

/** A yearly rate that applies from a quarter's first day until the next `Rate`. */
export interface Rate {
  effectiveFrom: IsoDate;
  ratePercent: number;
}

export interface OfficialRates {
  /** Oldest first. */
  rates: readonly Rate[];
  /** The last day of the last quarter for which `rates` is known to be complete. */
  confirmedThrough: IsoDate;
}

export function sortRates<T extends Rate>(rates: readonly T[]): T[] {
  return [...rates].sort((left, right) => (left.effectiveFrom < right.effectiveFrom ? -1 : 1));
}

/** Returns the rate in effect on `date`. `sortedRates` is oldest first. */
export function getRateOn(sortedRates: readonly Rate[], date: IsoDate): number {
  const rate = sortedRates.findLast((entry) => entry.effectiveFrom <= date) ?? sortedRates[0];
  if (!rate) throw new RangeError('sortedRates must hold at least one rate.');
  return rate.ratePercent;
}

/**
 * Merges the user's entries into the official history, oldest first. Inside the confirmed range a
 * user entry overrides its own quarter only; beyond it, the latest entry continues.
 */
export function mergeRates(official: OfficialRates, userRates: readonly Rate[]): Rate[] {
  const percentByDate = new Map(
    official.rates.map((rate) => [rate.effectiveFrom, rate.ratePercent]),
  );
  for (const { effectiveFrom, ratePercent } of sortRates(userRates)) {
    percentByDate.set(effectiveFrom, ratePercent);
    if (effectiveFrom <= official.confirmedThrough) {
      const nextQuarter = getQuarterStart(effectiveFrom, 1);
      percentByDate.set(nextQuarter, getRateOn(official.rates, nextQuarter));
    }
  }
  return sortRates(
    Array.from(percentByDate, ([effectiveFrom, ratePercent]) => ({ effectiveFrom, ratePercent })),
  );
}

/** Tells whether neither the official history nor the user has confirmed the quarter of `date`. */
export function isRateAssumed(
  official: OfficialRates,
  userRates: readonly Rate[],
  date: IsoDate,
): boolean {
  const quarterStart = getQuarterStart(date);
  return (
    date > official.confirmedThrough &&
    !userRates.some((rate) => rate.effectiveFrom === quarterStart)
  );
}
