import type { AccountSummary } from '../accountSummary';
import { compareByDate, MONTHS_PER_YEAR } from '../dates';
import { roundToDepositStep } from '../depositRules';
import { getQuarterStart } from '../financialYear';
import { parsePercent } from '../interest';
import { sumAmounts, type Rupees } from '../money';
import { findLatestDeposit } from '../passbook';
import { getMaximumPlanAmount, type DepositMode } from '../planLedger';
import { getRateOn } from '../rates';
import type { Deposit, Plan } from '../records';
import { MINIMUM_DEPOSIT } from '../scheme';

export const MAX_YEARLY_INCREASE_PERCENT = 50;

/** An FY with at least this many deposits counts as paid monthly. */
const MONTHLY_DEPOSIT_COUNT = 6;

/** The assumptions of a projection. */
export interface Scenario {
  /** Each planned deposit in the first planned FY; 0 when there is nothing to derive it from. */
  amount: Rupees;
  mode: DepositMode;
  yearlyIncreasePercent: number;
  /** Percent a year, from the next quarter. */
  rate: number;
}

export function findNewestPlan(plans: readonly Plan[], profileId: string): Plan | undefined {
  return plans
    .filter((plan) => plan.profileId === profileId)
    .sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt))
    .at(-1);
}

function inferDepositPattern(deposits: readonly Deposit[]): Pick<Scenario, 'amount' | 'mode'> {
  const lastDeposit = [...deposits].sort(compareByDate).at(-1);
  if (!lastDeposit) return { amount: 0, mode: 'monthly' };
  const fyDeposits = deposits.filter((deposit) => deposit.fy === lastDeposit.fy);
  const lastRegularDeposit = findLatestDeposit(fyDeposits) ?? lastDeposit;
  return fyDeposits.length >= MONTHLY_DEPOSIT_COUNT
    ? { amount: lastRegularDeposit.amount, mode: 'monthly' }
    : { amount: sumAmounts(fyDeposits), mode: 'yearly' };
}

/** Follows `newestPlan`; without one, the latest FY with deposits and the rate history. */
export function getStartingScenario(account: AccountSummary, newestPlan?: Plan): Scenario {
  const { rates, asOfDate } = account.ledgerInput;
  const { amount, mode } = newestPlan ?? inferDepositPattern(account.deposits);
  const rate = newestPlan?.rate ?? getRateOn(rates, getQuarterStart(asOfDate, 1));
  return { amount, mode, yearlyIncreasePercent: 0, rate };
}

/** Converts `amount` of the other mode to the valid amount of `mode` nearest in yearly total. */
export function convertScenarioAmount(amount: Rupees, mode: DepositMode): Rupees {
  const exactAmount = mode === 'yearly' ? amount * MONTHS_PER_YEAR : amount / MONTHS_PER_YEAR;
  const roundedAmount = roundToDepositStep(exactAmount);
  return Math.min(Math.max(roundedAmount, MINIMUM_DEPOSIT), getMaximumPlanAmount(mode));
}

/** Reads a whole percentage up to `MAX_YEARLY_INCREASE_PERCENT`. Blank text is 0. */
export function parseYearlyIncrease(text: string): number | null {
  const percent = text.trim() === '' ? 0 : parsePercent(text);
  if (percent === null) return null;
  return Number.isInteger(percent) && percent <= MAX_YEARLY_INCREASE_PERCENT ? percent : null;
}
