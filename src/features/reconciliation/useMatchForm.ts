import { useMemo, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  compareBalance,
  getComputedClosing,
  parseRupees,
  type AccountSummary,
  type BalanceComparison,
  type Fy,
  type Rupees,
} from '@/domain';

import { useConfirmations } from './useConfirmations';

/**
 * Holds the typed balance. `comparison` is derived from `account`, so it follows an entry that is
 * edited while this screen stays in the stack.
 */
export function useMatchForm(account: AccountSummary, fy: Fy) {
  const { t } = useTranslation();
  const { saveConfirmation } = useConfirmations(account);
  const { control, handleSubmit, reset } = useForm({ defaultValues: { balanceText: '' } });
  const { field, fieldState } = useController({
    control,
    name: 'balanceText',
    rules: {
      validate: (text) => parseRupees(text) !== null || t('reconciliation.form.invalidBalance'),
    },
  });
  const [checkedBalance, setCheckedBalance] = useState<Rupees | null>(null);
  const [editedFy, setEditedFy] = useState<Fy | null>(null);

  const isDirty = field.value !== '';
  const isEditing = isDirty || editedFy === fy;
  const confirmation = isEditing
    ? undefined
    : account.confirmedBalances.find((record) => record.fy === fy);
  const printedBalance = confirmation?.amount ?? checkedBalance;
  const comparison = useMemo(
    () => (printedBalance === null ? null : compareBalance(account, fy, printedBalance)),
    [account, fy, printedBalance],
  );

  function changeBalanceText(text: string): void {
    field.onChange(text);
    setCheckedBalance(null);
    setEditedFy(fy);
  }

  async function confirmBalance(acceptedComparison: BalanceComparison): Promise<void> {
    if (!(await saveConfirmation(acceptedComparison))) return;
    reset();
    setCheckedBalance(null);
    setEditedFy(null);
  }

  const checkBalance = handleSubmit(async ({ balanceText }) => {
    const balance = parseRupees(balanceText);
    if (balance === null) return;
    Keyboard.dismiss();
    setCheckedBalance(balance);
    const isMatch = account.ledger.rows.some(
      (row) => row.fy === fy && getComputedClosing(row) === balance,
    );
    if (isMatch) await confirmBalance(compareBalance(account, fy, balance));
  });

  return {
    balanceText: field.value,
    balanceError: fieldState.error?.message,
    isDirty,
    /** The stored balance of `fy`, unless another one is being entered. */
    confirmation,
    comparison,
    changeBalanceText,
    checkBalance: () => checkBalance(),
    confirmBalance,
    startEditing: () => setEditedFy(fy),
  };
}

export type MatchFormState = ReturnType<typeof useMatchForm>;
