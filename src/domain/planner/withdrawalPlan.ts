import { computeAccountLedger, type AccountLedger } from '../accountLedger';
import type { AccountSummary } from '../accountSummary';
import { getLaterDate, type IsoDate } from '../dates';
import { addFys, getFyOfDate, getFyStartDate, type Fy } from '../financialYear';
import { sumAmounts, type Rupees } from '../money';
import type { DatedAmount } from '../monthlyFlows';
import type { Projection } from './projection';
import { computeWithdrawalAllowance, getEighteenthBirthday } from './withdrawalLimit';

/** A hypothetical withdrawal. */
export interface WithdrawalPlan {
  /** The total of all instalments. */
  amount: Rupees;
  firstFy: Fy;
  /** 1 is a single sum. */
  instalmentCount: number;
}

/** An FY in which a `WithdrawalPlan` can start. */
export interface WithdrawalOption {
  fy: Fy;
  /** The FY's first day, from today, on which the account holder is eligible. */
  date: IsoDate;
  limit: Rupees;
  maxInstalmentCount: number;
}

export interface WithdrawalOutcome {
  firstFy: Fy;
  instalments: DatedAmount[];
  /** The plan's amount, reduced to the limit. */
  withdrawnAmount: Rupees;
  ledger: AccountLedger;
  /** The fall in the maturity amount: `withdrawnAmount` plus `lostInterest`. */
  maturityCost: Rupees;
  lostInterest: Rupees;
}

/** Lists the FYs, from the current one, in which eligibility and the limit allow a withdrawal. */
export function listWithdrawalOptions(
  { profile, ledgerInput }: AccountSummary,
  projection: Projection,
): WithdrawalOption[] {
  const earliestDate = profile.tenthPassed
    ? ledgerInput.asOfDate
    : getLaterDate(ledgerInput.asOfDate, getEighteenthBirthday(profile));
  const rows = projection.ledger.rows.filter((row) => row.fy >= getFyOfDate(earliestDate));
  return rows
    .map(({ fy }, index) => {
      const date = getLaterDate(earliestDate, getFyStartDate(fy));
      const allowance = computeWithdrawalAllowance({ ...projection.ledgerInput, asOfDate: date });
      const maxInstalmentCount = Math.min(allowance.remainingFyCount, rows.length - index);
      return { fy, date, limit: allowance.limit, maxInstalmentCount };
    })
    .filter((option) => option.limit > 0);
}

/** The first instalment takes the remainder; each later one falls on 1 April. */
function splitIntoInstalments(amount: Rupees, instalmentCount: number, option: WithdrawalOption) {
  const laterAmount = Math.floor(amount / instalmentCount);
  const laterInstalments = Array.from({ length: instalmentCount - 1 }, (_, index) => ({
    date: getFyStartDate(addFys(option.fy, index + 1)),
    amount: laterAmount,
  }));
  const firstInstalment = { date: option.date, amount: amount - sumAmounts(laterInstalments) };
  return [firstInstalment, ...laterInstalments].filter((instalment) => instalment.amount > 0);
}

/**
 * Adds `plan` to `projection`, reduced to the limit and instalment count of its FY. Returns `null`
 * when `options` does not hold that FY.
 */
export function applyWithdrawalPlan(
  projection: Projection,
  options: readonly WithdrawalOption[],
  plan: WithdrawalPlan,
): WithdrawalOutcome | null {
  const option = options.find(({ fy }) => fy === plan.firstFy);
  if (!option) return null;

  const withdrawnAmount = Math.min(plan.amount, option.limit);
  const instalmentCount = Math.min(plan.instalmentCount, option.maxInstalmentCount);
  const instalments = splitIntoInstalments(withdrawnAmount, instalmentCount, option);
  const ledger = computeAccountLedger({
    ...projection.ledgerInput,
    withdrawals: [...projection.ledgerInput.withdrawals, ...instalments],
  });
  const maturityCost = projection.ledger.balance - ledger.balance;
  const lostInterest = maturityCost - withdrawnAmount;
  return { firstFy: option.fy, instalments, withdrawnAmount, ledger, maturityCost, lostInterest };
}
