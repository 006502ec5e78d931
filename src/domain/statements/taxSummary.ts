import type { AccountSummary } from '../accountSummary';
import { getFyOfDate, type Fy } from '../financialYear';
import type { Rupees } from '../money';
import type { Profile } from '../records';
import { listStatementEntries, type StatementEntry } from './statementEntries';

/** Per taxpayer, shared among all daughters and other savings. */
export const TAX_DEDUCTION_LIMIT: Rupees = 150_000;

/** The Income-tax Act, 2025 replaced the 1961 Act on 1 April 2026. */
const FIRST_FY_OF_2025_ACT: Fy = '2026-27';

export interface AccountDeposits {
  profile: Profile;
  /** Oldest first. Arrears count in the FY in which they were paid. */
  entries: StatementEntry[];
  /** `null` when the FY is not recorded, so its deposits are unknown. */
  total: Rupees | null;
}

export interface TaxSummary {
  fy: Fy;
  section: 'section80C' | 'section123';
  /** The accounts that were open in `fy`. */
  accounts: AccountDeposits[];
  deposited: Rupees;
  deductible: Rupees;
}

function findAccountDeposits(account: AccountSummary, fy: Fy): AccountDeposits | null {
  const rowIndex = account.ledger.rows.findIndex((row) => row.fy === fy);
  const row = account.ledger.rows[rowIndex];
  if (!row) return null;
  const entries = listStatementEntries(account).filter(
    ({ kind, date }) => kind !== 'withdrawal' && getFyOfDate(date) === fy,
  );
  const isRecorded = account.standings[rowIndex]?.status !== 'notRecorded';
  return { profile: account.profile, entries, total: isRecorded ? row.deposit : null };
}

export function computeTaxSummary(allAccounts: readonly AccountSummary[], fy: Fy): TaxSummary {
  const accounts = allAccounts.flatMap((account) => findAccountDeposits(account, fy) ?? []);
  const deposited = accounts.reduce((sum, { total }) => sum + (total ?? 0), 0);
  return {
    fy,
    section: fy < FIRST_FY_OF_2025_ACT ? 'section80C' : 'section123',
    accounts,
    deposited,
    deductible: Math.min(deposited, TAX_DEDUCTION_LIMIT),
  };
}

/** Returns each FY in which an account was open, newest first. */
export function listTaxFys(accounts: readonly AccountSummary[]): Fy[] {
  const fys = accounts.flatMap(({ ledger }) => ledger.rows.map((row) => row.fy));
  return [...new Set(fys)].sort().reverse();
}

/** Returns the newest FY with a deposit, else the newest FY, or `undefined` without accounts. */
export function getDefaultTaxFy(accounts: readonly AccountSummary[]): Fy | undefined {
  const fys = listTaxFys(accounts);
  const rowsWithDeposits = accounts.flatMap(({ ledger }) =>
    ledger.rows.filter((row) => row.deposit > 0),
  );
  return fys.find((fy) => rowsWithDeposits.some((row) => row.fy === fy)) ?? fys[0];
}
