import * as z from 'zod';

import { OFFICIAL_RATES } from '@/data/rates';
import {
  COLLECTION_NAMES,
  findIntegrityProblem,
  listOverdrafts,
  NAME_MAX_LENGTH,
  SCHEME_START_DATE,
  type AppData,
  type CollectionName,
  type IntegrityProblem,
  type IsoDate,
  type ListName,
} from '@/domain';

import { exceedsDataLimit } from '../storageFormat';

/** A record of a backup, with whichever of its name and date is readable. */
export interface RecordLocation {
  listName: ListName;
  index: number;
  name?: string;
  date?: IsoDate;
}

type ReferenceProblem = Extract<IntegrityProblem, { listName: ListName }>;

export type BackupProblem =
  | { kind: 'readFailed' | 'fileTooLarge' | 'notJson' | 'truncated' | 'otherApp' }
  | { kind: 'newerVersion' | 'unknownVersion' | 'invalidHeader' | 'dataTooLarge' }
  | { kind: 'invalidCollection'; collectionName: CollectionName }
  | { kind: 'invalidSetting'; field: string }
  | { kind: 'invalidField'; record: RecordLocation; field: string }
  | { kind: 'invalidRecord' | ReferenceProblem['kind']; record: RecordLocation }
  | Exclude<IntegrityProblem, ReferenceProblem>;

const recordLabelSchema = z
  .object({
    name: z.string().trim().min(1).max(NAME_MAX_LENGTH).optional().catch(undefined),
    date: z.iso.date().optional().catch(undefined),
  })
  .catch({});

function locateRecord(listName: ListName, index: number, record: unknown): RecordLocation {
  return { listName, index, ...recordLabelSchema.parse(record) };
}

function getValueAtPath(root: unknown, path: readonly PropertyKey[]): unknown {
  return path.reduce((value, key) => Reflect.get(Object(value), key), root);
}

/** Converts the first issue that `backupSchema` found in `json`. */
export function toSchemaProblem(json: unknown, error: z.ZodError): BackupProblem {
  const path = error.issues[0]?.path ?? [];
  const [, collectionKey, member, field] = path;
  const collectionName = COLLECTION_NAMES.find((name) => name === collectionKey);
  if (!collectionName) return { kind: 'invalidHeader' };
  if (member === undefined) return { kind: 'invalidCollection', collectionName };
  if (collectionName === 'settings') return { kind: 'invalidSetting', field: String(member) };

  const record = locateRecord(
    collectionName,
    Number(member),
    getValueAtPath(json, path.slice(0, 3)),
  );
  if (field === undefined) return { kind: 'invalidRecord', record };
  return { kind: 'invalidField', record, field: String(field) };
}

/** Bisects the list for its shortest prefix that has `problem`, which ends with the bad record. */
function locateReferenceProblem(data: AppData, problem: ReferenceProblem): RecordLocation {
  const { kind, listName } = problem;
  let lowIndex = 0;
  let highIndex = data[listName].length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const prefix = data[listName].slice(0, middleIndex + 1);
    const prefixProblem = findIntegrityProblem({ ...data, [listName]: prefix });
    const hasProblem = prefixProblem?.kind === kind && prefixProblem.listName === listName;
    if (hasProblem) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return locateRecord(listName, lowIndex, data[listName][lowIndex]);
}

/**
 * A later release's rates can overdraw a genuine backup, which must still import. The release that
 * exported it assumed no rate above the highest known one, so the check uses that rate.
 */
function findCertainOverdraft(data: AppData) {
  const knownRates = [...OFFICIAL_RATES.rates, ...data.rateEntries];
  const ratePercent = Math.max(...knownRates.map((rate) => rate.ratePercent));
  return listOverdrafts(data, [{ effectiveFrom: SCHEME_START_DATE, ratePercent }])[0];
}

/** Checks the rules that span records. Each record of `data` must already match its schema. */
export function findDataProblem(data: AppData): BackupProblem | null {
  if (exceedsDataLimit(data)) return { kind: 'dataTooLarge' };
  const problem = findIntegrityProblem(data) ?? findCertainOverdraft(data);
  if (!problem) return null;
  if (!('listName' in problem)) return problem;
  return { kind: problem.kind, record: locateReferenceProblem(data, problem) };
}
