import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from '@/components/forms';
import { Button, Footnote, Screen } from '@/components/ui';
import {
  buildSchedulePreview,
  getDefaultSchedule,
  type MonthIndex,
  type ScheduleOverride,
  type ScheduleOverrides,
  type SchedulePreviewRow,
} from '@/domain';
import type { AccountScreenProps } from '@/features/navigation';
import { useToday } from '@/stores';
import { SPACING } from '@/theme';

import { BatchList } from '../batch/BatchList';
import { BatchSummary } from '../batch/BatchSummary';
import { useBatch } from '../batch/useBatch';
import { EditRowSheet } from './EditRowSheet';
import { NewBalanceRow } from './NewBalanceRow';
import { PreviewRow } from './PreviewRow';
import { RepeatAmountField } from './RepeatAmountField';
import { ScheduleCard } from './ScheduleCard';
import { parseCopiedAmount, useAmountForm, type AmountFormValues } from './useAmountForm';

export function RepeatDepositScreen({ account }: AccountScreenProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { profile } = account;
  const { control, handleSubmit } = useAmountForm('');
  const [previewText, setPreviewText] = useState('');
  const amount = parseCopiedAmount(previewText);
  const [defaultSchedule] = useState(() => getDefaultSchedule(account, today));
  const [schedule, setSchedule] = useState(defaultSchedule);
  const [overrides, setOverrides] = useState<ScheduleOverrides>({});
  const [editedRow, setEditedRow] = useState<SchedulePreviewRow | null>(null);
  const isDirty =
    previewText !== '' || schedule !== defaultSchedule || Object.keys(overrides).length > 0;
  const batch = useBatch(account, isDirty);

  const rows = useMemo(
    () => buildSchedulePreview(batch.baseAccount, { schedule, amount, overrides }, today),
    [batch.baseAccount, schedule, amount, overrides, today],
  );
  const includedRows = rows.filter((row) => row.isIncluded);
  const depositCount = includedRows.length;
  const checks = rows.flatMap((row) => row.check ?? []);
  const isReversed = schedule.endDate < schedule.startDate;
  const scheduleError =
    rows.length === 0
      ? t(`transcription.repeat.${isReversed ? 'endBeforeStart' : 'noDates'}`)
      : undefined;

  const overrideRow = useCallback((key: MonthIndex, override: ScheduleOverride) => {
    setOverrides((current) => ({ ...current, [key]: { ...current[key], ...override } }));
  }, []);

  const renderRow = useCallback(
    (row: SchedulePreviewRow) => (
      <PreviewRow profile={profile} row={row} onOverride={overrideRow} onEdit={setEditedRow} />
    ),
    [profile, overrideRow],
  );

  /** Rebuilds the rows from `amountText`, because the preview can lag behind the field. */
  function saveSchedule({ amountText }: AmountFormValues): Promise<void> {
    const input = { schedule, overrides, amount: parseCopiedAmount(amountText) };
    const currentRows = buildSchedulePreview(batch.baseAccount, input, today);
    return batch.submitBatch(currentRows.map((row) => row.check));
  }

  const header = (
    <View style={styles.header}>
      <RepeatAmountField control={control} onPreviewText={setPreviewText} />
      <ScheduleCard
        profile={profile}
        schedule={schedule}
        method={batch.method}
        error={scheduleError}
        onChange={setSchedule}
        onChangeMethod={batch.setMethod}
      />
      {rows.length > 0 && (
        <>
          <Footnote>{t('transcription.repeat.previewHint')}</Footnote>
          <BatchSummary account={account} lines={includedRows} />
        </>
      )}
    </View>
  );

  const footer = (
    <>
      <FieldMessage error={batch.describeRejection(checks)} />
      {amount !== null && <NewBalanceRow account={batch.baseAccount} checks={checks} />}
      <Button
        label={
          depositCount === 0
            ? t('common.save')
            : t('transcription.batch.save', { count: depositCount })
        }
        disabled={depositCount === 0}
        onPress={handleSubmit(saveSchedule, () => batch.setScrollRequest({ index: null }))}
      />
    </>
  );

  return (
    <Screen kind="form" holdsList title={t('transcription.repeat.title')} footer={footer}>
      <BatchList
        rows={rows}
        header={header}
        scrollRequest={batch.scrollRequest}
        keyboardDismissMode="on-drag"
        renderRow={renderRow}
      />
      {editedRow && (
        <EditRowSheet
          profile={profile}
          row={editedRow}
          onClose={() => setEditedRow(null)}
          onConfirm={(override) => {
            overrideRow(editedRow.key, override);
            setEditedRow(null);
          }}
        />
      )}
      {batch.overlays}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });
