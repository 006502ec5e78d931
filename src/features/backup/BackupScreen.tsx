import { Button, EmptyState, Footnote, ListGroup, ListRow, Screen } from '@/components/ui';
import { useTranslator } from '@/i18n';
import { hasRecords, useDataState } from '@/stores';

import { LastBackupCard } from './LastBackupCard';
import { PreviousDataRow } from './PreviousDataRow';
import { RecordSummary } from './RecordSummary';
import { useBackupExport } from './useBackupExport';
import { useBackupImport } from './useBackupImport';

export function BackupScreen() {
  const t = useTranslator();
  const data = useDataState((state) => state.data);
  const hasPreviousData = useDataState((state) => state.hasPreviousData);
  const { startExport, exportOverlay } = useBackupExport();
  const { startImport, importOverlay } = useBackupImport();
  const canExport = hasRecords(data);

  const exportButton = (
    <Button icon="tray-arrow-up" label={t('backup.export.action')} onPress={startExport} />
  );
  return (
    <Screen title={t('backup.title')} footer={canExport && exportButton}>
      {canExport ? (
        <>
          <LastBackupCard />
          <RecordSummary title={t('backup.onThisPhone')} data={data} icon="cellphone" />
          <Footnote>{t('backup.export.advice')}</Footnote>
        </>
      ) : (
        <EmptyState
          icon="backup-restore"
          title={t('backup.empty.title')}
          message={t('backup.empty.message')}
        >
          <Button icon="tray-arrow-down" label={t('backup.import.action')} onPress={startImport} />
        </EmptyState>
      )}
      {(canExport || hasPreviousData) && (
        <ListGroup title={t('backup.restoreHeading')}>
          {canExport && (
            <ListRow
              icon="tray-arrow-down"
              tone="success"
              title={t('backup.import.action')}
              subtitle={t('backup.import.subtitle')}
              onPress={startImport}
            />
          )}
          {hasPreviousData && <PreviousDataRow />}
        </ListGroup>
      )}
      {exportOverlay}
      {importOverlay}
    </Screen>
  );
}
