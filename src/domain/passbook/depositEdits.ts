import type { AccountSummary } from '../accountSummary';
import type { IsoDate } from '../dates';
import { getFyOfDate, type Fy } from '../financialYear';
import { sumArrears } from '../fyStatus';
import type { Rupees } from '../money';
import { findOverdrawnFy } from '../overdraft';
import type { Deposit } from '../records';

/** Returns the newest deposit that pays no arrears. Of one day's deposits, the last recorded. */
export function findLatestDeposit(deposits: readonly Deposit[]): Deposit | undefined {
  return deposits.reduce<Deposit | undefined>((latest, deposit) => {
    const isNewer = !latest || deposit.date >= latest.date;
    return isNewer && !deposit.revivedFys?.length ? deposit : latest;
  }, undefined);
}

/** Keeps the `revivedFys` that precede the FY of `date` and that `amount` covers, oldest first. */
export function keepValidRevivedFys(
  revivedFys: readonly Fy[],
  { amount, date }: { amount: Rupees; date: IsoDate },
): Fy[] {
  const pastFys = revivedFys.filter((fy) => fy < getFyOfDate(date)).sort();
  return pastFys.filter((_, index) => sumArrears(pastFys.slice(0, index + 1)) <= amount);
}

/** Returns the FY that replacing the stored deposit with `edit` newly overdraws, or `null`. */
export function findFyOverdrawnByEdit(
  { deposits, ledgerInput }: AccountSummary,
  edit: Pick<Deposit, 'id' | 'amount' | 'date'>,
): Fy | null {
  const editedDeposits = deposits.map((deposit) => (deposit.id === edit.id ? edit : deposit));
  const fy = findOverdrawnFy({ ...ledgerInput, deposits: editedDeposits });
  return fy === findOverdrawnFy(ledgerInput) ? null : fy;
}
