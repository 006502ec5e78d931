import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { sumFamilyTotals } from '@/domain';

import { MEERA, MEERA_DEPOSITS } from '../../../dev/demoFamily';
import {
  accountArbitrary,
  asha,
  broughtForward,
  buildSummary,
  meera,
} from '../../../tests/support/accountFixtures';

describe('sumFamilyTotals', () => {
  it('adds up the demo family', () => {
    expect(sumFamilyTotals([asha, meera])).toMatchObject({
      accountCount: 2,
      balance: 1_602_103,
      deposit: 1_060_000,
      interest: 542_103,
    });
  });

  it('leaves out a closed account', () => {
    const profile = { ...MEERA, accountCloseDate: '2026-11-20' };
    const closed = buildSummary({ profile, deposits: MEERA_DEPOSITS });

    expect(sumFamilyTotals([asha, closed])).toEqual(sumFamilyTotals([asha]));
  });

  it('counts money brought forward as neither deposits nor interest', () => {
    expect(sumFamilyTotals([broughtForward])).toMatchObject({
      deposit: 0,
      interest: 0,
      adjustment: 600_000,
    });
  });

  it('has parts that add up to the balance', () => {
    fc.assert(
      fc.property(accountArbitrary, accountArbitrary, (first, second) => {
        const { balance, deposit, interest, adjustment, withdrawal } = sumFamilyTotals([
          first,
          second,
        ]);
        expect(deposit + interest + adjustment - withdrawal).toBe(balance);
      }),
    );
  });
});
