import { useTranslation } from 'react-i18next';

import {
  DEPOSIT_STEP,
  findDepositDateProblem,
  findFyOverdrawnByEdit,
  formatRupees,
  FY_MAXIMUM,
  getFyOfDate,
  getFyRoom,
  getLastDepositDate,
  MINIMUM_DEPOSIT,
  type AccountSummary,
  type IsoDate,
  type Rupees,
} from '@/domain';
import { describeAmountProblem, useDateFormatter } from '@/i18n';
import { useToday } from '@/stores';

export interface DepositDraft {
  id: string;
  /** The result of `parseRupees`. */
  amount: Rupees | null;
  date: IsoDate;
  isEdit: boolean;
}

export type DepositCheck = ReturnType<typeof useDepositCheck>;

/** Checks `draft` against the scheme's rules and the account's other entries. */
export function useDepositCheck(account: AccountSummary, draft: DepositDraft) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const { profile, deposits } = account;
  const { id, amount, date, isEdit } = draft;
  const fy = getFyOfDate(date);
  const room = getFyRoom(deposits, fy, id);
  const minimum = isEdit ? DEPOSIT_STEP : MINIMUM_DEPOSIT;
  const exceedsRoom = amount !== null && amount > room;
  const needsCopying = amount !== null && amount >= DEPOSIT_STEP && amount < minimum;
  const dateProblem = findDepositDateProblem(profile, date, today);

  function describeAmountError(): string | undefined {
    if (exceedsRoom) {
      // The room is not masked, because the user needs it to correct the amount.
      const values = { fy, room: formatRupees(room), maximum: formatRupees(FY_MAXIMUM) };
      return t(`passbook.depositForm.errors.${room > 0 ? 'aboveCap' : 'capReached'}`, values);
    }
    if (needsCopying) {
      return t('passbook.depositForm.errors.belowMinimum', { minimum: formatRupees(minimum) });
    }
    return describeAmountProblem(t, amount, { minimum, maximum: FY_MAXIMUM });
  }

  function describeOverdraft(): string | undefined {
    if (!isEdit || amount === null || dateProblem) return undefined;
    const overdrawnFy = findFyOverdrawnByEdit(account, { id, amount, date });
    if (overdrawnFy === null) return undefined;
    return t('passbook.depositForm.errors.overdrawn', { fy: overdrawnFy });
  }

  const dateError = dateProblem
    ? t(`passbook.depositForm.errors.${dateProblem}`, {
        openDate: formatDate(profile.accountOpenDate),
        lastDate: formatDate(getLastDepositDate(profile)),
      })
    : undefined;
  const amountError = describeAmountError() ?? describeOverdraft();

  return { fy, room, minimum, exceedsRoom, needsCopying, amountError, dateError };
}
