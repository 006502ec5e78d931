import type { AccountSummary } from '../accountSummary';
import { countDaysBetween, getDateInMonth, getEarlierDate, type IsoDate } from '../dates';
import { getFyRoom } from '../depositRules';
import { getFyEndDate } from '../financialYear';
import { getAmountDue, type FyStanding } from '../fyStatus';
import type { Rupees } from '../money';
import { FY_MAXIMUM, getCutoffDay, getFirstEarningMonth, getLastDepositDate } from '../scheme';

/** The current FY against its minimum and its maximum. */
export interface FyProgress extends FyStanding {
  deposited: Rupees;
  room: Rupees;
  amountDue: Rupees;
  /** 31 March, or the end of the deposit period when that is earlier. */
  lastDate: IsoDate;
  remainingDayCount: number;
  /** The next day by which a deposit earns for its own month; `null` when after `lastDate`. */
  nextCutoffDate: IsoDate | null;
}

/** Returns `null` once the deposit period has ended. */
export function getFyProgress(account: AccountSummary, today: IsoDate): FyProgress | null {
  const standing = account.standings.at(-1);
  if (account.phase !== 'depositing' || !standing) return null;
  const room = getFyRoom(account.deposits, standing.fy);
  const lastDate = getEarlierDate(getFyEndDate(standing.fy), getLastDepositDate(account.profile));
  const earningMonth = getFirstEarningMonth(today);
  const cutoffDate = getDateInMonth(earningMonth, getCutoffDay(earningMonth));
  return {
    ...standing,
    deposited: FY_MAXIMUM - room,
    room,
    amountDue: getAmountDue(standing),
    lastDate,
    remainingDayCount: countDaysBetween(today, lastDate),
    nextCutoffDate: cutoffDate <= lastDate ? cutoffDate : null,
  };
}
