import type { Reminder } from '../records';

export const REMINDER_KINDS = ['annual', 'monthly', 'fyStart'] as const;

/** Returns a disabled reminder with the earliest date that `kind` offers. */
export function createReminder(id: string, profileId: string, kind: Reminder['kind']): Reminder {
  const fields = { id, profileId, enabled: false, scheduledIds: [] };
  switch (kind) {
    case 'annual':
      return { ...fields, kind, leadDays: 30 };
    case 'monthly':
      return { ...fields, kind, dayOfMonth: 1 };
    case 'fyStart':
      return { ...fields, kind };
  }
}
