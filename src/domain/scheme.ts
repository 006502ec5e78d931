import {
  addDays,
  addYears,
  getDayOfMonth,
  getEarlierDate,
  getMonthIndex,
  type IsoDate,
  type MonthIndex,
} from './dates';
import { addFys, getFyEndDate, getFyOfDate, type Fy } from './financialYear';
import type { Rupees } from './money';

export const SCHEME_START_DATE: IsoDate = '2014-12-03';
export const DEPOSIT_YEAR_COUNT = 15;
export const MATURITY_YEAR_COUNT = 21;
/** An account is opened before the girl reaches this age. */
export const OPENING_AGE_LIMIT = 10;
export const ADULT_AGE = 18;

export const FY_MAXIMUM: Rupees = 150_000;
export const MINIMUM_DEPOSIT: Rupees = 250;
/** Every deposit is a multiple of this, and a saved or copied entry may be this small. */
export const DEPOSIT_STEP: Rupees = 50;

export const CUTOFF_DAY = 5;

const RULES_2016 = {
  cutoffDay: 10,
  firstMonth: getMonthIndex('2016-04-01'),
  lastMonth: getMonthIndex('2019-12-01'),
};

/** Returns the last day of the month on which a deposit still earns that month's interest. */
export function getCutoffDay(monthIndex: MonthIndex): number {
  const isUnder2016Rules =
    monthIndex >= RULES_2016.firstMonth && monthIndex <= RULES_2016.lastMonth;
  return isUnder2016Rules ? RULES_2016.cutoffDay : CUTOFF_DAY;
}

/** Returns the first month for which a deposit credited on `date` earns interest. */
export function getFirstEarningMonth(date: IsoDate): MonthIndex {
  const monthIndex = getMonthIndex(date);
  return getDayOfMonth(date) <= getCutoffDay(monthIndex) ? monthIndex : monthIndex + 1;
}

export function getFyMinimum(fy: Fy): Rupees {
  return fy < '2018-19' ? 1_000 : MINIMUM_DEPOSIT;
}

export interface AccountDates {
  accountOpenDate: IsoDate;
  accountCloseDate?: IsoDate;
}

export function getMaturityDate(account: AccountDates): IsoDate {
  return addYears(account.accountOpenDate, MATURITY_YEAR_COUNT);
}

function capAtCloseDate(date: IsoDate, { accountCloseDate = date }: AccountDates): IsoDate {
  return getEarlierDate(date, accountCloseDate);
}

/** Returns the maturity date, or an earlier closing date. Every entry is dated before it. */
export function getAccountEndDate(account: AccountDates): IsoDate {
  return capAtCloseDate(getMaturityDate(account), account);
}

export function hasAccountEnded(account: AccountDates, date: IsoDate): boolean {
  return date >= getAccountEndDate(account);
}

export function getLastEntryDate(account: AccountDates): IsoDate {
  return addDays(getAccountEndDate(account), -1);
}

/** Returns the day before the 15th anniversary, or before an earlier closing date. */
export function getLastDepositDate(account: AccountDates): IsoDate {
  const anniversary = addYears(account.accountOpenDate, DEPOSIT_YEAR_COUNT);
  return addDays(capAtCloseDate(anniversary, account), -1);
}

/** Tells whether `fy` is among the first 15 FYs, and is not cut short by an early closure. */
export function isFyMinimumRequired(account: AccountDates, fy: Fy): boolean {
  const sixteenthFy = addFys(getFyOfDate(account.accountOpenDate), DEPOSIT_YEAR_COUNT);
  return fy < sixteenthFy && getFyEndDate(fy) < getAccountEndDate(account);
}

export type AccountPhase = 'depositing' | 'depositsEnded' | 'matured' | 'closed';

export function getAccountPhase(account: AccountDates, date: IsoDate): AccountPhase {
  const endDate = getAccountEndDate(account);
  if (date >= endDate) return endDate === account.accountCloseDate ? 'closed' : 'matured';
  return date <= getLastDepositDate(account) ? 'depositing' : 'depositsEnded';
}
