import { OFFICIAL_RATES } from '@/data/rates';
import {
  listAccounts,
  mergeRates,
  summarizeAccount,
  type Account,
  type AccountSummary,
  type AppData,
  type IsoDate,
} from '@/domain';

/** zustand's `shallow` would build a `Map` of each array. */
function hasSameItems(left: readonly unknown[], right: readonly unknown[]): boolean {
  return left.length === right.length && left.every((item, index) => item === right[index]);
}

function isSameAccount(left: Account, right: Account): boolean {
  return (
    left.profile === right.profile &&
    hasSameItems(left.deposits, right.deposits) &&
    hasSameItems(left.withdrawals, right.withdrawals) &&
    hasSameItems(left.confirmedBalances, right.confirmedBalances)
  );
}

/**
 * Returns a memoized selector of every account's summary. A summary keeps its identity until its
 * own records, the rates or the date change, so one daughter's edit re-renders no other's.
 */
export function createSummarySelector() {
  let lastInputs: readonly unknown[] = [];
  let lastSharedInputs: readonly unknown[] = [];
  let summaries: readonly AccountSummary[] = [];

  return (data: AppData, today: IsoDate): readonly AccountSummary[] => {
    const { profiles, deposits, withdrawals, confirmedBalances, rateEntries } = data;
    const sharedInputs = [rateEntries, today];
    const inputs = [profiles, deposits, withdrawals, confirmedBalances, ...sharedInputs];
    if (hasSameItems(inputs, lastInputs)) return summaries;

    const reusableSummaries = hasSameItems(sharedInputs, lastSharedInputs) ? summaries : [];
    const rates = mergeRates(OFFICIAL_RATES, rateEntries);
    summaries = listAccounts(data).map(
      (account) =>
        reusableSummaries.find((summary) => isSameAccount(summary, account)) ??
        summarizeAccount(account, rates, today),
    );
    lastInputs = inputs;
    lastSharedInputs = sharedInputs;
    return summaries;
  };
}
