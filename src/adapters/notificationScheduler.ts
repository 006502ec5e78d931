import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, NotificationScheduler } from '@/services';

import { buildTriggerInput } from './notificationTrigger';

const CHANNEL_ID = 'deposit-reminders';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function prepareChannel(channelName: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Android users can block the channel while the app's permission stays granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
  // Android 13 and later report `denied` before the first request; `canAskAgain` distinguishes it.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<NotificationPermission> {
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return status === 'granted' && !(await isChannelBlocked()) ? 'granted' : 'denied';
}

export function createNotificationScheduler(): NotificationScheduler {
  // Without a handler, a notification that fires while the app is open is discarded.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  // The tap that launches the app can arrive both as the last response and as an event.
  let lastDeliveryKey: string | undefined;

  return {
    prepareChannel,
    getPermission,
    requestPermission,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async getScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    async schedule({ id, profileId, title, body, trigger }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { profileId } },
        trigger: buildTriggerInput(trigger, CHANNEL_ID),
      });
    },

    subscribeToTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const deliveryKey = `${notification.request.identifier}@${notification.date}`;
        if (deliveryKey === lastDeliveryKey) return;
        lastDeliveryKey = deliveryKey;

        const profileId = notification.request.content.data?.profileId;
        if (typeof profileId === 'string') listener(profileId);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
