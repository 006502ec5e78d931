import {
  compareByDate,
  getDayOfMonth,
  getMonthIndex,
  type IsoDate,
  type MonthIndex,
} from './dates';
import type { Rupees } from './money';
import { getCutoffDay } from './scheme';

export interface DatedAmount {
  date: IsoDate;
  amount: Rupees;
}

export interface MonthFlow {
  deposit: Rupees;
  withdrawal: Rupees;
  /** The month's lowest balance from the close of its cutoff day, less its starting balance. */
  lowestChange: Rupees;
  /** Signed entries after the cutoff day. Their order matters only if one is a withdrawal. */
  lateEntries: DatedAmount[] | null;
}

export interface FlowRange {
  firstMonth: MonthIndex;
  lastMonth: MonthIndex;
  /** The last day of `lastMonth` that is inside the range. */
  lastDay: number;
}

/** Returns the lowest end-of-day running total of signed `entries`, at most 0. */
export function findLowestRunningTotal(entries: readonly DatedAmount[]): Rupees {
  const sortedEntries = [...entries].sort(compareByDate);
  let total = 0;
  let lowestTotal = 0;
  sortedEntries.forEach((entry, index) => {
    total += entry.amount;
    const isEndOfDay = sortedEntries[index + 1]?.date !== entry.date;
    if (isEndOfDay && total < lowestTotal) lowestTotal = total;
  });
  return lowestTotal;
}

/**
 * Totals entries, given in any order, by month. Index 0 is `firstMonth`, and a month without
 * entries has no element. Entries after the range are left out.
 */
export function groupFlowsByMonth(
  deposits: readonly DatedAmount[],
  withdrawals: readonly DatedAmount[],
  { firstMonth, lastMonth, lastDay }: FlowRange,
): (MonthFlow | undefined)[] {
  const flows = new Array<MonthFlow | undefined>(lastMonth - firstMonth + 1);
  const lateWithdrawalFlows: MonthFlow[] = [];

  function addEntry(date: IsoDate, signedAmount: Rupees): void {
    const month = getMonthIndex(date);
    const day = getDayOfMonth(date);
    if (month < firstMonth) throw new RangeError(`Entry date ${date} precedes accountOpenDate.`);
    if (month > lastMonth || (month === lastMonth && day > lastDay)) return;

    const flow = (flows[month - firstMonth] ??= {
      deposit: 0,
      withdrawal: 0,
      lowestChange: 0,
      lateEntries: null,
    });
    if (signedAmount < 0) flow.withdrawal -= signedAmount;
    else flow.deposit += signedAmount;

    if (day <= getCutoffDay(month)) {
      flow.lowestChange += signedAmount;
    } else if (flow.lateEntries) {
      flow.lateEntries.push({ date, amount: signedAmount });
    } else if (signedAmount < 0) {
      flow.lateEntries = [{ date, amount: signedAmount }];
      lateWithdrawalFlows.push(flow);
    }
  }

  // Withdrawals go first, because they select the months whose late deposits are collected.
  for (const { date, amount } of withdrawals) addEntry(date, -amount);
  for (const { date, amount } of deposits) addEntry(date, amount);
  for (const flow of lateWithdrawalFlows) {
    flow.lowestChange += findLowestRunningTotal(flow.lateEntries ?? []);
  }
  return flows;
}
