import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { OFFICIAL_RATES } from '@/data/rates';

import { ASHA, ASHA_DEPOSITS, DEMO_TODAY, MEERA, MEERA_DEPOSITS } from '../../dev/demoFamily';
import accountVectors from '../../tests/fixtures/accounts.json';
import { addDays, computeAccountLedger, toIsoDate } from '.';

function computeLedger(overrides) {
  return computeAccountLedger({
    accountOpenDate: '2025-04-01',
    asOfDate: '2026-04-01',
    deposits: [],
    withdrawals: [],
    confirmedBalances: [],
    rates: OFFICIAL_RATES.rates,
    ...overrides,
  });
}

afterEach(() => vi.unstubAllEnvs());

describe.each(['Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Kiritimati'])('in %s', (zone) => {
  it.each(accountVectors)('$name', ({ input, expected }) => {
    vi.stubEnv('TZ', zone);
    const asOfDate = toIsoDate(new Date(`${input.asOfDate}T00:30`));

    expect(computeAccountLedger({ ...input, asOfDate })).toMatchObject(expected);
  });
});

describe('the demo family', () => {
  it.each([
    { profile: ASHA, deposits: ASHA_DEPOSITS, balance: 678_699, accruedInterest: 40_202 },
    { profile: MEERA, deposits: MEERA_DEPOSITS, balance: 923_404, accruedInterest: 56_789 },
  ])("gives $profile.name's figures", ({ profile, deposits, ...expected }) => {
    expect(computeLedger({ ...profile, deposits, asOfDate: DEMO_TODAY })).toMatchObject(expected);
  });
});

describe('the lowest balance of a month', () => {
  function getMayLowestBalance(depositDate, withdrawalDate) {
    const { rows } = computeLedger({
      deposits: [
        { date: '2025-04-01', amount: 10_000 },
        { date: depositDate, amount: 5_000 },
      ],
      withdrawals: [{ date: withdrawalDate, amount: 3_000 }],
    });
    return rows[0].months[1].lowestBalance;
  }

  it('falls when a withdrawal precedes a late deposit', () => {
    expect(getMayLowestBalance('2025-05-20', '2025-05-10')).toBe(7_000);
  });

  it('holds when a late deposit covers a later withdrawal', () => {
    expect(getMayLowestBalance('2025-05-10', '2025-05-20')).toBe(10_000);
  });

  it('starts at the close of the cutoff day', () => {
    expect(getMayLowestBalance('2025-05-05', '2025-05-02')).toBe(12_000);
  });
});

describe('the range of the ledger', () => {
  const deposits = [{ date: '2025-04-01', amount: 120_000 }];

  it('credits the completed months at an early closure', () => {
    const ledger = computeLedger({ deposits, accountCloseDate: '2025-10-15' });

    expect(ledger).toMatchObject({ balance: 124_920, accruedInterest: 0, rows: { length: 1 } });
  });

  it('leaves out entries after asOfDate', () => {
    const laterDeposit = { date: '2025-06-11', amount: 500 };
    const ledger = computeLedger({ deposits: [...deposits, laterDeposit], asOfDate: '2025-06-10' });

    expect(ledger.balance).toBe(120_000);
  });

  it('has one row when the clock is set before the opening date', () => {
    expect(computeLedger({ asOfDate: '2020-01-01' }).rows).toHaveLength(1);
  });

  it('rejects an entry in a month before the opening date', () => {
    expect(() => computeLedger({ deposits: [{ date: '2025-03-31', amount: 500 }] })).toThrow(
      '2025-03-31',
    );
  });
});

describe('properties', () => {
  const OPEN_DATE = '2015-03-04';
  const depositsArbitrary = fc.array(
    fc.record({
      date: fc.integer({ min: 0, max: 5_400 }).map((dayCount) => addDays(OPEN_DATE, dayCount)),
      amount: fc.integer({ min: 1, max: 3_000 }).map((stepCount) => stepCount * 50),
    }),
    { minLength: 1, maxLength: 40 },
  );
  const computeToMaturity = (deposits) =>
    computeLedger({ accountOpenDate: OPEN_DATE, asOfDate: '2040-01-01', deposits });

  it("each row's closing is the next row's opening", () => {
    fc.assert(
      fc.property(depositsArbitrary, (deposits) => {
        const { rows } = computeToMaturity(deposits);

        expect(rows.slice(1).map((row) => row.opening)).toEqual(
          rows.slice(0, -1).map((row) => row.closing),
        );
      }),
    );
  });

  it('paying earlier never earns less', () => {
    fc.assert(
      fc.property(depositsArbitrary, fc.nat(70), ([first, ...others], dayCount) => {
        const laterDeposit = { ...first, date: addDays(first.date, dayCount) };

        expect(computeToMaturity([first, ...others]).balance).toBeGreaterThanOrEqual(
          computeToMaturity([laterDeposit, ...others]).balance,
        );
      }),
    );
  });

  it('the order of entries does not matter', () => {
    fc.assert(
      fc.property(depositsArbitrary, (deposits) => {
        expect(computeToMaturity([...deposits].reverse())).toEqual(computeToMaturity(deposits));
      }),
    );
  });
});
