import { getDayOfMonth, getMonthIndex, listUpcomingReminders } from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';
import { useCollection } from '@/stores';

import { useMissingPermission } from './useMissingPermission';
import { useNow } from './useNow';

/** Returns one line about the reminder that fires next. */
export function useNextReminderSummary(): string {
  const t = useTranslator();
  const { formatMonthName } = useDateFormatter();
  const reminders = useCollection('reminders');
  const profiles = useCollection('profiles');
  const missingPermission = useMissingPermission();
  const [next] = listUpcomingReminders({ reminders, profiles }, useNow());

  if (!next) return t('reminders.summary.none');
  if (missingPermission !== null) return t('reminders.summary.blocked');
  return t('reminders.summary.next', {
    day: getDayOfMonth(next.date),
    month: formatMonthName(getMonthIndex(next.date)),
    name: next.profile.name,
  });
}
