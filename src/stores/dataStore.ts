import { createStore } from 'zustand/vanilla';

import type { AppData } from '@/domain';
import type { KeyValueStorage } from '@/services';

import { DataError } from './DataError';
import { createEmptyData } from './emptyData';
import { createRepository } from './repository';
import { validateChange } from './validateChange';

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
  /** Replaces everything, also unreadable data, and keeps what it replaces. */
  replaceAll(data: AppData): Promise<void>;
  swapWithPrevious(): Promise<void>;
  eraseAll(): Promise<void>;
  readRawData(): Promise<Record<string, string | null>>;
}

/** Every write rejects with a `DataError`, and leaves `data` equal to what storage holds. */
export function createDataStore(storage: KeyValueStorage) {
  const repository = createRepository(storage);
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueue<T>(operation: () => Promise<T>): Promise<T> {
    const result = queueTail.then(operation).catch((cause: unknown) => {
      throw cause instanceof DataError ? cause : new DataError({ kind: 'writeFailed' }, { cause });
    });
    queueTail = result.catch(() => undefined);
    return result;
  }

  return createStore<DataState>((set, get) => {
    function publish(data: AppData): void {
      set({ status: 'ready', data, hasPreviousData: repository.hasPreviousData() });
    }

    return {
      status: 'loading',
      data: createEmptyData(),
      hasPreviousData: false,
      load: () =>
        enqueue(() => repository.load().then(publish, () => set({ status: 'unreadable' }))),
      commit: (update) =>
        enqueue(async () => {
          const { status, data } = get();
          if (status !== 'ready') throw new DataError({ kind: 'notLoaded' });
          const nextData = update(data);
          if (nextData === data) return;
          validateChange(data, nextData);
          await repository.save(data, nextData);
          publish(nextData);
        }),
      replaceAll: (data) =>
        enqueue(async () => {
          if (get().status === 'loading') throw new DataError({ kind: 'notLoaded' });
          validateChange(createEmptyData(), data);
          await repository.replace(data);
          publish(data);
        }),
      swapWithPrevious: () => enqueue(async () => publish(await repository.swapWithPrevious())),
      eraseAll: () => enqueue(() => repository.erase(() => publish(createEmptyData()))),
      readRawData: () => enqueue(() => repository.readRawData()),
    };
  });
}
