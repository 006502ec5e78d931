import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { Plan } from '@/domain';
import { HREFS } from '@/features/navigation';
import { useCollection } from '@/stores';

/** `requestId` is unique, so that a second request for the same plan changes the route too. */
type PlanRequest = { planId: string; requestId: string };

/** Closes the screens above the tabs, and asks the Calculator to load a plan. */
export function openPlanInCalculator(request: PlanRequest): void {
  router.dismissTo({ pathname: HREFS.calculator, params: request });
}

/** Calls `onRequest` once for each request in the route. An unknown `planId` is ignored. */
export function useRequestedPlan(onRequest: (plan: Plan) => void): void {
  const { planId, requestId } = useLocalSearchParams<PlanRequest>();
  const plans = useCollection('plans');

  const handleRequest = useEffectEvent(() => {
    const plan = plans.find(({ id }) => id === planId);
    if (plan) onRequest(plan);
  });

  useEffect(() => handleRequest(), [planId, requestId]);
}
