import type { AccountLedger } from '../accountLedger';
import type { AccountSummary } from '../accountSummary';
import { getEarlierDate, getLaterDate, getMonthIndex, type MonthIndex } from '../dates';
import { getNextFyStartDate } from '../financialYear';
import type { Rupees } from '../money';
import { getAccountEndDate } from '../scheme';

export interface BalancePoint {
  monthIndex: MonthIndex;
  balance: Rupees;
}

export interface BalanceCurve {
  /** From the opening to today, or to the end of an account that has ended. */
  recorded: BalancePoint[];
  /** From the last recorded point to the account's end; empty once the account has ended. */
  projected: BalancePoint[];
}

/** Samples the balance at each FY's end. Today's point includes interest not yet credited. */
export function buildBalanceCurve(
  account: AccountSummary,
  projectedLedger: AccountLedger,
): BalanceCurve {
  const { profile, ledger, ledgerInput, hasEnded } = account;
  const endDate = getAccountEndDate(profile);
  const openingPoint = { monthIndex: getMonthIndex(profile.accountOpenDate), balance: 0 };
  const closingPoints = projectedLedger.rows.map(({ fy, closing }) => ({
    monthIndex: getMonthIndex(getEarlierDate(getNextFyStartDate(fy), endDate)),
    balance: closing,
  }));
  if (hasEnded) return { recorded: [openingPoint, ...closingPoints], projected: [] };

  const completedFyCount = ledger.rows.length - 1;
  const todayPoint = {
    monthIndex: getMonthIndex(getLaterDate(ledgerInput.asOfDate, profile.accountOpenDate)),
    balance: ledger.balance + ledger.accruedInterest,
  };
  return {
    recorded: [openingPoint, ...closingPoints.slice(0, completedFyCount), todayPoint],
    projected: [todayPoint, ...closingPoints.slice(completedFyCount)],
  };
}
