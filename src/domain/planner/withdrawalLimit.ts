import { computeAccountLedger, type AccountLedgerInput, type AccountRow } from '../accountLedger';
import { addYears, type IsoDate } from '../dates';
import { sumColumn, type Rupees } from '../money';
import type { Profile } from '../records';
import { ADULT_AGE, hasAccountEnded } from '../scheme';

/** Instalments fall in this many consecutive FYs, counted from the FY of the first withdrawal. */
const INSTALMENT_FY_COUNT = 5;

/** Why the limit is 0. */
export type ZeroLimitReason =
  'accountEnded' | 'instalmentPeriodEnded' | 'instalmentTaken' | 'noPreviousBalance' | 'limitUsed';

export interface WithdrawalAllowance {
  /** The closing balance of the previous FY. */
  previousBalance: Rupees;
  halfOfPreviousBalance: Rupees;
  withdrawnTotal: Rupees;
  /** The FYs in which an instalment may still fall, including the current one. */
  remainingFyCount: number;
  /** What can be withdrawn on the date, before eligibility is applied. */
  limit: Rupees;
  zeroLimitReason: ZeroLimitReason | null;
}

export function getEighteenthBirthday(profile: Pick<Profile, 'dob'>): IsoDate {
  return addYears(profile.dob, ADULT_AGE);
}

export function isEligibleToWithdraw(
  profile: Pick<Profile, 'dob' | 'tenthPassed'>,
  date: IsoDate,
): boolean {
  return profile.tenthPassed || date >= getEighteenthBirthday(profile);
}

function getHalfOfOpening(row: AccountRow): Rupees {
  return Math.floor(row.opening / 2);
}

/** Returns the limit on `input.asOfDate` with the figures that decide it. */
export function computeWithdrawalAllowance(input: AccountLedgerInput): WithdrawalAllowance {
  const { rows } = computeAccountLedger(input);
  const currentRow = rows.at(-1);
  if (!currentRow) throw new RangeError('accountCloseDate must follow accountOpenDate.');

  const firstInstalmentRow = rows.find((row) => row.withdrawal > 0) ?? currentRow;
  const elapsedFyCount = rows.length - 1 - rows.indexOf(firstInstalmentRow);
  const remainingFyCount = Math.max(0, INSTALMENT_FY_COUNT - elapsedFyCount);
  const withdrawnTotal = sumColumn(rows, 'withdrawal');
  const unusedAmount = getHalfOfOpening(firstInstalmentRow) - withdrawnTotal;
  const halfOfPreviousBalance = getHalfOfOpening(currentRow);

  const findZeroLimitReason = (): ZeroLimitReason | null => {
    if (hasAccountEnded(input, input.asOfDate)) return 'accountEnded';
    if (remainingFyCount === 0) return 'instalmentPeriodEnded';
    if (currentRow.withdrawal > 0) return 'instalmentTaken';
    if (halfOfPreviousBalance <= 0) return 'noPreviousBalance';
    return unusedAmount <= 0 ? 'limitUsed' : null;
  };

  const zeroLimitReason = findZeroLimitReason();
  return {
    previousBalance: currentRow.opening,
    halfOfPreviousBalance,
    withdrawnTotal,
    remainingFyCount,
    limit: zeroLimitReason === null ? Math.min(unusedAmount, halfOfPreviousBalance) : 0,
    zeroLimitReason,
  };
}

/** Returns what can be withdrawn on `input.asOfDate`, before eligibility is applied. */
export function computeWithdrawalLimit(input: AccountLedgerInput): Rupees {
  return computeWithdrawalAllowance(input).limit;
}
