import type { TFunction } from 'i18next';

import {
  formatNumber,
  getMaximumPlanAmount,
  MAX_YEARLY_INCREASE_PERCENT,
  MINIMUM_DEPOSIT,
  parseRate,
  parseRupees,
  parseYearlyIncrease,
  type DepositMode,
  type Scenario,
} from '@/domain';
import { describeAmountProblem } from '@/i18n';

export interface ScenarioFormValues {
  amount: string;
  mode: DepositMode;
  increase: string;
  rate: string;
}

export function toScenarioFormValues(scenario: Scenario): ScenarioFormValues {
  return {
    amount: scenario.amount === 0 ? '' : formatNumber(scenario.amount),
    mode: scenario.mode,
    increase: String(scenario.yearlyIncreasePercent),
    rate: String(scenario.rate),
  };
}

/** Returns each field's error, and the scenario when there is none. */
export function parseScenarioForm(
  t: TFunction,
  values: ScenarioFormValues,
  initial: { scenario: Scenario; acceptsDeposits: boolean },
) {
  const { mode } = values;
  const amount = initial.acceptsDeposits ? parseRupees(values.amount) : initial.scenario.amount;
  const yearlyIncreasePercent = parseYearlyIncrease(values.increase);
  const rate = parseRate(values.rate);
  // An amount derived from recorded deposits may lie outside a plan's range, and stays valid.
  const isInitialAmount = amount === initial.scenario.amount && mode === initial.scenario.mode;
  const isAmountExempt = !initial.acceptsDeposits || (isInitialAmount && amount > 0);
  const range = { minimum: MINIMUM_DEPOSIT, maximum: getMaximumPlanAmount(mode) };

  const errors = {
    amount: isAmountExempt ? undefined : describeAmountProblem(t, amount, range),
    increase:
      yearlyIncreasePercent === null
        ? t('planner.editor.increaseProblem', { maximum: MAX_YEARLY_INCREASE_PERCENT })
        : undefined,
    rate: rate === null ? t('common.rateProblem') : undefined,
  };
  const isValid =
    amount !== null && !errors.amount && yearlyIncreasePercent !== null && rate !== null;
  const scenario: Scenario | null = isValid ? { amount, mode, yearlyIncreasePercent, rate } : null;
  return { errors, scenario };
}
