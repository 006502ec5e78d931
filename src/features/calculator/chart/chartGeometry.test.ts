import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { accumulatePlanLedger, computePlanLedger } from '@/domain';

import { planArbitrary } from '../../../../tests/support/planArbitrary';
import { CHART_HEIGHT, computeBarHeights, getYearAtOffset } from './chartGeometry';

describe('computeBarHeights', () => {
  it("makes the tallest bar exactly the chart's height", () => {
    fc.assert(
      fc.property(planArbitrary, ({ mode, rate }) => {
        const bars = computeBarHeights(mode, rate);
        const heights = bars.map(({ invested, interest }) => invested + interest);

        expect(Math.max(...heights)).toBe(CHART_HEIGHT);
      }),
    );
  });

  it("is within 2 dp of any plan's own proportions", () => {
    fc.assert(
      fc.property(planArbitrary, (plan) => {
        const years = accumulatePlanLedger(computePlanLedger(plan));
        const scale = CHART_HEIGHT / years[20].balance;

        computeBarHeights(plan.mode, plan.rate).forEach(({ invested, interest }, index) => {
          expect(Math.abs(invested - years[index].invested * scale)).toBeLessThan(2);
          expect(Math.abs(invested + interest - years[index].balance * scale)).toBeLessThan(2);
        });
      }),
    );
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
