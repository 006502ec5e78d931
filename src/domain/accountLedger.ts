import { addDays, getMonthIndex, type IsoDate, type MonthIndex } from './dates';
import { formatFy, getAprilIndex, getFyStartYearOfMonth, type Fy } from './financialYear';
import { roundInterest, toBasisPoints } from './interest';
import type { Rupees } from './money';
import { groupFlowsByMonth, type DatedAmount } from './monthlyFlows';
import { sortRates, type Rate } from './rates';
import { getAccountEndDate, type AccountDates } from './scheme';

export interface AccountLedgerInput extends AccountDates {
  /** Later entries are left out, and only months completed before this date earn. */
  asOfDate: IsoDate;
  deposits: readonly DatedAmount[];
  withdrawals: readonly DatedAmount[];
  confirmedBalances: readonly { fy: Fy; amount: Rupees }[];
  rates: readonly Rate[];
}

export interface AccountMonth {
  monthIndex: MonthIndex;
  lowestBalance: Rupees;
  rateBasisPoints: number;
}

export interface AccountRow {
  fy: Fy;
  opening: Rupees;
  deposit: Rupees;
  withdrawal: Rupees;
  /** Credited interest: 0 until the FY or the account has ended. */
  interest: Rupees;
  /** The confirmed balance less the computed closing. */
  adjustment: Rupees;
  closing: Rupees;
  /** The FY's completed months since the account opened. */
  months: AccountMonth[];
}

export interface AccountLedger {
  rows: AccountRow[];
  balance: Rupees;
  /** Earned in the current FY's completed months, and not yet in `balance`. */
  accruedInterest: Rupees;
}

/** Returns one month's interest for display. The ledger sums unrounded months and rounds once. */
export function getMonthInterestPaise(month: AccountMonth): number {
  return roundInterest(month.lowestBalance * month.rateBasisPoints * 100);
}

/** Returns a reader of the rate in basis points, to be called with non-decreasing months. */
function createRateCursor(rates: readonly Rate[]): (month: MonthIndex) => number {
  const sortedRates = sortRates(rates);
  let nextIndex = 0;
  let nextMonth = -Infinity;
  let basisPoints = 0;
  return (month) => {
    while (month >= nextMonth) {
      const rate = sortedRates[nextIndex];
      if (!rate) throw new RangeError('rates must hold at least one rate.');
      basisPoints = toBasisPoints(rate.ratePercent);
      nextIndex += 1;
      const nextRate = sortedRates[nextIndex];
      nextMonth = nextRate ? getMonthIndex(nextRate.effectiveFrom) : Infinity;
    }
    return basisPoints;
  };
}

/** Computes an account's FY rows by the monthly lowest-balance rule, in one pass over its months. */
export function computeAccountLedger(input: AccountLedgerInput): AccountLedger {
  const { accountOpenDate } = input;
  const asOfDate = input.asOfDate < accountOpenDate ? accountOpenDate : input.asOfDate;
  const endDate = getAccountEndDate(input);
  const hasEnded = asOfDate >= endDate;
  const lastDate = hasEnded ? addDays(endDate, -1) : asOfDate;
  const firstMonth = getMonthIndex(accountOpenDate);
  const lastMonth = getMonthIndex(lastDate);
  const firstIncompleteMonth = getMonthIndex(hasEnded ? endDate : asOfDate);

  const flows = groupFlowsByMonth(input.deposits, input.withdrawals, { firstMonth, lastDate });
  const getRateBasisPoints = createRateCursor(input.rates);
  const rows: AccountRow[] = [];
  let balance = 0;
  let accruedInterest = 0;
  let monthIndex = firstMonth;

  for (let year = getFyStartYearOfMonth(firstMonth); monthIndex <= lastMonth; year += 1) {
    const nextApril = getAprilIndex(year + 1);
    const opening = balance;
    const months: AccountMonth[] = [];
    let deposit = 0;
    let withdrawal = 0;
    let interestUnits = 0;

    for (; monthIndex < nextApril && monthIndex <= lastMonth; monthIndex += 1) {
      const offset = monthIndex - firstMonth;
      if (monthIndex < firstIncompleteMonth) {
        const lowestBalance = opening + deposit - withdrawal + (flows.lowestChanges[offset] ?? 0);
        const rateBasisPoints = getRateBasisPoints(monthIndex);
        interestUnits += lowestBalance * rateBasisPoints;
        months.push({ monthIndex, lowestBalance, rateBasisPoints });
      }
      deposit += flows.deposits[offset] ?? 0;
      withdrawal += flows.withdrawals[offset] ?? 0;
    }

    const fy = formatFy(year);
    const isCredited = hasEnded || nextApril <= firstIncompleteMonth;
    const interest = isCredited ? roundInterest(interestUnits) : 0;
    if (!isCredited) accruedInterest = roundInterest(interestUnits);
    const computedClosing = opening + deposit - withdrawal + interest;
    const confirmed = isCredited
      ? input.confirmedBalances.find((entry) => entry.fy === fy)
      : undefined;
    balance = confirmed?.amount ?? computedClosing;
    const adjustment = balance - computedClosing;
    rows.push({ fy, opening, deposit, withdrawal, interest, adjustment, closing: balance, months });
  }

  return { rows, balance, accruedInterest };
}
