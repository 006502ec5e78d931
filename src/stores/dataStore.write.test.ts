import { describe, expect, it, vi } from 'vitest';

import { ASHA, buildAppData, buildDeposit, DEMO_FAMILY } from '../../dev/demoFamily';
import { failWrite } from '../../dev/fakes/fakeStorage';
import { buildLargeData, createTestDevice, FULL_DATA } from '../../tests/support/storeFixtures';
import { createEmptyData } from './emptyData';
import { changeSettings, putRecords, removeProfile, removeRecords } from './updates';

async function launchDevice(data = FULL_DATA) {
  const device = await createTestDevice(data);
  const store = await device.launchStore();
  return { ...device, ...store.getState(), getState: store.getState };
}

describe('commit', () => {
  const addDeposit = (date) => putRecords('deposits', [buildDeposit(ASHA.id, date, 500)]);
  const dates = ['2025-03-01', '2025-01-01', '2025-02-01'];
  const listDates = (data) => data.deposits.map(({ date }) => date);

  it('applies concurrent updates in call order, whichever write is slower', async () => {
    const { storage, commit, launchStore } = await launchDevice(buildAppData({ profiles: [ASHA] }));
    const { setItem } = storage;
    vi.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
      await new Promise((resolve) => setTimeout(resolve));
      await setItem(key, value);
    });
    await Promise.all(dates.map((date) => commit(addDeposit(date))));

    expect(listDates((await launchStore()).getState().data)).toEqual(dates);
  });

  it('continues the queue after a failed write', async () => {
    const { storage, commit, getState } = await launchDevice(buildAppData({ profiles: [ASHA] }));
    storage.beforeWrite = vi.fn().mockImplementationOnce(failWrite);
    await Promise.allSettled(dates.map((date) => commit(addDeposit(date))));

    expect(listDates(getState().data)).toEqual(dates.slice(1));
  });

  it('publishes a change only after storing it', async () => {
    const { storage, commit, getState } = await launchDevice();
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
    const { storage, commit } = await launchDevice();
    const setItem = vi.spyOn(storage, 'setItem');
    await commit(removeRecords('plans', ['plan-1']));

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['tanaya/2/plans', 'tanaya/pointer']);
  });

  it('leaves no superseded key', async () => {
    const { storage, commit } = await launchDevice();
    const keyCount = storage.items.size;
    await commit(removeProfile('profile-2'));

    expect(storage.items.size).toBe(keyCount);
  });

  it('refuses to pass the size limit', async () => {
    const { commit } = await launchDevice(buildLargeData(4_000));
    const { profiles, deposits } = buildLargeData(4_500);
    const update = (data) =>
      putRecords('deposits', deposits)(putRecords('profiles', profiles)(data));

    await expect(commit(update)).rejects.toThrow('storageFull');
  });

  it('counts the size limit in UTF-8 bytes', async () => {
    const { commit, data } = await launchDevice(buildLargeData(2_500));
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
    ['invalidRecord', putRecords('deposits', [{ ...FULL_DATA.deposits[0], amount: 501 }])],
    ['duplicateRecord', putRecords('rateEntries', [{ ...FULL_DATA.rateEntries[0], id: 'rate-2' }])],
  ])('refuses an update with the problem %s', async (kind, update) => {
    const { commit, launchStore } = await launchDevice();

    await expect(commit(update)).rejects.toThrow(kind);
    expect((await launchStore()).getState().data).toEqual(FULL_DATA);
  });

  it('validates a record that is added as another is removed', async () => {
    const { commit } = await launchDevice();
    const update = (data) =>
      removeRecords('deposits', ['deposit-1'])(putDeposit('profile-1', '2025-05-01', 501)(data));

    await expect(commit(update)).rejects.toThrow('invalidRecord');
  });

  it('still edits an account that was stored overdrawn', async () => {
    const { commit, getState } = await launchDevice({ ...FULL_DATA, confirmedBalances: [] });
    await commit(putDeposit('profile-2', '2025-05-01', 500));

    expect(getState().data.deposits).toHaveLength(FULL_DATA.deposits.length + 1);
  });
});

describe('replaceAll', () => {
  it('keeps the replaced data through later edits and a restart', async () => {
    const { replaceAll, commit, launchStore } = await launchDevice();
    await replaceAll(DEMO_FAMILY);
    await commit(removeProfile(ASHA.id));
    const store = await launchStore();
    await store.getState().swapWithPrevious();

    expect(store.getState().data).toEqual(FULL_DATA);
  });

  it('is redone by a second swap', async () => {
    const { replaceAll, swapWithPrevious, getState } = await launchDevice();
    await replaceAll(DEMO_FAMILY);
    await swapWithPrevious();
    await swapWithPrevious();

    expect(getState().data).toEqual(DEMO_FAMILY);
  });

  it('does not displace previous records with data that has none', async () => {
    const { replaceAll, readPreviousData } = await launchDevice();
    await replaceAll(buildAppData());
    await replaceAll(DEMO_FAMILY);

    expect(await readPreviousData()).toEqual(FULL_DATA);
  });

  it('refuses to swap with corrupt previous data', async () => {
    const { storage, replaceAll, swapWithPrevious } = await launchDevice();
    await replaceAll(DEMO_FAMILY);
    storage.items.set('tanaya/1/deposits', '');

    await expect(swapWithPrevious()).rejects.toThrow('unreadable');
  });

  it('frees the space that a failed import took', async () => {
    const { storage, replaceAll } = await launchDevice();
    const items = new Map(storage.items);
    const { setItem } = storage;
    storage.setItem = async (key, value) =>
      key.endsWith('/settings') ? failWrite(key) : setItem(key, value);

    await expect(replaceAll(DEMO_FAMILY)).rejects.toThrow('writeFailed');
    expect(storage.items).toEqual(items);
  });
});

describe('eraseAll', () => {
  async function launchPopulatedDevice() {
    const device = await launchDevice(DEMO_FAMILY);
    await device.replaceAll(FULL_DATA);
    await device.fileSystem.writeCacheFile('ledger.pdf', 'Asha');
    await device.notifications.schedule({ id: 'notification-1' });
    const countStoredItems = () => ({
      collections: [...device.storage.items.keys()].filter((key) => key !== 'tanaya/pointer')
        .length,
      files: device.files.cache.size,
      notifications: device.notifications.scheduled.size,
    });
    return { ...device, countStoredItems };
  }

  const ZERO_COUNTS = { collections: 0, files: 0, notifications: 0 };

  it('leaves no key, exported file or notification', async () => {
    const { eraseAll, storage, countStoredItems } = await launchPopulatedDevice();
    await eraseAll();

    expect(countStoredItems()).toEqual(ZERO_COUNTS);
    expect(storage.items.size).toBe(0);
  });

  it('returns to the state of a fresh install', async () => {
    const { eraseAll, getState } = await launchPopulatedDevice();
    await eraseAll();

    expect(getState()).toMatchObject({ data: createEmptyData(), hasPreviousData: false });
  });

  it('keeps files and notifications when its first write fails', async () => {
    const { eraseAll, storage, countStoredItems } = await launchPopulatedDevice();
    const itemCounts = countStoredItems();
    storage.beforeWrite = failWrite;

    await expect(eraseAll()).rejects.toThrow('writeFailed');
    expect(countStoredItems()).toEqual(itemCounts);
  });

  it.each([
    ['storage', 'removeItems'],
    ['fileSystem', 'clearCache'],
    ['notifications', 'cancel'],
  ])('is finished by the next launch after %s.%s fails', async (service, method) => {
    const device = await launchPopulatedDevice();
    vi.spyOn(device[service], method).mockRejectedValueOnce(new Error('Simulated failure.'));
    await expect(device.eraseAll()).rejects.toThrow('eraseIncomplete');
    await device.launchStore();

    await vi.waitFor(() => expect(device.countStoredItems()).toEqual(ZERO_COUNTS));
  });
});
