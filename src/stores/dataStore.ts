import { createStore } from 'zustand/vanilla';

import type { AppData } from '@/domain';
import type { KeyValueStorage } from '@/services';

import { DataError, wrapFailure } from './DataError';
import { createEmptyData, hasRecords } from './emptyData';
import { createRepository } from './repository';
import { validateChange, validateRecords } from './validateChange';

/** A pure change. It reuses each collection and record that it leaves as it is. */
export type DataUpdate = (data: AppData) => AppData;

export interface DataState {
  status: 'loading' | 'ready' | 'unreadable';
  /** The data of a fresh install, for display only, unless `status` is `ready`. */
  data: AppData;
  /** Whether `swapWithPrevious` has data to bring back. */
  hasPreviousData: boolean;
  load(): Promise<void>;
  /** Applies `update` to the latest data, validates and stores the result, then publishes it. */
  commit(update: DataUpdate): Promise<void>;
  /** Replaces everything, also unreadable data. Replaced records become the previous data. */
  replaceAll(data: AppData): Promise<void>;
  readPreviousData(): Promise<AppData>;
  swapWithPrevious(): Promise<void>;
  eraseAll(): Promise<void>;
  readRawData(): Promise<Record<string, string | null>>;
}

function awaitWrite<T>(write: Promise<T>): Promise<T> {
  return wrapFailure(write, { kind: 'writeFailed' });
}

/**
 * A refused or failed write rejects with a `DataError`, and leaves `data` equal to what storage
 * holds. An erase also calls `clearDeviceData`, for what the app keeps outside storage.
 */
export function createDataStore(storage: KeyValueStorage, clearDeviceData = async () => {}) {
  const repository = createRepository(storage);
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueue<T>(operation: () => Promise<T>): Promise<T> {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return createStore<DataState>((set, get) => {
    function publish(data: AppData): void {
      set({ status: 'ready', data, hasPreviousData: repository.hasPreviousData() });
    }

    function assertLoadFinished(): void {
      if (get().status === 'loading') throw new DataError({ kind: 'notLoaded' });
    }

    async function load(): Promise<void> {
      const data = await repository.load().catch(() => null);
      if (!data) return set({ status: 'unreadable', data: createEmptyData() });
      publish(data);
      // An erase resets the disclaimer, so this finishes one that a crash or a failure interrupted.
      if (!data.settings.disclaimerAccepted) void clearDeviceData().catch(() => undefined);
    }

    async function commit(update: DataUpdate): Promise<void> {
      const { status, data } = get();
      if (status !== 'ready') throw new DataError({ kind: 'notLoaded' });
      const nextData = update(data);
      if (nextData === data) return;
      validateChange(data, nextData);
      await awaitWrite(repository.save(data, nextData));
      publish(nextData);
    }

    async function replaceAll(data: AppData): Promise<void> {
      assertLoadFinished();
      validateRecords(createEmptyData(), data);
      await awaitWrite(repository.replace(data, { keepsCurrent: hasRecords(get().data) }));
      publish(data);
    }

    async function eraseAll(): Promise<void> {
      assertLoadFinished();
      await awaitWrite(repository.markErased());
      publish(createEmptyData());
      const results = await Promise.allSettled([repository.removeAllKeys(), clearDeviceData()]);
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw new DataError({ kind: 'eraseIncomplete' }, { cause: failure.reason });
    }

    return {
      status: 'loading',
      data: createEmptyData(),
      hasPreviousData: false,
      load: () => enqueue(load),
      commit: (update) => enqueue(() => commit(update)),
      replaceAll: (data) => enqueue(() => replaceAll(data)),
      readPreviousData: () => enqueue(repository.readPreviousData),
      swapWithPrevious: () =>
        enqueue(async () => publish(await awaitWrite(repository.swapWithPrevious()))),
      eraseAll: () => enqueue(eraseAll),
      readRawData: () => enqueue(repository.readRawData),
    };
  });
}
