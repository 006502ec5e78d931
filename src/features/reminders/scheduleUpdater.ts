import type { NotificationRequest, NotificationScheduler } from '@/services';

/** iOS keeps this many pending notifications, and silently discards the rest. */
export const MAX_PENDING_COUNT = 64;

export interface ScheduleResult {
  pendingIds: ReadonlySet<string>;
  /** The requests that the system rejected. */
  failedIds: readonly string[];
  /** The requests that would exceed `MAX_PENDING_COUNT`. */
  excessIds: readonly string[];
}

/**
 * Returns a function that makes the system's pending notifications equal to `requests`. Without
 * permission it only cancels. Callers run one update at a time.
 */
export function createScheduleUpdater(scheduler: NotificationScheduler) {
  // Starts empty, so each launch schedules every request again: a force stop on Android removes
  // the alarms, while the scheduler still lists their ids.
  const scheduledJsonById = new Map<string, string>();

  async function cancelUnrequested(requests: readonly NotificationRequest[]): Promise<Set<string>> {
    const requestedIds = new Set(requests.map(({ id }) => id));
    const pendingIds = new Set<string>();
    for (const id of await scheduler.getScheduledIds()) {
      if (requestedIds.has(id)) pendingIds.add(id);
      else await scheduler.cancel(id);
    }
    return pendingIds;
  }

  return async function updateSchedule(
    requests: readonly NotificationRequest[],
    channelName: string,
  ): Promise<ScheduleResult> {
    const pendingIds = await cancelUnrequested(requests);
    const failedIds: string[] = [];
    const excessIds: string[] = [];
    if (requests.length === 0 || (await scheduler.getPermission()) !== 'granted') {
      return { pendingIds, failedIds, excessIds };
    }

    await scheduler.prepareChannel(channelName);
    for (const request of requests) {
      const { id } = request;
      const json = JSON.stringify(request);
      if (pendingIds.has(id) && scheduledJsonById.get(id) === json) continue;
      if (!pendingIds.has(id) && pendingIds.size >= MAX_PENDING_COUNT) {
        excessIds.push(id);
        continue;
      }
      try {
        await scheduler.schedule(request);
        scheduledJsonById.set(id, json);
        pendingIds.add(id);
      } catch {
        failedIds.push(id);
      }
    }
    return { pendingIds, failedIds, excessIds };
  };
}
