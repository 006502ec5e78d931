import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Button,
  EmptyState,
  Footnote,
  HeroCard,
  ListGroup,
  ListRow,
  Screen,
} from '@/components/ui';
import { hasRecords, useDataState } from '@/stores';

import { PreviousDataRow } from './PreviousDataRow';
import { RecordSummary } from './RecordSummary';
import { useBackupExport } from './useBackupExport';
import { useBackupImport } from './useBackupImport';
import { useBackupStatus } from './useBackupStatus';

function LastBackupCard() {
  const { t } = useTranslation();
  const { status, dateText } = useBackupStatus();
  return (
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
  );
}

export function BackupScreen() {
  const { t } = useTranslation();
  const data = useDataState((state) => state.data);
  const hasPreviousData = useDataState((state) => state.hasPreviousData);
  const { startExport, exportOverlay } = useBackupExport();
  const { startImport, importOverlay } = useBackupImport();

  if (!hasRecords(data)) {
    return (
      <Screen title={t('backup.title')}>
        <EmptyState
          icon="backup-restore"
          title={t('backup.empty.title')}
          message={t('backup.empty.message')}
        >
          <Button icon="tray-arrow-down" label={t('backup.import.action')} onPress={startImport} />
        </EmptyState>
        {hasPreviousData && (
          <ListGroup>
            <PreviousDataRow />
          </ListGroup>
        )}
        {importOverlay}
      </Screen>
    );
  }

  return (
    <Screen
      title={t('backup.title')}
      footer={
        <Button icon="tray-arrow-up" label={t('backup.export.action')} onPress={startExport} />
      }
    >
      <LastBackupCard />
      <RecordSummary title={t('backup.onThisPhone')} data={data} icon="cellphone" />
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
