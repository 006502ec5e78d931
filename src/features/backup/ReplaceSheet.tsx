import { Button, Footnote, Notice, Sheet, showToast } from '@/components/ui';
import type { AppData } from '@/domain';
import { useWriteReporter } from '@/features/persistence';
import { useTranslator } from '@/i18n';
import { useServices } from '@/services';
import { hasRecords, useDataState, useStores } from '@/stores';

import { RecordSummary } from './RecordSummary';

interface ReplaceSheetProps {
  title: string;
  subtitle?: string;
  /** The heading of the summary of `incomingData`. */
  incomingTitle: string;
  incomingData: AppData;
  /** Whether `replaceData` displaces the records that an earlier import replaced. */
  discardsPreviousData?: boolean;
  replaceData: () => Promise<void>;
  onClose: () => void;
}

/** Shows what comes in and what it replaces, and runs `replaceData` once the user confirms. */
export function ReplaceSheet(props: ReplaceSheetProps) {
  const { incomingTitle, incomingData, discardsPreviousData, replaceData, ...sheetProps } = props;
  const t = useTranslator();
  const { haptics } = useServices();
  const { dataStore } = useStores();
  const reportWrite = useWriteReporter();
  const currentData = useDataState((state) => state.data);
  const isUnreadable = useDataState((state) => state.status === 'unreadable');
  const isUndoable = hasRecords(currentData);

  async function undoReplacement(): Promise<void> {
    const isStored = await reportWrite(dataStore.getState().swapWithPrevious());
    if (isStored) showToast(t('backup.replace.undone'));
  }

  async function confirmReplacement(): Promise<void> {
    if (!(await reportWrite(replaceData()))) return;
    sheetProps.onClose();
    haptics.signalSuccess();
    const action = isUndoable ? { label: t('common.undo'), onPress: undoReplacement } : undefined;
    showToast(t('backup.replace.done'), { action });
  }

  const confirmLabel = isUndoable || isUnreadable ? 'replaceRecords' : 'restoreRecords';
  return (
    <Sheet
      {...sheetProps}
      footer={<Button label={t(`backup.replace.${confirmLabel}`)} onPress={confirmReplacement} />}
    >
      {/* A permanent loss comes first, so that it is read without scrolling. */}
      {isUnreadable && <Notice message={t('backup.replace.unreadableNote')} />}
      {isUndoable && discardsPreviousData && <Notice message={t('backup.replace.discardNote')} />}
      <RecordSummary
        title={incomingTitle}
        data={incomingData}
        icon="tray-arrow-down"
        tone="success"
      />
      {isUndoable && (
        <RecordSummary
          title={t('backup.replace.outgoingTitle')}
          data={currentData}
          icon="cellphone"
          tone="warning"
        />
      )}
      {!isUnreadable && (
        <Footnote>
          {t(isUndoable ? 'backup.replace.undoableNote' : 'backup.replace.emptyNote')}
        </Footnote>
      )}
    </Sheet>
  );
}
