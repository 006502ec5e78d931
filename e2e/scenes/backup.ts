import { computeChecksum, serializeBackup } from '@/stores/backup';
import { POINTER_KEY } from '@/stores/storageFormat';
import { changeSettings } from '@/stores/updates';

import { ASHA, buildAppData, DEMO_FAMILY, MEERA } from '../../dev/demoFamily';
import { chooseFile } from '../support/chooseFile';
import type { Scene } from '../support/scene';

const BACKUP_URL = '/settings/backup';
const CREATED_AT = '2027-01-03T04:30:00.000Z';
const CORRUPT_ITEMS = { [POINTER_KEY]: '{' };
const LONG_NAME = 'Lakshmipriya Venkatanarasimha Rajuvaripe';

const BACKUP_TEXT = serializeBackup(
  {
    ...DEMO_FAMILY,
    profiles: [{ ...ASHA, name: LONG_NAME }, MEERA],
    withdrawals: [{ id: 'withdrawal-1', profileId: MEERA.id, amount: 90_000, date: '2026-10-01' }],
    rateEntries: [{ id: 'rate-1', effectiveFrom: '2027-01-01', ratePercent: 8.2 }],
  },
  CREATED_AT,
);

function buildBackedUpData(checksum: string) {
  return changeSettings({ lastBackup: { createdAt: CREATED_AT, checksum } })(DEMO_FAMILY);
}

const OUTDATED_BACKUP_DATA = buildBackedUpData('');
const CURRENT_BACKUP_DATA = buildBackedUpData(computeChecksum(DEMO_FAMILY));

const previewBackup: Scene['prepare'] = ({ page, t }) =>
  chooseFile(page, t('backup.import.action'), BACKUP_TEXT);

const importBackup: Scene['prepare'] = async (context) => {
  await previewBackup(context);
  await context.pressButton(context.t('backup.replace.replaceRecords'));
};

/** The reload removes the toast, which can cover a row at large text sizes. */
const importAndReload: Scene['prepare'] = async (context) => {
  await importBackup(context);
  await context.page.reload();
};

const exportBackup: Scene['prepare'] = ({ t, pressButton }) =>
  pressButton(t('backup.export.action'));

export const BACKUP_SCENES: Scene[] = [
  { name: 'more-first-use', url: '/more', data: buildAppData() },
  { name: 'more-no-backup', url: '/more' },
  { name: 'more-outdated-backup', url: '/more', data: OUTDATED_BACKUP_DATA },
  { name: 'more-current-backup', url: '/more', data: CURRENT_BACKUP_DATA },
  { name: 'backup-empty', url: BACKUP_URL, data: buildAppData() },
  { name: 'backup-filled', url: BACKUP_URL },
  { name: 'backup-outdated', url: BACKUP_URL, data: OUTDATED_BACKUP_DATA },
  { name: 'backup-current', url: BACKUP_URL, data: CURRENT_BACKUP_DATA },
  { name: 'backup-exported', url: BACKUP_URL, prepare: exportBackup },
  { name: 'backup-failed-export', url: BACKUP_URL, areWritesFailing: true, prepare: exportBackup },
  { name: 'backup-preview', url: BACKUP_URL, prepare: previewBackup },
  { name: 'backup-first-import', url: BACKUP_URL, data: buildAppData(), prepare: previewBackup },
  { name: 'backup-failed-import', url: BACKUP_URL, areWritesFailing: true, prepare: importBackup },
  { name: 'backup-imported', url: BACKUP_URL, prepare: importBackup },
  {
    name: 'backup-second-import',
    url: BACKUP_URL,
    async prepare(context) {
      await importAndReload(context);
      await previewBackup(context);
    },
  },
  {
    name: 'backup-previous',
    url: BACKUP_URL,
    async prepare(context) {
      await importAndReload(context);
      await context.pressButton(context.t('backup.previous.title'));
    },
  },
  {
    name: 'backup-invalid-file',
    url: BACKUP_URL,
    prepare: ({ page, t }) =>
      chooseFile(page, t('backup.import.action'), BACKUP_TEXT.replace('90000', '-1')),
  },
  { name: 'recovery-main', storageItems: CORRUPT_ITEMS },
  {
    name: 'recovery-preview',
    storageItems: CORRUPT_ITEMS,
    prepare: ({ page, t }) => chooseFile(page, t('backup.recovery.restore'), BACKUP_TEXT),
  },
  {
    name: 'recovery-erase',
    storageItems: CORRUPT_ITEMS,
    prepare: ({ t, pressButton }) => pressButton(t('backup.recovery.startAfresh')),
  },
];
