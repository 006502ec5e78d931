import { describe, expect, it } from 'vitest';

import { OFFICIAL_RATES } from '@/data/rates';
import { getQuarterStart, getRateOn, mergeRates } from '@/domain';
import { putRecords } from '@/stores/updates';

import { DEMO_FAMILY } from '../../../dev/demoFamily';
import { createTestDevice } from '../../../tests/support/storeFixtures';
import { getConfirmedThrough, listAssumedQuarters, listSelectableQuarters } from './quarters';

const OFFICIAL = {
  confirmedThrough: '2026-12-31',
  rates: [{ effectiveFrom: '2024-01-01', ratePercent: 8.2 }],
};

const buildRates = (...dates) => dates.map((effectiveFrom) => ({ effectiveFrom, ratePercent: 8 }));

describe('getConfirmedThrough', () => {
  it.each([
    ['2026-12-31', []],
    ['2026-12-31', ['2020-04-01']],
    ['2027-06-30', ['2027-04-01', '2027-01-01']],
    ['2027-03-31', ['2027-01-01', '2027-07-01']],
  ])('is %s with user rates for %j', (expectedDate, dates) => {
    expect(getConfirmedThrough(OFFICIAL, buildRates(...dates))).toBe(expectedDate);
  });
});

describe('listAssumedQuarters', () => {
  it('is empty inside the confirmed range', () => {
    expect(listAssumedQuarters(OFFICIAL, [], '2026-12-31')).toEqual([]);
  });

  it('skips the quarters that the user confirmed', () => {
    expect(listAssumedQuarters(OFFICIAL, buildRates('2027-04-01'), '2027-07-01')).toEqual([
      '2027-07-01',
      '2027-01-01',
    ]);
  });
});

describe('listSelectableQuarters', () => {
  it("runs from the next quarter back to the scheme's first", () => {
    const quarters = listSelectableQuarters('2027-01-10');

    expect([quarters[0], quarters.at(-1), quarters.length]).toEqual([
      '2027-04-01',
      '2014-10-01',
      51,
    ]);
  });
});

describe("a later release's rates", () => {
  const getQuarter = (offset) => getQuarterStart(OFFICIAL_RATES.confirmedThrough, offset);
  const userEntry = { id: 'rate-1', effectiveFrom: getQuarter(1), ratePercent: 8.1 };
  const laterRelease = {
    confirmedThrough: getQuarter(3),
    rates: [...OFFICIAL_RATES.rates, { effectiveFrom: getQuarter(1), ratePercent: 7.5 }],
  };

  async function loadMergedRates() {
    const { launchStore } = await createTestDevice(DEMO_FAMILY);
    await (await launchStore()).getState().commit(putRecords('rateEntries', [userEntry]));
    return mergeRates(laterRelease, (await launchStore()).getState().data.rateEntries);
  }

  it('reach an existing install', async () => {
    expect(getRateOn(await loadMergedRates(), getQuarter(2))).toBe(7.5);
  });

  it("leave the user's entry in effect for its quarter", async () => {
    expect(getRateOn(await loadMergedRates(), getQuarter(1))).toBe(8.1);
  });
});
