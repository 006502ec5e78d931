import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { accumulatePlanLedger, computePlanLedger, type PlanInput } from '@/domain';

import { planArbitrary } from '../../../../tests/support/planArbitrary';
import { CHART_HEIGHT, computeBarHeights, getYearAtOffset } from './chartGeometry';

const computeBars = (plan: PlanInput) =>
  computeBarHeights(accumulatePlanLedger(computePlanLedger(plan)));

describe('computeBarHeights', () => {
  it("makes the tallest bar exactly the chart's height", () => {
    fc.assert(
      fc.property(planArbitrary, (plan) => {
        const heights = computeBars(plan).map(({ invested, interest }) => invested + interest);

        expect(Math.max(...heights)).toBe(CHART_HEIGHT);
      }),
    );
  });

  it('gives two amounts at one rate the same bars', () => {
    const plan: PlanInput = { amount: 150_000, mode: 'yearly', startFy: '2026-27', rate: 8.2 };

    expect(computeBars({ ...plan, amount: 40_000 })).toEqual(computeBars(plan));
  });
});

describe('getYearAtOffset', () => {
  // At this width a bar is 11 dp wide and starts every 15 dp.
  it.each([
    [-30, 1],
    [12, 1],
    [14, 2],
    [215, 15],
    [400, 21],
  ])('maps x = %i to year %i', (x, expected) => {
    expect(getYearAtOffset(x, 311)).toBe(expected);
  });
});
