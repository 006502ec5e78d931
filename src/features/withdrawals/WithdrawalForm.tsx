import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { DateField, LargeAmountField, NoteField, useDiscardGuard } from '@/components/forms';
import { Button, Card, Chip, ChipRow, Footnote, IconButton, Notice, Screen } from '@/components/ui';
import {
  formatNumber,
  getFyOfDate,
  getLatestWithdrawalDate,
  parseRupees,
  type AccountSummary,
  type Withdrawal,
} from '@/domain';
import { ConfirmedBalanceNotice, useDeleteEntry } from '@/features/entries';
import { useCommit } from '@/features/persistence';
import { useDateFormatter, useTranslator } from '@/i18n';
import { useServices } from '@/services';
import { putRecords, usePrivateAmountFormatter, useToday } from '@/stores';

import { useWithdrawalReview } from './useWithdrawalReview';

interface WithdrawalFormProps {
  account: AccountSummary;
  /** The record to edit. */
  savedWithdrawal?: Withdrawal;
}

export function WithdrawalForm({ account, savedWithdrawal }: WithdrawalFormProps) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const { idGenerator } = useServices();
  const formatAmount = usePrivateAmountFormatter();
  const commit = useCommit();
  const deleteEntry = useDeleteEntry();
  const today = useToday();
  const { profile } = account;
  const latestDate = getLatestWithdrawalDate(profile, today);
  const [id] = useState(() => savedWithdrawal?.id ?? idGenerator.createId());
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      amount: savedWithdrawal ? formatNumber(savedWithdrawal.amount) : '',
      date: savedWithdrawal?.date ?? latestDate,
      note: savedWithdrawal?.note ?? '',
    },
  });
  const amountField = useController({ control, name: 'amount' }).field;
  const dateField = useController({ control, name: 'date' }).field;
  const noteField = useController({ control, name: 'note' }).field;
  const { discardDialog, leaveForm } = useDiscardGuard(formState.isDirty);

  const date = dateField.value;
  const amount = parseRupees(amountField.value) ?? 0;
  const review = useWithdrawalReview(account, { id, date, amount });
  const { amountError, dateError, warnings, allowedAmount } = review;
  const showsAmountError = amountField.value !== '' || formState.isSubmitted;
  const limitHint = t('withdrawals.limitHint', {
    limit: formatAmount(allowedAmount),
    fy: getFyOfDate(date),
  });
  const earliestDate = savedWithdrawal && savedWithdrawal.date < date ? savedWithdrawal.date : date;

  async function saveWithdrawal(): Promise<void> {
    if (amountError || dateError) return;
    const note = noteField.value.trim();
    const withdrawal = { id, profileId: profile.id, amount, date, ...(note !== '' && { note }) };
    const isStored = await commit(putRecords('withdrawals', [withdrawal]), {
      successMessage: t('withdrawals.saved', {
        amount: formatAmount(amount),
        date: formatDate(date),
      }),
    });
    if (isStored) leaveForm();
  }

  async function deleteWithdrawal(record: Withdrawal): Promise<void> {
    if (await deleteEntry({ kind: 'withdrawal', date: record.date, record })) leaveForm();
  }

  return (
    <Screen
      kind="form"
      title={
        savedWithdrawal
          ? t('withdrawals.editTitle')
          : t('withdrawals.addTitle', { name: profile.name })
      }
      actions={
        savedWithdrawal && (
          <IconButton
            icon="trash-can-outline"
            label={t('withdrawals.delete')}
            onPress={() => deleteWithdrawal(savedWithdrawal)}
          />
        )
      }
      footer={<Button label={t('common.save')} onPress={handleSubmit(saveWithdrawal)} />}
    >
      <LargeAmountField
        isCentered
        autoFocus={!savedWithdrawal}
        label={t('withdrawals.amount')}
        value={amountField.value}
        onChangeText={amountField.onChange}
        error={showsAmountError ? amountError : undefined}
        hint={allowedAmount > 0 ? limitHint : undefined}
      />
      {allowedAmount > 0 && (
        <ChipRow isCentered>
          <Chip
            label={t('withdrawals.useLimit')}
            isSelected={amount === allowedAmount}
            onPress={() => amountField.onChange(formatNumber(allowedAmount))}
          />
        </ChipRow>
      )}
      {warnings.length > 0 && (
        <Notice isAnnounced title={t('withdrawals.warningTitle')} message={warnings.join(' ')} />
      )}
      <ConfirmedBalanceNotice account={account} date={earliestDate} />
      <Card>
        <DateField
          label={t('withdrawals.date')}
          value={date}
          today={today}
          minimumDate={profile.accountOpenDate}
          maximumDate={latestDate}
          onChange={dateField.onChange}
          error={dateError}
        />
        <NoteField value={noteField.value} onChangeText={noteField.onChange} />
      </Card>
      <Footnote>{t('withdrawals.footnote')}</Footnote>
      {discardDialog}
    </Screen>
  );
}
