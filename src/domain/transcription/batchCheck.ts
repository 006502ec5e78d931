import type { Account } from '../account';
import { getDayIndex, type IsoDate } from '../dates';
import {
  findAmountProblem,
  findDepositDateProblem,
  sumDepositsByFy,
  type DepositDateProblem,
} from '../depositRules';
import { getFyOfDate, type Fy } from '../financialYear';
import type { Rupees } from '../money';
import type { DatedAmount } from '../monthlyFlows';
import { DEPOSIT_STEP, FY_MAXIMUM, type AccountDates } from '../scheme';
import type { DateTextProblem } from './dayFirstDate';
import type { BatchLine } from './passbookLines';

export const COPIED_AMOUNT_RANGE = { minimum: DEPOSIT_STEP, maximum: FY_MAXIMUM };

/** A passbook prints the day that a deposit was credited, which can follow the day it was paid. */
const DUPLICATE_DAY_OFFSETS = [0, -1, 1, -2, 2, -3, 3];

export type LineProblem =
  | { kind: DateTextProblem | DepositDateProblem }
  | { kind: 'invalidAmount'; amount: Rupees | null }
  | { kind: 'aboveFyMaximum'; fy: Fy; room: Rupees };

export type LineDuplicate = { kind: 'recorded'; date: IsoDate } | { kind: 'repeated' };

/** A problem blocks the whole batch. A duplicate needs the user's confirmation. */
export type LineCheck =
  | { status: 'invalid'; problem: LineProblem }
  | { status: 'duplicate'; entry: DatedAmount; duplicate: LineDuplicate }
  | { status: 'valid'; entry: DatedAmount };

export function findLineDateProblem(
  account: AccountDates,
  { date, dateProblem = 'notADate' }: BatchLine,
  today: IsoDate,
): LineProblem | null {
  const kind = date === null ? dateProblem : findDepositDateProblem(account, date, today);
  return kind === null ? null : { kind };
}

/** Checks a line's date and amount, without regard to any other deposit. */
export function checkLine(account: AccountDates, line: BatchLine, today: IsoDate): LineCheck {
  const { date, amount } = line;
  const dateProblem = findLineDateProblem(account, line, today);
  if (dateProblem) return { status: 'invalid', problem: dateProblem };
  if (date === null || amount === null || findAmountProblem(amount, COPIED_AMOUNT_RANGE)) {
    return { status: 'invalid', problem: { kind: 'invalidAmount', amount } };
  }
  return { status: 'valid', entry: { date, amount } };
}

function getEntryKey({ date, amount }: DatedAmount, dayOffset = 0): string {
  return `${getDayIndex(date) + dayOffset}/${amount}`;
}

/** Returns a lookup of the date of a deposit with an entry's amount, at most three days from it. */
export function createRecordedDateFinder(deposits: readonly DatedAmount[]) {
  const datesByKey = new Map(deposits.map((deposit) => [getEntryKey(deposit), deposit.date]));
  return (entry: DatedAmount): IsoDate | undefined =>
    DUPLICATE_DAY_OFFSETS.map((offset) => datesByKey.get(getEntryKey(entry, offset))).find(Boolean);
}

/**
 * Returns one check for each of `lines`, in the same order. Lines take an FY's room in that order,
 * after the account's recorded deposits; an invalid line takes none.
 */
export function checkBatch(
  { profile, deposits }: Pick<Account, 'profile' | 'deposits'>,
  lines: readonly BatchLine[],
  today: IsoDate,
): LineCheck[] {
  const totalsByFy = sumDepositsByFy(deposits);
  const findRecordedDate = createRecordedDateFinder(deposits);
  const batchKeys = new Set<string>();

  function findDuplicate(entry: DatedAmount): LineDuplicate | null {
    const date = findRecordedDate(entry);
    if (date !== undefined) return { kind: 'recorded', date };
    return batchKeys.has(getEntryKey(entry)) ? { kind: 'repeated' } : null;
  }

  return lines.map((line): LineCheck => {
    const check = checkLine(profile, line, today);
    if (check.status === 'invalid') return check;

    const { entry } = check;
    const { date, amount } = entry;
    const fy = getFyOfDate(date);
    const fyTotal = totalsByFy.get(fy) ?? 0;
    const room = FY_MAXIMUM - fyTotal;
    if (amount > room) return { status: 'invalid', problem: { kind: 'aboveFyMaximum', fy, room } };

    const duplicate = findDuplicate(entry);
    totalsByFy.set(fy, fyTotal + amount);
    batchKeys.add(getEntryKey(entry));
    return duplicate ? { status: 'duplicate', entry, duplicate } : check;
  });
}

/** Lists the entries of the lines without a problem. */
export function listCheckedEntries(checks: readonly LineCheck[]): DatedAmount[] {
  return checks.flatMap((check) => (check.status === 'invalid' ? [] : [check.entry]));
}
