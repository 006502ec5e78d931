import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';

import { useDiscardGuard } from '@/components/forms';
import { Button, Footnote, ListGroup, ListRow, Screen } from '@/components/ui';
import {
  computeHighestBalance,
  formatNumber,
  formatRupees,
  getComputedClosing,
  getFyEndDate,
  getNextFyStartDate,
  getStartingBalanceFy,
  parseRupees,
  type Fy,
  type Rupees,
} from '@/domain';
import { getProfileScreenHref, type AccountScreenProps } from '@/features/navigation';
import { useConfirmations } from '@/features/reconciliation';
import { useDateFormatter, useTranslator } from '@/i18n';
import { usePrivateAmountFormatter, useRates, useToday } from '@/stores';

import { MainAmountField } from './MainAmountField';
import { returnToOverview } from './returnToOverview';

interface BalanceFormValues {
  amountText: string;
}

interface BalanceFieldProps {
  control: Control<BalanceFormValues>;
  label: string;
  /** A larger balance gets a warning, and can still be saved. */
  highestBalance: Rupees;
}

function BalanceField({ control, label, highestBalance }: BalanceFieldProps) {
  const t = useTranslator();
  const { field, fieldState } = useController({
    control,
    name: 'amountText',
    rules: {
      validate: (text) => parseRupees(text) !== null || t('transcription.balance.required'),
    },
  });
  const { ref, value, onChange } = field;
  const isTooHigh = (parseRupees(value) ?? 0) > highestBalance;
  return (
    <MainAmountField
      ref={ref}
      autoFocus
      label={label}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      warning={
        isTooHigh
          ? t('transcription.balance.tooHigh', { amount: formatRupees(highestBalance) })
          : undefined
      }
      hint={t('transcription.balance.hint')}
    />
  );
}

function StartingBalanceForm({ account, fy }: AccountScreenProps & { fy: Fy }) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  const { saveConfirmation } = useConfirmations(account);
  const rates = useRates();
  const { profile, confirmedBalances, ledger } = account;
  const previousBalance = confirmedBalances.find((confirmation) => confirmation.fy === fy);

  const { control, handleSubmit, formState } = useForm<BalanceFormValues>({
    defaultValues: { amountText: previousBalance ? formatNumber(previousBalance.amount) : '' },
  });
  const { discardDialog, leaveForm } = useDiscardGuard(formState.isDirty);

  const row = ledger.rows.find((ledgerRow) => ledgerRow.fy === fy);
  const estimatedBalance = row ? getComputedClosing(row) : 0;
  const endDate = getFyEndDate(fy);

  async function saveBalance({ amountText }: BalanceFormValues) {
    const amount = parseRupees(amountText);
    if (amount === null) return;
    const isStored = await saveConfirmation(fy, amount, t('transcription.balance.saved'));
    if (isStored) leaveForm(() => returnToOverview(profile.id));
  }

  return (
    <Screen
      kind="form"
      title={t('transcription.balance.title')}
      footer={
        <Button label={t('transcription.balance.save')} onPress={handleSubmit(saveBalance)} />
      }
    >
      <BalanceField
        control={control}
        label={t('transcription.balance.label', { date: formatDate(endDate) })}
        highestBalance={computeHighestBalance(profile, fy, rates)}
      />
      <ListGroup>
        <ListRow
          icon="book-open-variant"
          title={t('transcription.balance.whereTitle')}
          subtitle={t('transcription.balance.whereMessage', { date: formatDate(endDate) })}
        />
        <ListRow
          icon="sprout-outline"
          tone="success"
          title={t('transcription.balance.effectTitle')}
          subtitle={t('transcription.balance.effectMessage', {
            date: formatDate(getNextFyStartDate(fy)),
          })}
        />
      </ListGroup>
      {estimatedBalance > 0 && (
        <Footnote>
          {t('transcription.balance.replacesEstimate', { amount: formatAmount(estimatedBalance) })}
        </Footnote>
      )}
      {discardDialog}
    </Screen>
  );
}

export function StartingBalanceScreen({ account }: AccountScreenProps) {
  // Read once, so that a typed balance keeps its FY when the date rolls over to 1 April.
  const [fy] = useState(getStartingBalanceFy(account.profile, useToday()));
  if (fy === null) return <Redirect href={getProfileScreenHref(account.profile.id, 'copy')} />;
  return <StartingBalanceForm account={account} fy={fy} />;
}
