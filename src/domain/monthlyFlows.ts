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

/** Totals by month. Index 0 of each array is the first month of the range. */
export interface MonthlyFlows {
  deposits: Rupees[];
  withdrawals: Rupees[];
  /** The month's lowest balance from the close of its cutoff day, less its starting balance. */
  lowestChanges: Rupees[];
}

export interface FlowRange {
  firstMonth: MonthIndex;
  lastDate: IsoDate;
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

function addAt(totals: Rupees[], index: number, amount: Rupees): void {
  totals[index] = (totals[index] ?? 0) + amount;
}

/** Buckets entries in any order by month. Entries after `lastDate` are left out. */
export function groupFlowsByMonth(
  deposits: readonly DatedAmount[],
  withdrawals: readonly DatedAmount[],
  { firstMonth, lastDate }: FlowRange,
): MonthlyFlows {
  const lastMonth = getMonthIndex(lastDate);
  const lastDay = getDayOfMonth(lastDate);
  const monthCount = lastMonth - firstMonth + 1;
  const flows: MonthlyFlows = {
    deposits: new Array<Rupees>(monthCount).fill(0),
    withdrawals: new Array<Rupees>(monthCount).fill(0),
    lowestChanges: new Array<Rupees>(monthCount).fill(0),
  };
  // The order of days matters only in a month with a withdrawal after its cutoff day.
  const lateEntriesByMonth = new Map<MonthIndex, DatedAmount[]>();

  function addEntries(entries: readonly DatedAmount[], totals: Rupees[], sign: 1 | -1): void {
    for (const { date, amount } of entries) {
      const month = getMonthIndex(date);
      const day = getDayOfMonth(date);
      if (month < firstMonth) throw new RangeError(`Entry date ${date} precedes accountOpenDate.`);
      if (month > lastMonth || (month === lastMonth && day > lastDay)) continue;
      addAt(totals, month - firstMonth, amount);
      if (day <= getCutoffDay(month)) {
        addAt(flows.lowestChanges, month - firstMonth, sign * amount);
        continue;
      }
      if (sign < 0 && !lateEntriesByMonth.has(month)) lateEntriesByMonth.set(month, []);
      lateEntriesByMonth.get(month)?.push({ date, amount: sign * amount });
    }
  }

  // Withdrawals go first, because they select the months whose late deposits are collected.
  addEntries(withdrawals, flows.withdrawals, -1);
  addEntries(deposits, flows.deposits, 1);
  lateEntriesByMonth.forEach((entries, month) => {
    addAt(flows.lowestChanges, month - firstMonth, findLowestRunningTotal(entries));
  });
  return flows;
}
