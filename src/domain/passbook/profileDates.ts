import type { Account } from '../account';
import { getAge, type IsoDate } from '../dates';
import { getFyOfDate, type Fy } from '../financialYear';
import { findAccountProblem } from '../integrity';
import { getMaturityDate, OPENING_AGE_LIMIT, type AccountDates } from '../scheme';

export type OpeningWarning = 'notAfterBirth' | 'aboveAgeLimit';

/** Checks the opening date against the date of birth. Neither warning blocks saving. */
export function findOpeningWarning(dob: IsoDate, accountOpenDate: IsoDate): OpeningWarning | null {
  if (accountOpenDate <= dob) return 'notAfterBirth';
  return getAge(dob, accountOpenDate) >= OPENING_AGE_LIMIT ? 'aboveAgeLimit' : null;
}

/** `field` names the date that has to change. */
export type AccountDatesProblem = { field: keyof AccountDates } & (
  | { kind: 'closedBeforeOpening' | 'closedAfterMaturity' }
  | { kind: 'entryBeforeOpening' | 'entryAfterPeriod' | 'entryAfterClosing'; date: IsoDate }
  | { kind: 'balanceOutsidePeriod'; fy: Fy }
);

/** Checks that `account` can take `dates` with every record still inside them. */
export function findAccountDatesProblem(
  account: Account,
  { accountOpenDate, accountCloseDate }: AccountDates,
): AccountDatesProblem | null {
  const isClosed = accountCloseDate !== undefined;
  if (isClosed && accountCloseDate <= accountOpenDate) {
    return { field: 'accountCloseDate', kind: 'closedBeforeOpening' };
  }
  if (isClosed && accountCloseDate >= getMaturityDate({ accountOpenDate })) {
    return { field: 'accountCloseDate', kind: 'closedAfterMaturity' };
  }

  const profile = { ...account.profile, accountOpenDate, accountCloseDate };
  const problem = findAccountProblem({ ...account, profile });
  if (problem?.kind === 'entryOutsidePeriod') {
    const { date } = problem;
    if (isClosed && date >= accountCloseDate) {
      return { field: 'accountCloseDate', kind: 'entryAfterClosing', date };
    }
    const kind = date < accountOpenDate ? 'entryBeforeOpening' : 'entryAfterPeriod';
    return { field: 'accountOpenDate', kind, date };
  }
  if (problem?.kind === 'balanceOutsidePeriod') {
    const isAfterClosing = isClosed && problem.fy >= getFyOfDate(accountCloseDate);
    const field = isAfterClosing ? 'accountCloseDate' : 'accountOpenDate';
    return { field, kind: 'balanceOutsidePeriod', fy: problem.fy };
  }
  return null;
}
