import fc from 'fast-check';

import { addDays } from '@/domain';

import { ASHA, buildDeposit } from '../../dev/demoFamily';
import { buildConfirmation, buildSummary } from './accountFixtures';

const WITHDRAWAL = { id: 'withdrawal', profileId: ASHA.id, date: '2024-06-10', amount: 50 };

/** Generates a past date of Asha's account. */
export const dateArbitrary = fc
  .nat(3_000)
  .map((dayCount) => addDays(ASHA.accountOpenDate, dayCount));

const depositArbitrary = fc
  .tuple(dateArbitrary, fc.integer({ min: 1, max: 100 }))
  .map(([date, stepCount]) => buildDeposit(ASHA.id, date, stepCount * 50));

/** Generates a summary of Asha's account with every kind of record. */
export const accountArbitrary = fc
  .record({
    deposits: fc.array(depositArbitrary, { maxLength: 30 }),
    confirmedBalances: fc.subarray([buildConfirmation('2021-22', 90_000)]),
    withdrawals: fc.subarray([WITHDRAWAL]),
  })
  .map((fields) => buildSummary(fields));
