import type { TFunction } from 'i18next';

import { getReminderRecurrence, REMINDER_HOUR, type Profile, type Reminder } from '@/domain';
import type { NotificationRequest } from '@/services';

/** The text shows on the lock screen, so it holds no amount or balance. */
export function buildNotificationRequest(
  t: TFunction,
  reminder: Reminder,
  profile: Profile,
): NotificationRequest {
  return {
    id: reminder.id,
    profileId: profile.id,
    title: t(`reminders.notification.${reminder.kind}.title`, { name: profile.name }),
    body: t(`reminders.notification.${reminder.kind}.body`),
    trigger: { ...getReminderRecurrence(reminder), hour: REMINDER_HOUR },
  };
}
