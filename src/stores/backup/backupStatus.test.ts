import { describe, expect, it } from 'vitest';

import { LIST_NAMES } from '@/domain';

import { buildAppData, DEMO_FAMILY } from '../../../dev/demoFamily';
import { createTestDevice, FULL_DATA } from '../../../tests/support/storeFixtures';
import { changeSettings, putRecords, removeRecords } from '../updates';
import { computeChecksum, getBackupStatus } from './backupStatus';

function markBackedUp(data) {
  const lastBackup = { createdAt: '2027-01-10T04:30:00.000Z', checksum: computeChecksum(data) };
  return changeSettings({ lastBackup })(data);
}

const [deposit, otherDeposit] = FULL_DATA.deposits;

describe('getBackupStatus', () => {
  it('is noRecords on a fresh install', () => {
    expect(getBackupStatus(buildAppData())).toBe('noRecords');
  });

  it('is missing before the first backup', () => {
    expect(getBackupStatus(DEMO_FAMILY)).toBe('missing');
  });

  it('stays current after a restart', async () => {
    const { launchStore } = await createTestDevice(markBackedUp(DEMO_FAMILY));

    expect(getBackupStatus((await launchStore()).getState().data)).toBe('current');
  });

  it.each([
    ['display settings', changeSettings({ theme: 'dark', language: 'hi', amountsHidden: true })],
    [
      'notification ids',
      putRecords('reminders', [{ ...FULL_DATA.reminders[0], scheduledIds: [] }]),
    ],
    [
      'an undone deletion',
      (data) => putRecords('deposits', [deposit])(removeRecords('deposits', [deposit.id])(data)),
    ],
  ])('ignores %s', (_name, update) => {
    expect(getBackupStatus(update(markBackedUp(FULL_DATA)))).toBe('current');
  });

  it.each([
    ['a new note', [{ ...deposit, note: 'Gift' }]],
    ['a second identical deposit', [{ ...deposit, id: 'copy' }]],
    ['marking arrears', [{ ...deposit, revivedFys: ['2019-20'] }]],
    [
      'exchanging two amounts',
      [
        { ...deposit, amount: otherDeposit.amount },
        { ...otherDeposit, amount: deposit.amount },
      ],
    ],
  ])('is outdated after %s', (_name, deposits) => {
    const data = putRecords('deposits', deposits)(markBackedUp(FULL_DATA));

    expect(getBackupStatus(data)).toBe('outdated');
  });

  it.each(LIST_NAMES)('is outdated after a change to %s', (listName) => {
    const data = { ...markBackedUp(FULL_DATA), [listName]: FULL_DATA[listName].slice(1) };

    expect(getBackupStatus(data)).toBe('outdated');
  });
});
