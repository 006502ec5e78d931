import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import {
  compareBalance,
  getComputedClosing,
  parseRupees,
  type AccountRow,
  type AccountSummary,
  type Fy,
  type Rupees,
} from '@/domain';
import { useTranslator } from '@/i18n';

import { useConfirmations } from './useConfirmations';

/**
 * Holds the typed balance. `comparison` is derived from `account`, so it follows an entry that is
 * edited while this screen stays in the stack.
 */
export function useMatchForm(account: AccountSummary, row: AccountRow) {
  const t = useTranslator();
  const { fy } = row;
  const { saveConfirmation } = useConfirmations(account);
  const { control, formState, handleSubmit, reset } = useForm({
    defaultValues: { balanceText: '' },
  });
  const [checkedBalance, setCheckedBalance] = useState<Rupees | null>(null);
  const [editedFy, setEditedFy] = useState<Fy | null>(null);

  const { isDirty } = formState;
  const isEditing = isDirty || editedFy === fy;
  const confirmation = isEditing
    ? undefined
    : account.confirmedBalances.find((record) => record.fy === fy);
  const printedBalance = confirmation?.amount ?? checkedBalance;
  const comparison = useMemo(
    () => (printedBalance === null ? null : compareBalance(account, fy, printedBalance)),
    [account, fy, printedBalance],
  );

  function isMatch(balance: Rupees): boolean {
    return balance === getComputedClosing(row);
  }

  function startEditing(): void {
    setCheckedBalance(null);
    setEditedFy(fy);
  }

  async function confirmBalance(balance: Rupees): Promise<void> {
    const message = t(`reconciliation.toast.${isMatch(balance) ? 'matched' : 'accepted'}`, { fy });
    if (!(await saveConfirmation(fy, balance, message))) return;
    reset();
    setCheckedBalance(null);
    setEditedFy(null);
  }

  async function submitBalance({ balanceText }: { balanceText: string }): Promise<void> {
    const balance = parseRupees(balanceText);
    if (balance === null) return;
    Keyboard.dismiss();
    setCheckedBalance(balance);
    if (isMatch(balance)) await confirmBalance(balance);
  }

  return {
    control,
    isDirty,
    /** The stored balance of `fy`, unless another one is being entered. */
    confirmation,
    comparison,
    checkBalance: () => handleSubmit(submitBalance)(),
    confirmBalance,
    startEditing,
  };
}

export type MatchFormState = ReturnType<typeof useMatchForm>;
