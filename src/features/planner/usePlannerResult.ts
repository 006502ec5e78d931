import { useMemo } from 'react';

import {
  applyWithdrawalPlan,
  getStartingScenario,
  listWithdrawalOptions,
  projectAccount,
  type AccountSummary,
  type Plan,
  type Rupees,
  type Scenario,
  type WithdrawalPlan,
} from '@/domain';

/** What the user is trying out for one account. It is never stored. */
export interface PlannerChanges {
  scenario?: Scenario;
  withdrawalPlan?: WithdrawalPlan;
}

export type PlannerResult = ReturnType<typeof computePlannerResult>;

function isSameScenario(left: Scenario, right: Scenario): boolean {
  return (
    left.amount === right.amount &&
    left.mode === right.mode &&
    left.yearlyIncreasePercent === right.yearlyIncreasePercent &&
    left.rate === right.rate
  );
}

function computePlannerResult(
  account: AccountSummary,
  newestPlan: Plan | undefined,
  changes: PlannerChanges,
) {
  const startingScenario = getStartingScenario(account, newestPlan);
  const scenario = changes.scenario ?? startingScenario;
  const lacksAmount = ({ amount }: Scenario) => amount === 0 && account.phase === 'depositing';
  // Without a starting amount, the scenario that the user enters is itself the baseline.
  const baselineScenario = lacksAmount(startingScenario) ? scenario : startingScenario;
  const isScenarioChanged = !isSameScenario(scenario, baselineScenario);

  const projection = projectAccount(account, scenario);
  const baseline = isScenarioChanged ? projectAccount(account, baselineScenario) : projection;
  const withdrawalOptions = listWithdrawalOptions(account, projection);
  const outcome = changes.withdrawalPlan
    ? applyWithdrawalPlan(projection, withdrawalOptions, changes.withdrawalPlan)
    : null;

  return {
    scenario,
    isScenarioChanged,
    isFromSavedPlan: newestPlan !== undefined && !isScenarioChanged,
    isFromDeposits: newestPlan === undefined && isSameScenario(scenario, startingScenario),
    needsAmount: lacksAmount(scenario),
    baselineBalance: baseline.ledger.balance,
    /** Excludes the hypothetical withdrawal. */
    projection,
    withdrawalOptions,
    outcome,
    /** Includes the hypothetical withdrawal. */
    finalLedger: (outcome ?? projection).ledger,
  };
}

export function usePlannerResult(
  account: AccountSummary,
  newestPlan: Plan | undefined,
  changes: PlannerChanges,
): PlannerResult {
  return useMemo(
    () => computePlannerResult(account, newestPlan, changes),
    [account, newestPlan, changes],
  );
}

/** Returns the amount at maturity that applying `scenario` would give. */
export function computeFinalBalance(
  account: AccountSummary,
  scenario: Scenario,
  withdrawalPlan: WithdrawalPlan | undefined,
): Rupees {
  const projection = projectAccount(account, scenario);
  const outcome =
    withdrawalPlan &&
    applyWithdrawalPlan(projection, listWithdrawalOptions(account, projection), withdrawalPlan);
  return (outcome ?? projection).ledger.balance;
}
