import { BRANCH_DATA_VERSION } from '@/data/branches/version';
import { appDataSchema, COLLECTION_NAMES, findIntegrityProblem, type AppData } from '@/domain';
import type { KeyValueStorage } from '@/services';

import { createEmptyData } from './emptyData';
import { EMPTY_GENERATION, envelopeSchema, getCollectionKey, type Snapshot } from './storageFormat';

export async function readJson(storage: KeyValueStorage, key: string): Promise<unknown> {
  const text = await storage.getItem(key);
  if (text === null) throw new Error(`Storage key ${key} is missing.`);
  return JSON.parse(text);
}

/** Rejects unless every collection of `snapshot` is present, valid and consistent. */
export async function readSnapshot(storage: KeyValueStorage, snapshot: Snapshot): Promise<AppData> {
  const storedNames = COLLECTION_NAMES.filter((name) => snapshot[name] !== EMPTY_GENERATION);
  const entries = await Promise.all(
    storedNames.map(async (name) => {
      const json = await readJson(storage, getCollectionKey(snapshot[name], name));
      return [name, envelopeSchema.parse(json).value];
    }),
  );
  const data = appDataSchema.parse({ ...createEmptyData(), ...Object.fromEntries(entries) });
  const problem = findIntegrityProblem(data);
  if (problem) throw new Error(`Stored data fails the integrity check: ${problem.kind}.`);
  return { ...data, settings: { ...data.settings, branchDataVersion: BRANCH_DATA_VERSION } };
}
