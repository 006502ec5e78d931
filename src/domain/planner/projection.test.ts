import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ASHA, buildDeposit } from '../../../dev/demoFamily';
import { summarizeAsha, summarizeMeera } from '../../../tests/support/plannerAccounts';
import {
  computeWithdrawalLimit,
  getFyOfDate,
  getStartingScenario,
  projectAccount,
  sumDepositsByFy,
} from '..';

function projectWithChanges(account, changes = {}) {
  return projectAccount(account, { ...getStartingScenario(account), ...changes });
}

const scenarioChangesArbitrary = fc.record({
  amount: fc.integer({ min: 1, max: 3_000 }).map((stepCount) => stepCount * 50),
  mode: fc.constantFrom('monthly', 'yearly'),
  yearlyIncreasePercent: fc.integer({ min: 0, max: 50 }),
});

describe("the demo family's younger daughter", () => {
  const projection = projectWithChanges(summarizeAsha());

  it('reaches ₹27,59,363 at maturity', () => {
    expect(projection.ledger.balance).toBe(2_759_363);
  });

  it('can take ₹10,60,195 at 18', () => {
    expect(computeWithdrawalLimit({ ...projection.ledgerInput, asOfDate: '2036-05-01' })).toBe(
      1_060_195,
    );
  });
});

describe('planned deposits', () => {
  it('fall on each 5th from next month to the end of the deposit period', () => {
    const dates = projectWithChanges(summarizeAsha()).plannedDeposits.map(({ date }) => date);

    expect([dates[0], dates.at(-1), dates.length]).toEqual(['2027-02-05', '2033-07-05', 78]);
  });

  it('fall on each 5 April from the next FY', () => {
    const dates = projectWithChanges(summarizeMeera()).plannedDeposits.map(({ date }) => date);

    expect(dates).toEqual(['2027-04-05', '2028-04-05', '2029-04-05']);
  });

  it("stop at the FY's remaining room", () => {
    const deposits = [buildDeposit(ASHA.id, '2026-04-04', 148_000)];
    const changes = { amount: 5_000, mode: 'monthly' };
    const { plannedDeposits } = projectWithChanges(summarizeAsha({ deposits }), changes);

    expect(plannedDeposits.slice(0, 2)).toEqual([
      { date: '2027-02-05', amount: 2_000 },
      { date: '2027-04-05', amount: 5_000 },
    ]);
  });

  it('rise in each FY after the first, to the nearest ₹50', () => {
    const changes = { amount: 1_000, yearlyIncreasePercent: 8 };
    const { plannedDeposits } = projectWithChanges(summarizeMeera(), changes);

    expect(plannedDeposits.map(({ amount }) => amount)).toEqual([1_000, 1_100, 1_150]);
  });

  it('stop rising at ₹12,500 a month', () => {
    const { plannedDeposits } = projectWithChanges(summarizeAsha(), { yearlyIncreasePercent: 50 });

    expect(plannedDeposits.at(-1).amount).toBe(12_500);
  });

  it('are absent after the deposit period', () => {
    expect(projectWithChanges(summarizeMeera({ today: '2030-03-04' })).plannedDeposits).toEqual([]);
  });

  it('are always positive multiples of ₹50', () => {
    fc.assert(
      fc.property(scenarioChangesArbitrary, (changes) => {
        const { plannedDeposits } = projectWithChanges(summarizeAsha(), changes);

        expect(plannedDeposits.filter(({ amount }) => amount <= 0 || amount % 50)).toEqual([]);
      }),
    );
  });

  it('never take an FY above its maximum', () => {
    fc.assert(
      fc.property(scenarioChangesArbitrary, (changes) => {
        const { deposits } = projectWithChanges(summarizeAsha(), changes).ledgerInput;
        const totals = sumDepositsByFy(
          deposits.map(({ date, amount }) => ({ fy: getFyOfDate(date), amount })),
        );

        expect(Math.max(...totals.values())).toBeLessThanOrEqual(150_000);
      }),
    );
  });
});

describe("the scenario's rate", () => {
  it('applies from the next quarter', () => {
    const { ledger } = projectWithChanges(summarizeAsha({ today: '2026-11-10' }), { rate: 7 });
    const { months } = ledger.rows.find(({ fy }) => fy === '2026-27');

    expect(months.slice(-4).map((month) => month.rateBasisPoints)).toEqual([820, 700, 700, 700]);
  });

  it('leaves a matured account unchanged', () => {
    const account = summarizeMeera({ today: '2036-03-04' });

    expect(projectWithChanges(account, { rate: 1 }).ledger).toEqual(account.ledger);
  });
});
