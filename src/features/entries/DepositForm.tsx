import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDiscardGuard } from '@/components/forms';
import { Button, ButtonRow, IconButton, Screen, useIsLargeText } from '@/components/ui';
import { parseRupees, type AccountSummary, type Deposit } from '@/domain';
import { useCommit } from '@/features/persistence';
import { useDateFormatter } from '@/i18n';
import { useServices } from '@/services';
import { putRecords, usePrivateAmountFormatter, useToday } from '@/stores';

import { ConfirmedBalanceNotice } from './ConfirmedBalanceNotice';
import { DepositAmountInput } from './DepositAmountInput';
import { DepositDetailsCard } from './DepositDetailsCard';
import {
  toDeposit,
  toDepositFormValues,
  type DepositFormValues,
  type DepositPrefill,
} from './depositFormValues';
import { ArrearsNotice, DepositsEndedNotice, EarningFootnote } from './depositNotices';
import { useDeleteEntry } from './useDeleteEntry';
import { useDepositCheck } from './useDepositCheck';

interface DepositFormProps {
  account: AccountSummary;
  /** The deposit to edit. Without it the form adds one. */
  storedDeposit?: Deposit;
  prefill?: DepositPrefill;
}

export function DepositForm({ account, storedDeposit, prefill }: DepositFormProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  const { clock, idGenerator } = useServices();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const commit = useCommit();
  const deleteEntry = useDeleteEntry();
  const { profile } = account;
  const [id, setId] = useState(() => storedDeposit?.id ?? idGenerator.createId());
  const { control, handleSubmit, formState, getValues, reset, setFocus } = useForm({
    defaultValues: toDepositFormValues(account, storedDeposit ?? prefill),
  });
  const { isDirty, isSubmitted } = formState;
  const { discardDialog, leaveForm } = useDiscardGuard(isDirty);
  const [amountText, chosenDate] = useWatch({ control, name: ['amountText', 'chosenDate'] });
  const amount = parseRupees(amountText);
  const date = chosenDate ?? today;
  const draft = { id, amount, date, isEdit: storedDeposit !== undefined };
  const check = useDepositCheck(account, draft);
  const earliestDate = storedDeposit && storedDeposit.date < date ? storedDeposit.date : date;

  async function storeDeposit({ method, note }: DepositFormValues): Promise<boolean> {
    if (check.dateError) {
      // On a small screen the keyboard covers the date field.
      Keyboard.dismiss();
      return false;
    }
    if (amount === null || check.amountError) {
      setFocus('amountText');
      return false;
    }
    const createdAt = storedDeposit?.createdAt ?? clock.getNow().toISOString();
    const revivedFys = storedDeposit?.revivedFys;
    const fields = { id, profileId: profile.id, amount, date, method, note, revivedFys, createdAt };
    return commit(putRecords('deposits', [toDeposit(fields)]), {
      successMessage: t('passbook.depositForm.saved', {
        amount: formatAmount(amount),
        date: formatDate(date),
      }),
    });
  }

  async function saveAndClose(): Promise<void> {
    if (await handleSubmit(storeDeposit)()) leaveForm();
  }

  async function saveAndAddAnother(): Promise<void> {
    if (!(await handleSubmit(storeDeposit)())) return;
    setId(idGenerator.createId());
    setFocus('amountText');
    reset({ ...getValues(), amountText: '', note: '' });
  }

  async function deleteAndClose(record: Deposit): Promise<void> {
    if (await deleteEntry({ kind: 'deposit', date: record.date, record })) leaveForm();
  }

  // At large text sizes it scrolls with the form, since a two-row footer would cover the amount.
  const addAnotherButton = !storedDeposit && (
    <Button
      variant="tonal"
      label={t('passbook.depositForm.saveAndAdd')}
      onPress={saveAndAddAnother}
    />
  );

  return (
    <Screen
      kind="form"
      title={
        storedDeposit
          ? t('passbook.depositForm.editTitle')
          : t('passbook.depositForm.addTitle', { name: profile.name })
      }
      actions={
        storedDeposit && (
          <IconButton
            icon="trash-can-outline"
            label={t('passbook.depositForm.delete')}
            onPress={() => deleteAndClose(storedDeposit)}
          />
        )
      }
      footer={
        <ButtonRow>
          {!isLargeText && addAnotherButton}
          <Button label={t('common.save')} onPress={saveAndClose} />
        </ButtonRow>
      }
    >
      {!storedDeposit && <DepositsEndedNotice account={account} />}
      <Controller
        control={control}
        name="amountText"
        render={({ field: { ref, value, onChange } }) => (
          <DepositAmountInput
            ref={ref}
            value={value}
            onChangeText={onChange}
            account={account}
            check={check}
            hasQuickAmounts={!storedDeposit}
            isSubmitted={isSubmitted}
            autoFocus={!storedDeposit && !prefill?.amount && account.phase === 'depositing'}
          />
        )}
      />
      <ConfirmedBalanceNotice account={account} date={earliestDate} />
      <DepositDetailsCard
        control={control}
        minimumDate={profile.accountOpenDate}
        dateError={isSubmitted || chosenDate !== null ? check.dateError : undefined}
      />
      {!check.dateError && <EarningFootnote date={date} />}
      {storedDeposit && <ArrearsNotice deposit={storedDeposit} draft={draft} />}
      {isLargeText && addAnotherButton}
      {discardDialog}
    </Screen>
  );
}
