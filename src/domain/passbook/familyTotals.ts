import type { AccountSummary } from '../accountSummary';
import { sumColumn, type Rupees } from '../money';

/** `balance` equals `deposit + interest + adjustment - withdrawal`. */
export interface FamilyTotals {
  accountCount: number;
  balance: Rupees;
  deposit: Rupees;
  interest: Rupees;
  adjustment: Rupees;
  withdrawal: Rupees;
}

/** Sums every account that was not closed early. */
export function sumFamilyTotals(accounts: readonly AccountSummary[]): FamilyTotals {
  const ledgers = accounts.filter(({ phase }) => phase !== 'closed').map(({ ledger }) => ledger);
  const rows = ledgers.flatMap((ledger) => ledger.rows);
  return {
    accountCount: ledgers.length,
    balance: sumColumn(ledgers, 'balance'),
    deposit: sumColumn(rows, 'deposit'),
    interest: sumColumn(rows, 'interest'),
    adjustment: sumColumn(rows, 'adjustment'),
    withdrawal: sumColumn(rows, 'withdrawal'),
  };
}
