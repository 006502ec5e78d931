import { LIST_NAMES, type AppData } from '@/domain';

import { hasRecords } from '../emptyData';

/** Fields that the user does not enter. */
const IGNORED_FIELDS = new Set(['id', 'createdAt', 'updatedAt', 'scheduledIds']);

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a. It detects a change; it is no protection against tampering. */
function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}

// Records are immutable, so each is hashed once.
const recordHashes = new WeakMap<object, number>();

/** Sums the hashes of fields and of records, because a load or an undo reorders them. */
function hashList(records: readonly object[]): number {
  // Field names, profile ids, amounts and FYs repeat from record to record.
  const valueHashes = new Map<unknown, number>();

  function hashValue(value: unknown): number {
    const cachedHash = valueHashes.get(value);
    if (cachedHash !== undefined) return cachedHash;
    const hash = hashText(String(value));
    valueHashes.set(value, hash);
    return hash;
  }

  function hashRecord(record: object): number {
    let sum = 0;
    for (const [field, value] of Object.entries(record)) {
      if (value === undefined || IGNORED_FIELDS.has(field)) continue;
      // An odd multiplier maps distinct value hashes to distinct products.
      sum += Math.imul(hashValue(field) | 1, hashValue(value));
    }
    const hash = hashText(sum.toString(36));
    recordHashes.set(record, hash);
    return hash;
  }

  return records.reduce((sum, record) => sum + (recordHashes.get(record) ?? hashRecord(record)), 0);
}

/** Identifies the user's records. Settings and notification ids do not affect it. */
export function computeChecksum(data: AppData): string {
  return LIST_NAMES.map((name) => hashList(data[name]).toString(36)).join('-');
}

type BackupStatus = 'noRecords' | 'missing' | 'outdated' | 'current';

export function getBackupStatus(data: AppData): BackupStatus {
  const { lastBackup } = data.settings;
  if (!hasRecords(data)) return 'noRecords';
  if (!lastBackup) return 'missing';
  return lastBackup.checksum === computeChecksum(data) ? 'current' : 'outdated';
}
