import type { Account } from '../account';
import {
  addDays,
  getDateInMonth,
  getDayOfMonth,
  getEarlierDate,
  getLaterDate,
  getMonth,
  getMonthIndex,
  MONTHS_PER_YEAR,
  type IsoDate,
  type MonthIndex,
} from '../dates';
import { getNextFyStartDate } from '../financialYear';
import type { DepositMode } from '../planLedger';
import { getLastDepositDate, type AccountDates } from '../scheme';

export interface DepositSchedule {
  mode: DepositMode;
  /** 1 to 31. A shorter month uses its last day. */
  dayOfMonth: number;
  /** 1 to 12. Only a yearly schedule uses it. */
  month: number;
  startDate: IsoDate;
  endDate: IsoDate;
}

export const SHORTEST_MONTH_LENGTH = 28;

function getClampedDateInMonth(monthIndex: MonthIndex, dayOfMonth: number): IsoDate {
  const date = getDateInMonth(monthIndex, dayOfMonth);
  if (dayOfMonth <= SHORTEST_MONTH_LENGTH) return date;
  const lastDate = addDays(getDateInMonth(monthIndex + 1, 1), -1);
  return getEarlierDate(date, lastDate);
}

/** Lists the schedule's dates from `startDate` to `endDate`, both included, oldest first. */
export function listScheduleDates(schedule: DepositSchedule): IsoDate[] {
  const { mode, dayOfMonth, month, startDate, endDate } = schedule;
  const dates: IsoDate[] = [];
  for (let index = getMonthIndex(startDate); index <= getMonthIndex(endDate); index += 1) {
    if (mode === 'yearly' && index % MONTHS_PER_YEAR !== month - 1) continue;
    const date = getClampedDateInMonth(index, dayOfMonth);
    if (date >= startDate && date <= endDate) dates.push(date);
  }
  return dates;
}

/** Returns `today`, or the end of the deposit period when that is earlier. */
export function getLatestCopyDate(account: AccountDates, today: IsoDate): IsoDate {
  return getEarlierDate(today, getLastDepositDate(account));
}

/** Repeats monthly on the opening day, from the opening or from the latest confirmed balance. */
export function getDefaultSchedule(account: Account, today: IsoDate): DepositSchedule {
  const { accountOpenDate } = account.profile;
  const endDate = getLatestCopyDate(account.profile, today);
  const startDate = account.confirmedBalances
    .map(({ fy }) => getNextFyStartDate(fy))
    .filter((date) => date <= endDate)
    .reduce(getLaterDate, accountOpenDate);
  return {
    mode: 'monthly',
    dayOfMonth: getDayOfMonth(accountOpenDate),
    month: getMonth(accountOpenDate),
    startDate,
    endDate,
  };
}
