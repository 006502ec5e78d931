import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldMessage, LargeAmountField, PaymentMethodControl } from '@/components/forms';
import { AppText, Button, Card, Footnote, Screen } from '@/components/ui';
import {
  buildSchedulePreview,
  getDefaultSchedule,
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
import { ScheduleFields } from './ScheduleFields';
import { useAmountForm } from './useAmountForm';

export function RepeatDepositScreen({ account }: AccountScreenProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { profile } = account;
  const { amount, amountFieldProps, handleSubmit } = useAmountForm('');
  const [defaultSchedule] = useState(() => getDefaultSchedule(account, today));
  const [schedule, setSchedule] = useState(defaultSchedule);
  const [overrides, setOverrides] = useState<ScheduleOverrides>({});
  const [editedRow, setEditedRow] = useState<SchedulePreviewRow | null>(null);
  const isDirty =
    amountFieldProps.value !== '' ||
    schedule !== defaultSchedule ||
    Object.keys(overrides).length > 0;
  const batch = useBatch(account, isDirty);

  const rows = useMemo(
    () => buildSchedulePreview(batch.baseAccount, { schedule, amount, overrides }, today),
    [batch.baseAccount, schedule, amount, overrides, today],
  );
  const includedRows = rows.filter((row) => row.isIncluded);
  const checks = rows.flatMap((row) => row.check ?? []);
  const isReversed = schedule.endDate < schedule.startDate;
  const scheduleError =
    rows.length === 0
      ? t(`transcription.repeat.${isReversed ? 'endBeforeStart' : 'noDates'}`)
      : undefined;

  function overrideRow({ key }: SchedulePreviewRow, override: ScheduleOverride) {
    setOverrides((current) => ({ ...current, [key]: { ...current[key], ...override } }));
  }

  const header = (
    <View style={styles.header}>
      <View>
        <AppText aria-hidden variant="label" color="textSecondary" align="center">
          {t('transcription.repeat.amount')}
        </AppText>
        <LargeAmountField
          {...amountFieldProps}
          isCentered
          autoFocus
          label={t('transcription.repeat.amount')}
        />
      </View>
      <Card style={styles.fields}>
        <ScheduleFields
          profile={profile}
          schedule={schedule}
          error={scheduleError}
          onChange={setSchedule}
        />
        <PaymentMethodControl value={batch.method} onChange={batch.setMethod} />
      </Card>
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
        label={t('transcription.batch.save', { count: includedRows.length })}
        disabled={includedRows.length === 0}
        onPress={handleSubmit(
          () => batch.submitBatch(rows.map((row) => row.check)),
          () => batch.setScrollRequest({ index: null }),
        )}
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
        renderRow={(row) => (
          <PreviewRow
            profile={profile}
            row={row}
            onToggle={() => overrideRow(row, { isIncluded: !row.isIncluded })}
            onEdit={() => setEditedRow(row)}
          />
        )}
      />
      {editedRow && (
        <EditRowSheet
          profile={profile}
          row={editedRow}
          onClose={() => setEditedRow(null)}
          onConfirm={(override) => {
            overrideRow(editedRow, override);
            setEditedRow(null);
          }}
        />
      )}
      {batch.overlays}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  fields: { padding: SPACING.md, gap: SPACING.sm },
});
