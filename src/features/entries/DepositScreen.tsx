import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { AccountScreenProps } from '@/features/navigation';
import { useTranslator } from '@/i18n';

import { DepositForm } from './DepositForm';
import { parseDepositPrefill } from './depositFormValues';
import { MissingEntryScreen } from './MissingEntryScreen';

function DepositEditor({ account, depositId }: AccountScreenProps & { depositId: string }) {
  const t = useTranslator();
  const currentDeposit = account.deposits.find(({ id }) => id === depositId);
  // Keeps the form on screen while it closes after a deletion.
  const [initialDeposit] = useState(currentDeposit);
  const deposit = currentDeposit ?? initialDeposit;
  if (deposit) return <DepositForm account={account} storedDeposit={deposit} />;
  return (
    <MissingEntryScreen
      title={t('passbook.depositForm.editTitle')}
      heading={t('passbook.depositForm.missing')}
    />
  );
}

/** Edits the deposit that the `depositId` parameter names, or adds one from `amount` and `date`. */
export function DepositScreen({ account }: AccountScreenProps) {
  const params = useLocalSearchParams<{ depositId?: string }>();
  const { depositId } = params;
  if (depositId === undefined)
    return <DepositForm account={account} prefill={parseDepositPrefill(params)} />;
  return <DepositEditor key={depositId} account={account} depositId={depositId} />;
}
