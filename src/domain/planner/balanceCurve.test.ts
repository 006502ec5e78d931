import { describe, expect, it } from 'vitest';

import { summarizeAsha, summarizeMeera } from '../../../tests/support/plannerAccounts';
import { buildBalanceCurve, getMonthIndex, getStartingScenario, projectAccount } from '..';

describe('buildBalanceCurve', () => {
  function buildCurve(account) {
    return buildBalanceCurve(account, projectAccount(account, getStartingScenario(account)).ledger);
  }

  it('joins the recorded and projected parts at today', () => {
    const { recorded, projected } = buildCurve(summarizeAsha());
    const expected = { monthIndex: getMonthIndex('2027-01-10'), balance: 678_699 + 40_202 };

    expect([recorded.at(-1), projected[0]]).toEqual([expected, expected]);
  });

  it('ends at the maturity amount', () => {
    expect(buildCurve(summarizeAsha()).projected.at(-1)).toEqual({
      monthIndex: getMonthIndex('2039-08-03'),
      balance: 2_759_363,
    });
  });

  it('projects nothing for a matured account', () => {
    expect(buildCurve(summarizeMeera({ today: '2037-01-01' })).projected).toEqual([]);
  });
});
