import { computeAccountLedger } from '../accountLedger';
import type { AccountSummary } from '../accountSummary';
import { getEarlierDate, type IsoDate } from '../dates';
import { getFyOfDate, type Fy } from '../financialYear';
import type { Rupees } from '../money';
import { findOverdrawnFy } from '../overdraft';
import type { Withdrawal } from '../records';
import { getLastEntryDate, hasAccountEnded, type AccountDates } from '../scheme';
import {
  computeWithdrawalAllowance,
  isEligibleToWithdraw,
  type WithdrawalAllowance,
  type ZeroLimitReason,
} from './withdrawalLimit';

/** A new withdrawal, or an edit of the recorded one that has the same `id`. */
export type WithdrawalDraft = Pick<Withdrawal, 'id' | 'date' | 'amount'>;

export type WithdrawalDateProblem = 'beforeOpening' | 'afterEnd' | 'inFuture';

export type WithdrawalOverdraft =
  { kind: 'aboveBalance'; balance: Rupees } | { kind: 'laterOverdraft'; fy: Fy };

/** A scheme rule that a withdrawal breaks. None of them prevents recording it. */
export type WithdrawalWarning =
  'notEligible' | ZeroLimitReason | 'aboveLimit' | 'affectsLaterWithdrawal';

/** Returns today, or the last day of an account that has ended. */
export function getLatestWithdrawalDate(account: AccountDates, today: IsoDate): IsoDate {
  return getEarlierDate(today, getLastEntryDate(account));
}

export function findWithdrawalDateProblem(
  account: AccountDates,
  date: IsoDate,
  today: IsoDate,
): WithdrawalDateProblem | null {
  if (date < account.accountOpenDate) return 'beforeOpening';
  if (date > today) return 'inFuture';
  return hasAccountEnded(account, date) ? 'afterEnd' : null;
}

function excludeWithdrawal(withdrawals: readonly WithdrawalDraft[], excludedId: string) {
  return withdrawals.filter(({ id }) => id !== excludedId);
}

/** Tells how `draft`, dated inside the account, would take the balance below zero. */
export function findWithdrawalOverdraft(
  account: AccountSummary,
  draft: WithdrawalDraft,
): WithdrawalOverdraft | null {
  const withdrawals = excludeWithdrawal(account.withdrawals, draft.id);
  const input = { ...account.ledgerInput, withdrawals, asOfDate: draft.date };
  const { balance } = computeAccountLedger(input);
  if (draft.amount > balance) return { kind: 'aboveBalance', balance };
  const fy = findOverdrawnFy({ ...input, withdrawals: [...withdrawals, draft] });
  return fy === null ? null : { kind: 'laterOverdraft', fy };
}

/** Returns the allowance on `draft.date`, left by all of `withdrawals` other than `draft`. */
export function computeDraftAllowance(
  account: AccountSummary,
  draft: Pick<WithdrawalDraft, 'id' | 'date'>,
  withdrawals: readonly WithdrawalDraft[] = account.withdrawals,
): WithdrawalAllowance {
  return computeWithdrawalAllowance({
    ...account.ledgerInput,
    withdrawals: excludeWithdrawal(withdrawals, draft.id),
    asOfDate: draft.date,
  });
}

function findLimitWarning(
  account: AccountSummary,
  draft: WithdrawalDraft,
): WithdrawalWarning | null {
  const otherWithdrawals = excludeWithdrawal(account.withdrawals, draft.id);
  const fy = getFyOfDate(draft.date);
  if (otherWithdrawals.some(({ date }) => getFyOfDate(date) === fy)) return 'instalmentTaken';

  const { limit, zeroLimitReason } = computeDraftAllowance(account, draft);
  if (draft.amount > limit) return zeroLimitReason ?? 'aboveLimit';

  const isWithinLimit = (withdrawal: WithdrawalDraft, withdrawals: readonly WithdrawalDraft[]) =>
    withdrawal.amount <= computeDraftAllowance(account, withdrawal, withdrawals).limit;
  const affectsLaterWithdrawal = otherWithdrawals.some(
    (other) =>
      isWithinLimit(other, otherWithdrawals) && !isWithinLimit(other, [...otherWithdrawals, draft]),
  );
  return affectsLaterWithdrawal ? 'affectsLaterWithdrawal' : null;
}

/** Lists the rules that `draft`, dated inside the account, breaks. */
export function listWithdrawalWarnings(
  account: AccountSummary,
  draft: WithdrawalDraft,
): WithdrawalWarning[] {
  const eligibilityWarning = isEligibleToWithdraw(account.profile, draft.date)
    ? null
    : ('notEligible' as const);
  return [eligibilityWarning, findLimitWarning(account, draft)].filter(
    (warning) => warning !== null,
  );
}
