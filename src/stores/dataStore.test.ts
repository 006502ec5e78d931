import { describe, expect, it, vi } from 'vitest';

import { BRANCH_DATA_VERSION } from '@/data/branches/version';

import { ASHA, buildAppData, buildDeposit, DEMO_FAMILY } from '../../dev/demoFamily';
import { failWrite } from '../../dev/fakes/fakeStorage';
import { buildLargeData, createTestDevice, FULL_DATA } from '../../tests/support/storeFixtures';
import { createEmptyData } from './emptyData';
import { changeSettings, putRecords, removeProfile, removeRecords } from './updates';

async function launch(data = FULL_DATA) {
  const device = await createTestDevice(data);
  const store = await device.launchStore();
  return { ...device, ...store.getState(), getState: store.getState };
}

function matchProblem(kind) {
  return { problem: { kind } };
}

describe('load', () => {
  it('writes nothing on a fresh install', async () => {
    const { storage, launchStore } = await createTestDevice();
    await launchStore();

    expect(storage.items.size).toBe(0);
  });

  it('reports the bundled branch data version', async () => {
    const { data } = await launch(changeSettings({ branchDataVersion: 'older' })(FULL_DATA));

    expect(data.settings.branchDataVersion).toBe(BRANCH_DATA_VERSION);
  });

  it.each([
    ['commit', (state) => state.commit(changeSettings({ theme: 'dark' }))],
    ['replaceAll', (state) => state.replaceAll(DEMO_FAMILY)],
    ['eraseAll', (state) => state.eraseAll()],
  ])('must precede %s', async (_name, runOperation) => {
    const { storage, createStore } = await createTestDevice(FULL_DATA);
    const items = new Map(storage.items);

    await expect(runOperation(createStore().getState())).rejects.toMatchObject(
      matchProblem('notLoaded'),
    );
    expect(storage.items).toEqual(items);
  });

  it('succeeds on a retry after a failed read', async () => {
    const { storage, launchStore } = await createTestDevice(FULL_DATA);
    vi.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Simulated read failure.'));
    const store = await launchStore();
    expect(store.getState().status).toBe('unreadable');
    await store.getState().load();

    expect(store.getState().data).toEqual(FULL_DATA);
  });
});

describe.each([
  ['truncated JSON', 'tanaya/1/deposits', '{"schemaVersion":1,"value":[{'],
  ['an invalid record', 'tanaya/1/deposits', '{"schemaVersion":1,"value":[{"id":"a"}]}'],
  ['another schema version', 'tanaya/1/deposits', '{"schemaVersion":2,"value":[]}'],
  ['records without their profile', 'tanaya/1/profiles', '{"schemaVersion":1,"value":[]}'],
  ['a missing collection', 'tanaya/1/plans', null],
  ['an incomplete pointer', 'tanaya/pointer', '{"schemaVersion":1,"current":{"profiles":1}}'],
  ['a missing pointer', 'tanaya/pointer', null],
])('storage with %s', (_name, key, text) => {
  async function launchDamaged() {
    const { storage, launchStore } = await createTestDevice(FULL_DATA);
    if (text === null) storage.items.delete(key);
    else storage.items.set(key, text);
    const damagedItems = new Map(storage.items);
    return { storage, damagedItems, launchStore, ...(await launchStore()).getState() };
  }

  it('is unreadable', async () => {
    expect((await launchDamaged()).status).toBe('unreadable');
  });

  it('is not overwritten by a load or a commit', async () => {
    const { storage, damagedItems, commit } = await launchDamaged();

    await expect(commit(changeSettings({ theme: 'dark' }))).rejects.toThrow('notLoaded');
    expect(storage.items).toEqual(damagedItems);
  });

  it('is readable as raw data', async () => {
    const { damagedItems, readRawData } = await launchDamaged();

    expect(await readRawData()).toEqual(Object.fromEntries(damagedItems));
  });

  it('is replaced by an import', async () => {
    const { replaceAll, launchStore } = await launchDamaged();
    await replaceAll(DEMO_FAMILY);

    expect((await launchStore()).getState()).toMatchObject({
      data: DEMO_FAMILY,
      hasPreviousData: false,
    });
  });
});

describe('commit', () => {
  const addDeposit = (date) => putRecords('deposits', [buildDeposit(ASHA.id, date, 500)]);
  const dates = ['2025-03-01', '2025-01-01', '2025-02-01'];
  const listDates = (data) => data.deposits.map(({ date }) => date);

  it('applies concurrent updates in call order, whichever write is slower', async () => {
    const { storage, commit, launchStore } = await launch(buildAppData({ profiles: [ASHA] }));
    const { setItem } = storage;
    vi.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
      await new Promise((resolve) => setTimeout(resolve));
      await setItem(key, value);
    });
    await Promise.all(dates.map((date) => commit(addDeposit(date))));

    expect(listDates((await launchStore()).getState().data)).toEqual(dates);
  });

  it('continues the queue after a failed write', async () => {
    const { storage, commit, getState } = await launch(buildAppData({ profiles: [ASHA] }));
    storage.beforeWrite = vi.fn().mockImplementationOnce(failWrite);
    await Promise.allSettled(dates.map((date) => commit(addDeposit(date))));

    expect(listDates(getState().data)).toEqual(dates.slice(1));
  });

  it('publishes a change only after storing it', async () => {
    const { storage, commit, getState } = await launch();
    const themesDuringWrites = [];
    const { setItem } = storage;
    storage.setItem = (key, value) => {
      themesDuringWrites.push(getState().data.settings.theme);
      return setItem(key, value);
    };
    await commit(changeSettings({ theme: 'light' }));

    expect(themesDuringWrites).toEqual(['system', 'system']);
  });

  it('writes only the changed collection, under a new key', async () => {
    const { storage, commit } = await launch();
    const setItem = vi.spyOn(storage, 'setItem');
    await commit(removeRecords('plans', ['plan-1']));

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['tanaya/2/plans', 'tanaya/pointer']);
  });

  it('leaves no superseded key', async () => {
    const { storage, commit } = await launch();
    const keyCount = storage.items.size;
    await commit(removeProfile('profile-2'));

    expect(storage.items.size).toBe(keyCount);
  });

  it('removes every record of a deleted profile', async () => {
    const { storage, commit } = await launch();
    await commit(removeProfile('profile-2'));

    expect([...storage.items.values()].join()).not.toMatch(/profile-2|revivedFys|missedFys/);
  });

  it('keeps the records of other profiles', async () => {
    const { commit, getState } = await launch();
    await commit(removeProfile('profile-2'));

    expect(getState().data).toMatchObject({
      deposits: FULL_DATA.deposits.slice(0, 2),
      plans: FULL_DATA.plans.slice(0, 1),
      reminders: FULL_DATA.reminders.slice(0, 2),
    });
  });

  it('refuses to pass the size limit', async () => {
    const { commit } = await launch(buildLargeData(4_000));
    const { profiles, deposits } = buildLargeData(4_500);
    const update = (data) =>
      putRecords('deposits', deposits)(putRecords('profiles', profiles)(data));

    await expect(commit(update)).rejects.toMatchObject(matchProblem('storageFull'));
  });

  it('counts the size limit in UTF-8 bytes', async () => {
    const { commit, data } = await launch(buildLargeData(2_500));
    const deposits = data.deposits.map((deposit) => ({ ...deposit, note: 'क'.repeat(200) }));

    await expect(commit(putRecords('deposits', deposits))).rejects.toThrow('storageFull');
  });

  const [withdrawal] = FULL_DATA.withdrawals;
  const putDeposit = (...fields) => putRecords('deposits', [buildDeposit(...fields)]);
  it.each([
    ['overdrawn', putRecords('withdrawals', [{ ...withdrawal, amount: 900_000 }])],
    ['overdrawn', removeRecords('confirmedBalances', ['balance-1'])],
    ['aboveFyMaximum', putDeposit('profile-1', '2026-05-01', 50)],
    ['entryOutsidePeriod', putDeposit('profile-1', '2018-08-02', 500)],
    ['missingProfile', putDeposit('profile-9', '2025-05-01', 500)],
    ['invalidRecord', putDeposit('profile-1', '2025-05-01', 501)],
    ['duplicateRecord', putRecords('rateEntries', [{ ...FULL_DATA.rateEntries[0], id: 'rate-2' }])],
  ])('refuses an update with the problem %s', async (kind, update) => {
    const { commit, launchStore } = await launch();

    await expect(commit(update)).rejects.toMatchObject(matchProblem(kind));
    expect((await launchStore()).getState().data).toEqual(FULL_DATA);
  });

  it('still edits an account that was stored overdrawn', async () => {
    const { commit, getState } = await launch({ ...FULL_DATA, confirmedBalances: [] });
    await commit(putDeposit('profile-2', '2025-05-01', 500));

    expect(getState().data.deposits).toHaveLength(FULL_DATA.deposits.length + 1);
  });
});

describe('replaceAll', () => {
  it('keeps the replaced data through later edits and a restart', async () => {
    const { replaceAll, commit, launchStore } = await launch();
    await replaceAll(DEMO_FAMILY);
    await commit(removeProfile(ASHA.id));
    const store = await launchStore();
    await store.getState().swapWithPrevious();

    expect(store.getState().data).toEqual(FULL_DATA);
  });

  it('is redone by a second swap', async () => {
    const { replaceAll, swapWithPrevious, getState } = await launch();
    await replaceAll(DEMO_FAMILY);
    await swapWithPrevious();
    await swapWithPrevious();

    expect(getState().data).toEqual(DEMO_FAMILY);
  });

  it('does not displace previous records with data that has none', async () => {
    const { replaceAll, readPreviousData } = await launch();
    await replaceAll(buildAppData());
    await replaceAll(DEMO_FAMILY);

    expect(await readPreviousData()).toEqual(FULL_DATA);
  });

  it('refuses to swap with damaged previous data', async () => {
    const { storage, replaceAll, swapWithPrevious } = await launch();
    await replaceAll(DEMO_FAMILY);
    storage.items.set('tanaya/1/deposits', '');

    await expect(swapWithPrevious()).rejects.toMatchObject(matchProblem('unreadable'));
  });

  it('frees the space that a failed import took', async () => {
    const { storage, replaceAll } = await launch();
    const items = new Map(storage.items);
    const { setItem } = storage;
    storage.setItem = async (key, value) =>
      key.endsWith('/settings') ? failWrite(key) : setItem(key, value);

    await expect(replaceAll(DEMO_FAMILY)).rejects.toThrow('writeFailed');
    expect(storage.items).toEqual(items);
  });
});

describe('eraseAll', () => {
  async function launchUsedDevice() {
    const device = await launch(DEMO_FAMILY);
    await device.replaceAll(FULL_DATA);
    await device.fileSystem.writeCacheFile('ledger.pdf', 'Asha');
    await device.notifications.schedule({ id: 'notification-1' });
    const countLeftovers = () => ({
      collections: [...device.storage.items.keys()].filter((key) => key !== 'tanaya/pointer')
        .length,
      files: device.files.cache.size,
      notifications: device.notifications.scheduled.size,
    });
    return { ...device, countLeftovers };
  }

  const NO_LEFTOVERS = { collections: 0, files: 0, notifications: 0 };

  it('leaves no key, exported file or notification', async () => {
    const { eraseAll, storage, countLeftovers } = await launchUsedDevice();
    await eraseAll();

    expect(countLeftovers()).toEqual(NO_LEFTOVERS);
    expect(storage.items.size).toBe(0);
  });

  it('returns to the state of a fresh install', async () => {
    const { eraseAll, getState } = await launchUsedDevice();
    await eraseAll();

    expect(getState()).toMatchObject({ data: createEmptyData(), hasPreviousData: false });
  });

  it('keeps files and notifications when its first write fails', async () => {
    const { eraseAll, storage, countLeftovers } = await launchUsedDevice();
    const leftovers = countLeftovers();
    storage.beforeWrite = failWrite;

    await expect(eraseAll()).rejects.toThrow('writeFailed');
    expect(countLeftovers()).toEqual(leftovers);
  });

  it.each([
    ['storage', 'removeItems'],
    ['fileSystem', 'clearCache'],
    ['notifications', 'cancel'],
  ])('is finished by the next launch after %s.%s fails', async (service, method) => {
    const device = await launchUsedDevice();
    vi.spyOn(device[service], method).mockRejectedValueOnce(new Error('Simulated failure.'));
    await expect(device.eraseAll()).rejects.toMatchObject(matchProblem('eraseIncomplete'));
    await device.launchStore();

    await vi.waitFor(() => expect(device.countLeftovers()).toEqual(NO_LEFTOVERS));
  });
});
