import { useMemo, useState } from 'react';

import {
  findAmountProblem,
  formatNumber,
  getFyOfDate,
  getMaximumPlanAmount,
  MINIMUM_DEPOSIT,
  parsePlanAge,
  parseRate,
  parseRupees,
  type DepositMode,
  type Fy,
  type PlanInput,
  type Rupees,
} from '@/domain';
import { useSetting, useToday } from '@/stores';

const INITIAL_AMOUNT_TEXTS: Record<DepositMode, string> = {
  monthly: formatNumber(5_000),
  yearly: formatNumber(getMaximumPlanAmount('yearly')),
};

export type PlanForm = ReturnType<typeof usePlanForm>;

/** Holds the Calculator's inputs as typed. `plan` is `null` while any of them is invalid. */
export function usePlanForm() {
  const currentFy = getFyOfDate(useToday());
  const defaultRate = useSetting('defaultRate');
  const [mode, setMode] = useState<DepositMode>('yearly');
  const [amountTexts, setAmountTexts] = useState(INITIAL_AMOUNT_TEXTS);
  const [ageText, setAgeText] = useState('');
  // Each of these follows its default until the user sets it.
  const [startFy = currentFy, setStartFy] = useState<Fy>();
  const [rateText = `${defaultRate}%`, setRateText] = useState<string>();

  const amountText = amountTexts[mode];
  const amountRange = { minimum: MINIMUM_DEPOSIT, maximum: getMaximumPlanAmount(mode) };
  const amount = parseRupees(amountText);
  const rate = parseRate(rateText);
  const age = parsePlanAge(ageText);
  const isAgeInvalid = age === null && ageText.trim() !== '';
  const isValid = findAmountProblem(amount, amountRange) === null && !isAgeInvalid;

  const plan = useMemo<PlanInput | null>(
    () => (isValid && amount !== null && rate !== null ? { amount, mode, startFy, rate } : null),
    [isValid, amount, mode, startFy, rate],
  );

  function setAmountText(text: string): void {
    setAmountTexts((texts) => ({ ...texts, [mode]: text }));
  }

  function setDeposit(deposit: { amount: Rupees; mode: DepositMode }): void {
    setMode(deposit.mode);
    setAmountTexts((texts) => ({ ...texts, [deposit.mode]: formatNumber(deposit.amount) }));
  }

  function loadPlan(savedPlan: PlanInput): void {
    setDeposit(savedPlan);
    setStartFy(savedPlan.startFy);
    setRateText(`${savedPlan.rate}%`);
    if (isAgeInvalid) setAgeText('');
  }

  /** Restores the percent sign after a valid rate was typed without it. */
  function formatRateText(): void {
    if (rate !== null && rateText !== `${rate}%`) setRateText(`${rate}%`);
  }

  return {
    plan,
    mode,
    setMode,
    amount,
    amountText,
    amountRange,
    setAmountText,
    setDeposit,
    startFy,
    setStartFy,
    rate,
    rateText,
    setRateText,
    formatRateText,
    age,
    ageText,
    isAgeInvalid,
    setAgeText,
    loadPlan,
  };
}
