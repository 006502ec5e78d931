import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationScheduler } from './notificationScheduler';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const REQUEST = {
  id: 'reminder-1',
  profileId: 'profile-1',
  title: 'Deposit reminder',
  body: 'The year ends on 31 March.',
  trigger: { repeats: 'monthly', day: 3, hour: 10 },
};

async function scheduleRequest(overrides = {}) {
  await createNotificationScheduler().schedule({ ...REQUEST, ...overrides });
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => {
  Object.values(Notifications)
    .filter(jest.isMockFunction)
    .forEach((mockFunction) => mockFunction.mockReset());
});

describe('schedule', () => {
  it.each([
    ['1 March', { month: 3, day: 1 }, { month: 2, day: 1 }],
    ['24 March', { month: 3, day: 24 }, { month: 2, day: 24 }],
    ['1 April', { month: 4, day: 1 }, { month: 3, day: 1 }],
  ])('builds the yearly trigger for %s with a 0-based month', async (_name, date, expectedDate) => {
    const { trigger } = await scheduleRequest({
      trigger: { repeats: 'yearly', hour: 10, ...date },
    });
    expect(trigger).toEqual({
      type: 'yearly',
      ...expectedDate,
      hour: 10,
      minute: 0,
      channelId: 'deposit-reminders',
    });
  });

  it('builds a monthly trigger', async () => {
    const { trigger } = await scheduleRequest();
    expect(trigger).toEqual({
      type: 'monthly',
      day: 3,
      hour: 10,
      minute: 0,
      channelId: 'deposit-reminders',
    });
  });

  it('identifies the notification and its profile', async () => {
    expect(await scheduleRequest()).toMatchObject({
      identifier: 'reminder-1',
      content: { title: REQUEST.title, body: REQUEST.body, data: { profileId: 'profile-1' } },
    });
  });

  it('rejects when the system refuses the request', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('Alarm limit reached'));
    await expect(scheduleRequest()).rejects.toThrow('Alarm limit reached');
  });

  it('shows a notification that fires in the foreground', async () => {
    createNotificationScheduler();
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });
});

describe('permission', () => {
  it.each([
    ['granted', { status: 'granted', canAskAgain: true }],
    ['undetermined', { status: 'undetermined', canAskAgain: true }],
    ['undetermined', { status: 'denied', canAskAgain: true }],
    ['denied', { status: 'denied', canAskAgain: false }],
  ])('is %s for %j', async (expectedPermission, response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    expect(await createNotificationScheduler().getPermission()).toBe(expectedPermission);
  });

  it('is denied after a refusal, even if the system would ask again', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({
      status: 'denied',
      canAskAgain: true,
    });
    expect(await createNotificationScheduler().requestPermission()).toBe('denied');
  });
});

if (Platform.OS === 'android') {
  describe('channel', () => {
    it('is the one that the triggers use', async () => {
      await createNotificationScheduler().prepareChannel('Deposit reminders');
      const { trigger } = await scheduleRequest();
      expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
        trigger.channelId,
        expect.objectContaining({ name: 'Deposit reminders' }),
      );
    });

    it('counts as a denied permission when the user blocks it', async () => {
      Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
      Notifications.getNotificationChannelAsync.mockResolvedValue({
        importance: Notifications.AndroidImportance.NONE,
      });
      expect(await createNotificationScheduler().getPermission()).toBe('denied');
    });
  });
}

describe('subscribeToTaps', () => {
  const responseListeners = new Set();
  let lastResponse;

  function tapNotification({ date = 1, data = { profileId: 'profile-1' } } = {}) {
    const request = { identifier: 'reminder-1', content: { data } };
    const response = { notification: { date, request } };
    lastResponse = response;
    responseListeners.forEach((listener) => listener(response));
  }

  function recordTaps() {
    const profileIds = [];
    const unsubscribe = createNotificationScheduler().subscribeToTaps((id) => profileIds.push(id));
    return { profileIds, unsubscribe };
  }

  beforeEach(() => {
    responseListeners.clear();
    lastResponse = null;
    Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
    Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
    Notifications.addNotificationResponseReceivedListener.mockImplementation((listener) => {
      responseListeners.add(listener);
      return { remove: () => responseListeners.delete(listener) };
    });
  });

  it('reports the tap that launched the app', () => {
    tapNotification();
    expect(recordTaps().profileIds).toEqual(['profile-1']);
  });

  it('reports a launch tap once when it also arrives as an event', () => {
    tapNotification();
    const { profileIds } = recordTaps();
    tapNotification();
    expect(profileIds).toEqual(['profile-1']);
  });

  it('does not repeat a reported tap to a later subscriber', () => {
    const { unsubscribe } = recordTaps();
    tapNotification();
    unsubscribe();
    expect(recordTaps().profileIds).toEqual([]);
  });

  it('reports each delivery of a repeating notification', () => {
    const { profileIds } = recordTaps();
    tapNotification({ date: 1 });
    tapNotification({ date: 2 });
    expect(profileIds).toEqual(['profile-1', 'profile-1']);
  });

  it('ignores a notification without a profile id', () => {
    const { profileIds } = recordTaps();
    tapNotification({ data: {} });
    expect(profileIds).toEqual([]);
  });

  it('stops reporting after unsubscribe', () => {
    const { profileIds, unsubscribe } = recordTaps();
    unsubscribe();
    tapNotification();
    expect(profileIds).toEqual([]);
  });
});
