import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ASHA, ASHA_DEPOSITS, buildDeposit, DEMO_TODAY } from '../../../dev/demoFamily';
import { accountArbitrary } from '../../../tests/support/accountArbitrary';
import {
  ASHA_SUMMARY,
  BROUGHT_FORWARD_SUMMARY,
  buildConfirmation,
  buildSummary,
} from '../../../tests/support/accountFixtures';
import { groupPassbookEntries } from '..';

describe('groupPassbookEntries', () => {
  it('lists entries newest first', () => {
    fc.assert(
      fc.property(accountArbitrary, (account) => {
        const dates = groupPassbookEntries(account).flatMap(({ entries }) =>
          entries.map(({ date }) => date),
        );
        expect(dates).toEqual([...dates].sort().reverse());
      }),
    );
  });

  it("gives each FY the ledger's deposit total", () => {
    fc.assert(
      fc.property(accountArbitrary, (account) => {
        const groups = groupPassbookEntries(account);
        for (const { fy, deposit } of account.ledger.rows) {
          expect(groups.find((group) => group.fy === fy)?.depositTotal ?? 0).toBe(deposit);
        }
      }),
    );
  });

  it("lists the later record of one day's deposits first", () => {
    const deposits = [500, 1_000].map((amount) => buildDeposit(ASHA.id, DEMO_TODAY, amount));
    const [{ entries }] = groupPassbookEntries(buildSummary({ deposits }));

    expect(entries.map(({ record }) => record.amount)).toEqual([1_000, 500]);
  });

  it('dates an adjustment on the last day of its FY', () => {
    expect(groupPassbookEntries(BROUGHT_FORWARD_SUMMARY)[0].entries).toEqual([
      { kind: 'adjustment', date: '2026-03-31', amount: 600_000 },
    ]);
  });

  it('has no entry for a confirmed balance that matches', () => {
    const confirmedBalances = [buildConfirmation('2025-26', 628_699)];
    const account = buildSummary({ deposits: ASHA_DEPOSITS, confirmedBalances });

    expect(groupPassbookEntries(account)).toEqual(groupPassbookEntries(ASHA_SUMMARY));
  });
});
