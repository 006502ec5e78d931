import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, goBack, Screen } from '@/components/ui';
import type { AccountScreenProps } from '@/features/navigation';

import { WithdrawalForm } from './WithdrawalForm';

function MissingWithdrawalScreen() {
  const { t } = useTranslation();
  return (
    <Screen kind="form" title={t('withdrawals.editTitle')}>
      <EmptyState
        icon="file-question-outline"
        title={t('withdrawals.missing.title')}
        message={t('withdrawals.missing.message')}
      >
        <Button label={t('common.back')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}

function SavedWithdrawalForm({
  account,
  withdrawalId,
}: AccountScreenProps & { withdrawalId: string }) {
  // Read once, so that the form stays on screen while it slides away after a deletion.
  const [withdrawal] = useState(() => account.withdrawals.find(({ id }) => id === withdrawalId));
  if (!withdrawal) return <MissingWithdrawalScreen />;
  return <WithdrawalForm account={account} savedWithdrawal={withdrawal} />;
}

/** Records a withdrawal, or edits the one that the route's `withdrawalId` names. */
export function WithdrawalScreen({ account }: AccountScreenProps) {
  const { withdrawalId } = useLocalSearchParams<{ withdrawalId?: string }>();
  if (withdrawalId === undefined) return <WithdrawalForm account={account} />;
  return <SavedWithdrawalForm key={withdrawalId} account={account} withdrawalId={withdrawalId} />;
}
