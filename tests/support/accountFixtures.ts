import fc from 'fast-check';

import { OFFICIAL_RATES } from '@/data/rates';
import { addDays, summarizeAccount } from '@/domain';

import {
  ASHA,
  ASHA_DEPOSITS,
  buildDeposit,
  DEMO_TODAY,
  MEERA,
  MEERA_DEPOSITS,
} from '../../dev/demoFamily';

export function buildSummary(fields, today = DEMO_TODAY) {
  const account = {
    profile: ASHA,
    deposits: [],
    withdrawals: [],
    confirmedBalances: [],
    ...fields,
  };
  return summarizeAccount(account, OFFICIAL_RATES.rates, today);
}

export function buildConfirmation(fy, amount) {
  return { id: fy, profileId: ASHA.id, fy, amount };
}

export function buildWithdrawal(date, amount) {
  return { id: date, profileId: ASHA.id, date, amount };
}

export const asha = buildSummary({ deposits: ASHA_DEPOSITS });
export const meera = buildSummary({ profile: MEERA, deposits: MEERA_DEPOSITS });
export const broughtForward = buildSummary({
  confirmedBalances: [buildConfirmation('2025-26', 600_000)],
});

export const dateArbitrary = fc
  .nat(3_000)
  .map((dayCount) => addDays(ASHA.accountOpenDate, dayCount));
export const accountArbitrary = fc
  .record({
    deposits: fc.array(
      fc
        .tuple(dateArbitrary, fc.integer({ min: 1, max: 100 }))
        .map(([date, stepCount]) => buildDeposit(ASHA.id, date, stepCount * 50)),
      { maxLength: 30 },
    ),
    confirmedBalances: fc.subarray([buildConfirmation('2021-22', 90_000)]),
    withdrawals: fc.subarray([buildWithdrawal('2024-06-10', 50)]),
  })
  .map((fields) => buildSummary(fields));
