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

/** Records and lists are immutable, so each is hashed once. */
function memoizeHash<T extends object>(computeHash: (value: T) => number) {
  const hashes = new WeakMap<T, number>();
  return (value: T): number => {
    const hash = hashes.get(value) ?? computeHash(value);
    hashes.set(value, hash);
    return hash;
  };
}

// Fields are sorted because loading reorders them.
const hashRecord = memoizeHash((record: object) => {
  const fields = Object.keys(record).filter((field) => !IGNORED_FIELDS.has(field));
  return hashText(JSON.stringify(record, fields.sort()));
});

// Hashes are summed because undoing a deletion reorders a list.
const hashList = memoizeHash((records: readonly object[]) =>
  records.reduce((sum, record) => sum + hashRecord(record), 0),
);

/** Identifies the user's records. Settings and notification ids do not affect it. */
export function computeChecksum(data: AppData): string {
  return LIST_NAMES.map((name) => hashList(data[name]).toString(36)).join('-');
}

export type BackupStatus = 'noRecords' | 'missing' | 'outdated' | 'current';

export function getBackupStatus(data: AppData): BackupStatus {
  const { lastBackup } = data.settings;
  if (!hasRecords(data)) return 'noRecords';
  if (!lastBackup) return 'missing';
  return lastBackup.checksum === computeChecksum(data) ? 'current' : 'outdated';
}
