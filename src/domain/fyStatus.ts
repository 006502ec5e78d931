import type { Account } from './account';
import type { AccountRow } from './accountLedger';
import type { IsoDate } from './dates';
import { getFyEndDate, getFyOfDate, type Fy } from './financialYear';
import type { Rupees } from './money';
import type { Deposit } from './records';
import { getFyMinimum, getLastDepositDate, isFyMinimumRequired, MINIMUM_DEPOSIT } from './scheme';

/**
 * An FY against its minimum deposit.
 * - `due`: the current FY, not yet paid.
 * - `revived`: defaulted, and a later deposit paid its arrears.
 * - `notRecorded`: in the deposit period and without deposits, at or before a balance brought forward.
 * - `exempt`: after the first 15 FYs, or cut short by the account's closure.
 */
export type FyStatus = 'paid' | 'due' | 'defaulted' | 'revived' | 'notRecorded' | 'exempt';

export interface FyStanding {
  fy: Fy;
  status: FyStatus;
  minimum: Rupees;
  /** The FY's deposits less the arrears of earlier FYs that they paid. */
  paidTowardMinimum: Rupees;
}

export function sumArrears(fys: readonly Fy[]): Rupees {
  return fys.reduce((total, fy) => total + getFyMinimum(fy), 0);
}

/** Returns the unpaid part of the minimum; 0 unless `status` is `due`. */
export function getAmountDue({ status, minimum, paidTowardMinimum }: FyStanding): Rupees {
  return status === 'due' ? minimum - paidTowardMinimum : 0;
}

function getArrearsPaid(deposit: Deposit): Rupees {
  return Math.min(deposit.amount, sumArrears(deposit.revivedFys ?? []));
}

/** Returns one standing for each of the ledger's `rows`, in the same order. */
export function listFyStandings(
  { profile, deposits }: Account,
  rows: readonly AccountRow[],
  today: IsoDate,
): FyStanding[] {
  const arrearsDeposits = deposits.filter((deposit) => deposit.revivedFys !== undefined);
  const revivedFys = new Set(arrearsDeposits.flatMap((deposit) => deposit.revivedFys ?? []));
  const broughtForwardIndex = rows.findLastIndex((row) => row.adjustment >= MINIMUM_DEPOSIT);
  const lastDepositFy = getFyOfDate(getLastDepositDate(profile));

  function getUnpaidStatus({ fy, deposit }: AccountRow, index: number): FyStatus {
    const isRequired = isFyMinimumRequired(profile, fy);
    if (isRequired && today <= getFyEndDate(fy)) return 'due';
    if (isRequired && revivedFys.has(fy)) return 'revived';
    const isUnknown = deposit === 0 && index <= broughtForwardIndex && fy <= lastDepositFy;
    if (isUnknown && !profile.missedFys?.includes(fy)) return 'notRecorded';
    return isRequired ? 'defaulted' : 'exempt';
  }

  return rows.map((row, index) => {
    const minimum = getFyMinimum(row.fy);
    const paidTowardMinimum = arrearsDeposits
      .filter((deposit) => deposit.fy === row.fy && deposit.date <= today)
      .reduce((total, deposit) => total - getArrearsPaid(deposit), row.deposit);
    const status = paidTowardMinimum >= minimum ? 'paid' : getUnpaidStatus(row, index);
    return { fy: row.fy, status, minimum, paidTowardMinimum };
  });
}
