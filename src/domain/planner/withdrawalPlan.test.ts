import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ASHA } from '../../../dev/demoFamily';
import {
  buildWithdrawal,
  summarizeAsha,
  summarizeMeera,
} from '../../../tests/support/plannerAccounts';
import {
  applyWithdrawalPlan,
  computeWithdrawalLimit,
  getStartingScenario,
  listWithdrawalOptions,
  projectAccount,
  sumAmounts,
} from '..';

function preparePlanning(account) {
  const projection = projectAccount(account, getStartingScenario(account));
  const options = listWithdrawalOptions(account, projection);
  return {
    projection,
    options,
    applyPlan: (plan) => applyWithdrawalPlan(projection, options, plan),
  };
}

describe('listWithdrawalOptions', () => {
  it('starts on the 18th birthday', () => {
    expect(preparePlanning(summarizeAsha()).options[0]).toMatchObject({
      date: '2036-05-01',
      limit: 1_060_195,
    });
  });

  it('starts today once 10th standard is passed', () => {
    const account = summarizeAsha({ profile: { ...ASHA, tenthPassed: true } });

    expect(preparePlanning(account).options[0].date).toBe('2027-01-10');
  });

  it('allows no instalment after maturity', () => {
    const { options } = preparePlanning(summarizeAsha());

    expect(options.map((option) => option.maxInstalmentCount)).toEqual([4, 3, 2, 1]);
  });

  it('keeps to the five FYs that a recorded withdrawal started', () => {
    const withdrawals = [buildWithdrawal('2026-10-01', 100_000)];
    const { options } = preparePlanning(summarizeMeera({ withdrawals }));

    expect(options.map(({ fy, maxInstalmentCount }) => [fy, maxInstalmentCount])).toEqual([
      ['2027-28', 4],
      ['2028-29', 3],
      ['2029-30', 2],
      ['2030-31', 1],
    ]);
  });

  it('is empty for a matured account', () => {
    expect(preparePlanning(summarizeMeera({ today: '2036-03-04' })).options).toEqual([]);
  });
});

describe('applyWithdrawalPlan', () => {
  const { applyPlan } = preparePlanning(summarizeAsha());
  const plan = { amount: 100_000, firstFy: '2036-37', instalmentCount: 1 };

  it('costs the amount and the interest that it would have earned', () => {
    // 1,20,000 at 8.2% for April to July 2039 is 3,280.
    expect(applyPlan({ ...plan, amount: 120_000, firstFy: '2039-40' })).toMatchObject({
      maturityCost: 123_280,
      lostInterest: 3_280,
    });
  });

  it('takes one instalment in each FY', () => {
    expect(applyPlan({ ...plan, instalmentCount: 3 }).instalments).toEqual([
      { date: '2036-05-01', amount: 33_334 },
      { date: '2037-04-01', amount: 33_333 },
      { date: '2038-04-01', amount: 33_333 },
    ]);
  });

  it('reduces an amount above the limit', () => {
    expect(applyPlan({ ...plan, amount: 2_000_000 }).withdrawnAmount).toBe(1_060_195);
  });

  it('returns null for an FY before eligibility', () => {
    expect(applyPlan({ ...plan, firstFy: '2035-36' })).toBeNull();
  });
});

describe('any withdrawal plan', () => {
  const { projection, options, applyPlan } = preparePlanning(summarizeMeera());
  const planArbitrary = fc.record({
    amount: fc.integer({ min: 1, max: 1_500_000 }),
    firstFy: fc.constantFrom(...options.map(({ fy }) => fy)),
    instalmentCount: fc.integer({ min: 1, max: 5 }),
  });

  it('keeps each instalment within the limit on its date', () => {
    fc.assert(
      fc.property(planArbitrary, (plan) => {
        applyPlan(plan).instalments.forEach(({ date, amount }, index, instalments) => {
          const withdrawals = instalments.slice(0, index);
          const input = { ...projection.ledgerInput, withdrawals, asOfDate: date };
          expect(amount).toBeLessThanOrEqual(computeWithdrawalLimit(input));
        });
      }),
    );
  });

  it('has instalments that sum to the withdrawn amount', () => {
    fc.assert(
      fc.property(planArbitrary, (plan) => {
        const { instalments, withdrawnAmount } = applyPlan(plan);
        expect(sumAmounts(instalments)).toBe(withdrawnAmount);
      }),
    );
  });

  it('never gains interest', () => {
    fc.assert(
      fc.property(planArbitrary, (plan) => {
        expect(applyPlan(plan).lostInterest).toBeGreaterThanOrEqual(0);
      }),
    );
  });
});
