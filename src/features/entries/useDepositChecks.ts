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
import { describeAmountProblem, useDateFormatter, useTranslator } from '@/i18n';
import { useToday } from '@/stores';

/** The deposit in the form, apart from its amount. */
interface DepositDraft {
  id: string;
  date: IsoDate;
  isEdit: boolean;
}

interface AmountError {
  kind: 'aboveCap' | 'belowMinimum' | 'overdrawn' | 'invalid';
  message: string;
}

export type DepositChecks = ReturnType<typeof useDepositChecks>;

/** Returns the date error and the amount limits of `draft`, and a function that checks an amount. */
export function useDepositChecks(account: AccountSummary, { id, date, isEdit }: DepositDraft) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const { profile, deposits } = account;
  const fy = getFyOfDate(date);
  const room = getFyRoom(deposits, fy, id);
  const minimum = isEdit ? DEPOSIT_STEP : MINIMUM_DEPOSIT;
  const dateProblem = findDepositDateProblem(profile, date, today);
  const dateError = dateProblem
    ? t(`passbook.depositForm.errors.${dateProblem}`, {
        openDate: formatDate(profile.accountOpenDate),
        lastDate: formatDate(getLastDepositDate(profile)),
      })
    : undefined;

  /** `amount` is the result of `parseRupees`. */
  function findAmountError(amount: Rupees | null): AmountError | null {
    if (amount !== null && amount > room) {
      // The room is not masked, because the user needs it to correct the amount.
      const values = { fy, room: formatRupees(room), maximum: formatRupees(FY_MAXIMUM) };
      const key = room > 0 ? 'aboveCap' : 'capReached';
      return { kind: 'aboveCap', message: t(`passbook.depositForm.errors.${key}`, values) };
    }
    if (amount !== null && amount >= DEPOSIT_STEP && amount < minimum) {
      const values = { minimum: formatRupees(minimum) };
      return {
        kind: 'belowMinimum',
        message: t('passbook.depositForm.errors.belowMinimum', values),
      };
    }
    const message = describeAmountProblem(t, amount, { minimum, maximum: FY_MAXIMUM });
    if (message !== undefined) return { kind: 'invalid', message };

    if (!isEdit || amount === null || dateProblem) return null;
    const overdrawnFy = findFyOverdrawnByEdit(account, { id, amount, date });
    if (overdrawnFy === null) return null;
    return {
      kind: 'overdrawn',
      message: t('passbook.depositForm.errors.overdrawn', { fy: overdrawnFy }),
    };
  }

  return { fy, room, minimum, dateError, findAmountError };
}
