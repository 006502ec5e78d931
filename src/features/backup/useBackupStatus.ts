import { toIsoDate } from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';
import { getBackupStatus, useDataState, useSetting } from '@/stores';

/** `dateText` is the local date of the last backup, and `summary` a line that states it. */
export function useBackupStatus() {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const status = useDataState((state) => getBackupStatus(state.data));
  const lastBackup = useSetting('lastBackup');
  const dateText = lastBackup && formatDate(toIsoDate(new Date(lastBackup.createdAt)));
  const summary = dateText ? t('backup.lastBackupOn', { date: dateText }) : t('backup.noBackup');
  const isBackupDue = status === 'missing' || status === 'outdated';
  return { status, isBackupDue, dateText, summary };
}
