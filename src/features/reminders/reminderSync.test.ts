import { describe, expect, it, vi } from 'vitest';

import { createI18n } from '@/i18n/createI18n';
import { LANGUAGES } from '@/i18n/languages';
import { createDataStore } from '@/stores/dataStore';
import { putRecords, removeProfile } from '@/stores/updates';

import { ASHA, buildAppData } from '../../../dev/demoFamily';
import { createFakeNotifications } from '../../../dev/fakes/fakeNotifications';
import { buildStorageItems, createFakeStorage, failWrite } from '../../../dev/fakes/fakeStorage';
import { createReminderSync } from './reminderSync';

const [english, hindi] = LANGUAGES.map((language) => createI18n(language).t);
const FIELDS = { profileId: ASHA.id, enabled: true, scheduledIds: [] };
const ANNUAL = { ...FIELDS, id: 'annual', kind: 'annual', leadDays: 15 };
const MONTHLY = { ...FIELDS, id: 'monthly', kind: 'monthly', dayOfMonth: 3 };
const FY_START = { ...FIELDS, id: 'fyStart', kind: 'fyStart' };

async function createSubject({
  reminders = [ANNUAL],
  profiles = [ASHA],
  today = '2027-01-10',
} = {}) {
  const storage = createFakeStorage(await buildStorageItems(buildAppData({ profiles, reminders })));
  const dataStore = createDataStore(storage);
  await dataStore.getState().load();
  const notifications = Object.assign(createFakeNotifications(), { permission: 'granted' });
  const services = { notifications, clock: { getNow: () => new Date(`${today}T12:00`) } };
  const syncReminders = createReminderSync(services, dataStore);
  return {
    storage,
    notifications,
    commit: dataStore.getState().commit,
    getReminders: () => dataStore.getState().data.reminders,
    sync: (t = english) => syncReminders(t),
    syncAfterRestart: () => createReminderSync(services, dataStore)(english),
  };
}

describe('scheduling', () => {
  it('builds a repeating daytime trigger for each kind', async () => {
    const { sync, notifications } = await createSubject({ reminders: [ANNUAL, MONTHLY, FY_START] });
    await sync();

    expect([...notifications.scheduled.values()].map(({ trigger }) => trigger)).toEqual([
      { repeats: 'monthly', day: 3, hour: 10 },
      { repeats: 'yearly', month: 3, day: 16, hour: 10 },
      { repeats: 'yearly', month: 4, day: 1, hour: 10 },
    ]);
  });

  it.each([english, hindi])('names the daughter and no amount in language %#', async (t) => {
    const { sync, notifications } = await createSubject({ reminders: [ANNUAL, MONTHLY, FY_START] });
    await sync(t);

    expect(notifications.scheduled.size).toBe(3);
    for (const { title, body } of notifications.scheduled.values()) {
      expect(title).toContain('Asha');
      expect(title + body).not.toMatch(/₹|\d{3}/);
    }
  });

  it("replaces another phone's scheduledIds", async () => {
    const reminders = [{ ...ANNUAL, scheduledIds: ['foreign-id'] }];
    const { sync, notifications, getReminders } = await createSubject({ reminders });
    await sync();

    expect(getReminders()[0].scheduledIds).toEqual(['annual']);
    expect(await notifications.getScheduledIds()).toEqual(['annual']);
  });

  it('neither schedules nor writes when nothing changed', async () => {
    const { sync, notifications, storage } = await createSubject();
    await sync();
    const schedule = vi.spyOn(notifications, 'schedule');
    storage.beforeWrite = vi.fn();
    await sync();

    expect(schedule).not.toHaveBeenCalled();
    expect(storage.beforeWrite).not.toHaveBeenCalled();
  });

  it('schedules again after a restart, although the id is still listed', async () => {
    const { sync, syncAfterRestart, notifications } = await createSubject();
    await sync();
    const schedule = vi.spyOn(notifications, 'schedule');
    await syncAfterRestart();

    expect(schedule).toHaveBeenCalledOnce();
  });

  it('restores a notification that the system lost', async () => {
    const { sync, notifications } = await createSubject();
    await sync();
    notifications.scheduled.clear();
    await sync();

    expect(await notifications.getScheduledIds()).toEqual(['annual']);
  });

  it('follows a renamed profile', async () => {
    const { sync, commit, notifications } = await createSubject();
    await sync();
    await commit(putRecords('profiles', [{ ...ASHA, name: 'Aasha' }]));
    await sync();

    expect(notifications.scheduled.get('annual').title).toContain('Aasha');
  });

  it('starts a run only after the previous one, with the latest data', async () => {
    const { sync, commit, notifications } = await createSubject();
    const { schedule } = notifications;
    let secondRun;
    notifications.schedule = async (request) => {
      await commit(removeProfile(ASHA.id));
      secondRun = sync();
      await new Promise(setImmediate);
      await schedule(request);
    };
    await sync();
    await secondRun;

    expect(notifications.scheduled.size).toBe(0);
  });
});

describe('cancelling', () => {
  it.each([
    ['a disabled reminder', putRecords('reminders', [{ ...ANNUAL, enabled: false }])],
    ['a deleted profile', removeProfile(ASHA.id)],
    ['a closed account', putRecords('profiles', [{ ...ASHA, accountCloseDate: '2027-01-09' }])],
  ])('drops the notification of %s', async (_, update) => {
    const { sync, commit, notifications } = await createSubject();
    await sync();
    await commit(update);
    await sync();

    expect(notifications.scheduled.size).toBe(0);
  });

  it('drops a reminder whose deposit period has ended', async () => {
    const { sync, notifications } = await createSubject({ today: '2033-08-03' });
    notifications.scheduled.set('annual', {});
    await sync();

    expect(notifications.scheduled.size).toBe(0);
  });
});

describe('without permission', () => {
  it('keeps the reminder enabled and unscheduled', async () => {
    const { sync, notifications, getReminders } = await createSubject();
    notifications.permission = 'undetermined';

    expect(await sync()).toBeNull();
    expect(getReminders()).toEqual([ANNUAL]);
  });

  it("still cancels a deleted profile's notification", async () => {
    const { sync, commit, notifications } = await createSubject();
    await sync();
    notifications.permission = 'denied';
    await commit(removeProfile(ASHA.id));
    await sync();

    expect(notifications.scheduled.size).toBe(0);
  });
});

describe('failures', () => {
  it('disables only the reminder that the system rejects', async () => {
    const { sync, notifications, getReminders } = await createSubject({
      reminders: [ANNUAL, MONTHLY],
    });
    vi.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('Rejected.'));

    expect(await sync()).toEqual({ kind: 'notScheduled', count: 1 });
    expect(getReminders().map(({ enabled }) => enabled)).toEqual([true, false]);
  });

  it('disables only the never-scheduled reminder when the schedule is unreadable', async () => {
    const { sync, commit, notifications, getReminders } = await createSubject();
    await sync();
    await commit(putRecords('reminders', [MONTHLY]));
    vi.spyOn(notifications, 'getScheduledIds').mockRejectedValue(new Error('Unreadable.'));
    await sync();

    expect(getReminders().map(({ enabled }) => enabled)).toEqual([true, false]);
  });

  it('reports a rejected reminder that cannot be disabled', async () => {
    const { sync, notifications, storage } = await createSubject();
    notifications.isSchedulingFailing = true;
    storage.beforeWrite = failWrite;

    expect(await sync()).toEqual({ kind: 'notUpdated' });
  });

  it('reports nothing when only the write of scheduledIds fails', async () => {
    const { sync, storage } = await createSubject();
    storage.beforeWrite = failWrite;

    expect(await sync()).toBeNull();
  });

  it('refuses a 65th notification and keeps the first 64', async () => {
    const profiles = Array.from({ length: 64 }, (_, index) => ({ ...ASHA, id: `girl-${index}` }));
    const reminders = profiles.map(({ id }) => ({ ...ANNUAL, id, profileId: id }));
    const { sync, commit, getReminders } = await createSubject({ profiles, reminders });
    await sync();
    await commit(putRecords('reminders', [{ ...MONTHLY, profileId: 'girl-0' }]));

    expect(await sync()).toEqual({ kind: 'overLimit' });
    expect(getReminders().filter(({ enabled }) => !enabled)).toMatchObject([{ id: 'monthly' }]);
  });
});
