import * as z from 'zod';

import { getMaximumPlanAmount, parseRate, parseRupees, planSchema, type PlanInput } from '@/domain';

const { amount, mode, startFy, rate } = planSchema.shape;

const paramsSchema = z
  .object({
    amount: z.string().transform(parseRupees).pipe(amount),
    mode,
    startFy,
    rate: z.string().transform(parseRate).pipe(rate),
  })
  .refine((plan) => plan.amount <= getMaximumPlanAmount(plan.mode));

/** Reads the search parameters of `getLedgerHref`. Returns `null` unless they are a valid plan. */
export function parseLedgerParams(params: unknown): PlanInput | null {
  return paramsSchema.safeParse(params).data ?? null;
}
