import type {
  NotificationPermission,
  NotificationRequest,
  NotificationScheduler,
} from '@/services';

export interface FakeNotifications extends NotificationScheduler {
  readonly scheduled: Map<string, NotificationRequest>;
  permission: NotificationPermission;
  /** What the user answers when the permission is still undetermined. */
  promptAnswer: NotificationPermission;
  isSchedulingFailing: boolean;
  /** A tap before the app subscribes is delivered on subscription, as on a cold start. */
  tapNotification(profileId: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  let tapListener: ((profileId: string) => void) | undefined;
  let pendingTap: string | undefined;

  const notifications: FakeNotifications = {
    scheduled: new Map(),
    permission: 'undetermined',
    promptAnswer: 'granted',
    isSchedulingFailing: false,
    prepareChannel: async () => undefined,
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'undetermined') {
        notifications.permission = notifications.promptAnswer;
      }
      return notifications.permission;
    },
    getScheduledIds: async () => [...notifications.scheduled.keys()],
    async schedule(request) {
      if (notifications.isSchedulingFailing) {
        throw new Error(`Simulated scheduling failure for id ${request.id}.`);
      }
      notifications.scheduled.set(request.id, request);
    },
    cancel: async (id) => void notifications.scheduled.delete(id),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (pendingTap !== undefined) listener(pendingTap);
      pendingTap = undefined;
      return () => {
        tapListener = undefined;
      };
    },
    tapNotification(profileId) {
      if (tapListener) tapListener(profileId);
      else pendingTap = profileId;
    },
  };
  return notifications;
}
