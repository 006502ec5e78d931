import { computeAccountLedger, type AccountLedgerInput } from './accountLedger';
import { getFyOfDate, type Fy } from './financialYear';
import { findLowestRunningTotal } from './monthlyFlows';
import { getAccountEndDate } from './scheme';

/** Returns the first FY in which a day closes with a negative balance, or `null`. */
export function findOverdrawnFy(input: Omit<AccountLedgerInput, 'asOfDate'>): Fy | null {
  if (input.withdrawals.length === 0) return null;
  const { rows } = computeAccountLedger({ ...input, asOfDate: getAccountEndDate(input) });
  const signedEntries = [
    ...input.deposits,
    ...input.withdrawals.map(({ date, amount }) => ({ date, amount: -amount })),
  ];
  const overdrawnRow = rows.find((row) => {
    if (row.withdrawal <= row.opening) return false;
    const entries = signedEntries.filter((entry) => getFyOfDate(entry.date) === row.fy);
    return row.opening + findLowestRunningTotal(entries) < 0;
  });
  return overdrawnRow?.fy ?? null;
}
