import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import { formatRupees, type Profile, type SchedulePreviewRow } from '@/domain';
import { useDateFormatter } from '@/i18n';
import { RADIUS, TOUCH_TARGET } from '@/theme';

import { BatchRow } from '../batch/BatchRow';
import { useLineDescriber, type LineMessage } from '../batch/useLineDescriber';

interface PreviewRowProps {
  profile: Profile;
  row: SchedulePreviewRow;
  onToggle: () => void;
  onEdit: () => void;
}

export function PreviewRow({ profile, row, onToggle, onEdit }: PreviewRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { describeCheck, describeDuplicate } = useLineDescriber(profile);
  const { isIncluded, isChanged, recordedDate } = row;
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
        <Touchable
          role="checkbox"
          aria-checked={isIncluded}
          aria-label={t('transcription.repeat.include', { date: dateText })}
          onPress={onToggle}
          style={styles.checkbox}
        >
          <Icon
            name={isIncluded ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isIncluded ? 'primary' : 'outline'}
          />
        </Touchable>
      }
      dateText={dateText}
      amountText={row.amount === null ? '' : formatRupees(row.amount)}
      message={describeCheck(row.check) ?? describeRowState()}
      isExcluded={!isIncluded}
      onPress={onEdit}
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
