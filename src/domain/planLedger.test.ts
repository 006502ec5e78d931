import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import planCases from '../../tests/fixtures/plans.json';
import { planArbitrary } from '../../tests/support/planArbitrary';
import { computePlanLedger, getMaximumPlanAmount, sumPlanLedger, type PlanInput } from '.';

const computeMaturity = (plan: PlanInput) => sumPlanLedger(computePlanLedger(plan)).maturity;

describe('computePlanLedger', () => {
  it.each(planCases)('matches every row of "$name"', ({ input, expected }) => {
    expect(computePlanLedger(input as PlanInput)).toEqual(expected);
  });

  it('deposits in the first 15 of 21 years', () => {
    fc.assert(
      fc.property(planArbitrary, (plan) => {
        const yearlyDeposit = plan.mode === 'monthly' ? plan.amount * 12 : plan.amount;

        expect(computePlanLedger(plan).map((row) => row.deposit)).toEqual([
          ...Array(15).fill(yearlyDeposit),
          ...Array(6).fill(0),
        ]);
      }),
    );
  });

  it('opens each year with the previous closing', () => {
    fc.assert(
      fc.property(planArbitrary, (plan) => {
        const rows = computePlanLedger(plan);
        const previousClosings = [0, ...rows.slice(0, -1).map((row) => row.closing)];

        expect(rows.map((row) => row.opening)).toEqual(previousClosings);
      }),
    );
  });

  it('credits the exact sum of the monthly interest, rounded half up', () => {
    fc.assert(
      fc.property(planArbitrary, (plan) => {
        const basisPoints = BigInt(plan.rate.toFixed(2).replace('.', ''));
        for (const { opening, deposit, interest } of computePlanLedger(plan)) {
          let balanceSum = 0n;
          for (let month = 1; month <= 12; month += 1) {
            const paid = plan.mode === 'monthly' ? (deposit / 12) * month : deposit;
            balanceSum += BigInt(opening + paid);
          }

          expect(BigInt(interest)).toBe((balanceSum * basisPoints + 60_000n) / 120_000n);
        }
      }),
    );
  });

  it('never earns less when the same money is paid yearly instead of monthly', () => {
    fc.assert(
      fc.property(
        planArbitrary.filter(({ mode }) => mode === 'monthly'),
        (plan) => {
          const yearlyPlan: PlanInput = { ...plan, mode: 'yearly', amount: plan.amount * 12 };

          expect(computeMaturity(yearlyPlan)).toBeGreaterThanOrEqual(computeMaturity(plan));
        },
      ),
    );
  });

  it('labels FYs across a century', () => {
    const rows = computePlanLedger({ amount: 250, mode: 'yearly', startFy: '2098-99', rate: 8 });

    expect(rows.slice(0, 3).map((row) => row.fy)).toEqual(['2098-99', '2099-00', '2100-01']);
  });
});

describe('sumPlanLedger', () => {
  it('totals the yearly maximum at 8.2%', () => {
    const plan: PlanInput = { amount: 150_000, mode: 'yearly', startFy: '2026-27', rate: 8.2 };

    expect(sumPlanLedger(computePlanLedger(plan))).toEqual({
      invested: 2_250_000,
      interest: 4_932_127,
      maturity: 7_182_127,
    });
  });

  it('matures at the last closing', () => {
    fc.assert(
      fc.property(planArbitrary, (plan) => {
        expect(computeMaturity(plan)).toBe(computePlanLedger(plan).at(-1)?.closing);
      }),
    );
  });
});

describe('getMaximumPlanAmount', () => {
  it.each([
    ['monthly', 12_500],
    ['yearly', 150_000],
  ] as const)('caps the %s amount at %i', (mode, expected) => {
    expect(getMaximumPlanAmount(mode)).toBe(expected);
  });
});
