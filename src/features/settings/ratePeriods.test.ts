import { describe, expect, it } from 'vitest';

import { SCHEME_START_DATE } from '@/domain';

import { listRatePeriods } from './ratePeriods';

const RATES = [
  { effectiveFrom: '2014-10-01', ratePercent: 9.1 },
  { effectiveFrom: '2015-04-01', ratePercent: 9.2 },
  { effectiveFrom: '2016-04-01', ratePercent: 8.6 },
];

describe('listRatePeriods', () => {
  it('starts the oldest period with the scheme', () => {
    expect(listRatePeriods(RATES, '2016-06-30')[0].firstDate).toBe(SCHEME_START_DATE);
  });

  it('ends each period the day before the next rate, and the newest at lastDate', () => {
    expect(listRatePeriods(RATES, '2016-06-30').map(({ lastDate }) => lastDate)).toEqual([
      '2015-03-31',
      '2016-03-31',
      '2016-06-30',
    ]);
  });

  it('leaves out a period that ends before the scheme starts', () => {
    const rates = [{ effectiveFrom: '2010-01-01', ratePercent: 5 }, ...RATES];

    expect(listRatePeriods(rates, '2016-06-30')[0].ratePercent).toBe(9.1);
  });

  it('leaves out a rate that starts after lastDate', () => {
    expect(listRatePeriods(RATES, '2016-03-31').at(-1).ratePercent).toBe(9.2);
  });
});
