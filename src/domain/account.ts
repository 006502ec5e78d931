import type { AccountLedgerInput } from './accountLedger';
import type { IsoDate } from './dates';
import type { Rate } from './rates';
import type { AppData, ConfirmedBalance, Deposit, Profile, Withdrawal } from './records';

/** One daughter's profile with the records that decide her balance, in stored order. */
export interface Account {
  profile: Profile;
  deposits: readonly Deposit[];
  withdrawals: readonly Withdrawal[];
  confirmedBalances: readonly ConfirmedBalance[];
}

export type AccountRecords = Pick<
  AppData,
  'profiles' | 'deposits' | 'withdrawals' | 'confirmedBalances'
>;

function groupByProfileId<T extends { profileId: string }>(records: readonly T[]) {
  const groups = new Map<string, T[]>();
  for (const record of records) {
    const group = groups.get(record.profileId);
    if (group) group.push(record);
    else groups.set(record.profileId, [record]);
  }
  return groups;
}

export function listAccounts(records: AccountRecords): Account[] {
  const deposits = groupByProfileId(records.deposits);
  const withdrawals = groupByProfileId(records.withdrawals);
  const confirmedBalances = groupByProfileId(records.confirmedBalances);
  return records.profiles.map((profile) => ({
    profile,
    deposits: deposits.get(profile.id) ?? [],
    withdrawals: withdrawals.get(profile.id) ?? [],
    confirmedBalances: confirmedBalances.get(profile.id) ?? [],
  }));
}

export function toLedgerInput(
  { profile, deposits, withdrawals, confirmedBalances }: Account,
  rates: readonly Rate[],
  asOfDate: IsoDate,
): AccountLedgerInput {
  const { accountOpenDate, accountCloseDate } = profile;
  return {
    accountOpenDate,
    accountCloseDate,
    asOfDate,
    deposits,
    withdrawals,
    confirmedBalances,
    rates,
  };
}
