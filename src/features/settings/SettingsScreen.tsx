import { router } from 'expo-router';
import { useState } from 'react';

import { ListGroup, ListRow, Notice, Screen } from '@/components/ui';
import { EraseDialog, useBackupStatus } from '@/features/backup';
import { HREFS } from '@/features/navigation';
import { useTranslator } from '@/i18n';
import { useSetting } from '@/stores';

import { AppearanceGroup } from './AppearanceGroup';
import { DefaultRateSheet } from './DefaultRateSheet';
import { RateRow } from './RateRow';
import { useConfirmedThroughText } from './useConfirmedThroughText';

export function SettingsScreen() {
  const t = useTranslator();
  const defaultRate = useSetting('defaultRate');
  const confirmedThroughText = useConfirmedThroughText();
  const { isBackupDue, summary } = useBackupStatus();
  const [overlay, setOverlay] = useState<'defaultRate' | 'erase' | null>(null);
  const closeOverlay = () => setOverlay(null);

  function openBackup(): void {
    closeOverlay();
    router.navigate(HREFS.backup);
  }

  return (
    <Screen title={t('settings.title')}>
      <ListGroup title={t('settings.ratesHeading')}>
        <RateRow
          icon="percent-outline"
          tone="warning"
          title={t('settings.defaultRate.title')}
          subtitle={t('settings.defaultRate.subtitle')}
          ratePercent={defaultRate}
          onPress={() => setOverlay('defaultRate')}
        />
        <ListRow
          icon="chart-timeline-variant"
          tone="warning"
          title={t('settings.rates.title')}
          subtitle={confirmedThroughText}
          onPress={() => router.navigate(HREFS.rates)}
        />
      </ListGroup>
      <AppearanceGroup />
      <ListGroup title={t('settings.dataHeading')}>
        <ListRow
          icon="backup-restore"
          title={t('backup.title')}
          subtitle={summary}
          onPress={openBackup}
        />
        <ListRow
          icon="delete-outline"
          tone="error"
          titleColor="error"
          title={t('settings.erase.title')}
          subtitle={t('settings.erase.subtitle')}
          onPress={() => setOverlay('erase')}
        />
      </ListGroup>
      {overlay === 'defaultRate' && <DefaultRateSheet onClose={closeOverlay} />}
      {overlay === 'erase' && (
        <EraseDialog onClose={closeOverlay}>
          {isBackupDue && (
            <Notice
              message={t('settings.erase.noBackupWarning')}
              action={{ label: t('settings.erase.backUpFirst'), onPress: openBackup }}
            />
          )}
        </EraseDialog>
      )}
    </Screen>
  );
}
