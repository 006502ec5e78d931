import { COLLECTION_NAMES, type AppData, type CollectionName } from '@/domain';
import type { KeyValueStorage } from '@/services';

import { DataError, wrapFailure } from './DataError';
import { createEmptyData } from './emptyData';
import { readJson, readSnapshot } from './readSnapshot';
import {
  EMPTY_POINTER,
  exceedsDataLimit,
  getCollectionKey,
  getNextGeneration,
  KEY_PREFIX,
  listReferencedKeys,
  POINTER_KEY,
  pointerSchema,
  serializeCollection,
  type Pointer,
  type Snapshot,
} from './storageFormat';

function ignoreFailure(): void {}

/**
 * Copy-on-write storage: a change writes its collections under new keys, then the pointer to them,
 * so a failure or a crash leaves the data wholly old or wholly new. No collection is overwritten,
 * because AsyncStorage on iOS can delete the old value before it has stored the new one. Callers
 * run one operation at a time.
 */
export function createRepository(storage: KeyValueStorage) {
  /** `null` while storage has no readable pointer. */
  let pointer: Pointer | null = null;

  async function listKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  async function writePointer(nextPointer: Pointer): Promise<void> {
    try {
      await storage.setItem(POINTER_KEY, JSON.stringify(nextPointer));
    } catch (error) {
      // iOS keeps a rejected value in memory, and would persist it with the next write of any key.
      if (pointer) await storage.setItem(POINTER_KEY, JSON.stringify(pointer)).catch(ignoreFailure);
      throw error;
    }
    pointer = nextPointer;
  }

  async function removeUnreferencedKeys(keys: readonly string[], livePointer: Pointer) {
    const referencedKeys = listReferencedKeys(livePointer);
    const unreferencedKeys = keys.filter((key) => !referencedKeys.includes(key));
    if (unreferencedKeys.length > 0) await storage.removeItems(unreferencedKeys);
  }

  /** Removes what it wrote when a write fails, so that a retry has the same free space. */
  async function writeItems(items: readonly { key: string; text: string }[]): Promise<void> {
    try {
      for (const { key, text } of items) await storage.setItem(key, text);
    } catch (error) {
      await storage.removeItems(items.map(({ key }) => key)).catch(ignoreFailure);
      throw error;
    }
  }

  async function writeCollections(
    data: AppData,
    names: readonly CollectionName[],
    previous: Snapshot | undefined,
  ): Promise<void> {
    if (exceedsDataLimit(data)) throw new DataError({ kind: 'storageFull' });
    const keys = await listKeys();
    const basePointer = pointer ?? EMPTY_POINTER;
    const generation = getNextGeneration([...keys, ...listReferencedKeys(basePointer)]);
    const items = names.map((name) => ({
      key: getCollectionKey(generation, name),
      text: serializeCollection(data[name]),
    }));

    // The pointer precedes the first collection key, so keys without a pointer are corrupt.
    if (keys.length === 0) await writePointer(EMPTY_POINTER);
    await writeItems(items);
    const nextPointer = { ...basePointer, current: { ...basePointer.current }, previous };
    for (const name of names) nextPointer.current[name] = generation;
    await writePointer(nextPointer);
    // Unreferenced keys are never read, so a failed removal waits for the next load or write.
    await removeUnreferencedKeys(keys, nextPointer).catch(ignoreFailure);
  }

  function getPointerWithPrevious(): Required<Pointer> {
    if (!pointer?.previous) throw new DataError({ kind: 'unreadable' });
    return { ...pointer, previous: pointer.previous };
  }

  async function readPreviousData(): Promise<AppData> {
    const { previous } = getPointerWithPrevious();
    return wrapFailure(readSnapshot(storage, previous), { kind: 'unreadable' });
  }

  return {
    /** Rejects, and changes nothing in storage, when the stored data is unreadable. */
    async load(): Promise<AppData> {
      pointer = null;
      const keys = await listKeys();
      if (keys.length === 0) return createEmptyData();
      pointer = pointerSchema.parse(await readJson(storage, POINTER_KEY));
      const data = await readSnapshot(storage, pointer.current);
      await removeUnreferencedKeys(keys, pointer).catch(ignoreFailure);
      return data;
    },

    /** Writes the collections of `nextData` that are not identical to those of `currentData`. */
    async save(currentData: AppData, nextData: AppData): Promise<void> {
      const names = COLLECTION_NAMES.filter((name) => nextData[name] !== currentData[name]);
      if (names.length > 0) await writeCollections(nextData, names, pointer?.previous);
    },

    /** Replaces all data. With `keepsCurrent`, what it replaces becomes the previous snapshot. */
    replace(data: AppData, { keepsCurrent = false } = {}): Promise<void> {
      const previous = keepsCurrent ? pointer?.current : pointer?.previous;
      return writeCollections(data, COLLECTION_NAMES, previous);
    },

    hasPreviousData: (): boolean => pointer?.previous !== undefined,

    readPreviousData,

    /** Exchanges the current and the previous snapshot, so neither is lost. */
    async swapWithPrevious(): Promise<AppData> {
      const data = await readPreviousData();
      const { schemaVersion, current, previous } = getPointerWithPrevious();
      await writePointer({ schemaVersion, current: previous, previous: current });
      return data;
    },

    /** Makes all data unreachable in one write. `removeAllKeys`, or the next load, deletes it. */
    markErased: (): Promise<void> => writePointer(EMPTY_POINTER),

    /** Call it after `markErased`. The pointer goes last, so an interrupted call stays loadable. */
    async removeAllKeys(): Promise<void> {
      await removeUnreferencedKeys(await listKeys(), EMPTY_POINTER);
      await storage.removeItems([POINTER_KEY]);
      pointer = null;
    },

    /** Returns every stored key with its unparsed text, or `null` where the read fails. */
    async readRawData(): Promise<Record<string, string | null>> {
      const entries = (await listKeys()).map(
        async (key) => [key, await storage.getItem(key).catch(() => null)] as const,
      );
      return Object.fromEntries(await Promise.all(entries));
    },
  };
}
