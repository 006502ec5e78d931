import { useEffect, useState } from 'react';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import {
  accumulatePlanLedger,
  computePlanLedger,
  findAmountProblem,
  formatNumber,
  getFyOfDate,
  getMaximumPlanAmount,
  MATURITY_YEAR_COUNT,
  MINIMUM_DEPOSIT,
  parsePlanAge,
  parseRate,
  parseRupees,
  type DepositMode,
  type Fy,
  type PlanInput,
} from '@/domain';
import { useSetting, useToday } from '@/stores';

interface CalculatorDefaults {
  currentFy: Fy;
  defaultRate: number;
}

interface CalculatorInputs extends CalculatorDefaults {
  mode: DepositMode;
  amountTexts: Record<DepositMode, string>;
  ageText: string;
  /** Follows `currentFy` until the user sets it. */
  startFy?: Fy;
  /** Follows `defaultRate` until the user sets it. */
  rateText?: string;
}

export type PlanDeposit = Pick<PlanInput, 'amount' | 'mode'>;
export type CalculatorStore = ReturnType<typeof createCalculatorStore>;

const INITIAL_INPUTS = {
  mode: 'yearly',
  amountTexts: {
    monthly: formatNumber(5_000),
    yearly: formatNumber(getMaximumPlanAmount('yearly')),
  },
  ageText: '',
} as const;

export function getAmountRange(mode: DepositMode) {
  return { minimum: MINIMUM_DEPOSIT, maximum: getMaximumPlanAmount(mode) };
}

/** `plan` and `years` are `null` while any input is invalid. Resets the chart's selection. */
function deriveState(inputs: CalculatorInputs) {
  const { mode, ageText, startFy = inputs.currentFy, rateText = `${inputs.defaultRate}%` } = inputs;
  const amountText = inputs.amountTexts[mode];
  const amount = parseRupees(amountText);
  const rate = parseRate(rateText);
  const age = parsePlanAge(ageText);
  const isAgeInvalid = age === null && ageText.trim() !== '';
  const isValid = findAmountProblem(amount, getAmountRange(mode)) === null && !isAgeInvalid;
  const plan: PlanInput | null =
    isValid && amount !== null && rate !== null ? { amount, mode, startFy, rate } : null;
  const years = plan && accumulatePlanLedger(computePlanLedger(plan));
  return {
    inputs,
    mode,
    amountText,
    amount,
    startFy,
    rateText,
    rate,
    ageText,
    age,
    isAgeInvalid,
    plan,
    years,
    maturity: years?.at(-1)?.balance,
    selectedYear: MATURITY_YEAR_COUNT,
  };
}

/** Returns the totals after the selected year, or `undefined` while any input is invalid. */
export function getSelectedTotals({ years, selectedYear }: ReturnType<typeof deriveState>) {
  return years?.[selectedYear - 1];
}

function createCalculatorStore(defaults: CalculatorDefaults) {
  const store = createStore(() => deriveState({ ...INITIAL_INPUTS, ...defaults }));

  function changeInputs(changes: Partial<CalculatorInputs>): void {
    const { inputs } = store.getState();
    const changedInputs = { ...inputs, ...changes };
    if (!shallow(inputs, changedInputs)) store.setState(deriveState(changedInputs));
  }

  function setAmountText(mode: DepositMode, text: string): void {
    changeInputs({ mode, amountTexts: { ...store.getState().inputs.amountTexts, [mode]: text } });
  }

  function setDeposit({ amount, mode }: PlanDeposit): void {
    setAmountText(mode, formatNumber(amount));
  }

  function loadPlan(plan: PlanInput): void {
    const { ageText, isAgeInvalid } = store.getState();
    setDeposit(plan);
    changeInputs({
      startFy: plan.startFy,
      rateText: `${plan.rate}%`,
      ageText: isAgeInvalid ? '' : ageText,
    });
  }

  function selectYear(year: number): void {
    if (store.getState().years) store.setState({ selectedYear: year });
  }

  return { ...store, changeInputs, setAmountText, setDeposit, loadPlan, selectYear };
}

/**
 * Holds the Calculator's inputs as typed, with their result. Each component selects what it shows,
 * so a keystroke renders only the components whose values it changes.
 */
export function useCalculatorStore(): CalculatorStore {
  const currentFy = getFyOfDate(useToday());
  const defaultRate = useSetting('defaultRate');
  const [store] = useState(() => createCalculatorStore({ currentFy, defaultRate }));
  useEffect(() => store.changeInputs({ currentFy, defaultRate }), [store, currentFy, defaultRate]);
  return store;
}
