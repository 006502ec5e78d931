import { useTranslation } from 'react-i18next';

import { AppText, SegmentedControl, type ChoiceProps } from '@/components/ui';
import { REMINDER_DAYS_OF_MONTH, REMINDER_LEAD_DAYS, type Reminder } from '@/domain';

interface ReminderOptionsProps {
  reminder: Reminder;
  onChange: (reminder: Reminder) => unknown;
}

function LabelledControl<Value>(props: ChoiceProps<Value>) {
  return (
    <>
      <AppText aria-hidden variant="caption" color="textSecondary">
        {props.label}
      </AppText>
      <SegmentedControl {...props} />
    </>
  );
}

/** The choices of an enabled reminder. The 1 April reminder has none, and keeps its reason. */
export function ReminderOptions({ reminder, onChange }: ReminderOptionsProps) {
  const { t } = useTranslation();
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
      return (
        <AppText variant="caption" color="textSecondary">
          {t('reminders.fyStart.description')}
        </AppText>
      );
  }
}
