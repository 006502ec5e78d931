import { View } from 'react-native';

import { AppText, SegmentedControl, type ChoiceProps } from '@/components/ui';
import { REMINDER_DAYS_OF_MONTH, REMINDER_LEAD_DAYS, type Reminder } from '@/domain';
import { useTranslator } from '@/i18n';
import { createStylesHook, SPACING } from '@/theme';

interface ReminderOptionsProps {
  reminder: Reminder;
  onChange: (reminder: Reminder) => unknown;
}

function LabelledControl<Value>(props: ChoiceProps<Value>) {
  return (
    <View style={useStyles().control}>
      <AppText aria-hidden variant="caption" color="textSecondary">
        {props.label}
      </AppText>
      <SegmentedControl {...props} />
    </View>
  );
}

/** The choices of an enabled reminder. The 1 April reminder has none. */
export function ReminderOptions({ reminder, onChange }: ReminderOptionsProps) {
  const t = useTranslator();
  switch (reminder.kind) {
    case 'annual':
      return (
        <LabelledControl
          label={t('reminders.annual.optionLabel')}
          choices={REMINDER_LEAD_DAYS.map((value) => ({
            value,
            label: t('reminders.annual.option', { dayCount: value }),
          }))}
          value={reminder.leadDays}
          onChange={(leadDays) => onChange({ ...reminder, leadDays })}
        />
      );
    case 'monthly':
      return (
        <LabelledControl
          label={t('reminders.monthly.optionLabel')}
          choices={REMINDER_DAYS_OF_MONTH.map((value) => ({
            value,
            label: t(`reminders.monthly.option.day${value}`),
          }))}
          value={reminder.dayOfMonth}
          onChange={(dayOfMonth) => onChange({ ...reminder, dayOfMonth })}
        />
      );
    case 'fyStart':
      return null;
  }
}

const useStyles = createStylesHook(({ colors }) => ({
  control: {
    gap: SPACING.xs,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.xs,
    paddingBottom: SPACING.lg,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));
