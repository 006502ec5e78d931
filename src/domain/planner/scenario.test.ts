import { describe, expect, it } from 'vitest';

import { OFFICIAL_RATES } from '@/data/rates';

import { ASHA_DEPOSITS } from '../../../dev/demoFamily';
import { summarizeAsha, summarizeMeera } from '../../../tests/support/plannerAccounts';
import {
  convertScenarioAmount,
  findNewestPlan,
  getStartingScenario,
  parseYearlyIncrease,
} from '..';

describe('getStartingScenario', () => {
  it('follows a saved plan', () => {
    const plan = { amount: 90_000, mode: 'yearly', rate: 7.5 };

    expect(getStartingScenario(summarizeAsha(), plan)).toEqual({
      ...plan,
      yearlyIncreasePercent: 0,
    });
  });

  it('is monthly at the last amount after six deposits in the latest FY', () => {
    const [lastDeposit, ...otherDeposits] = ASHA_DEPOSITS.slice(-6).reverse();
    const deposits = [{ ...lastDeposit, amount: 6_000 }, ...otherDeposits];

    expect(getStartingScenario(summarizeAsha({ deposits }))).toMatchObject({
      amount: 6_000,
      mode: 'monthly',
    });
  });

  it('does not repeat a payment of arrears as the monthly amount', () => {
    const arrears = {
      ...ASHA_DEPOSITS.at(-1),
      id: 'arrears',
      amount: 250,
      revivedFys: ['2020-21'],
    };
    const deposits = [...ASHA_DEPOSITS.slice(-6), arrears];

    expect(getStartingScenario(summarizeAsha({ deposits })).amount).toBe(5_000);
  });

  it("is yearly at the latest FY's total after five deposits in it", () => {
    const deposits = ASHA_DEPOSITS.slice(0, -5);

    expect(getStartingScenario(summarizeAsha({ deposits }))).toMatchObject({
      amount: 25_000,
      mode: 'yearly',
    });
  });

  it('uses an earlier FY when the current one has no deposit', () => {
    expect(getStartingScenario(summarizeMeera())).toMatchObject({ amount: 60_000, mode: 'yearly' });
  });

  it('has no amount without deposits', () => {
    expect(getStartingScenario(summarizeAsha({ deposits: [] })).amount).toBe(0);
  });

  it("takes the next quarter's rate from the history", () => {
    const rates = [...OFFICIAL_RATES.rates, { effectiveFrom: '2027-04-01', ratePercent: 7.9 }];

    expect(getStartingScenario(summarizeAsha({ rates })).rate).toBe(7.9);
  });
});

describe('findNewestPlan', () => {
  it("returns the profile's plan with the latest createdAt", () => {
    const plans = [
      { id: 'newest', profileId: 'asha', createdAt: '2026-06-01T08:00:00Z' },
      { id: 'older', profileId: 'asha', createdAt: '2026-06-01T09:00:00+05:30' },
      { id: 'other', profileId: 'meera', createdAt: '2026-12-01T00:00:00Z' },
    ];

    expect(findNewestPlan(plans, 'asha').id).toBe('newest');
  });
});

describe('convertScenarioAmount', () => {
  it.each([
    [5_000, 'yearly', 60_000],
    [20_000, 'yearly', 150_000],
    [100_000, 'monthly', 8_350],
    [250, 'monthly', 250],
  ])('converts %i to a valid %s amount', (amount, mode, expected) => {
    expect(convertScenarioAmount(amount, mode)).toBe(expected);
  });
});

describe('parseYearlyIncrease', () => {
  it.each([
    [' ', 0],
    ['10 %', 10],
    ['१०', 10],
    ['50', 50],
    ['51', null],
    ['7.5', null],
    ['-5', null],
  ])('reads %j as %s', (text, expected) => {
    expect(parseYearlyIncrease(text)).toBe(expected);
  });
});
