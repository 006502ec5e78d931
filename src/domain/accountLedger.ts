import { getDayOfMonth, getLaterDate, getMonthIndex, type IsoDate, type MonthIndex } from './dates';
import { formatFy, getAprilIndex, getFyStartYearOfMonth, type Fy } from './financialYear';
import { roundInterest, toBasisPoints } from './interest';
import type { Rupees } from './money';
import { groupFlowsByMonth, type DatedAmount, type FlowRange } from './monthlyFlows';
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

/** A rate that applies until the `next` period's `firstMonth`. */
interface RatePeriod {
  firstMonth: MonthIndex;
  basisPoints: number;
  next: RatePeriod | null;
}

/** Returns the oldest period, which also covers every earlier month. */
function linkRatePeriods(rates: readonly Rate[]): RatePeriod {
  const oldestPeriod = sortRates(rates).reduceRight<RatePeriod | null>(
    (next, { effectiveFrom, ratePercent }) => ({
      firstMonth: getMonthIndex(effectiveFrom),
      basisPoints: toBasisPoints(ratePercent),
      next,
    }),
    null,
  );
  if (!oldestPeriod) throw new RangeError('rates must hold at least one rate.');
  return oldestPeriod;
}

/** Returns the range from `firstMonth` to `date`, or to the day before it when `isExclusive`. */
function getFlowRange(firstMonth: MonthIndex, date: IsoDate, isExclusive: boolean): FlowRange {
  const lastMonth = getMonthIndex(date);
  const lastDay = getDayOfMonth(date) - (isExclusive ? 1 : 0);
  return lastDay > 0
    ? { firstMonth, lastMonth, lastDay }
    : { firstMonth, lastMonth: lastMonth - 1, lastDay: Infinity };
}

/** Computes an account's FY rows by the monthly lowest-balance rule, in one pass over its months. */
export function computeAccountLedger(input: AccountLedgerInput): AccountLedger {
  const { accountOpenDate } = input;
  const asOfDate = getLaterDate(input.asOfDate, accountOpenDate);
  const endDate = getAccountEndDate(input);
  const hasEnded = asOfDate >= endDate;
  const stopDate = hasEnded ? endDate : asOfDate;
  const range = getFlowRange(getMonthIndex(accountOpenDate), stopDate, hasEnded);
  const { firstMonth, lastMonth } = range;
  const firstIncompleteMonth = getMonthIndex(stopDate);

  const flows = groupFlowsByMonth(input.deposits, input.withdrawals, range);
  const confirmedAmounts = new Map(input.confirmedBalances.map(({ fy, amount }) => [fy, amount]));
  const rows: AccountRow[] = [];
  let ratePeriod = linkRatePeriods(input.rates);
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
      const flow = flows[monthIndex - firstMonth];
      if (monthIndex < firstIncompleteMonth) {
        const lowestBalance = opening + deposit - withdrawal + (flow?.lowestChange ?? 0);
        while (ratePeriod.next && ratePeriod.next.firstMonth <= monthIndex) {
          ratePeriod = ratePeriod.next;
        }
        const rateBasisPoints = ratePeriod.basisPoints;
        interestUnits += lowestBalance * rateBasisPoints;
        // Hermes stores by index faster than it calls `push`.
        months[months.length] = { monthIndex, lowestBalance, rateBasisPoints };
      }
      if (flow) {
        deposit += flow.deposit;
        withdrawal += flow.withdrawal;
      }
    }

    const fy = formatFy(year);
    const isCredited = hasEnded || nextApril <= firstIncompleteMonth;
    const interest = isCredited ? roundInterest(interestUnits) : 0;
    if (!isCredited) accruedInterest = roundInterest(interestUnits);
    const computedClosing = opening + deposit - withdrawal + interest;
    balance = (isCredited ? confirmedAmounts.get(fy) : undefined) ?? computedClosing;
    const adjustment = balance - computedClosing;
    rows.push({ fy, opening, deposit, withdrawal, interest, adjustment, closing: balance, months });
  }

  return { rows, balance, accruedInterest };
}
