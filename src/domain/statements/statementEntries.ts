import type { AccountSummary } from '../accountSummary';
import { compareByDate, type IsoDate } from '../dates';
import type { Fy } from '../financialYear';
import { sumArrears } from '../fyStatus';
import type { Rupees } from '../money';
import type { Deposit, PaymentMethod } from '../records';

export interface StatementEntry {
  /** `depositWithArrears` is a deposit that is larger than the arrears it pays. */
  kind: 'deposit' | 'arrears' | 'depositWithArrears' | 'withdrawal';
  date: IsoDate;
  amount: Rupees;
  method?: PaymentMethod;
  note?: string;
  revivedFys?: readonly Fy[];
}

function getDepositKind({ amount, revivedFys = [] }: Deposit): StatementEntry['kind'] {
  if (revivedFys.length === 0) return 'deposit';
  return amount > sumArrears(revivedFys) ? 'depositWithArrears' : 'arrears';
}

/** Returns the entries that the ledger counts, oldest first, with a day's deposits first. */
export function listStatementEntries(account: AccountSummary): StatementEntry[] {
  const entries: StatementEntry[] = [
    ...account.deposits.map((deposit) => ({ ...deposit, kind: getDepositKind(deposit) })),
    ...account.withdrawals.map((withdrawal) => ({ ...withdrawal, kind: 'withdrawal' as const })),
  ];
  return entries.filter(({ date }) => date <= account.ledgerInput.asOfDate).sort(compareByDate);
}
