import { getDateInMonth, type IsoDate, type MonthIndex } from '../dates';
import { getFyEndDate, getFyOfDate } from '../financialYear';
import type { Rupees } from '../money';
import { getCutoffDay } from '../scheme';
import type { BalanceComparison } from './balanceComparison';

/** Returns the range of credit dates whose deposits first earn interest in `monthIndex`. */
export function getCreditDateRange(monthIndex: MonthIndex) {
  return {
    firstDate: getDateInMonth(monthIndex - 1, getCutoffDay(monthIndex - 1) + 1),
    lastDate: getDateInMonth(monthIndex, getCutoffDay(monthIndex)),
  };
}

/**
 * Returns the deposit that the printed balance holds and the entries lack, or `null` for another
 * cause. `date` gives the same figures as the real date, and is left out when the FY is unknown.
 */
export function inferMissingDeposit(
  comparison: BalanceComparison,
): { amount: Rupees; date?: IsoDate } | null {
  const { fy, difference, cause } = comparison;
  if (cause?.kind === 'missingAmount') return { amount: difference, date: getFyEndDate(fy) };
  if (cause?.kind !== 'missingDeposit') return null;

  const { amount, monthIndex } = cause;
  const { firstDate, lastDate } = getCreditDateRange(monthIndex);
  return getFyOfDate(firstDate) === getFyOfDate(lastDate) ? { amount, date: lastDate } : { amount };
}
