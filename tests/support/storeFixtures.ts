import { appDataSchema, type AppData } from '@/domain';
import { createStores } from '@/stores/createStores';

import { createFakeFiles } from '../../dev/fakes/fakeFiles';
import { createFakeNotifications } from '../../dev/fakes/fakeNotifications';
import { buildStorageItems, createFakeStorage } from '../../dev/fakes/fakeStorage';
import { buildAppData, buildDeposit, buildProfile } from '../../dev/demoFamily';
import BACKUP_V1 from '../fixtures/backup-v1.json';

export { BACKUP_V1 };

/** Holds every collection and optional field. */
export const FULL_DATA = appDataSchema.parse({
  ...BACKUP_V1.data,
  settings: { ...BACKUP_V1.data.settings, ...buildAppData().settings },
});

/** Returns valid data that is about 350 bytes a deposit in storage. */
export function buildLargeData(depositCount: number): AppData {
  const depositsPerProfile = 1_000;
  const profiles = Array.from(
    { length: Math.ceil(depositCount / depositsPerProfile) },
    (_, index) =>
      buildProfile({
        id: `p${index}`,
        name: 'Asha',
        dob: '2020-01-01',
        accountOpenDate: '2021-01-01',
      }),
  );
  const deposits = Array.from({ length: depositCount }, (_, index) =>
    buildDeposit(`p${Math.floor(index / depositsPerProfile)}`, '2021-05-01', 50, {
      id: `d${index}`,
      note: 'x'.repeat(200),
    }),
  );
  return buildAppData({ profiles, deposits });
}

/** The storage, file cache and scheduler of one phone, without any React Native module. */
export async function createTestDevice(data?: AppData) {
  const storage = createFakeStorage(data && (await buildStorageItems(data)));
  const notifications = createFakeNotifications();
  const { files, fileSystem } = createFakeFiles();
  const clock = { getNow: () => new Date(2027, 0, 10) };

  /** Returns a new data store on this device, before its load. */
  function createStore() {
    return createStores({ storage, notifications, fileSystem, clock }).dataStore;
  }

  async function launchStore() {
    const store = createStore();
    await store.getState().load();
    return store;
  }

  return { storage, notifications, fileSystem, files, createStore, launchStore };
}
