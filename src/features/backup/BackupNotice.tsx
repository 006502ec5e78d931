import { router } from 'expo-router';

import { Notice } from '@/components/ui';
import { HREFS } from '@/features/navigation';
import { useTranslator } from '@/i18n';

import { useBackupStatus } from './useBackupStatus';

/** States when the last backup was made, and prompts for one when the records have changed. */
export function BackupNotice() {
  const t = useTranslator();
  const { status, isBackupDue, dateText, summary } = useBackupStatus();
  if (status === 'noRecords' && !dateText) return null;

  const action = { label: t('backup.backUp'), onPress: () => router.navigate(HREFS.backup) };
  return (
    <Notice
      title={summary}
      message={t(`backup.status.${status}`)}
      tone={isBackupDue ? 'warning' : 'success'}
      icon={isBackupDue ? 'backup-restore' : 'check-circle-outline'}
      action={isBackupDue ? action : undefined}
    />
  );
}
