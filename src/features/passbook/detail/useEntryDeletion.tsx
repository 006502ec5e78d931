import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui';
import { listConfirmationsFromDate, type Account, type RecordedEntry } from '@/domain';
import { ConfirmedBalanceNotice, useDeleteEntry } from '@/features/entries';
import { useDateFormatter, useTranslator } from '@/i18n';
import { useCollection, usePrivateAmountFormatter } from '@/stores';

/** Deletes an entry at once, or asks first when a confirmed balance would absorb the deletion. */
export function useEntryDeletion(account: Account) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  const deleteEntry = useDeleteEntry();
  // Unlike `account`, this keeps its identity when an entry changes, and so does `requestDeletion`.
  const allConfirmedBalances = useCollection('confirmedBalances');
  const [pendingEntry, setPendingEntry] = useState<RecordedEntry | null>(null);

  async function requestDeletion(entry: RecordedEntry): Promise<void> {
    const confirmedBalances = allConfirmedBalances.filter(
      ({ profileId }) => profileId === entry.record.profileId,
    );
    const isConfirmed = listConfirmationsFromDate({ confirmedBalances }, entry.date).length > 0;
    if (isConfirmed) setPendingEntry(entry);
    else await deleteEntry(entry);
  }

  const deletionDialog = pendingEntry && (
    <ConfirmDialog
      title={t('passbook.entries.deleteTitle')}
      message={t('passbook.entries.deleteMessage', {
        amount: formatAmount(pendingEntry.record.amount),
        date: formatDate(pendingEntry.date),
      })}
      confirmLabel={t('common.delete')}
      isDestructive
      onCancel={() => setPendingEntry(null)}
      onConfirm={() => {
        setPendingEntry(null);
        return deleteEntry(pendingEntry);
      }}
    >
      <ConfirmedBalanceNotice account={account} date={pendingEntry.date} />
    </ConfirmDialog>
  );

  return { requestDeletion, deletionDialog };
}
