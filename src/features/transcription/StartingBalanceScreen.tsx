import { Redirect } from 'expo-router';
import { useMemo, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LargeAmountField, useDiscardGuard } from '@/components/forms';
import { AppText, Button, Footnote, ListGroup, ListRow, Screen } from '@/components/ui';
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
} from '@/domain';
import { getProfileScreenHref, type AccountScreenProps } from '@/features/navigation';
import { useConfirmations } from '@/features/reconciliation';
import { useDateFormatter } from '@/i18n';
import { usePrivateAmountFormatter, useRates, useToday } from '@/stores';

import { returnToOverview } from './returnToOverview';

function StartingBalanceForm({ account, fy }: AccountScreenProps & { fy: Fy }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  const { saveConfirmation } = useConfirmations(account);
  const rates = useRates();
  const { profile, confirmedBalances, ledger } = account;
  const previousBalance = confirmedBalances.find((confirmation) => confirmation.fy === fy);

  const { control, handleSubmit, formState } = useForm({
    defaultValues: { amountText: previousBalance ? formatNumber(previousBalance.amount) : '' },
  });
  const { field, fieldState } = useController({
    control,
    name: 'amountText',
    rules: {
      validate: (text) => parseRupees(text) !== null || t('transcription.balance.required'),
    },
  });
  const { ref: inputRef, value: amountText, onChange } = field;
  const { discardDialog, leaveForm } = useDiscardGuard(formState.isDirty);

  const amount = parseRupees(amountText);
  const highestBalance = useMemo(
    () => computeHighestBalance(profile, fy, rates),
    [profile, fy, rates],
  );
  const row = ledger.rows.find((ledgerRow) => ledgerRow.fy === fy);
  const estimatedBalance = row ? getComputedClosing(row) : 0;
  const endDate = getFyEndDate(fy);
  const label = t('transcription.balance.label', { date: formatDate(endDate) });

  async function saveBalance() {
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
      <View>
        <AppText aria-hidden variant="label" color="textSecondary" align="center">
          {label}
        </AppText>
        <LargeAmountField
          ref={inputRef}
          isCentered
          autoFocus
          label={label}
          value={amountText}
          onChangeText={onChange}
          error={fieldState.error?.message}
          warning={
            amount !== null && amount > highestBalance
              ? t('transcription.balance.tooHigh', { amount: formatRupees(highestBalance) })
              : undefined
          }
          hint={t('transcription.balance.hint')}
        />
      </View>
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
