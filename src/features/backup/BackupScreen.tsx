import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, Footnote, HeroCard, ListGroup, ListRow, Screen } from '@/components/ui';
import { useDataState } from '@/stores';

import { PreviousDataRow } from './PreviousDataRow';
import { RecordSummary } from './RecordSummary';
import { useBackupExport } from './useBackupExport';
import { useBackupImport } from './useBackupImport';
import { useBackupStatus } from './useBackupStatus';

export function BackupScreen() {
  const { t } = useTranslation();
  const data = useDataState((state) => state.data);
  const hasPreviousData = useDataState((state) => state.hasPreviousData);
  const { status, dateText } = useBackupStatus();
  const { startExport, exportOverlay } = useBackupExport();
  const { startImport, importOverlay } = useBackupImport();
  const hasRecords = status !== 'noRecords';

  const exportButton = (
    <Button
      icon="tray-arrow-up"
      variant={hasRecords ? 'filled' : 'tonal'}
      label={t('backup.export.action')}
      onPress={startExport}
    />
  );
  return (
    <Screen title={t('backup.title')} footer={exportButton}>
      <HeroCard>
        <View accessible>
          <AppText variant="caption" color="onHeroSecondary">
            {t('backup.lastBackup')}
          </AppText>
          <AppText variant="tabTitle" color="onHero">
            {dateText ?? t('backup.noBackup')}
          </AppText>
        </View>
        <AppText variant="bodySmall" color="onHeroSecondary">
          {t(`backup.status.${status}`)}
        </AppText>
      </HeroCard>
      {hasRecords && <RecordSummary title={t('backup.onThisPhone')} data={data} icon="cellphone" />}
      <ListGroup title={t('backup.restoreHeading')}>
        <ListRow
          icon="tray-arrow-down"
          tone="success"
          title={t('backup.import.action')}
          subtitle={t('backup.import.subtitle')}
          onPress={startImport}
        />
        {hasPreviousData && <PreviousDataRow />}
      </ListGroup>
      <Footnote>{t('backup.export.advice')}</Footnote>
      {exportOverlay}
      {importOverlay}
    </Screen>
  );
}
