import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { addDays, getQuarterStart, PAYMENT_METHODS, THEME_SETTINGS } from '@/domain';

import { buildAppData, buildDeposit, buildProfile } from '../../../dev/demoFamily';
import {
  BACKUP_V1,
  buildLargeData,
  createTestDevice,
  FULL_DATA,
} from '../../../tests/support/storeFixtures';
import { changeSettings } from '../updates';
import { parseBackup, readBackupFile, serializeBackup, toRestoredData } from '.';

const CREATED_AT = BACKUP_V1.createdAt;
const FIXTURE_TEXT = JSON.stringify(BACKUP_V1, null, 2);
const FIXTURE_RESULT = { backup: { createdAt: CREATED_AT, data: BACKUP_V1.data } };

function parseEditedFixture(editBackup) {
  const backup = structuredClone(BACKUP_V1);
  editBackup(backup);
  return parseBackup(JSON.stringify(backup));
}

const textArbitrary = fc.string({ unit: 'binary', maxLength: 15 });
const rateArbitrary = fc.integer({ min: 1, max: 2_000 }).map((basisPoints) => basisPoints / 100);
const fysArbitrary = fc.subarray(['2020-21', '2021-22', '2022-23']);
const depositArbitrary = fc.record({
  dayOffset: fc.nat(5_000),
  stepCount: fc.integer({ min: 1, max: 100 }),
  fields: fc.record(
    { method: fc.constantFrom(...PAYMENT_METHODS), note: textArbitrary, revivedFys: fysArbitrary },
    { requiredKeys: ['method'] },
  ),
});
const accountArbitrary = fc.record({
  name: textArbitrary.map((text) => `A${text}`),
  openDate: fc.nat(4_000).map((dayOffset) => addDays('2014-12-03', dayOffset)),
  fields: fc.record({ branchName: textArbitrary, missedFys: fysArbitrary }, { requiredKeys: [] }),
  deposits: fc.array(depositArbitrary, { maxLength: 20 }),
});

/** The fixture's records, with random accounts, rates and settings added. */
const dataArbitrary = fc
  .record({
    accounts: fc.array(accountArbitrary, { maxLength: 3 }),
    rates: fc.array(rateArbitrary, { maxLength: 4 }),
    settings: fc.record({ theme: fc.constantFrom(...THEME_SETTINGS), defaultRate: rateArbitrary }),
  })
  .map(({ accounts, rates, settings }) => {
    const data = structuredClone(changeSettings(settings)(FULL_DATA));
    accounts.forEach(({ name, openDate, fields, deposits }, accountIndex) => {
      const id = `account-${accountIndex}`;
      data.profiles.push(
        buildProfile({ id, name, dob: '2014-01-01', accountOpenDate: openDate, ...fields }),
      );
      deposits.forEach((deposit, index) => {
        const date = addDays(openDate, deposit.dayOffset);
        const depositFields = { ...deposit.fields, id: `${id}-${index}` };
        data.deposits.push(buildDeposit(id, date, deposit.stepCount * 50, depositFields));
      });
    });
    data.rateEntries = rates.map((ratePercent, index) => ({
      id: `rate-${index}`,
      effectiveFrom: getQuarterStart('2026-10-01', index),
      ratePercent,
    }));
    return data;
  });

describe('a valid backup', () => {
  it('is the exported data, for any data', () => {
    fc.assert(
      fc.property(dataArbitrary, (data) => {
        const { backup } = parseBackup(serializeBackup(data, CREATED_AT));

        expect(backup).toEqual({ createdAt: CREATED_AT, data });
      }),
    );
  });

  it('of version 1 is read whole', () => {
    expect(parseBackup(FIXTURE_TEXT)).toEqual(FIXTURE_RESULT);
  });

  it.each([
    ['a byte-order mark', `\ufeff${FIXTURE_TEXT}`],
    ['CRLF line endings', `${FIXTURE_TEXT.replaceAll('\n', '\r\n')}\r\n`],
    ['tab indentation', JSON.stringify(BACKUP_V1, null, '\t')],
    ['no whitespace', JSON.stringify(BACKUP_V1)],
    ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(BACKUP_V1).reverse()))],
  ])('is the same with %s', (_name, text) => {
    expect(parseBackup(text)).toEqual(FIXTURE_RESULT);
  });

  it('of data near the size limit is accepted', () => {
    expect(parseBackup(serializeBackup(buildLargeData(4_200), CREATED_AT)).problem).toBeUndefined();
  });
});

describe('a file that is not a usable backup', () => {
  it.each([
    ['otherApp', '{"name":"budget","version":1,"accounts":[]}'],
    ['otherApp', '[1, 2]'],
    ['otherApp', 'null'],
    ['notJson', '%PDF-1.7'],
    ['newerVersion', '{"app":"tanaya","schemaVersion":2}'],
    ['unknownVersion', '{"app":"tanaya","schemaVersion":0}'],
    ['unknownVersion', '{"app":"tanaya"}'],
    ['invalidHeader', '{"app":"tanaya","schemaVersion":1}'],
  ])('has the problem %s: %s', (kind, text) => {
    expect(parseBackup(text)).toEqual({ problem: { kind } });
  });

  it('is truncated, wherever it is cut', () => {
    for (let length = 0; length < FIXTURE_TEXT.length; length += 1) {
      expect(parseBackup(FIXTURE_TEXT.slice(0, length)).problem).toEqual({ kind: 'truncated' });
    }
  });

  it('is refused when its data passes the storage limit', () => {
    const { problem } = parseBackup(serializeBackup(buildLargeData(4_500), CREATED_AT));

    expect(problem).toEqual({ kind: 'dataTooLarge' });
  });

  it('is not read when it is over 5 MB', async () => {
    const file = { sizeBytes: 5_000_001, readText: vi.fn() };

    expect(await readBackupFile(file)).toEqual({ problem: { kind: 'fileTooLarge' } });
    expect(file.readText).not.toHaveBeenCalled();
  });

  it('is reported when reading it fails', async () => {
    const readText = () => Promise.reject(new Error('Simulated read failure.'));

    expect(await readBackupFile({ sizeBytes: 1, readText })).toEqual({
      problem: { kind: 'readFailed' },
    });
  });
});

describe('a backup with a bad record', () => {
  it.each([
    ['deposits', 1, 'amount', -50, { date: '2026-04-02' }],
    ['deposits', 1, 'amount', '5000', { date: '2026-04-02' }],
    ['deposits', 2, 'date', '2025-02-30', {}],
    ['deposits', 0, 'fy', '2019-20', { date: '2018-08-03' }],
    ['profiles', 1, 'dob', undefined, { name: 'Meera' }],
    ['profiles', 1, 'missedFys', ['2020-22'], { name: 'Meera' }],
    ['rateEntries', 0, 'ratePercent', 82, {}],
    ['reminders', 2, 'kind', 'weekly', {}],
  ])('names %s[%i].%s when it is %j', (listName, index, field, value, label) => {
    const { problem } = parseEditedFixture(({ data }) => (data[listName][index][field] = value));

    expect(problem).toEqual({ kind: 'invalidField', field, record: { listName, index, ...label } });
  });

  it.each([
    [
      { kind: 'invalidCollection', collectionName: 'withdrawals' },
      ({ data }) => delete data.withdrawals,
    ],
    [{ kind: 'invalidSetting', field: 'theme' }, ({ data }) => (data.settings.theme = 'blue')],
    [
      { kind: 'invalidRecord', record: { listName: 'plans', index: 1 } },
      ({ data }) => (data.plans[1] = null),
    ],
    [
      { kind: 'duplicateRecord', record: { listName: 'deposits', index: 1 } },
      ({ data }) => (data.deposits[1].id = 'deposit-1'),
    ],
    [
      { kind: 'duplicateRecord', record: { listName: 'profiles', index: 2, name: 'Meera' } },
      ({ data }) => data.profiles.push(data.profiles[1]),
    ],
    [
      { kind: 'missingProfile', record: { listName: 'deposits', index: 2 } },
      ({ data }) => data.profiles.pop(),
    ],
    [
      { kind: 'aboveFyMaximum', fy: '2026-27' },
      ({ data }) => data.deposits.push({ ...data.deposits[1], id: 'deposit-4' }),
    ],
    [
      { kind: 'entryOutsidePeriod', date: '2018-08-03' },
      ({ data }) => (data.profiles[0].accountOpenDate = '2019-01-01'),
    ],
    [{ kind: 'overdrawn', fy: '2026-27' }, ({ data }) => (data.withdrawals[0].amount = 900_000)],
  ])('reports %j', (problem, editBackup) => {
    expect(parseEditedFixture(editBackup).problem).toMatchObject(problem);
  });

  it('imports when only a lower rate than at its export overdraws it', async () => {
    const profile = buildProfile({
      id: 'p',
      name: 'P',
      dob: '2020-01-01',
      accountOpenDate: '2024-04-01',
    });
    const deposits = [buildDeposit('p', '2024-04-01', 100_000)];
    const withdrawals = [{ id: 'w', profileId: 'p', date: '2025-04-01', amount: 108_500 }];
    const data = buildAppData({ profiles: [profile], deposits, withdrawals });
    const { launchStore } = await createTestDevice();
    const store = await launchStore();

    await store.getState().replaceAll(parseBackup(serializeBackup(data, CREATED_AT)).backup.data);

    expect(store.getState().data.withdrawals).toEqual(withdrawals);
  });

  it('is refused or storable, whichever field takes whichever value', async () => {
    const paths = Object.entries(BACKUP_V1.data).flatMap(([name, collection]) =>
      Object.entries(collection).flatMap(([key, member]) =>
        name === 'settings'
          ? [[name, key]]
          : Object.keys(member).map((field) => [name, key, field]),
      ),
    );
    const property = fc.asyncProperty(
      fc.constantFrom(...paths),
      fc.jsonValue(),
      async (path, value) => {
        const { backup, problem } = parseEditedFixture(({ data }) => {
          path.slice(0, -1).reduce((parent, key) => parent[key], data)[path.at(-1)] = value;
        });
        if (problem) return;
        const { launchStore } = await createTestDevice();
        await (await launchStore()).getState().replaceAll(toRestoredData(backup));

        expect((await launchStore()).getState().status).toBe('ready');
      },
    );
    await fc.assert(property, { numRuns: 1_000 });
  });
});
