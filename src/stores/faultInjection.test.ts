import { describe, expect, it } from 'vitest';

import { buildDeposit, DEMO_FAMILY } from '../../dev/demoFamily';
import { failWrite } from '../../dev/fakes/fakeStorage';
import { createTestDevice, FULL_DATA } from '../../tests/support/storeFixtures';
import { changeSettings, putRecords, removeProfile } from './updates';

/** Holds `FULL_DATA`, with the demo family as its previous data. */
async function createPopulatedDevice() {
  const device = await createTestDevice(DEMO_FAMILY);
  await (await device.launchStore()).getState().replaceAll(FULL_DATA);
  return device;
}

async function createCorruptDevice() {
  const device = await createTestDevice(FULL_DATA);
  device.storage.items.set('tanaya/1/deposits', '{"schemaVersion":1,"val');
  return device;
}

const NEW_DEPOSIT = buildDeposit('profile-1', '2025-06-01', 1_000);
const EDITED_DEPOSIT = { ...FULL_DATA.deposits[0], amount: 7_500 };

const SCENARIOS = [
  ['first write', createTestDevice, (state) => state.commit(changeSettings({ theme: 'dark' }))],
  ['add', createPopulatedDevice, (state) => state.commit(putRecords('deposits', [NEW_DEPOSIT]))],
  [
    'edit',
    createPopulatedDevice,
    (state) => state.commit(putRecords('deposits', [EDITED_DEPOSIT])),
  ],
  ['cascade delete', createPopulatedDevice, (state) => state.commit(removeProfile('profile-2'))],
  ['import', createPopulatedDevice, (state) => state.replaceAll(DEMO_FAMILY)],
  ['import over corrupt data', createCorruptDevice, (state) => state.replaceAll(DEMO_FAMILY)],
  ['undoing an import', createPopulatedDevice, (state) => state.swapWithPrevious()],
  ['erase', createPopulatedDevice, (state) => state.eraseAll()],
  ['erase of corrupt data', createCorruptDevice, (state) => state.eraseAll()],
];

/** Each injects its fault at the write numbered `faultIndex`. */
const FAULTS = {
  'one failed write': (storage, faultIndex) => {
    let writeIndex = 0;
    storage.beforeWrite = (key) => writeIndex++ === faultIndex && failWrite(key);
  },
  'a full disk': (storage, faultIndex) => {
    let writeIndex = 0;
    storage.beforeWrite = (key) => writeIndex++ >= faultIndex && failWrite(key);
  },
  // As on iOS, where a rejected value stays in memory and is persisted later.
  'a rejected write that takes effect': (storage, faultIndex) => {
    let writeIndex = 0;
    const { setItem } = storage;
    storage.setItem = async (key, value) => {
      await setItem(key, value);
      if (writeIndex++ === faultIndex) failWrite(key);
    };
  },
};

async function readState(store) {
  const { status, data, hasPreviousData, readPreviousData } = store.getState();
  return { status, data, previousData: hasPreviousData ? await readPreviousData() : null };
}

async function readStateAfterRestart(items) {
  const restartedDevice = await createTestDevice();
  items.forEach((value, key) => restartedDevice.storage.items.set(key, value));
  return readState(await restartedDevice.launchStore());
}

describe.each(SCENARIOS)('%s', (_name, createDevice, runOperation) => {
  /** Runs the operation without a fault, and copies storage before each of its writes. */
  async function recordRun() {
    const device = await createDevice();
    const store = await device.launchStore();
    const oldState = await readState(store);
    const crashImages = [];
    device.storage.beforeWrite = () => crashImages.push(new Map(device.storage.items));
    await runOperation(store.getState());
    return { device, oldState, newState: await readState(store), crashImages };
  }

  async function runWithEachFault(injectFault) {
    const { oldState, newState, crashImages } = await recordRun();
    const runs = [];
    for (const faultIndex of crashImages.keys()) {
      const device = await createDevice();
      const store = await device.launchStore();
      const { setItem } = device.storage;
      injectFault(device.storage, faultIndex);
      const error = await runOperation(store.getState()).catch((reason) => reason);
      Object.assign(device.storage, { setItem, beforeWrite: () => undefined });
      runs.push({ device, store, problemKind: error?.problem.kind });
    }
    return { oldState, newState, runs };
  }

  it('survives a restart', async () => {
    const { device, oldState, newState } = await recordRun();

    expect(newState).not.toEqual(oldState);
    expect(await readStateAfterRestart(device.storage.items)).toEqual(newState);
  });

  it('is wholly old or wholly new after a crash at any write', async () => {
    const { oldState, newState, crashImages } = await recordRun();

    expect(crashImages.length).toBeGreaterThan(0);
    for (const items of crashImages) {
      expect([oldState, newState]).toContainEqual(await readStateAfterRestart(items));
    }
  });

  describe.each(Object.entries(FAULTS))('with %s at any write', (_faultName, injectFault) => {
    it('reports writeFailed exactly when nothing changed', async () => {
      const { oldState, newState, runs } = await runWithEachFault(injectFault);

      expect(runs[0].problemKind).toBe('writeFailed');
      for (const { store, problemKind } of runs) {
        expect(await readState(store)).toEqual(problemKind === 'writeFailed' ? oldState : newState);
      }
    });

    it('shows what a restart loads', async () => {
      const { runs } = await runWithEachFault(injectFault);

      for (const { device, store } of runs) {
        expect(await readStateAfterRestart(device.storage.items)).toEqual(await readState(store));
      }
    });

    it('succeeds on a retry', async () => {
      const { newState, runs } = await runWithEachFault(injectFault);

      for (const { device, store } of runs.filter((run) => run.problemKind !== undefined)) {
        await runOperation(store.getState());
        expect(await readStateAfterRestart(device.storage.items)).toEqual(newState);
      }
    });
  });
});
