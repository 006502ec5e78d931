import { useState } from 'react';

import { Button, ErrorState, ListGroup, ListRow, Notice, Screen, showToast } from '@/components/ui';
import { useTranslator } from '@/i18n';
import { useStores } from '@/stores';

import { EraseDialog } from './EraseDialog';
import { useBackupImport } from './useBackupImport';
import { useJsonShare } from './useJsonShare';

/** Replaces the navigator while the stored data is unreadable. It writes only when confirmed. */
export function RecoveryScreen() {
  const t = useTranslator();
  const { dataStore } = useStores();
  const shareJson = useJsonShare();
  const { startImport, importOverlay } = useBackupImport();
  const [isEraseOpen, setIsEraseOpen] = useState(false);

  async function retryLoad(): Promise<void> {
    await dataStore.getState().load();
    if (dataStore.getState().status === 'unreadable') {
      showToast(t('backup.recovery.stillUnreadable'), { isError: true });
    }
  }

  function shareRawData(): Promise<boolean> {
    return shareJson({
      baseName: 'tanaya-raw-data',
      title: t('backup.recovery.share'),
      createText: async () => JSON.stringify(await dataStore.getState().readRawData(), null, 2),
    });
  }

  return (
    <Screen kind="plain">
      <ErrorState title={t('backup.recovery.title')} message={t('backup.recovery.message')}>
        <Button icon="refresh" label={t('common.tryAgain')} onPress={retryLoad} />
      </ErrorState>
      <ListGroup title={t('backup.recovery.optionsHeading')}>
        <ListRow
          icon="share-variant-outline"
          title={t('backup.recovery.share')}
          subtitle={t('backup.recovery.shareSubtitle')}
          onPress={shareRawData}
        />
        <ListRow
          icon="tray-arrow-down"
          tone="success"
          title={t('backup.recovery.restore')}
          subtitle={t('backup.import.subtitle')}
          onPress={startImport}
        />
        <ListRow
          icon="delete-outline"
          tone="error"
          titleColor="error"
          title={t('backup.recovery.startAfresh')}
          subtitle={t('backup.recovery.startAfreshSubtitle')}
          onPress={() => setIsEraseOpen(true)}
        />
      </ListGroup>
      {importOverlay}
      {isEraseOpen && (
        <EraseDialog onClose={() => setIsEraseOpen(false)}>
          <Notice
            message={t('backup.recovery.eraseWarning')}
            action={{ label: t('backup.recovery.share'), onPress: shareRawData }}
          />
        </EraseDialog>
      )}
    </Screen>
  );
}
