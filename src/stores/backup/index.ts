export { serializeBackup } from './backupFormat';
export type { BackupProblem, RecordLocation } from './backupProblem';
export { computeChecksum, getBackupStatus } from './backupStatus';
export { parseBackup, readBackupFile, type BackupResult } from './parseBackup';
export { toRestoredData } from './toRestoredData';
