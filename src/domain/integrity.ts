import { listAccounts, toLedgerInput, type Account } from './account';
import type { IsoDate } from './dates';
import { sumDepositsByFy } from './depositRules';
import { getFyOfDate, type Fy } from './financialYear';
import { findOverdrawnFy } from './overdraft';
import type { Rate } from './rates';
import { LIST_NAMES, type AppData, type ListName, type Profile } from './records';
import { FY_MAXIMUM, getAccountEndDate, getLastDepositDate, getLastEntryDate } from './scheme';

/** A rule that spans records, which no single record's schema can check. */
export type IntegrityProblem =
  | { kind: 'duplicateRecord' | 'missingProfile'; listName: ListName }
  | { kind: 'entryOutsidePeriod'; profile: Profile; date: IsoDate }
  | { kind: 'balanceOutsidePeriod' | 'aboveFyMaximum' | 'overdrawn'; profile: Profile; fy: Fy };

function hasDuplicate(keys: readonly string[]): boolean {
  return new Set(keys).size !== keys.length;
}

function findReferenceProblem(data: AppData): IntegrityProblem | null {
  const profileIds = new Set(data.profiles.map((profile) => profile.id));
  const naturalKeys: Partial<Record<ListName, string[]>> = {
    confirmedBalances: data.confirmedBalances.map(({ profileId, fy }) => `${profileId}/${fy}`),
    rateEntries: data.rateEntries.map((entry) => entry.effectiveFrom),
    reminders: data.reminders.map(({ profileId, kind }) => `${profileId}/${kind}`),
  };
  for (const listName of LIST_NAMES) {
    const records: readonly { id: string; profileId?: string }[] = data[listName];
    if (hasDuplicate(records.map(({ id }) => id)) || hasDuplicate(naturalKeys[listName] ?? [])) {
      return { kind: 'duplicateRecord', listName };
    }
    if (records.some(({ profileId }) => profileId !== undefined && !profileIds.has(profileId))) {
      return { kind: 'missingProfile', listName };
    }
  }
  return null;
}

/** Checks that an account's records lie inside its dates and under the FY maximum. */
export function findAccountProblem(account: Account): IntegrityProblem | null {
  const { profile, deposits, withdrawals, confirmedBalances } = account;
  const firstDate = profile.accountOpenDate;
  const lastDepositDate = getLastDepositDate(profile);
  const lastDate = getLastEntryDate(profile);

  const outsideEntry =
    deposits.find(({ date }) => date < firstDate || date > lastDepositDate) ??
    withdrawals.find(({ date }) => date < firstDate || date > lastDate);
  if (outsideEntry) return { kind: 'entryOutsidePeriod', profile, date: outsideEntry.date };

  const outsideBalance = confirmedBalances.find(
    ({ fy }) => fy < getFyOfDate(firstDate) || fy > getFyOfDate(lastDate),
  );
  if (outsideBalance) return { kind: 'balanceOutsidePeriod', profile, fy: outsideBalance.fy };

  for (const [fy, total] of sumDepositsByFy(deposits)) {
    if (total > FY_MAXIMUM) return { kind: 'aboveFyMaximum', profile, fy };
  }
  return null;
}

/** Returns the first broken rule that does not depend on interest rates, or `null`. */
export function findIntegrityProblem(data: AppData): IntegrityProblem | null {
  return (
    findReferenceProblem(data) ??
    listAccounts(data)
      .map(findAccountProblem)
      .find((problem) => problem !== null) ??
    null
  );
}

/** Lists each account whose balance goes below zero at `rates`. */
export function listOverdrafts(
  data: AppData,
  rates: readonly Rate[],
): { kind: 'overdrawn'; profile: Profile; fy: Fy }[] {
  if (data.withdrawals.length === 0) return [];
  return listAccounts(data).flatMap((account) => {
    const { profile } = account;
    const fy = findOverdrawnFy(toLedgerInput(account, rates, getAccountEndDate(profile)));
    return fy === null ? [] : [{ kind: 'overdrawn' as const, profile, fy }];
  });
}
