import type { AccountSummary } from '../accountSummary';
import type { Rupees } from '../money';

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

  function sumColumn(column: 'deposit' | 'interest' | 'adjustment' | 'withdrawal'): Rupees {
    return rows.reduce((total, row) => total + row[column], 0);
  }

  return {
    accountCount: ledgers.length,
    balance: ledgers.reduce((total, ledger) => total + ledger.balance, 0),
    deposit: sumColumn('deposit'),
    interest: sumColumn('interest'),
    adjustment: sumColumn('adjustment'),
    withdrawal: sumColumn('withdrawal'),
  };
}
