import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { accountArbitrary } from '../../../tests/support/accountArbitrary';
import { formatPaise, getMonthInterestPaise, sumInterestPaise } from '..';

describe('paise', () => {
  it("rounds one month's interest", () => {
    expect(getMonthInterestPaise({ lowestBalance: 1_000, rateBasisPoints: 820 })).toBe(683);
  });

  it("sums to a figure that rounds to the ledger's interest", () => {
    fc.assert(
      fc.property(accountArbitrary, (account) => {
        for (const { months, interest } of account.ledger.rows.slice(0, -1)) {
          expect(Math.floor((sumInterestPaise(months) + 50) / 100)).toBe(interest);
        }
      }),
    );
  });

  it.each([
    [5, '₹0.05'],
    [12_345_670, '₹1,23,456.70'],
  ])('formats %i as %s', (paise, expected) => {
    expect(formatPaise(paise)).toBe(expected);
  });
});
