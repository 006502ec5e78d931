export { BackupNotice } from './BackupNotice';
export { BackupScreen } from './BackupScreen';
export { EraseDialog } from './EraseDialog';
export { RecoveryScreen } from './RecoveryScreen';
export { useBackupStatus } from './useBackupStatus';
