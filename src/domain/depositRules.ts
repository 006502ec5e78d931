import type { IsoDate } from './dates';
import type { Fy } from './financialYear';
import { sumAmounts, type Rupees } from './money';
import type { Deposit } from './records';
import { DEPOSIT_STEP, FY_MAXIMUM, getLastDepositDate, type AccountDates } from './scheme';

export function roundToDepositStep(amount: number): Rupees {
  return Math.round(amount / DEPOSIT_STEP) * DEPOSIT_STEP;
}

export type AmountProblem = 'notAnAmount' | 'belowMinimum' | 'aboveMaximum' | 'notMultiple';

/** Checks one deposit's amount. `amount` is the result of `parseRupees`. */
export function findAmountProblem(
  amount: Rupees | null,
  range: { minimum: Rupees; maximum: Rupees },
): AmountProblem | null {
  if (amount === null) return 'notAnAmount';
  if (amount < range.minimum) return 'belowMinimum';
  if (amount > range.maximum) return 'aboveMaximum';
  return amount % DEPOSIT_STEP === 0 ? null : 'notMultiple';
}

export type DepositDateProblem = 'beforeOpening' | 'inFuture' | 'afterDepositPeriod';

export function findDepositDateProblem(
  account: AccountDates,
  date: IsoDate,
  today: IsoDate,
): DepositDateProblem | null {
  if (date < account.accountOpenDate) return 'beforeOpening';
  if (date > today) return 'inFuture';
  return date > getLastDepositDate(account) ? 'afterDepositPeriod' : null;
}

/** Returns what `fy` can still take. `excludedId` names a deposit that is being edited. */
export function getFyRoom(deposits: readonly Deposit[], fy: Fy, excludedId?: string): Rupees {
  const fyDeposits = deposits.filter((deposit) => deposit.fy === fy && deposit.id !== excludedId);
  return FY_MAXIMUM - sumAmounts(fyDeposits);
}

export function sumDepositsByFy(deposits: readonly Deposit[]): Map<Fy, Rupees> {
  const totals = new Map<Fy, Rupees>();
  for (const { fy, amount } of deposits) totals.set(fy, (totals.get(fy) ?? 0) + amount);
  return totals;
}
