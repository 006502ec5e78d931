import { getFyOfDate } from '../financialYear';
import type { Rupees } from '../money';
import {
  computePlanLedger,
  getMaximumPlanAmount,
  sumPlanLedger,
  type PlanInput,
} from '../planLedger';
import { DEPOSIT_STEP, MINIMUM_DEPOSIT, SCHEME_START_DATE } from '../scheme';

/** `startFy` only labels a plan's rows, so any FY gives the same amounts. */
const ARBITRARY_START_FY = getFyOfDate(SCHEME_START_DATE);

export function computePlanMaturity(plan: Omit<PlanInput, 'startFy'>): Rupees {
  return sumPlanLedger(computePlanLedger({ ...plan, startFy: ARBITRARY_START_FY })).maturity;
}

interface GoalInput extends Pick<PlanInput, 'mode' | 'rate'> {
  targetAmount: Rupees;
}

/** Returns the smallest valid deposit that matures at `targetAmount` or more, or `null`. */
export function computeGoalDeposit({ targetAmount, mode, rate }: GoalInput): Rupees | null {
  const reachesTarget = (amount: Rupees) =>
    computePlanMaturity({ amount, mode, rate }) >= targetAmount;

  let lowerBound = MINIMUM_DEPOSIT;
  let upperBound = getMaximumPlanAmount(mode);
  if (!reachesTarget(upperBound)) return null;
  while (lowerBound < upperBound) {
    const midpoint = Math.floor((lowerBound + upperBound) / 2 / DEPOSIT_STEP) * DEPOSIT_STEP;
    if (reachesTarget(midpoint)) upperBound = midpoint;
    else lowerBound = midpoint + DEPOSIT_STEP;
  }
  return upperBound;
}
