import { describe, expect, it, vi } from 'vitest';

import { BRANCH_DATA_VERSION } from '@/data/branches/version';

import { DEMO_FAMILY } from '../../dev/demoFamily';
import { createTestDevice, FULL_DATA } from '../../tests/support/storeFixtures';
import { changeSettings } from './updates';

describe('load', () => {
  it('writes nothing on a fresh install', async () => {
    const { storage, launchStore } = await createTestDevice();
    await launchStore();

    expect(storage.items.size).toBe(0);
  });

  it('reports the bundled branch data version', async () => {
    const storedData = changeSettings({ branchDataVersion: 'older' })(FULL_DATA);
    const { launchStore } = await createTestDevice(storedData);
    const { data } = (await launchStore()).getState();

    expect(data.settings.branchDataVersion).toBe(BRANCH_DATA_VERSION);
  });

  it.each([
    ['commit', (state) => state.commit(changeSettings({ theme: 'dark' }))],
    ['replaceAll', (state) => state.replaceAll(DEMO_FAMILY)],
    ['eraseAll', (state) => state.eraseAll()],
  ])('must precede %s', async (_name, runOperation) => {
    const { storage, createStore } = await createTestDevice(FULL_DATA);
    const items = new Map(storage.items);

    await expect(runOperation(createStore().getState())).rejects.toThrow('notLoaded');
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
  async function launchCorruptDevice() {
    const { storage, launchStore } = await createTestDevice(FULL_DATA);
    if (text === null) storage.items.delete(key);
    else storage.items.set(key, text);
    const corruptItems = new Map(storage.items);
    return { storage, corruptItems, launchStore, ...(await launchStore()).getState() };
  }

  it('is unreadable', async () => {
    expect((await launchCorruptDevice()).status).toBe('unreadable');
  });

  it('is not overwritten by a load or a commit', async () => {
    const { storage, corruptItems, commit } = await launchCorruptDevice();

    await expect(commit(changeSettings({ theme: 'dark' }))).rejects.toThrow('notLoaded');
    expect(storage.items).toEqual(corruptItems);
  });

  it('is readable as raw data', async () => {
    const { corruptItems, readRawData } = await launchCorruptDevice();

    expect(await readRawData()).toEqual(Object.fromEntries(corruptItems));
  });

  it('is replaced by an import', async () => {
    const { replaceAll, launchStore } = await launchCorruptDevice();
    await replaceAll(DEMO_FAMILY);

    expect((await launchStore()).getState()).toMatchObject({
      data: DEMO_FAMILY,
      hasPreviousData: false,
    });
  });
});
