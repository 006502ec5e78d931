import { MONTHS_PER_YEAR } from './dates';
import { formatFy, getFyStartYear, type Fy } from './financialYear';
import { roundInterest, toBasisPoints } from './interest';
import { sumColumn, type Rupees } from './money';
import { DEPOSIT_YEAR_COUNT, FY_MAXIMUM, MATURITY_YEAR_COUNT } from './scheme';

export const DEPOSIT_MODES = ['monthly', 'yearly'] as const;
export type DepositMode = (typeof DEPOSIT_MODES)[number];

export interface PlanInput {
  amount: Rupees;
  mode: DepositMode;
  startFy: Fy;
  /** Percent a year. */
  rate: number;
}

export interface LedgerRow {
  year: number;
  fy: Fy;
  opening: Rupees;
  deposit: Rupees;
  interest: Rupees;
  closing: Rupees;
}

const DEPOSITS_PER_YEAR: Record<DepositMode, number> = { monthly: MONTHS_PER_YEAR, yearly: 1 };

/** The months that one year's deposits earn in that year: 12 + 11 + … + 1 when monthly. */
const EARNING_MONTH_COUNT: Record<DepositMode, number> = { monthly: 78, yearly: MONTHS_PER_YEAR };

export function getMaximumPlanAmount(mode: DepositMode): Rupees {
  return FY_MAXIMUM / DEPOSITS_PER_YEAR[mode];
}

/** Returns the 21 rows of an account opened on 1 April and paid by each cutoff day. */
export function computePlanLedger({ amount, mode, startFy, rate }: PlanInput): LedgerRow[] {
  const basisPoints = toBasisPoints(rate);
  const startYear = getFyStartYear(startFy);
  const rows: LedgerRow[] = [];
  let opening = 0;
  for (let year = 1; year <= MATURITY_YEAR_COUNT; year += 1) {
    const instalment = year <= DEPOSIT_YEAR_COUNT ? amount : 0;
    const deposit = instalment * DEPOSITS_PER_YEAR[mode];
    const monthlyBalanceSum = opening * MONTHS_PER_YEAR + instalment * EARNING_MONTH_COUNT[mode];
    const interest = roundInterest(monthlyBalanceSum * basisPoints);
    const closing = opening + deposit + interest;
    rows.push({ year, fy: formatFy(startYear + year - 1), opening, deposit, interest, closing });
    opening = closing;
  }
  return rows;
}

export interface PlanTotals {
  invested: Rupees;
  interest: Rupees;
  maturity: Rupees;
}

export function sumPlanLedger(rows: readonly LedgerRow[]): PlanTotals {
  const invested = sumColumn(rows, 'deposit');
  const interest = sumColumn(rows, 'interest');
  return { invested, interest, maturity: invested + interest };
}
