import { useState } from 'react';

import { ConfirmDialog, Footnote } from '@/components/ui';
import { toIsoDate } from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';
import { useServices } from '@/services';
import {
  readBackupFile,
  toRestoredData,
  useDataState,
  useStores,
  type BackupResult,
} from '@/stores';

import { describeBackupProblem } from './describeBackupProblem';
import { ReplaceSheet } from './ReplaceSheet';

/** `startImport` opens the file picker. Render `importOverlay` for its preview or its problem. */
export function useBackupImport() {
  const t = useTranslator();
  const dateFormatter = useDateFormatter();
  const { fileSystem } = useServices();
  const { dataStore } = useStores();
  const hasPreviousData = useDataState((state) => state.hasPreviousData);
  const [result, setResult] = useState<BackupResult | null>(null);
  const closeOverlay = () => setResult(null);

  async function startImport(): Promise<void> {
    closeOverlay();
    try {
      const file = await fileSystem.pickFile();
      if (file) setResult(await readBackupFile(file));
    } catch {
      setResult({ problem: { kind: 'readFailed' } });
    }
  }

  function renderOverlay({ backup, problem }: BackupResult) {
    if (problem) {
      return (
        <ConfirmDialog
          title={t('backup.import.problemTitle')}
          message={describeBackupProblem(t, dateFormatter, problem)}
          cancelLabel={t('common.close')}
          confirmLabel={t('backup.import.chooseAnother')}
          onCancel={closeOverlay}
          onConfirm={startImport}
        >
          <Footnote>{t('backup.import.nothingChanged')}</Footnote>
        </ConfirmDialog>
      );
    }
    const date = dateFormatter.formatDate(toIsoDate(new Date(backup.createdAt)));
    return (
      <ReplaceSheet
        title={t('backup.import.previewTitle')}
        subtitle={t('backup.import.madeOn', { date })}
        incomingTitle={t('backup.import.incomingTitle')}
        incomingData={backup.data}
        discardsPreviousData={hasPreviousData}
        replaceData={() => dataStore.getState().replaceAll(toRestoredData(backup))}
        onClose={closeOverlay}
      />
    );
  }

  return { startImport, importOverlay: result && renderOverlay(result) };
}
