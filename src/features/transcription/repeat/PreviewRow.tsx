import { StyleSheet } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import {
  formatRupees,
  type MonthIndex,
  type Profile,
  type ScheduleOverride,
  type SchedulePreviewRow,
} from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';
import { RADIUS, TOUCH_TARGET } from '@/theme';

import { BatchRow } from '../batch/BatchRow';
import { useLineDescriber, type LineMessage } from '../batch/useLineDescriber';

interface PreviewRowProps {
  profile: Profile;
  row: SchedulePreviewRow;
  onOverride: (key: MonthIndex, override: ScheduleOverride) => void;
  onEdit: (key: MonthIndex) => void;
}

interface RowCheckboxProps extends Pick<PreviewRowProps, 'onOverride'> {
  rowKey: MonthIndex;
  dateText: string;
  isIncluded: boolean;
}

function RowCheckbox({ rowKey, dateText, isIncluded, onOverride }: RowCheckboxProps) {
  const t = useTranslator();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isIncluded}
      aria-label={t('transcription.repeat.include', { date: dateText })}
      onPress={() => onOverride(rowKey, { isIncluded: !isIncluded })}
      style={styles.checkbox}
    >
      <Icon
        name={isIncluded ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isIncluded ? 'primary' : 'outline'}
      />
    </Touchable>
  );
}

export function PreviewRow({ profile, row, onOverride, onEdit }: PreviewRowProps) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const { describeCheck, describeDuplicate } = useLineDescriber(profile);
  const { key, isIncluded, isChanged, recordedDate } = row;
  const dateText = formatDate(row.date);

  function describeRowState(): LineMessage | undefined {
    if (recordedDate !== undefined) {
      return { tone: 'warning', text: describeDuplicate({ kind: 'recorded', date: recordedDate }) };
    }
    if (!isIncluded) return { tone: 'neutral', text: t('transcription.repeat.excluded') };
    return isChanged ? { tone: 'neutral', text: t('transcription.repeat.changed') } : undefined;
  }

  return (
    <BatchRow
      leading={
        <RowCheckbox
          rowKey={key}
          dateText={dateText}
          isIncluded={isIncluded}
          onOverride={onOverride}
        />
      }
      dateText={dateText}
      amountText={formatRupees(row.amount)}
      message={describeCheck(row.check) ?? describeRowState()}
      isExcluded={!isIncluded}
      onPress={() => onEdit(key)}
    />
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
