import type { AccountMonth, AccountRow } from '../accountLedger';
import type { AccountSummary } from '../accountSummary';
import { getMonthIndex, MONTHS_PER_YEAR, type IsoDate, type MonthIndex } from '../dates';
import { getAprilIndex, getFyOfDate, getFyStartYear, type Fy } from '../financialYear';
import type { FyStatus } from '../fyStatus';
import type { Rupees } from '../money';
import type { Profile } from '../records';
import { getAccountEndDate, type AccountDates } from '../scheme';
import { hasAccountRecords } from './passbookEntries';

/** A ledger row with the states that the passbook shows beside it. */
export interface PassbookYear extends AccountRow {
  status: FyStatus;
  /** False for the running FY, whose interest is `accruedInterest`. */
  isCredited: boolean;
  accruedInterest: Rupees;
  isPast: boolean;
  isConfirmed: boolean;
  isMarkedMissed: boolean;
  /** False when the row's figures reflect missing entries rather than the real account. */
  hasFigures: boolean;
}

/** Returns one year for each ledger row, oldest first. */
export function listPassbookYears(account: AccountSummary, today: IsoDate): PassbookYear[] {
  const { profile, ledger, standings, confirmedBalances, hasEnded } = account;
  const lastPositiveAdjustmentIndex = ledger.rows.findLastIndex((row) => row.adjustment > 0);
  return ledger.rows.map((row, index) => {
    const status = standings[index]?.status ?? 'exempt';
    const isPast = row.fy < getFyOfDate(today);
    const isCredited = isPast || hasEnded;
    const isUnpaid = status === 'defaulted' || status === 'exempt';
    const precedesFirstRecord =
      row.opening === 0 && row.deposit === 0 && index <= lastPositiveAdjustmentIndex;
    return {
      ...row,
      status,
      isCredited,
      accruedInterest: isCredited ? 0 : ledger.accruedInterest,
      isPast,
      isConfirmed: isCredited && confirmedBalances.some(({ fy }) => fy === row.fy),
      isMarkedMissed: isUnpaid && (profile.missedFys?.includes(row.fy) ?? false),
      hasFigures: status !== 'notRecorded' && !precedesFirstRecord,
    };
  });
}

export function hasPastFy({ accountOpenDate }: AccountDates, today: IsoDate): boolean {
  return getFyOfDate(accountOpenDate) < getFyOfDate(today);
}

/** Counts the defaulted FYs. An account with no records yet has none to report. */
export function countMissedYears(account: AccountSummary): number {
  if (!hasAccountRecords(account)) return 0;
  return account.standings.filter(({ status }) => status === 'defaulted').length;
}

/** Returns `profile` with `fy` added to or removed from `missedFys`. */
export function setFyMissed(profile: Profile, fy: Fy, isMissed: boolean): Profile {
  const { missedFys = [], ...otherFields } = profile;
  const otherFys = missedFys.filter((missedFy) => missedFy !== fy);
  const nextFys = isMissed ? [...otherFys, fy].sort() : otherFys;
  return nextFys.length > 0 ? { ...otherFields, missedFys: nextFys } : otherFields;
}

export type PassbookMonth =
  | ({ state: 'completed' } & AccountMonth)
  | { state: 'beforeOpening' | 'pending' | 'afterEnd'; monthIndex: MonthIndex };

/** Lists April to March of `row`, with the reason for each month that has earned nothing. */
export function listPassbookMonths(row: AccountRow, dates: AccountDates): PassbookMonth[] {
  const aprilIndex = getAprilIndex(getFyStartYear(row.fy));
  const openingMonth = getMonthIndex(dates.accountOpenDate);
  const endMonth = getMonthIndex(getAccountEndDate(dates));
  return Array.from({ length: MONTHS_PER_YEAR }, (_, offset): PassbookMonth => {
    const monthIndex = aprilIndex + offset;
    const month = row.months.find((candidate) => candidate.monthIndex === monthIndex);
    if (month) return { state: 'completed', ...month };
    if (monthIndex < openingMonth) return { state: 'beforeOpening', monthIndex };
    return { state: monthIndex < endMonth ? 'pending' : 'afterEnd', monthIndex };
  });
}
