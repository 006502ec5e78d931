import {
  addYears,
  buildIsoDate,
  compareByDate,
  getDateInMonth,
  getMonthIndex,
  getYear,
  toIsoDate,
  type IsoDate,
} from '../dates';
import type { AppData, Profile, Reminder } from '../records';
import { getLastDepositDate, type AccountDates } from '../scheme';

/** Every reminder fires at the start of this local hour. */
export const REMINDER_HOUR = 10;

const MARCH = 3;
const APRIL = 4;
const LAST_DAY_OF_MARCH = 31;

/** `month` is 1-based. */
export type ReminderRecurrence =
  { repeats: 'yearly'; month: number; day: number } | { repeats: 'monthly'; day: number };

export interface UpcomingReminder {
  reminder: Reminder;
  profile: Profile;
  date: IsoDate;
}

export function getReminderRecurrence(reminder: Reminder): ReminderRecurrence {
  switch (reminder.kind) {
    case 'annual':
      return { repeats: 'yearly', month: MARCH, day: LAST_DAY_OF_MARCH - reminder.leadDays };
    case 'fyStart':
      return { repeats: 'yearly', month: APRIL, day: 1 };
    case 'monthly':
      return { repeats: 'monthly', day: reminder.dayOfMonth };
  }
}

function getNextOccurrence(recurrence: ReminderRecurrence, now: Date): IsoDate {
  const today = toIsoDate(now);
  const isAhead = (date: IsoDate) =>
    date > today || (date === today && now.getHours() < REMINDER_HOUR);

  if (recurrence.repeats === 'monthly') {
    const monthIndex = getMonthIndex(today);
    const date = getDateInMonth(monthIndex, recurrence.day);
    return isAhead(date) ? date : getDateInMonth(monthIndex + 1, recurrence.day);
  }
  const date = buildIsoDate(getYear(today), recurrence.month, recurrence.day);
  return isAhead(date) ? date : addYears(date, 1);
}

/** Returns the first firing date after `now`, or `null` if `account` takes no deposit by then. */
export function getNextReminderDate(
  reminder: Reminder,
  account: AccountDates,
  now: Date,
): IsoDate | null {
  const date = getNextOccurrence(getReminderRecurrence(reminder), now);
  return date <= getLastDepositDate(account) ? date : null;
}

/** Lists the enabled reminders that fire again inside their deposit period, earliest first. */
export function listUpcomingReminders(
  { reminders, profiles }: Pick<AppData, 'reminders' | 'profiles'>,
  now: Date,
): UpcomingReminder[] {
  return profiles
    .flatMap((profile) =>
      reminders
        .filter(({ profileId, enabled }) => enabled && profileId === profile.id)
        .flatMap((reminder) => {
          const date = getNextReminderDate(reminder, profile, now);
          return date === null ? [] : [{ reminder, profile, date }];
        }),
    )
    .sort(compareByDate);
}
