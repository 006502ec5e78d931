import type { Account } from '../account';
import type { AccountSummary } from '../accountSummary';
import { compareByDate, getEarlierDate, type IsoDate } from '../dates';
import { getFyEndDate, getFyOfDate, type Fy } from '../financialYear';
import type { Rupees } from '../money';
import type { Deposit, Withdrawal } from '../records';
import { getLastEntryDate } from '../scheme';

/** An entry that the user recorded, and can edit or delete. */
export type RecordedEntry =
  | { kind: 'deposit'; date: IsoDate; record: Deposit }
  | { kind: 'withdrawal'; date: IsoDate; record: Withdrawal };

export type PassbookEntry = RecordedEntry | { kind: 'adjustment'; date: IsoDate; amount: Rupees };

export interface PassbookEntryGroup {
  fy: Fy;
  depositTotal: Rupees;
  entries: PassbookEntry[];
}

export function hasAccountRecords({ deposits, withdrawals, confirmedBalances }: Account): boolean {
  return deposits.length + withdrawals.length + confirmedBalances.length > 0;
}

function listAdjustments({ profile, ledger }: AccountSummary): PassbookEntry[] {
  return ledger.rows
    .filter((row) => row.adjustment !== 0)
    .map(({ fy, adjustment }) => {
      const date = getEarlierDate(getFyEndDate(fy), getLastEntryDate(profile));
      return { kind: 'adjustment', date, amount: adjustment };
    });
}

/** Groups an account's entries by FY. Groups and entries are newest first. */
export function groupPassbookEntries(account: AccountSummary): PassbookEntryGroup[] {
  const entries: PassbookEntry[] = [
    ...account.deposits.map((record) => ({ kind: 'deposit' as const, date: record.date, record })),
    ...account.withdrawals.map((record) => ({
      kind: 'withdrawal' as const,
      date: record.date,
      record,
    })),
    ...listAdjustments(account),
  ];
  const groups = new Map<Fy, PassbookEntryGroup>();
  // The sort is stable, so reversing first lists the later record of one day first.
  for (const entry of entries.reverse().sort((left, right) => compareByDate(right, left))) {
    const fy = getFyOfDate(entry.date);
    const group = groups.get(fy) ?? { fy, depositTotal: 0, entries: [] };
    group.entries.push(entry);
    if (entry.kind === 'deposit') group.depositTotal += entry.record.amount;
    groups.set(fy, group);
  }
  return [...groups.values()];
}
