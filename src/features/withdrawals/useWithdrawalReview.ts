import { useMemo } from 'react';

import {
  computeDraftAllowance,
  findWithdrawalDateProblem,
  findWithdrawalOverdraft,
  getAccountEndDate,
  getFyOfDate,
  listWithdrawalWarnings,
  type AccountSummary,
  type Rupees,
  type WithdrawalDraft,
} from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';

interface WithdrawalReview {
  amountError?: string;
  dateError?: string;
  /** The scheme rules that the withdrawal breaks. They do not prevent saving. */
  warnings: string[];
  /** The limit on the date, or 0 when withdrawing it would raise a warning. */
  allowedAmount: Rupees;
}

/** Checks a draft against the account. `amount` is 0 while the field holds no amount. */
export function useWithdrawalReview(
  account: AccountSummary,
  { id, date, amount }: WithdrawalDraft,
): WithdrawalReview {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();

  return useMemo(() => {
    const { profile, ledgerInput } = account;
    const draft = { id, date, amount };
    const missingAmountError = amount === 0 ? t('common.amountProblem.notAnAmount') : undefined;

    const dateProblem = findWithdrawalDateProblem(profile, date, ledgerInput.asOfDate);
    if (dateProblem) {
      const dateError = t(`withdrawals.dateProblem.${dateProblem}`, {
        openDate: formatDate(profile.accountOpenDate),
        endDate: formatDate(getAccountEndDate(profile)),
      });
      return { dateError, amountError: missingAmountError, warnings: [], allowedAmount: 0 };
    }

    const { limit } = computeDraftAllowance(account, draft);
    const isLimitAllowed =
      listWithdrawalWarnings(account, { id, date, amount: limit }).length === 0;
    const allowedAmount = isLimitAllowed ? limit : 0;
    if (missingAmountError) return { amountError: missingAmountError, warnings: [], allowedAmount };

    const overdraft = findWithdrawalOverdraft(account, draft);
    if (overdraft) {
      const amountError =
        overdraft.kind === 'aboveBalance'
          ? t('withdrawals.aboveBalance', { balance: formatAmount(overdraft.balance) })
          : t('withdrawals.laterOverdraft', { fy: overdraft.fy });
      return { amountError, warnings: [], allowedAmount };
    }

    const warnings = listWithdrawalWarnings(account, draft).map((warning) =>
      t(`withdrawals.warning.${warning}`, { limit: formatAmount(limit), fy: getFyOfDate(date) }),
    );
    return { warnings, allowedAmount };
  }, [account, id, date, amount, t, formatDate, formatAmount]);
}
