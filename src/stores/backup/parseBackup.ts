import type { PickedFile } from '@/services';

import { SCHEMA_VERSION } from '../storageFormat';
import { backupHeaderSchema, backupSchema, MAX_BACKUP_BYTES, type Backup } from './backupFormat';
import { findDataProblem, toSchemaProblem, type BackupProblem } from './backupProblem';

export type BackupResult =
  { backup: Backup; problem?: never } | { backup?: never; problem: BackupProblem };

function validateBackup(json: unknown): BackupResult {
  const header = backupHeaderSchema.safeParse(json);
  if (!header.success) return { problem: { kind: 'otherApp' } };
  const { schemaVersion } = header.data;
  if (schemaVersion !== SCHEMA_VERSION) {
    const isNewer = typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION;
    return { problem: { kind: isNewer ? 'newerVersion' : 'unknownVersion' } };
  }

  const result = backupSchema.safeParse(json);
  if (!result.success) return { problem: toSchemaProblem(json, result.error) };
  const problem = findDataProblem(result.data.data);
  return problem ? { problem } : { backup: result.data };
}

/** Returns the backup that `text` holds, or the first reason why it cannot be restored. */
export function parseBackup(text: string): BackupResult {
  if (text.length > MAX_BACKUP_BYTES) return { problem: { kind: 'fileTooLarge' } };
  // `trim` also removes a byte-order mark, which `JSON.parse` rejects.
  const jsonText = text.trim();
  let json: unknown;
  try {
    json = JSON.parse(jsonText);
  } catch {
    const isTruncated = jsonText === '' || jsonText.startsWith('{');
    return { problem: { kind: isTruncated ? 'truncated' : 'notJson' } };
  }
  return validateBackup(json);
}

/** Checks the size of `file` before reading it, then parses it. */
export async function readBackupFile(file: PickedFile): Promise<BackupResult> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) return { problem: { kind: 'fileTooLarge' } };
  const text = await file.readText().catch(() => null);
  return text === null ? { problem: { kind: 'readFailed' } } : parseBackup(text);
}
