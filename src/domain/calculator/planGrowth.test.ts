import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { planArbitrary } from '../../../tests/support/planArbitrary';
import {
  accumulatePlanLedger,
  computePlanLedger,
  getMonthIndex,
  getPlanAnniversaryMonth,
  sumPlanLedger,
} from '..';

describe('accumulatePlanLedger', () => {
  it('gives each year the totals of the rows up to it', () => {
    fc.assert(
      fc.property(planArbitrary, fc.integer({ min: 1, max: 21 }), (plan, year) => {
        const rows = computePlanLedger(plan);
        const { invested, interest, maturity } = sumPlanLedger(rows.slice(0, year));

        expect(accumulatePlanLedger(rows)[year - 1]).toEqual({
          year,
          invested,
          interest,
          balance: maturity,
        });
      }),
    );
  });
});

describe('getPlanAnniversaryMonth', () => {
  it('matures a 2026-27 plan in April 2047', () => {
    expect(getPlanAnniversaryMonth('2026-27', 21)).toBe(getMonthIndex('2047-04-01'));
  });
});
