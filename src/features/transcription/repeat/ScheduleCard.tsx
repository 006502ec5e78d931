import { StyleSheet } from 'react-native';

import {
  DateField,
  DepositModeControl,
  FieldMessage,
  FieldRow,
  PaymentMethodControl,
  SelectField,
} from '@/components/forms';
import { Card } from '@/components/ui';
import {
  getLatestCopyDate,
  MONTHS_PER_YEAR,
  SHORTEST_MONTH_LENGTH,
  type DepositSchedule,
  type PaymentMethod,
  type Profile,
} from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';
import { useToday } from '@/stores';
import { SPACING } from '@/theme';

const DAY_CHOICES = Array.from({ length: 31 }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

interface ScheduleCardProps {
  profile: Profile;
  schedule: DepositSchedule;
  method: PaymentMethod;
  error?: string;
  onChange: (schedule: DepositSchedule) => void;
  onChangeMethod: (method: PaymentMethod) => void;
}

export function ScheduleCard(props: ScheduleCardProps) {
  const { profile, schedule, method, error, onChange, onChangeMethod } = props;
  const t = useTranslator();
  const { formatMonthName } = useDateFormatter();
  const today = useToday();
  const monthChoices = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => ({
    value: index + 1,
    label: formatMonthName(index),
  }));
  const dateFieldProps = {
    today,
    minimumDate: profile.accountOpenDate,
    maximumDate: getLatestCopyDate(profile, today),
    isInvalid: error !== undefined,
  };
  const isDayClamped = schedule.dayOfMonth > SHORTEST_MONTH_LENGTH;

  return (
    <Card style={styles.card}>
      <DepositModeControl
        value={schedule.mode}
        onChange={(mode) => onChange({ ...schedule, mode })}
      />
      <FieldRow>
        <SelectField
          label={t(`transcription.repeat.day.${schedule.mode}`)}
          choices={DAY_CHOICES}
          value={schedule.dayOfMonth}
          onChange={(dayOfMonth) => onChange({ ...schedule, dayOfMonth })}
        />
        {schedule.mode === 'yearly' && (
          <SelectField
            label={t('transcription.repeat.month')}
            choices={monthChoices}
            value={schedule.month}
            onChange={(month) => onChange({ ...schedule, month })}
          />
        )}
      </FieldRow>
      <DateField
        {...dateFieldProps}
        label={t('transcription.repeat.startDate')}
        value={schedule.startDate}
        onChange={(startDate) => onChange({ ...schedule, startDate })}
      />
      <DateField
        {...dateFieldProps}
        label={t('transcription.repeat.endDate')}
        value={schedule.endDate}
        onChange={(endDate) => onChange({ ...schedule, endDate })}
      />
      <FieldMessage
        error={error}
        hint={isDayClamped ? t('transcription.repeat.shortMonths') : undefined}
      />
      <PaymentMethodControl value={method} onChange={onChangeMethod} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.md, gap: SPACING.sm } });
