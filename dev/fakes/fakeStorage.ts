import type { AppData } from '@/domain';
import type { KeyValueStorage } from '@/services';
import { createRepository } from '@/stores/repository';

export type StorageItems = Record<string, string>;

export interface FakeStorage extends KeyValueStorage {
  readonly items: Map<string, string>;
  /** Runs before each key is written or removed. Throw from it to fail that write. */
  beforeWrite: (key: string) => void;
}

export function createFakeStorage(initialItems: StorageItems = {}): FakeStorage {
  const storage: FakeStorage = {
    items: new Map(Object.entries(initialItems)),
    beforeWrite: () => undefined,
    getItem: async (key) => storage.items.get(key) ?? null,
    getAllKeys: async () => [...storage.items.keys()],
    async setItem(key, value) {
      storage.beforeWrite(key);
      storage.items.set(key, value);
    },
    async removeItems(keys) {
      for (const key of keys) {
        storage.beforeWrite(key);
        storage.items.delete(key);
      }
    },
  };
  return storage;
}

export function failWrite(key: string): never {
  throw new Error(`Simulated write failure for key ${key}.`);
}

/** Returns the storage items that hold `data`. */
export async function buildStorageItems(data: AppData): Promise<StorageItems> {
  const storage = createFakeStorage();
  await createRepository(storage).replace(data);
  return Object.fromEntries(storage.items);
}
