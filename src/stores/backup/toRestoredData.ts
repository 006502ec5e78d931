import { BRANCH_DATA_VERSION } from '@/data/branches/version';
import type { AppData } from '@/domain';

import type { Backup } from './backupFormat';
import { computeChecksum } from './backupStatus';

/** Returns the data of `backup` without the state of the install that exported it. */
export function toRestoredData({ createdAt, data }: Backup): AppData {
  return {
    ...data,
    reminders: data.reminders.map((reminder) => ({ ...reminder, scheduledIds: [] })),
    settings: {
      ...data.settings,
      disclaimerAccepted: true,
      branchDataVersion: BRANCH_DATA_VERSION,
      lastBackup: { createdAt, checksum: computeChecksum(data) },
    },
  };
}
