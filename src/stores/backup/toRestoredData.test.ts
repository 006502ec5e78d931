import { describe, expect, it } from 'vitest';

import { BRANCH_DATA_VERSION } from '@/data/branches/version';

import { buildAppData } from '../../../dev/demoFamily';
import { BACKUP_V1, createTestDevice, FULL_DATA } from '../../../tests/support/storeFixtures';
import { changeSettings } from '../updates';
import { getBackupStatus, parseBackup, toRestoredData } from '.';

describe('toRestoredData', () => {
  const restoreData = (data) => toRestoredData({ createdAt: BACKUP_V1.createdAt, data });

  it('keeps every record of the version 1 fixture through a restart', async () => {
    const { launchStore } = await createTestDevice(buildAppData());
    const { backup } = parseBackup(JSON.stringify(BACKUP_V1));
    await (await launchStore()).getState().replaceAll(toRestoredData(backup));

    expect((await launchStore()).getState().data).toEqual({
      ...BACKUP_V1.data,
      reminders: BACKUP_V1.data.reminders.map((reminder) => ({ ...reminder, scheduledIds: [] })),
      settings: expect.objectContaining({ defaultRate: 8.1, theme: 'dark', language: 'en' }),
    });
  });

  it('never brings the disclaimer back', () => {
    const data = changeSettings({ disclaimerAccepted: false })(FULL_DATA);

    expect(restoreData(data).settings.disclaimerAccepted).toBe(true);
  });

  it('has the bundled branch data version', () => {
    const data = changeSettings({ branchDataVersion: 'older' })(FULL_DATA);

    expect(restoreData(data).settings.branchDataVersion).toBe(BRANCH_DATA_VERSION);
  });

  it('counts as backed up', () => {
    expect(getBackupStatus(restoreData(FULL_DATA))).toBe('current');
  });
});
