import { BRANCH_DATA_VERSION } from '@/data/branches/version';
import { OFFICIAL_RATES } from '@/data/rates';
import { getRateOn, type AppData } from '@/domain';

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
