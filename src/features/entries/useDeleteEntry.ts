import type { RecordedEntry } from '@/domain';
import { useCommit } from '@/features/persistence';
import { useTranslator } from '@/i18n';
import { putRecords, removeRecords } from '@/stores';

/** Returns a function that deletes an entry, offers Undo, and tells if the entry was deleted. */
export function useDeleteEntry() {
  const t = useTranslator();
  const commit = useCommit();
  return function deleteEntry({ kind, record }: RecordedEntry): Promise<boolean> {
    const listName = kind === 'deposit' ? 'deposits' : 'withdrawals';
    return commit(removeRecords(listName, [record.id]), {
      successMessage: t(`passbook.entries.deleted.${kind}`),
      undo: putRecords(listName, [record]),
    });
  };
}
