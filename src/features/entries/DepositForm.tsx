import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useDiscardGuard } from '@/components/forms';
import { Button, ButtonRow, IconButton, Screen, useIsLargeText } from '@/components/ui';
import { getEarlierDate, parseRupees, type AccountSummary, type Deposit } from '@/domain';
import { useCommit } from '@/features/persistence';
import { useDateFormatter, useTranslator } from '@/i18n';
import { useServices } from '@/services';
import { putRecords, usePrivateAmountFormatter, useToday } from '@/stores';

import { ConfirmedBalanceNotice } from './ConfirmedBalanceNotice';
import { DepositAmountField } from './DepositAmountField';
import { DepositDetailsCard } from './DepositDetailsCard';
import { toDeposit, toDepositFormValues, type DepositPrefill } from './depositFormValues';
import { ArrearsNotice, DepositsEndedNotice, EarningFootnote } from './depositNotices';
import { useDeleteEntry } from './useDeleteEntry';
import { useDepositChecks } from './useDepositChecks';

interface DepositFormProps {
  account: AccountSummary;
  /** The deposit to edit. Without it the form adds one. */
  storedDeposit?: Deposit;
  prefill?: DepositPrefill;
}

export function DepositForm({ account, storedDeposit, prefill }: DepositFormProps) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  const { clock, idGenerator } = useServices();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const commit = useCommit();
  const deleteEntry = useDeleteEntry();
  const { profile } = account;
  const [id, setId] = useState(() => storedDeposit?.id ?? idGenerator.createId());
  const { control, formState, getValues, reset, setFocus } = useForm({
    defaultValues: toDepositFormValues(account, storedDeposit ?? prefill),
  });
  const [showsAllErrors, setShowsAllErrors] = useState(false);
  const { discardDialog, leaveForm } = useDiscardGuard(formState.isDirty);
  const chosenDate = useWatch({ control, name: 'chosenDate' });
  const date = chosenDate ?? today;
  const checks = useDepositChecks(account, { id, date, isEdit: storedDeposit !== undefined });

  async function storeDeposit(): Promise<boolean> {
    const { amountText, method, note } = getValues();
    const amount = parseRupees(amountText);
    if (checks.dateError || amount === null || checks.findAmountError(amount)) {
      setShowsAllErrors(true);
      // On a small screen the keyboard covers the date field.
      if (checks.dateError) Keyboard.dismiss();
      else setFocus('amountText');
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
    if (await storeDeposit()) leaveForm();
  }

  async function saveAndAddAnother(): Promise<void> {
    if (!(await storeDeposit())) return;
    setId(idGenerator.createId());
    setShowsAllErrors(false);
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
      <DepositAmountField
        control={control}
        account={account}
        checks={checks}
        hasQuickAmounts={!storedDeposit}
        showsAllErrors={showsAllErrors}
        autoFocus={!storedDeposit && !prefill?.amount && account.phase === 'depositing'}
      />
      <ConfirmedBalanceNotice
        account={account}
        date={getEarlierDate(date, storedDeposit?.date ?? date)}
      />
      {storedDeposit && <ArrearsNotice control={control} deposit={storedDeposit} date={date} />}
      <DepositDetailsCard
        control={control}
        profile={profile}
        dateError={showsAllErrors || chosenDate !== null ? checks.dateError : undefined}
      />
      {!checks.dateError && <EarningFootnote date={date} />}
      {isLargeText && addAnotherButton}
      {discardDialog}
    </Screen>
  );
}
