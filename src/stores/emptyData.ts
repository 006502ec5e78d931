import { BRANCH_DATA_VERSION } from '@/data/branches/version';
import { OFFICIAL_RATES } from '@/data/rates';
import { getRateOn, LIST_NAMES, type AppData } from '@/domain';

/** Returns the data of a fresh install. */
export function createEmptyData(): AppData {
  return {
    profiles: [],
    deposits: [],
    withdrawals: [],
    confirmedBalances: [],
    plans: [],
    rateEntries: [],
    reminders: [],
    settings: {
      disclaimerAccepted: false,
      defaultRate: getRateOn(OFFICIAL_RATES.rates, OFFICIAL_RATES.confirmedThrough),
      theme: 'system',
      branchDataVersion: BRANCH_DATA_VERSION,
      amountsHidden: false,
    },
  };
}

export function hasRecords(data: AppData): boolean {
  return LIST_NAMES.some((name) => data[name].length > 0);
}
