import { OFFICIAL_RATES } from '@/data/rates';
import {
  appDataSchema,
  findIntegrityProblem,
  LIST_NAMES,
  listOverdrafts,
  mergeRates,
  type AppData,
} from '@/domain';

import { DataError } from './DataError';

function listNewRecords(current: readonly object[], next: readonly object[]): object[] {
  if (current === next) return [];
  // A change usually appends, so only the records after the common prefix need a lookup.
  const prefixLength = next.findIndex((record, index) => record !== current[index]);
  if (prefixLength === -1) return [];
  const currentRecords = new Set(current.slice(prefixLength));
  return next.slice(prefixLength).filter((record) => !currentRecords.has(record));
}

function hasChangedLists(currentData: AppData, nextData: AppData): boolean {
  return LIST_NAMES.some((name) => nextData[name] !== currentData[name]);
}

function listDataOverdrafts(data: AppData) {
  return listOverdrafts(data, mergeRates(OFFICIAL_RATES, data.rateEntries));
}

/** Throws a `DataError` unless `nextData` would load again. It trusts the records of `currentData`. */
export function validateRecords(currentData: AppData, nextData: AppData): void {
  const newRecords = LIST_NAMES.map((name) => [
    name,
    listNewRecords(currentData[name], nextData[name]),
  ]);
  const result = appDataSchema.safeParse({
    ...Object.fromEntries(newRecords),
    settings: nextData.settings,
  });
  if (!result.success) throw new DataError({ kind: 'invalidRecord' }, { cause: result.error });
  if (!hasChangedLists(currentData, nextData)) return;

  const problem = findIntegrityProblem(nextData);
  if (problem) throw new DataError(problem);
}

/** Also throws when the change overdraws an account. */
export function validateChange(currentData: AppData, nextData: AppData): void {
  validateRecords(currentData, nextData);
  if (!hasChangedLists(currentData, nextData)) return;

  // A release's corrected rates can overdraw stored data, which must then stay editable.
  const newOverdraft = listDataOverdrafts(nextData).find(
    ({ profile, fy }) =>
      !listDataOverdrafts(currentData).some(
        (known) => known.profile.id === profile.id && known.fy === fy,
      ),
  );
  if (newOverdraft) throw new DataError(newOverdraft);
}
