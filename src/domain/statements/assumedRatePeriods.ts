import type { AccountRow } from '../accountLedger';
import { getDateInMonth, type MonthIndex } from '../dates';
import { isRateAssumed, type OfficialRates, type Rate } from '../rates';

export interface AssumedRatePeriod {
  firstMonth: MonthIndex;
  lastMonth: MonthIndex;
  ratePercent: number;
}

/** Groups the months of `rows` that earned at an unconfirmed rate into consecutive runs. */
export function listAssumedRatePeriods(
  rows: readonly AccountRow[],
  official: OfficialRates,
  userRates: readonly Rate[],
): AssumedRatePeriod[] {
  const periods: AssumedRatePeriod[] = [];
  for (const { monthIndex, rateBasisPoints } of rows.flatMap((row) => row.months)) {
    if (!isRateAssumed(official, userRates, getDateInMonth(monthIndex, 1))) continue;
    // Only a confirmed quarter changes the rate, and it also ends the run.
    const period = periods.at(-1);
    if (period?.lastMonth === monthIndex - 1) {
      period.lastMonth = monthIndex;
    } else {
      const ratePercent = rateBasisPoints / 100;
      periods.push({ firstMonth: monthIndex, lastMonth: monthIndex, ratePercent });
    }
  }
  return periods;
}
