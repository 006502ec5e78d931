import { describe, expect, it, vi } from 'vitest';

import { createI18n } from '@/i18n/createI18n';
import { LANGUAGES } from '@/i18n/languages';
import { createDataStore } from '@/stores/dataStore';
import { putRecords, removeProfile } from '@/stores/updates';

import { ASHA, buildAppData } from '../../../dev/demoFamily';
import { createFakeNotifications } from '../../../dev/fakes/fakeNotifications';
import { buildStorageItems, createFakeStorage, failWrite } from '../../../dev/fakes/fakeStorage';
import { createReminderSync } from './reminderSync';

const english = createI18n(LANGUAGES[0]).t;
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
  const runSync = createReminderSync(services, dataStore);
  return {
    storage,
    notifications,
    commit: dataStore.getState().commit,
    getReminders: () => dataStore.getState().data.reminders,
    syncReminders: (t = english) => runSync(t),
    syncAfterRestart: () => createReminderSync(services, dataStore)(english),
  };
}

describe('scheduling', () => {
  it('builds a repeating daytime trigger for each kind', async () => {
    const { syncReminders, notifications } = await createSubject({
      reminders: [ANNUAL, MONTHLY, FY_START],
    });
    await syncReminders();

    expect([...notifications.scheduled.values()].map(({ trigger }) => trigger)).toEqual([
      { repeats: 'monthly', day: 3, hour: 10 },
      { repeats: 'yearly', month: 3, day: 16, hour: 10 },
      { repeats: 'yearly', month: 4, day: 1, hour: 10 },
    ]);
  });

  it("replaces another phone's scheduledIds", async () => {
    const reminders = [{ ...ANNUAL, scheduledIds: ['foreign-id'] }];
    const { syncReminders, notifications, getReminders } = await createSubject({ reminders });
    await syncReminders();

    expect(getReminders()[0].scheduledIds).toEqual(['annual']);
    expect(await notifications.getScheduledIds()).toEqual(['annual']);
  });

  it('neither schedules nor writes when nothing changed', async () => {
    const { syncReminders, notifications, storage } = await createSubject();
    await syncReminders();
    const schedule = vi.spyOn(notifications, 'schedule');
    storage.beforeWrite = vi.fn();
    await syncReminders();

    expect(schedule).not.toHaveBeenCalled();
    expect(storage.beforeWrite).not.toHaveBeenCalled();
  });

  it('schedules again after a restart, although the id is still listed', async () => {
    const { syncReminders, syncAfterRestart, notifications } = await createSubject();
    await syncReminders();
    const schedule = vi.spyOn(notifications, 'schedule');
    await syncAfterRestart();

    expect(schedule).toHaveBeenCalledOnce();
  });

  it('restores a notification that the system lost', async () => {
    const { syncReminders, notifications } = await createSubject();
    await syncReminders();
    notifications.scheduled.clear();
    await syncReminders();

    expect(await notifications.getScheduledIds()).toEqual(['annual']);
  });

  it('follows a renamed profile', async () => {
    const { syncReminders, commit, notifications } = await createSubject();
    await syncReminders();
    await commit(putRecords('profiles', [{ ...ASHA, name: 'Aasha' }]));
    await syncReminders();

    expect(notifications.scheduled.get('annual').title).toContain('Aasha');
  });

  it('starts a run only after the previous one, with the latest data', async () => {
    const { syncReminders, commit, notifications } = await createSubject();
    const { schedule } = notifications;
    let secondRun;
    notifications.schedule = async (request) => {
      await commit(removeProfile(ASHA.id));
      secondRun = syncReminders();
      await new Promise(setImmediate);
      await schedule(request);
    };
    await syncReminders();
    await secondRun;

    expect(notifications.scheduled.size).toBe(0);
  });
});

describe.each(LANGUAGES)('notification text in $code', (language) => {
  async function listNotifications() {
    const { syncReminders, notifications } = await createSubject({
      reminders: [ANNUAL, MONTHLY, FY_START],
    });
    await syncReminders(createI18n(language).t);
    return [...notifications.scheduled.values()];
  }

  it('names the daughter', async () => {
    const titles = (await listNotifications()).map(({ title }) => title);

    expect(titles).toEqual(Array(3).fill(expect.stringContaining('Asha')));
  });

  it('holds no amount', async () => {
    const texts = (await listNotifications()).map(({ title, body }) => title + body);

    expect(texts).toEqual(Array(3).fill(expect.not.stringMatching(/₹|\d{3}/)));
  });
});

describe('cancelling', () => {
  it.each([
    ['a disabled reminder', putRecords('reminders', [{ ...ANNUAL, enabled: false }])],
    ['a deleted profile', removeProfile(ASHA.id)],
    ['a closed account', putRecords('profiles', [{ ...ASHA, accountCloseDate: '2027-01-09' }])],
  ])('drops the notification of %s', async (_, update) => {
    const { syncReminders, commit, notifications } = await createSubject();
    await syncReminders();
    await commit(update);
    await syncReminders();

    expect(notifications.scheduled.size).toBe(0);
  });

  it('drops a reminder whose deposit period has ended', async () => {
    const { syncReminders, notifications } = await createSubject({ today: '2033-08-03' });
    notifications.scheduled.set('annual', {});
    await syncReminders();

    expect(notifications.scheduled.size).toBe(0);
  });
});

describe('without permission', () => {
  it('keeps the reminder enabled and unscheduled', async () => {
    const { syncReminders, notifications, getReminders } = await createSubject();
    notifications.permission = 'undetermined';

    expect(await syncReminders()).toBeNull();
    expect(getReminders()).toEqual([ANNUAL]);
  });

  it("still cancels a deleted profile's notification", async () => {
    const { syncReminders, commit, notifications } = await createSubject();
    await syncReminders();
    notifications.permission = 'denied';
    await commit(removeProfile(ASHA.id));
    await syncReminders();

    expect(notifications.scheduled.size).toBe(0);
  });
});

describe('failures', () => {
  it('disables only the reminder that the system rejects', async () => {
    const { syncReminders, notifications, getReminders } = await createSubject({
      reminders: [ANNUAL, MONTHLY],
    });
    vi.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('Rejected.'));

    expect(await syncReminders()).toEqual({ kind: 'notScheduled', count: 1 });
    expect(getReminders().map(({ enabled }) => enabled)).toEqual([true, false]);
  });

  it('disables only the never-scheduled reminder when the schedule is unreadable', async () => {
    const { syncReminders, commit, notifications, getReminders } = await createSubject();
    await syncReminders();
    await commit(putRecords('reminders', [MONTHLY]));
    vi.spyOn(notifications, 'getScheduledIds').mockRejectedValue(new Error('Unreadable.'));
    await syncReminders();

    expect(getReminders().map(({ enabled }) => enabled)).toEqual([true, false]);
  });

  it('reports a rejected reminder that cannot be disabled', async () => {
    const { syncReminders, notifications, storage } = await createSubject();
    notifications.isSchedulingFailing = true;
    storage.beforeWrite = failWrite;

    expect(await syncReminders()).toEqual({ kind: 'notUpdated' });
  });

  it('reports nothing when only the write of scheduledIds fails', async () => {
    const { syncReminders, storage } = await createSubject();
    storage.beforeWrite = failWrite;

    expect(await syncReminders()).toBeNull();
  });

  it('refuses a 65th notification and keeps the first 64', async () => {
    const profiles = Array.from({ length: 64 }, (_, index) => ({ ...ASHA, id: `girl-${index}` }));
    const reminders = profiles.map(({ id }) => ({ ...ANNUAL, id, profileId: id }));
    const { syncReminders, commit, getReminders } = await createSubject({ profiles, reminders });
    await syncReminders();
    await commit(putRecords('reminders', [{ ...MONTHLY, profileId: 'girl-0' }]));

    expect(await syncReminders()).toEqual({ kind: 'overLimit' });
    expect(getReminders().filter(({ enabled }) => !enabled)).toMatchObject([{ id: 'monthly' }]);
  });
});
