import { useState } from 'react';

import { ListRow } from '@/components/ui';
import type { AppData } from '@/domain';
import { useWriteReporter } from '@/features/persistence';
import { useTranslator } from '@/i18n';
import { useStores } from '@/stores';

import { ReplaceSheet } from './ReplaceSheet';

/** Previews and brings back the records that an import replaced. */
export function PreviousDataRow() {
  const t = useTranslator();
  const { readPreviousData, swapWithPrevious } = useStores().dataStore.getState();
  const reportWrite = useWriteReporter();
  const [previousData, setPreviousData] = useState<AppData | null>(null);
  return (
    <>
      <ListRow
        icon="history"
        tone="warning"
        title={t('backup.previous.title')}
        subtitle={t('backup.previous.subtitle')}
        onPress={() => reportWrite(readPreviousData().then(setPreviousData))}
      />
      {previousData && (
        <ReplaceSheet
          title={t('backup.previous.previewTitle')}
          incomingTitle={t('backup.previous.incomingTitle')}
          incomingData={previousData}
          replaceData={swapWithPrevious}
          onClose={() => setPreviousData(null)}
        />
      )}
    </>
  );
}
