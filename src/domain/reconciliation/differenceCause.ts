import {
  compareByDate,
  countDaysBetween,
  getDateInMonth,
  getDayOfMonth,
  getEarlierDate,
  getLaterDate,
  getMonthIndex,
  type IsoDate,
  type MonthIndex,
} from '../dates';
import { getFyRoom } from '../depositRules';
import { getFyEndDate, getFyOfDate, getNextFyStartDate } from '../financialYear';
import type { Rupees } from '../money';
import type { Deposit } from '../records';
import { getCutoffDay, getFirstEarningMonth, getLastDepositDate } from '../scheme';
import { createChangeVerifier, type ChangeVerifier, type Discrepancy } from './changeVerifier';

/** A deposit dated at most this many days from a cutoff day may have been credited across it. */
const NEAR_CUTOFF_DAY_COUNT = 10;
/** One year of monthly deposits. */
const MAX_SUSPECT_COUNT = 12;

/**
 * A cause that a recorded deposit explains.
 * - `lostMonth`, `gainedMonth`: it was credited on the other side of a cutoff day.
 * - `extraDeposit`: the printed balance lacks it and its interest.
 * - `extraAmount`: the printed balance lacks its amount alone.
 */
type SuspectKind = 'lostMonth' | 'gainedMonth' | 'extraDeposit' | 'extraAmount';

export type DifferenceCause =
  /** Each of `deposits`, newest first, explains the whole difference by itself. */
  | { kind: SuspectKind; deposits: Deposit[] }
  /** The printed balance holds one more deposit, which first earned in `monthIndex`. */
  | { kind: 'missingDeposit'; amount: Rupees; monthIndex: MonthIndex }
  /** The printed balance exceeds the computed one by the amount of a recorded deposit. */
  | { kind: 'missingAmount' }
  /** The printed balance is the one before the FY's interest was credited. */
  | { kind: 'uncreditedInterest' };

/** Returns the first date whose deposits no earlier confirmed balance absorbs. */
function getFirstUnconfirmedDate({ input }: Discrepancy): IsoDate {
  return input.confirmedBalances
    .map(({ fy }) => getNextFyStartDate(fy))
    .reduce(getLaterDate, input.accountOpenDate);
}

function isLostMonth(deposit: Deposit, verifyChange: ChangeVerifier): boolean {
  const monthIndex = getFirstEarningMonth(deposit.date);
  const cutoffDay = getCutoffDay(monthIndex);
  const isNearCutoff =
    getMonthIndex(deposit.date) === monthIndex ||
    countDaysBetween(deposit.date, getDateInMonth(monthIndex, cutoffDay)) <= NEAR_CUTOFF_DAY_COUNT;
  const added = { amount: deposit.amount, date: getDateInMonth(monthIndex, cutoffDay + 1) };
  return isNearCutoff && verifyChange({ removed: deposit, added });
}

function isGainedMonth(deposit: Deposit, verifyChange: ChangeVerifier): boolean {
  const monthIndex = getMonthIndex(deposit.date);
  const cutoffDay = getCutoffDay(monthIndex);
  const lateDayCount = getDayOfMonth(deposit.date) - cutoffDay;
  if (lateDayCount <= 0 || lateDayCount > NEAR_CUTOFF_DAY_COUNT) return false;
  const added = { amount: deposit.amount, date: getDateInMonth(monthIndex, cutoffDay) };
  return verifyChange({ removed: deposit, added });
}

/** Tries the amount of each deposit in every month between its two neighbours, newest first. */
function findMissingDeposit(
  discrepancy: Discrepancy,
  newestFirstDeposits: readonly Deposit[],
  verifyChange: ChangeVerifier,
): DifferenceCause | null {
  const { input, closingRow } = discrepancy;
  const firstMonth = getFirstEarningMonth(getFirstUnconfirmedDate(discrepancy));
  const lastMonth = getMonthIndex(
    getEarlierDate(getFyEndDate(closingRow.fy), getLastDepositDate(input)),
  );
  const earningMonths = newestFirstDeposits.map(({ date }) => getFirstEarningMonth(date));

  for (const [index, { amount }] of newestFirstDeposits.entries()) {
    const newestMonth = Math.min(lastMonth, earningMonths[index - 1] ?? lastMonth);
    const oldestMonth = Math.max(firstMonth, earningMonths[index + 1] ?? firstMonth);
    for (let monthIndex = newestMonth; monthIndex >= oldestMonth; monthIndex -= 1) {
      const date = getDateInMonth(monthIndex, getCutoffDay(monthIndex));
      if (
        verifyChange({ added: { amount, date } }) &&
        amount <= getFyRoom(input.deposits, getFyOfDate(date))
      ) {
        return { kind: 'missingDeposit', amount, monthIndex };
      }
    }
  }
  return null;
}

/** Returns the likeliest single cause that accounts for the whole difference, or `null`. */
export function findDifferenceCause(discrepancy: Discrepancy): DifferenceCause | null {
  const { input, closingRow, difference } = discrepancy;
  const verifyChange = createChangeVerifier(discrepancy);
  const firstUnconfirmedDate = getFirstUnconfirmedDate(discrepancy);
  const newestFirstDeposits = [...input.deposits].sort(compareByDate).reverse();
  const candidates = newestFirstDeposits.filter(({ date }) => date >= firstUnconfirmedDate);

  function findSuspects(kind: SuspectKind, isSuspect: (deposit: Deposit) => boolean) {
    const deposits: Deposit[] = [];
    for (const deposit of candidates) {
      if (isSuspect(deposit)) deposits.push(deposit);
      if (deposits.length === MAX_SUSPECT_COUNT) break;
    }
    return deposits.length > 0 ? { kind, deposits } : null;
  }

  if (difference < 0) {
    return (
      findSuspects('extraAmount', ({ amount }) => amount === -difference) ??
      findSuspects('extraDeposit', (deposit) => verifyChange({ removed: deposit })) ??
      findSuspects('lostMonth', (deposit) => isLostMonth(deposit, verifyChange)) ??
      (closingRow.interest === -difference ? { kind: 'uncreditedInterest' } : null)
    );
  }
  if (input.deposits.some(({ amount }) => amount === difference)) return { kind: 'missingAmount' };
  return (
    findSuspects('gainedMonth', (deposit) => isGainedMonth(deposit, verifyChange)) ??
    findMissingDeposit(discrepancy, newestFirstDeposits, verifyChange)
  );
}
