import {
  appDataSchema,
  COLLECTION_NAMES,
  findIntegrityProblem,
  type AppData,
  type CollectionName,
} from '@/domain';
import type { KeyValueStorage } from '@/services';

import { DataError } from './DataError';
import { createEmptyData } from './emptyData';
import {
  countBytes,
  EMPTY_GENERATION,
  envelopeSchema,
  getCollectionKey,
  getKeyGeneration,
  KEY_PREFIX,
  MAX_DATA_BYTES,
  POINTER_KEY,
  pointerSchema,
  SCHEMA_VERSION,
  serializeCollection,
  type Pointer,
} from './storageFormat';

export type Repository = ReturnType<typeof createRepository>;

/**
 * Stores each collection under one key of a numbered generation, and names the live generation in
 * a pointer. Every operation takes effect through one `setItem`, so a failure or a crash leaves
 * the data wholly old or wholly new. Callers run one operation at a time.
 */
export function createRepository(storage: KeyValueStorage) {
  let pointer: Pointer | null = null;
  const byteCounts = new WeakMap<AppData[CollectionName], number>();

  async function listKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  async function readJson(key: string): Promise<unknown> {
    const text = await storage.getItem(key);
    if (text === null) throw new Error(`Storage key ${key} is missing.`);
    return JSON.parse(text);
  }

  async function readGeneration(generation: number): Promise<AppData> {
    if (generation === EMPTY_GENERATION) return createEmptyData();
    const entries = await Promise.all(
      COLLECTION_NAMES.map(async (name) => {
        const envelope = envelopeSchema.parse(await readJson(getCollectionKey(generation, name)));
        return [name, envelope.value];
      }),
    );
    const data = appDataSchema.parse(Object.fromEntries(entries));
    const problem = findIntegrityProblem(data);
    if (problem) throw new DataError(problem);
    return data;
  }

  async function writePointer(generation: number, previousGeneration?: number): Promise<void> {
    const nextPointer: Pointer = { schemaVersion: SCHEMA_VERSION, generation, previousGeneration };
    await storage.setItem(POINTER_KEY, JSON.stringify(nextPointer));
    pointer = nextPointer;
  }

  /** Serializes `names`, after checking that all of `data` stays under `MAX_DATA_BYTES`. */
  function serializeWithinLimit(data: AppData, names: readonly CollectionName[]) {
    const entries = names.map((name) => ({ name, text: serializeCollection(data[name]) }));
    for (const { name, text } of entries) byteCounts.set(data[name], countBytes(text));
    let totalBytes = 0;
    for (const name of COLLECTION_NAMES) {
      const byteCount = byteCounts.get(data[name]) ?? countBytes(serializeCollection(data[name]));
      byteCounts.set(data[name], byteCount);
      totalBytes += byteCount;
    }
    if (totalBytes > MAX_DATA_BYTES) throw new DataError({ kind: 'storageFull' });
    return entries;
  }

  async function removeUnreferencedKeys(): Promise<void> {
    const liveGenerations = [pointer?.generation, pointer?.previousGeneration];
    const keys = (await listKeys()).filter(
      (key) => key !== POINTER_KEY && !liveGenerations.includes(getKeyGeneration(key)),
    );
    if (keys.length > 0) await storage.removeItems(keys);
  }

  /** Unreferenced keys are never read, so a failed removal waits for the next load or write. */
  async function tryRemoveUnreferencedKeys(): Promise<void> {
    await removeUnreferencedKeys().catch(() => undefined);
  }

  async function writeGeneration(data: AppData, previousGeneration?: number): Promise<void> {
    const entries = serializeWithinLimit(data, COLLECTION_NAMES);
    const keys = await listKeys();
    // The pointer precedes the first collection key, so that keys without a pointer mean damage.
    if (keys.length === 0) await writePointer(EMPTY_GENERATION);
    else if (pointer) await tryRemoveUnreferencedKeys();
    const usedGenerations = keys.map(getKeyGeneration).filter(Number.isInteger);
    const generation = Math.max(pointer?.generation ?? EMPTY_GENERATION, ...usedGenerations) + 1;
    for (const { name, text } of entries) {
      await storage.setItem(getCollectionKey(generation, name), text);
    }
    await writePointer(generation, previousGeneration);
    await tryRemoveUnreferencedKeys();
  }

  return {
    /** Rejects, and changes nothing in storage, when the stored data is unreadable. */
    async load(): Promise<AppData> {
      pointer = null;
      if ((await listKeys()).length === 0) return createEmptyData();
      pointer = pointerSchema.parse(await readJson(POINTER_KEY));
      const data = await readGeneration(pointer.generation);
      await tryRemoveUnreferencedKeys();
      return data;
    },

    /** Writes the collections of `nextData` that are not identical to those of `currentData`. */
    async save(currentData: AppData, nextData: AppData): Promise<void> {
      const names = COLLECTION_NAMES.filter((name) => nextData[name] !== currentData[name]);
      if (names.length === 0) return;
      const generation = pointer?.generation ?? EMPTY_GENERATION;
      if (names.length > 1 || generation === EMPTY_GENERATION) {
        return writeGeneration(nextData, pointer?.previousGeneration);
      }
      for (const { name, text } of serializeWithinLimit(nextData, names)) {
        await storage.setItem(getCollectionKey(generation, name), text);
      }
    },

    /** Replaces all data, and keeps what it replaces for `swapWithPrevious`. */
    replace(data: AppData): Promise<void> {
      return writeGeneration(data, pointer?.generation);
    },

    hasPreviousData(): boolean {
      return (pointer?.previousGeneration ?? EMPTY_GENERATION) !== EMPTY_GENERATION;
    },

    /** Makes the previous generation live and the live one previous, so neither is lost. */
    async swapWithPrevious(): Promise<AppData> {
      if (pointer?.previousGeneration === undefined) throw new DataError({ kind: 'unreadable' });
      const { generation, previousGeneration } = pointer;
      const data = await readGeneration(previousGeneration).catch((cause: unknown) => {
        throw new DataError({ kind: 'unreadable' }, { cause });
      });
      await writePointer(previousGeneration, generation);
      return data;
    },

    /** Calls `onErased` once the data is unreachable, then removes its keys or rejects. */
    async erase(onErased: () => void): Promise<void> {
      await writePointer(EMPTY_GENERATION);
      onErased();
      await removeUnreferencedKeys();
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
