import { computeAccountLedger, type AccountLedgerInput, type AccountRow } from '../accountLedger';
import { MONTHS_PER_YEAR, type MonthIndex } from '../dates';
import type { Rupees } from '../money';
import type { DatedAmount } from '../monthlyFlows';
import type { Deposit } from '../records';
import { getFirstEarningMonth } from '../scheme';

const BASIS_POINTS_PER_UNIT = 10_000;
/** The deposits that all recomputations together may read: 200 ledgers of 180 deposits. */
const MAX_DEPOSIT_READ_COUNT = 36_000;

/** A ledger up to the end of one FY, and the distance of a printed balance from its closing. */
export interface Discrepancy {
  input: Omit<AccountLedgerInput, 'deposits'> & { deposits: readonly Deposit[] };
  rows: readonly AccountRow[];
  /** The last of `rows`. */
  closingRow: AccountRow;
  difference: Rupees;
}

/** A hypothetical edit of the deposits. Both fields together move one deposit. */
export interface DepositChange {
  removed?: Deposit;
  added?: DatedAmount;
}

export type ChangeVerifier = (change: DepositChange) => boolean;

interface Growth {
  /** The unrounded closing value of ₹1. */
  factor: number;
  /** An upper bound of the rupees that yearly rounding adds to or takes from an estimate. */
  tolerance: number;
}

const NO_GROWTH: Growth = { factor: 1, tolerance: 0 };

/** Maps each month of `rows` to the growth of a deposit that first earns in it. */
function mapGrowthByMonth(rows: readonly AccountRow[]): Map<MonthIndex, Growth> {
  const growthByMonth = new Map<MonthIndex, Growth>();
  let laterYearsFactor = 1;
  let tolerance = 0;
  for (const row of [...rows].reverse()) {
    let yearFactor = 1;
    tolerance += laterYearsFactor;
    for (const { monthIndex, rateBasisPoints } of [...row.months].reverse()) {
      yearFactor += rateBasisPoints / BASIS_POINTS_PER_UNIT / MONTHS_PER_YEAR;
      growthByMonth.set(monthIndex, { factor: yearFactor * laterYearsFactor, tolerance });
    }
    laterYearsFactor *= yearFactor;
  }
  return growthByMonth;
}

/** Entries with the same key add the same value to a closing balance. */
function getEarningKey(entry: DatedAmount | undefined): string {
  return entry ? `${entry.amount}@${getFirstEarningMonth(entry.date)}` : '';
}

/**
 * Returns a function that tells whether a change makes the ledger close at the printed balance
 * exactly. An estimate rejects most changes first, so that few ledgers are recomputed.
 */
export function createChangeVerifier(discrepancy: Discrepancy): ChangeVerifier {
  const { input, rows, closingRow, difference } = discrepancy;
  const growthByMonth = mapGrowthByMonth(rows);
  const rejectedKeys = new Set<string>();
  let depositReadCount = 0;

  function estimateClosingValue(entry: DatedAmount | undefined) {
    const growth = (entry && growthByMonth.get(getFirstEarningMonth(entry.date))) ?? NO_GROWTH;
    return { value: (entry?.amount ?? 0) * growth.factor, tolerance: growth.tolerance };
  }

  return ({ removed, added }) => {
    const loss = estimateClosingValue(removed);
    const gain = estimateClosingValue(added);
    const estimateError = Math.abs(gain.value - loss.value - difference);
    if (estimateError > Math.max(gain.tolerance, loss.tolerance)) return false;

    const changeKey = `${getEarningKey(removed)}/${getEarningKey(added)}`;
    if (rejectedKeys.has(changeKey)) return false;
    depositReadCount += input.deposits.length;
    if (depositReadCount > MAX_DEPOSIT_READ_COUNT) return false;

    const keptDeposits = input.deposits.filter((deposit) => deposit !== removed);
    const deposits = added ? [...keptDeposits, added] : keptDeposits;
    const changedRow = computeAccountLedger({ ...input, deposits }).rows[rows.length - 1];
    const isExact = changedRow?.closing === closingRow.closing + difference;
    if (!isExact) rejectedKeys.add(changeKey);
    return isExact;
  };
}
