import type { Account } from '../account';
import type { IsoDate } from '../dates';
import { getFyOfDate } from '../financialYear';
import type { ConfirmedBalance } from '../records';

/** Lists the confirmed balances that absorb a change to an entry on `date`, oldest first. */
export function listConfirmationsFromDate(
  { confirmedBalances }: Pick<Account, 'confirmedBalances'>,
  date: IsoDate,
): ConfirmedBalance[] {
  const fy = getFyOfDate(date);
  return confirmedBalances
    .filter((confirmation) => confirmation.fy >= fy)
    .sort((left, right) => (left.fy < right.fy ? -1 : 1));
}
