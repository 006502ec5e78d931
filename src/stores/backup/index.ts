export { serializeBackup, type Backup } from './backupFormat';
export type { BackupProblem, RecordLocation } from './backupProblem';
export { computeChecksum, getBackupStatus, type BackupStatus } from './backupStatus';
export { parseBackup, readBackupFile, type BackupResult } from './parseBackup';
export { toRestoredData } from './toRestoredData';
