import { describe, expect, it } from 'vitest';

import { getRateOn, isRateAssumed, mergeRates } from '.';

const OFFICIAL = {
  confirmedThrough: '2026-12-31',
  rates: [
    { effectiveFrom: '2020-04-01', ratePercent: 7.6 },
    { effectiveFrom: '2024-01-01', ratePercent: 8.2 },
  ],
};

function getMergedRate(percentByQuarter, date) {
  const userRates = Object.entries(percentByQuarter).map(([effectiveFrom, ratePercent]) => ({
    effectiveFrom,
    ratePercent,
  }));
  return getRateOn(mergeRates(OFFICIAL, userRates), date);
}

describe('mergeRates', () => {
  it('applies a user entry to its quarter inside the confirmed range', () => {
    expect(getMergedRate({ '2022-07-01': 9 }, '2022-09-30')).toBe(9);
  });

  it('returns to the official rate after that quarter', () => {
    expect(getMergedRate({ '2022-07-01': 9 }, '2022-10-01')).toBe(7.6);
  });

  it('keeps user entries for consecutive quarters, given in any order', () => {
    expect(getMergedRate({ '2022-10-01': 9.5, '2022-07-01': 9 }, '2022-11-15')).toBe(9.5);
  });

  it('continues a user entry beyond the confirmed range', () => {
    expect(getMergedRate({ '2027-01-01': 8 }, '2031-06-01')).toBe(8);
  });
});

describe('isRateAssumed', () => {
  const userRates = [{ effectiveFrom: '2027-04-01', ratePercent: 8 }];

  it.each([
    ['2026-12-31', false],
    ['2027-01-01', true],
    ['2027-06-30', false],
    ['2027-07-01', true],
  ])('on %s is %s', (date, expected) => {
    expect(isRateAssumed(OFFICIAL, userRates, date)).toBe(expected);
  });
});
