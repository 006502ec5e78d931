import { OFFICIAL_RATES } from '@/data/rates';
import { summarizeAccount } from '@/domain';

import { ASHA, ASHA_DEPOSITS, DEMO_TODAY, MEERA, MEERA_DEPOSITS } from '../../dev/demoFamily';

/** Summarizes Asha's account without records. `fields` overrides those of `Account`. */
export function buildSummary({ today = DEMO_TODAY, rates = OFFICIAL_RATES.rates, ...fields } = {}) {
  const emptyAccount = { profile: ASHA, deposits: [], withdrawals: [], confirmedBalances: [] };
  return summarizeAccount({ ...emptyAccount, ...fields }, rates, today);
}

export function buildConfirmation(fy, amount) {
  return { id: fy, profileId: ASHA.id, fy, amount };
}

export const ASHA_SUMMARY = buildSummary({ deposits: ASHA_DEPOSITS });
export const MEERA_SUMMARY = buildSummary({ profile: MEERA, deposits: MEERA_DEPOSITS });
export const BROUGHT_FORWARD_SUMMARY = buildSummary({
  confirmedBalances: [buildConfirmation('2025-26', 600_000)],
});
