import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { FieldMessage } from '@/components/forms';
import { Button, Footnote, Screen, useAnnouncement, useHasElapsed } from '@/components/ui';
import {
  buildSchedulePreview,
  type AccountSummary,
  type MonthIndex,
  type PaymentMethod,
  type ScheduleOverride,
  type SchedulePreviewInput,
} from '@/domain';
import { useTranslator } from '@/i18n';
import { useServices } from '@/services';
import { useToday } from '@/stores';

import { BatchList } from '../batch/BatchList';
import { BatchSummary } from '../batch/BatchSummary';
import { useBatch } from '../batch/useBatch';
import { useScrollRequest } from '../batch/useScrollRequest';
import { EditRowSheet } from './EditRowSheet';
import { NewBalanceRow } from './NewBalanceRow';
import { PreviewRow } from './PreviewRow';
import { ScheduleSummary } from './ScheduleSummary';

/** Save appears where Preview was, so it waits this long for the end of a double tap. */
const DOUBLE_TAP_MS = 400;

interface PreviewStepProps extends SchedulePreviewInput {
  account: AccountSummary;
  method: PaymentMethod;
  onOverride: (key: MonthIndex, override: ScheduleOverride) => void;
  /** Returns to the schedule step. Android's back button calls it too. */
  onBack: () => void;
  onSaved: () => void;
}

export function PreviewStep(props: PreviewStepProps) {
  const { account, amount, schedule, method, overrides, onOverride, onBack, onSaved } = props;
  const t = useTranslator();
  const today = useToday();
  const { backButton } = useServices();
  const [scrollRequest, scrollToRow] = useScrollRequest();
  const batch = useBatch({ account, method, scrollToRow, onSaved });
  const [editedKey, setEditedKey] = useState<MonthIndex | null>(null);
  const title = t('transcription.repeat.previewTitle');
  useAnnouncement(title);
  const isSaveEnabled = useHasElapsed(DOUBLE_TAP_MS);
  useFocusEffect(useCallback(() => backButton.subscribe(onBack), [backButton, onBack]));

  const rows = buildSchedulePreview(batch.baseAccount, { schedule, amount, overrides }, today);
  const includedRows = rows.filter((row) => row.isIncluded);
  const checks = rows.flatMap((row) => row.check ?? []);
  const editedRow = rows.find((row) => row.key === editedKey);

  const header = (
    <>
      <ScheduleSummary amount={amount} schedule={schedule} onEdit={onBack} />
      <Footnote>{t('transcription.repeat.previewHint')}</Footnote>
      <BatchSummary account={account} lines={includedRows} />
    </>
  );

  const footer = (
    <>
      <FieldMessage error={batch.describeRejection(checks)} />
      <NewBalanceRow account={batch.baseAccount} checks={checks} />
      <Button
        label={t('transcription.repeat.save', { count: includedRows.length })}
        disabled={!isSaveEnabled || includedRows.length === 0}
        onPress={() => batch.submitBatch(rows.map((row) => row.check))}
      />
    </>
  );

  return (
    <Screen kind="form" holdsList title={title} footer={footer}>
      <BatchList
        rows={rows}
        header={header}
        scrollRequest={scrollRequest}
        renderRow={(row) => (
          <PreviewRow
            profile={account.profile}
            row={row}
            onOverride={onOverride}
            onEdit={setEditedKey}
          />
        )}
      />
      {editedRow && (
        <EditRowSheet
          profile={account.profile}
          row={editedRow}
          onClose={() => setEditedKey(null)}
          onConfirm={(override) => {
            onOverride(editedRow.key, override);
            setEditedKey(null);
          }}
        />
      )}
      {batch.duplicatesSheet}
    </Screen>
  );
}
