import * as z from 'zod';

import { appDataSchema, type AppData } from '@/domain';

import { SCHEMA_VERSION } from '../storageFormat';

/** Leaves room for the largest data to be indented by an editor. */
export const MAX_BACKUP_BYTES = 5_000_000;

const APP_ID = 'tanaya';

/** The part that every schema version shares. */
export const backupHeaderSchema = z.object({
  app: z.literal(APP_ID),
  schemaVersion: z.unknown().optional(),
});

export const backupSchema = z.object({
  createdAt: z.iso.datetime({ offset: true }),
  data: appDataSchema,
});

export type Backup = z.infer<typeof backupSchema>;

export function serializeBackup(data: AppData, createdAt: string): string {
  return JSON.stringify({ app: APP_ID, schemaVersion: SCHEMA_VERSION, createdAt, data }, null, 2);
}
