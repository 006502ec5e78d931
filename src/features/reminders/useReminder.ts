import { useState } from 'react';

import {
  createReminder,
  listUpcomingReminders,
  REMINDER_LEAD_DAYS,
  type Profile,
  type Reminder,
} from '@/domain';
import { useServices } from '@/services';
import { useDataState } from '@/stores';

/** Picks the `leadDays` that fires soonest, so that a reminder set in March covers that deadline. */
function withSoonestLeadTime(reminder: Reminder, profile: Profile, now: Date): Reminder {
  if (reminder.kind !== 'annual') return reminder;
  const reminders = REMINDER_LEAD_DAYS.map((leadDays) => ({
    ...reminder,
    leadDays,
    enabled: true,
  }));
  const [soonest] = listUpcomingReminders({ reminders, profiles: [profile] }, now);
  return soonest ? { ...soonest.reminder, enabled: false } : reminder;
}

/** Returns the profile's stored reminder of `kind`, or a disabled one that is not yet stored. */
export function useReminder(profile: Profile, kind: Reminder['kind'], now: Date): Reminder {
  const { idGenerator } = useServices();
  const [newId] = useState(() => idGenerator.createId());
  const storedReminder = useDataState(({ data }) =>
    data.reminders.find((reminder) => reminder.profileId === profile.id && reminder.kind === kind),
  );
  return (
    storedReminder ?? withSoonestLeadTime(createReminder(newId, profile.id, kind), profile, now)
  );
}
