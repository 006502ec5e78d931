import fc from 'fast-check';

import { DEPOSIT_MODES, formatFy, getMaximumPlanAmount, type PlanInput } from '@/domain';

/** Generates any valid Calculator plan. */
export const planArbitrary: fc.Arbitrary<PlanInput> = fc
  .constantFrom(...DEPOSIT_MODES)
  .chain((mode) =>
    fc.record({
      mode: fc.constant(mode),
      amount: fc.integer({ min: 5, max: getMaximumPlanAmount(mode) / 50 }).map((step) => step * 50),
      startFy: fc.integer({ min: 2014, max: 2060 }).map(formatFy),
      rate: fc.integer({ min: 1, max: 2_000 }).map((basisPoints) => basisPoints / 100),
    }),
  );
