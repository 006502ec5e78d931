import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { Plan } from '@/domain';
import { HREFS } from '@/features/navigation';
import { useCollection } from '@/stores';

interface PlanRequestNavigation {
  setParams: (params: { planId: undefined }) => void;
}

/** Closes the screens above the tabs, and asks the Calculator to load `plan`. */
export function openPlanInCalculator(plan: Plan): void {
  router.dismissTo({ pathname: HREFS.calculator, params: { planId: plan.id } });
}

/**
 * Calls `onRequest` with the plan that the route's `planId` names. The parameter is then cleared,
 * so that a second request for the same plan is a change too. An unknown `planId` is ignored.
 */
export function useRequestedPlan(onRequest: (plan: Plan) => void): void {
  const { planId } = useLocalSearchParams<{ planId?: string }>();
  const navigation = useNavigation<PlanRequestNavigation>();
  const plans = useCollection('plans');

  const handleRequest = useEffectEvent(() => {
    const plan = plans.find(({ id }) => id === planId);
    if (plan) onRequest(plan);
    navigation.setParams({ planId: undefined });
  });

  useEffect(() => {
    if (planId !== undefined) handleRequest();
  }, [planId]);
}
