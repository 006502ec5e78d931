import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { planArbitrary } from '../../../tests/support/planArbitrary';
import { computeGoalDeposit, computePlanMaturity, getMaximumPlanAmount } from '..';

describe('computeGoalDeposit', () => {
  it.each([
    [5_000_000, 'yearly', 104_450],
    [5_000_000, 'monthly', 9_050],
    [1, 'yearly', 250],
    [7_182_127, 'yearly', 150_000],
    [7_182_128, 'yearly', null],
    [6_932_655, 'monthly', 12_500],
    [6_932_656, 'monthly', null],
  ] as const)('for ₹%i paid %s at 8.2%% returns %s', (targetAmount, mode, expected) => {
    expect(computeGoalDeposit({ targetAmount, mode, rate: 8.2 })).toBe(expected);
  });

  it("returns a plan's own amount for its maturity", () => {
    fc.assert(
      fc.property(planArbitrary, (plan) => {
        const targetAmount = computePlanMaturity(plan);

        expect(computeGoalDeposit({ ...plan, targetAmount })).toBe(plan.amount);
      }),
    );
  });

  it('needs the next ₹50 for one rupee more', () => {
    fc.assert(
      fc.property(planArbitrary, (plan) => {
        const targetAmount = computePlanMaturity(plan) + 1;
        const expected = plan.amount < getMaximumPlanAmount(plan.mode) ? plan.amount + 50 : null;

        expect(computeGoalDeposit({ ...plan, targetAmount })).toBe(expected);
      }),
    );
  });
});
