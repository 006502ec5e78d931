import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MEERA, MEERA_DEPOSITS } from '../../../dev/demoFamily';
import { accountArbitrary } from '../../../tests/support/accountArbitrary';
import {
  ASHA_SUMMARY,
  BROUGHT_FORWARD_SUMMARY,
  buildSummary,
  MEERA_SUMMARY,
} from '../../../tests/support/accountFixtures';
import { sumFamilyTotals } from '..';

describe('sumFamilyTotals', () => {
  it('adds up the demo family', () => {
    expect(sumFamilyTotals([ASHA_SUMMARY, MEERA_SUMMARY])).toMatchObject({
      accountCount: 2,
      balance: 1_602_103,
      deposit: 1_060_000,
      interest: 542_103,
    });
  });

  it('leaves out a closed account', () => {
    const profile = { ...MEERA, accountCloseDate: '2026-11-20' };
    const closed = buildSummary({ profile, deposits: MEERA_DEPOSITS });

    expect(sumFamilyTotals([ASHA_SUMMARY, closed])).toEqual(sumFamilyTotals([ASHA_SUMMARY]));
  });

  it('counts money brought forward as neither deposits nor interest', () => {
    expect(sumFamilyTotals([BROUGHT_FORWARD_SUMMARY])).toMatchObject({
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
