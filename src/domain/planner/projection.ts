import {
  computeAccountLedger,
  type AccountLedger,
  type AccountLedgerInput,
} from '../accountLedger';
import type { AccountSummary } from '../accountSummary';
import {
  getDateInMonth,
  getLaterDate,
  getMonthIndex,
  MONTHS_PER_YEAR,
  type IsoDate,
} from '../dates';
import { roundToDepositStep, sumDepositsByFy } from '../depositRules';
import { getFyOfDate, getFyStartYear, getNextFyStartDate, getQuarterStart } from '../financialYear';
import { PAISE_PER_RUPEE, type Rupees } from '../money';
import type { DatedAmount } from '../monthlyFlows';
import { getMaximumPlanAmount, type DepositMode } from '../planLedger';
import { CUTOFF_DAY, FY_MAXIMUM, getAccountEndDate, getLastDepositDate } from '../scheme';
import type { Scenario } from './scenario';

/** An account carried to its end date. */
export interface Projection {
  plannedDeposits: DatedAmount[];
  /** Recorded and planned entries, as of the account's end date. */
  ledgerInput: AccountLedgerInput;
  /** Its `balance` is the amount at maturity. */
  ledger: AccountLedger;
}

/** Lists each 5th from next month, or each 5 April from the next FY, within the deposit period. */
function listPlannedDates(input: AccountLedgerInput, mode: DepositMode): IsoDate[] {
  const lastDepositDate = getLastDepositDate(input);
  const today = getLaterDate(input.asOfDate, input.accountOpenDate);
  const [firstMonth, monthStep] =
    mode === 'monthly'
      ? [getMonthIndex(today) + 1, 1]
      : [getMonthIndex(getNextFyStartDate(getFyOfDate(today))), MONTHS_PER_YEAR];
  const dates: IsoDate[] = [];
  for (let month = firstMonth; month <= getMonthIndex(lastDepositDate); month += monthStep) {
    dates.push(getDateInMonth(month, CUTOFF_DAY));
  }
  return dates.filter((date) => date <= lastDepositDate);
}

/** Compounds in whole paise and rounds once, so that a small amount still grows. */
function getIncreasedAmount(scenario: Scenario, increaseCount: number): Rupees {
  const { amount, mode, yearlyIncreasePercent } = scenario;
  let paise = amount * PAISE_PER_RUPEE;
  for (let count = 0; count < increaseCount; count += 1) {
    paise = Math.round((paise * (100 + yearlyIncreasePercent)) / 100);
  }
  const maximum = Math.max(amount, getMaximumPlanAmount(mode));
  return Math.min(roundToDepositStep(paise / PAISE_PER_RUPEE), maximum);
}

/** Lists the scenario's future deposits, each reduced to its FY's remaining room. */
function listPlannedDeposits(account: AccountSummary, scenario: Scenario): DatedAmount[] {
  const dates = listPlannedDates(account.ledgerInput, scenario.mode);
  const [firstDate] = dates;
  if (firstDate === undefined) return [];

  const firstYear = getFyStartYear(getFyOfDate(firstDate));
  const totalsByFy = sumDepositsByFy(account.deposits);
  const plannedDeposits: DatedAmount[] = [];
  for (const date of dates) {
    const fy = getFyOfDate(date);
    const fyTotal = totalsByFy.get(fy) ?? 0;
    const increasedAmount = getIncreasedAmount(scenario, getFyStartYear(fy) - firstYear);
    const amount = Math.min(increasedAmount, FY_MAXIMUM - fyTotal);
    totalsByFy.set(fy, fyTotal + amount);
    if (amount > 0) plannedDeposits.push({ date, amount });
  }
  return plannedDeposits;
}

export function projectAccount(account: AccountSummary, scenario: Scenario): Projection {
  const { deposits, rates, asOfDate } = account.ledgerInput;
  const nextQuarterStart = getQuarterStart(asOfDate, 1);
  const plannedDeposits = listPlannedDeposits(account, scenario);
  const ledgerInput: AccountLedgerInput = {
    ...account.ledgerInput,
    asOfDate: getAccountEndDate(account.profile),
    deposits: [...deposits, ...plannedDeposits],
    rates: [
      ...rates.filter((rate) => rate.effectiveFrom < nextQuarterStart),
      { effectiveFrom: nextQuarterStart, ratePercent: scenario.rate },
    ],
  };
  return { plannedDeposits, ledgerInput, ledger: computeAccountLedger(ledgerInput) };
}
