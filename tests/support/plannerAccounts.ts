import { OFFICIAL_RATES } from '@/data/rates';
import { summarizeAccount } from '@/domain';

import { ASHA, ASHA_DEPOSITS, DEMO_TODAY, MEERA, MEERA_DEPOSITS } from '../../dev/demoFamily';

export function buildWithdrawal(date: string, amount: number, fields = {}) {
  return { id: `withdrawal-${date}`, profileId: MEERA.id, date, amount, ...fields };
}

function createSummarizer(profile, deposits) {
  return ({ today = DEMO_TODAY, rates = OFFICIAL_RATES.rates, ...overrides } = {}) => {
    const account = { profile, deposits, withdrawals: [], confirmedBalances: [], ...overrides };
    return summarizeAccount(account, rates, today);
  };
}

/** Each takes overrides of `today`, `rates` and the fields of `Account`. */
export const summarizeAsha = createSummarizer(ASHA, ASHA_DEPOSITS);
export const summarizeMeera = createSummarizer(MEERA, MEERA_DEPOSITS);
