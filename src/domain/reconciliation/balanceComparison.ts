import { computeAccountLedger, type AccountRow } from '../accountLedger';
import { summarizeAccount, type AccountSummary } from '../accountSummary';
import { getEarlierDate, type IsoDate } from '../dates';
import { getFyEndDate, getFyOfDate, getNextFyStartDate, type Fy } from '../financialYear';
import type { Rupees } from '../money';
import type { ConfirmedBalance } from '../records';
import { getAccountEndDate, type AccountDates } from '../scheme';
import { findDifferenceCause, type DifferenceCause } from './differenceCause';

export interface BalanceComparison {
  fy: Fy;
  printedBalance: Rupees;
  /** The FY's closing without its own confirmed balance. */
  computedBalance: Rupees;
  /** `printedBalance` less `computedBalance`. */
  difference: Rupees;
  cause: DifferenceCause | null;
}

/** Lists the account's past FYs, newest first. */
export function listMatchableFys({ ledger, ledgerInput }: AccountSummary): Fy[] {
  const currentFy = getFyOfDate(ledgerInput.asOfDate);
  return ledger.rows
    .map(({ fy }) => fy)
    .filter((fy) => fy < currentFy)
    .reverse();
}

/** Returns the date of the closing balance of `fy`: 31 March, or the account's earlier end. */
export function getClosingBalanceDate(account: AccountDates, fy: Fy): IsoDate {
  return getEarlierDate(getFyEndDate(fy), getAccountEndDate(account));
}

/** Returns the row's closing without its own confirmed balance. */
export function getComputedClosing(row: AccountRow): Rupees {
  return row.closing - row.adjustment;
}

/** Compares a printed balance with the computed closing of `fy`, one of `listMatchableFys`. */
export function compareBalance(
  account: AccountSummary,
  fy: Fy,
  printedBalance: Rupees,
): BalanceComparison {
  const input = {
    ...account.ledgerInput,
    asOfDate: getNextFyStartDate(fy),
    deposits: account.deposits.filter((deposit) => deposit.fy <= fy),
    confirmedBalances: account.confirmedBalances.filter((confirmation) => confirmation.fy < fy),
  };
  const rows = computeAccountLedger(input).rows.filter((row) => row.fy <= fy);
  const closingRow = rows.at(-1);
  if (closingRow?.fy !== fy) throw new RangeError(`fy ${fy} is outside the account's ledger.`);

  const difference = printedBalance - closingRow.closing;
  const cause =
    difference === 0 ? null : findDifferenceCause({ input, rows, closingRow, difference });
  return { fy, printedBalance, computedBalance: closingRow.closing, difference, cause };
}

/** Lists the defaulted FYs that would become `notRecorded` if `confirmation` were stored. */
export function listDefaultsClearedBy(
  account: AccountSummary,
  confirmation: Pick<ConfirmedBalance, 'fy' | 'amount'>,
): Fy[] {
  const { rates, asOfDate } = account.ledgerInput;
  const confirmedBalances = [
    ...account.confirmedBalances.filter(({ fy }) => fy !== confirmation.fy),
    { ...confirmation, id: confirmation.fy, profileId: account.profile.id },
  ];
  const { standings } = summarizeAccount({ ...account, confirmedBalances }, rates, asOfDate);
  return account.standings
    .filter(({ status }, index) => status === 'defaulted' && standings[index]?.status !== status)
    .map(({ fy }) => fy);
}
