import type { TFunction } from 'i18next';
import { shallow } from 'zustand/vanilla/shallow';

import { listUpcomingReminders, type Reminder } from '@/domain';
import type { Services } from '@/services';
import type { DataUpdate, useStores } from '@/stores';

import { buildNotificationRequest } from './buildNotificationRequest';
import { createScheduleUpdater, type ScheduleResult } from './scheduleUpdater';

type DataStore = ReturnType<typeof useStores>['dataStore'];

export type SyncProblem =
  { kind: 'notScheduled'; count: number } | { kind: 'overLimit' | 'notUpdated' };

/** Sets each reminder's `scheduledIds`, and disables those that could not be scheduled. */
function applyScheduleResult({ pendingIds, failedIds, excessIds }: ScheduleResult): DataUpdate {
  const disabledIds = new Set([...failedIds, ...excessIds]);
  function updateReminder(reminder: Reminder): Reminder {
    const scheduledIds = pendingIds.has(reminder.id) ? [reminder.id] : [];
    const enabled = reminder.enabled && !disabledIds.has(reminder.id);
    const isCurrent = enabled === reminder.enabled && shallow(scheduledIds, reminder.scheduledIds);
    return isCurrent ? reminder : { ...reminder, enabled, scheduledIds };
  }
  return (data) => {
    const reminders = data.reminders.map(updateReminder);
    return shallow(reminders, data.reminders) ? data : { ...data, reminders };
  };
}

/** The fallback when the system's schedule is unreadable: only never-scheduled reminders fail. */
function inferScheduleResult(reminders: readonly Reminder[]): ScheduleResult {
  const scheduledReminders = reminders.filter(({ scheduledIds }) => scheduledIds.length > 0);
  const pendingIds = new Set(scheduledReminders.map(({ id }) => id));
  const failedIds = reminders.map(({ id }) => id).filter((id) => !pendingIds.has(id));
  return { pendingIds, failedIds, excessIds: [] };
}

/**
 * Returns the idempotent function that brings the system's schedule in line with the stored
 * reminders. Calls are queued, each reads the latest data, and each resolves to its problem, if any.
 */
export function createReminderSync(
  { notifications, clock }: Pick<Services, 'notifications' | 'clock'>,
  dataStore: DataStore,
) {
  const updateSchedule = createScheduleUpdater(notifications);
  let queueTail: Promise<SyncProblem | null> = Promise.resolve(null);

  async function runSync(t: TFunction): Promise<SyncProblem | null> {
    const { data, commit } = dataStore.getState();
    const upcoming = listUpcomingReminders(data, clock.getNow());
    const requests = upcoming.map(({ reminder, profile }) =>
      buildNotificationRequest(t, reminder, profile),
    );
    const systemResult = await updateSchedule(
      requests,
      t('reminders.notification.channelName'),
    ).catch(() => null);
    const result = systemResult ?? inferScheduleResult(upcoming.map(({ reminder }) => reminder));
    const { failedIds, excessIds } = result;

    try {
      await commit(applyScheduleResult(result));
    } catch {
      // The next run writes `scheduledIds`. A reminder left enabled but unscheduled is reported.
      if (failedIds.length + excessIds.length > 0) return { kind: 'notUpdated' };
    }
    if (failedIds.length > 0) return { kind: 'notScheduled', count: failedIds.length };
    if (excessIds.length > 0) return { kind: 'overLimit' };
    return systemResult === null && requests.length > 0 ? { kind: 'notUpdated' } : null;
  }

  return function syncReminders(t: TFunction): Promise<SyncProblem | null> {
    queueTail = queueTail.then(() => runSync(t));
    return queueTail;
  };
}
