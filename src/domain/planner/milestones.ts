import { addMonths, compareByDate, type IsoDate } from '../dates';
import type { Profile } from '../records';
import { getAccountEndDate, getLastDepositDate } from '../scheme';
import { getEighteenthBirthday } from './withdrawalLimit';

export type MilestoneKind =
  'lastDeposit' | 'marriageClosure' | 'eighteenthBirthday' | 'maturity' | 'closure';

export interface Milestone {
  kind: MilestoneKind;
  date: IsoDate;
}

/**
 * Lists the account's milestones in date order. The last one is its maturity or early closure.
 * Closure for marriage is left out once the account has ended.
 */
export function listMilestones(profile: Profile, today: IsoDate): Milestone[] {
  const { accountOpenDate, accountCloseDate } = profile;
  const endDate = getAccountEndDate(profile);
  const eighteenthBirthday = getEighteenthBirthday(profile);
  const candidates: Milestone[] = [
    { kind: 'lastDeposit', date: getLastDepositDate({ accountOpenDate }) },
    // Closure is allowed from one month before a wedding, at which the holder must be 18.
    { kind: 'marriageClosure', date: addMonths(eighteenthBirthday, -1) },
    { kind: 'eighteenthBirthday', date: eighteenthBirthday },
  ];
  return [
    ...candidates
      .filter(({ kind, date }) => date < endDate && (kind !== 'marriageClosure' || today < endDate))
      .sort(compareByDate),
    { kind: endDate === accountCloseDate ? 'closure' : 'maturity', date: endDate },
  ];
}
