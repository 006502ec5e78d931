import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui';
import type { Settings } from '@/domain';
import { useCommit } from '@/features/persistence';
import { useTranslator } from '@/i18n';
import { useServices } from '@/services';
import { changeSettings, computeChecksum, serializeBackup, useStores } from '@/stores';

import { useJsonShare } from './useJsonShare';

/**
 * `startExport` shares a backup. The share sheet does not report whether the file was saved, so
 * the backup is recorded only when the user says so in `exportOverlay`.
 */
export function useBackupExport() {
  const t = useTranslator();
  const { clock } = useServices();
  const { dataStore } = useStores();
  const commit = useCommit();
  const shareJson = useJsonShare();
  const [sharedBackup, setSharedBackup] = useState<Settings['lastBackup']>();

  async function startExport(): Promise<void> {
    const { data } = dataStore.getState();
    const createdAt = clock.getNow().toISOString();
    const isShared = await shareJson({
      baseName: 'tanaya-backup',
      title: t('backup.export.shareTitle'),
      createText: () => serializeBackup(data, createdAt),
    });
    if (isShared) setSharedBackup({ createdAt, checksum: computeChecksum(data) });
  }

  async function recordBackup(): Promise<void> {
    const update = changeSettings({ lastBackup: sharedBackup });
    if (await commit(update, { successMessage: t('backup.export.recorded') })) {
      setSharedBackup(undefined);
    }
  }

  const exportOverlay = sharedBackup && (
    <ConfirmDialog
      title={t('backup.export.confirmTitle')}
      message={t('backup.export.confirmMessage')}
      cancelLabel={t('backup.export.notSaved')}
      confirmLabel={t('backup.export.saved')}
      onCancel={() => setSharedBackup(undefined)}
      onConfirm={recordBackup}
    />
  );
  return { startExport, exportOverlay };
}
