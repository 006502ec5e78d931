import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { MissingEntryScreen } from '@/features/entries';
import type { AccountScreenProps } from '@/features/navigation';
import { useTranslator } from '@/i18n';

import { WithdrawalForm } from './WithdrawalForm';

function SavedWithdrawalForm({
  account,
  withdrawalId,
}: AccountScreenProps & { withdrawalId: string }) {
  const t = useTranslator();
  // Read once, so that the form stays on screen while it slides away after a deletion.
  const [withdrawal] = useState(() => account.withdrawals.find(({ id }) => id === withdrawalId));
  if (!withdrawal) {
    return (
      <MissingEntryScreen title={t('withdrawals.editTitle')} heading={t('withdrawals.missing')} />
    );
  }
  return <WithdrawalForm account={account} savedWithdrawal={withdrawal} />;
}

/** Records a withdrawal, or edits the one that the route's `withdrawalId` names. */
export function WithdrawalScreen({ account }: AccountScreenProps) {
  const { withdrawalId } = useLocalSearchParams<{ withdrawalId?: string }>();
  if (withdrawalId === undefined) return <WithdrawalForm account={account} />;
  return <SavedWithdrawalForm key={withdrawalId} account={account} withdrawalId={withdrawalId} />;
}
