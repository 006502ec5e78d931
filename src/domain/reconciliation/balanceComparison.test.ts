import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { OFFICIAL_RATES } from '@/data/rates';

import { ASHA, ASHA_DEPOSITS, buildDeposit, MEERA, MEERA_DEPOSITS } from '../../../dev/demoFamily';
import {
  addDays,
  compareBalance,
  getClosingBalanceDate,
  getDateInMonth,
  getMonthIndex,
  listDefaultsClearedBy,
  listMatchableFys,
  summarizeAccount,
} from '..';

const FY = '2025-26';
const PROFILE = { ...ASHA, accountOpenDate: '2025-04-01' };

function buildAccount(profile, deposits, confirmedAmounts = {}) {
  const confirmedBalances = Object.entries<number>(confirmedAmounts).map(([fy, amount]) => ({
    id: fy,
    profileId: profile.id,
    fy,
    amount,
  }));
  const account = { profile, deposits, withdrawals: [], confirmedBalances };
  return summarizeAccount(account, OFFICIAL_RATES.rates, '2027-01-10');
}

/** Compares `recordedDeposits` with the balance that an office holding `realDeposits` prints. */
function compareDeposits(profile, recordedDeposits, realDeposits) {
  const printedRow = buildAccount(profile, realDeposits).ledger.rows.find(({ fy }) => fy === FY);
  return compareBalance(buildAccount(profile, recordedDeposits), FY, printedRow?.closing ?? NaN);
}

function compareOneDeposit(date, amount, printedBalance) {
  const account = buildAccount(PROFILE, [buildDeposit(PROFILE.id, date, amount)]);
  return compareBalance(account, FY, printedBalance);
}

describe('listMatchableFys', () => {
  it('lists past FYs, newest first', () => {
    const account = buildAccount({ ...ASHA, accountOpenDate: '2024-03-31' }, []);

    expect(listMatchableFys(account)).toEqual(['2025-26', '2024-25', '2023-24']);
  });

  it('is empty during the first FY', () => {
    expect(listMatchableFys(buildAccount({ ...ASHA, accountOpenDate: '2026-04-01' }, []))).toEqual(
      [],
    );
  });
});

it("dates a closed account's last balance on its closing date", () => {
  const profile = { ...ASHA, accountCloseDate: '2025-09-15' };

  expect(getClosingBalanceDate(profile, FY)).toBe('2025-09-15');
});

describe('compareBalance', () => {
  it('finds no difference from the computed closing', () => {
    expect(compareOneDeposit('2025-04-02', 150_000, 162_300)).toMatchObject({
      difference: 0,
      cause: null,
    });
  });

  it("ignores the FY's own confirmed balance", () => {
    const account = buildAccount(ASHA, ASHA_DEPOSITS, { [FY]: 600_000 });

    expect(compareBalance(account, FY, 600_000).computedBalance).toBe(628_699);
  });

  it('builds on an earlier confirmed balance', () => {
    const account = buildAccount(ASHA, [], { '2024-25': 100_000 });

    expect(compareBalance(account, FY, 0).computedBalance).toBe(108_200);
  });

  it("compares a closed account's last FY with its payout", () => {
    const profile = { ...PROFILE, accountCloseDate: '2025-10-01' };
    const account = buildAccount(profile, [buildDeposit(profile.id, '2025-04-02', 150_000)]);

    expect(compareBalance(account, FY, 156_150).difference).toBe(0);
  });

  it('rejects an FY before the account opened', () => {
    expect(() => compareBalance(buildAccount(PROFILE, []), '2020-21', 0)).toThrow(RangeError);
  });
});

describe('the cause of a difference', () => {
  it('explains ₹1,61,275 against ₹1,50,000 of 2 April 2025 as one lost month, ₹1,025', () => {
    expect(compareOneDeposit('2025-04-02', 150_000, 161_275)).toMatchObject({
      difference: -1_025,
      cause: { kind: 'lostMonth', deposits: [{ date: '2025-04-02' }] },
    });
  });

  it.each([161_274, 161_276])('gives none for %i, one rupee from a lost month', (balance) => {
    expect(compareOneDeposit('2025-04-02', 150_000, balance).cause).toBeNull();
  });

  it('finds a lost month on a cheque dated at the end of the previous month', () => {
    expect(compareOneDeposit('2025-04-29', 150_000, 160_250).cause?.kind).toBe('lostMonth');
  });

  it('finds a gained month on a deposit dated just after the cutoff day', () => {
    expect(compareOneDeposit('2025-04-07', 150_000, 162_300).cause?.kind).toBe('gainedMonth');
  });

  it.each([160_250, 162_300])('gives none for %i when the date is far from a cutoff', (balance) => {
    expect(compareOneDeposit('2025-04-20', 150_000, balance).cause).toBeNull();
  });

  it('finds a month lost in an earlier FY, with the interest on it since', () => {
    const realDeposits = MEERA_DEPOSITS.map((deposit) =>
      deposit.date === '2017-04-04' ? { ...deposit, date: '2017-04-11' } : deposit,
    );

    expect(compareDeposits(MEERA, MEERA_DEPOSITS, realDeposits).cause).toMatchObject({
      kind: 'lostMonth',
      deposits: [{ date: '2017-04-04' }],
    });
  });

  it('lists every deposit that fits equally well', () => {
    const deposits = ['2025-05-03', '2025-06-03'].map((date) => buildDeposit('a', date, 60_000));
    const realDeposits = [deposits[0], buildDeposit('a', '2025-06-08', 60_000)];

    expect(compareDeposits(PROFILE, deposits, realDeposits).cause).toEqual({
      kind: 'lostMonth',
      deposits: [deposits[1], deposits[0]],
    });
  });

  it('finds a surplus deposit by its amount alone', () => {
    expect(compareOneDeposit('2025-04-02', 10_000, 820).cause?.kind).toBe('extraAmount');
  });

  it('finds a missing deposit by its amount alone', () => {
    expect(compareOneDeposit('2025-04-02', 10_000, 20_820).cause?.kind).toBe('missingAmount');
  });

  it('names the month of a gap in monthly deposits', () => {
    const recordedDeposits = ASHA_DEPOSITS.filter(({ date }) => date !== '2021-11-03');

    expect(compareDeposits(ASHA, recordedDeposits, ASHA_DEPOSITS).cause).toEqual({
      kind: 'missingDeposit',
      amount: 5_000,
      monthIndex: getMonthIndex('2021-11-03'),
    });
  });

  it('suggests no missing deposit that the FY maximum rules out', () => {
    expect(compareOneDeposit('2025-04-02', 150_000, 2 * 162_300).cause).toBeNull();
  });

  it('recognises a balance copied from before the interest line', () => {
    expect(compareOneDeposit('2025-04-02', 150_000, 150_000).cause?.kind).toBe(
      'uncreditedInterest',
    );
  });

  it('blames no deposit that an earlier confirmed balance absorbs', () => {
    const deposits = [buildDeposit(ASHA.id, '2024-06-03', 5_000)];
    const account = buildAccount(ASHA, deposits, { '2024-25': 100_000 });

    expect(compareBalance(account, FY, 108_200 - 5_000).cause).toBeNull();
  });
});

describe('for any deposits', () => {
  const depositsArbitrary = fc
    .array(fc.tuple(fc.nat(2_700), fc.integer({ min: 5, max: 200 })), {
      minLength: 1,
      maxLength: 12,
    })
    .map((entries) =>
      entries.map(([dayCount, stepCount], index) =>
        buildDeposit(ASHA.id, addDays(ASHA.accountOpenDate, dayCount), stepCount * 50, {
          id: String(index),
        }),
      ),
    );

  it('a surplus deposit is among the suspects', () => {
    fc.assert(
      fc.property(depositsArbitrary, (deposits) => {
        const { cause } = compareDeposits(ASHA, deposits, deposits.slice(1));
        fc.pre(cause?.kind !== 'extraAmount');

        expect(cause).toEqual({
          kind: 'extraDeposit',
          deposits: expect.arrayContaining([deposits[0]]),
        });
      }),
    );
  });

  it('adding the suggested missing deposit removes the difference', () => {
    fc.assert(
      fc.property(depositsArbitrary, (deposits) => {
        const realDeposits = [...deposits, deposits[0]];
        const { cause } = compareDeposits(ASHA, deposits, realDeposits);
        expect(cause).not.toBeNull();
        if (cause?.kind !== 'missingDeposit') return;
        const suggestion = buildDeposit(ASHA.id, getDateInMonth(cause.monthIndex, 5), cause.amount);

        expect(compareDeposits(ASHA, [...deposits, suggestion], realDeposits).difference).toBe(0);
      }),
    );
  });
});

describe('a history of 1,000 deposits', () => {
  const deposits = Array.from({ length: 1_000 }, (_, index) => ({
    ...buildDeposit(ASHA.id, addDays(ASHA.accountOpenDate, index * 2), 250),
    id: `deposit-${index}`,
  }));

  it('names an early surplus deposit', () => {
    const { cause } = compareDeposits(ASHA, deposits, deposits.slice(1));

    expect(cause?.kind).toBe('extraDeposit');
  });

  it('names an early missing deposit', () => {
    const { cause } = compareDeposits(ASHA, deposits.slice(1), deposits);

    expect(cause?.kind).toBe('missingDeposit');
  });
});

describe('listDefaultsClearedBy', () => {
  const account = buildAccount(MEERA, MEERA_DEPOSITS);

  it('lists the empty defaulted FYs before money brought forward', () => {
    expect(listDefaultsClearedBy(account, { fy: FY, amount: 923_404 + 250 })).toEqual([
      '2020-21',
      '2021-22',
    ]);
  });

  it('is empty for a smaller adjustment', () => {
    expect(listDefaultsClearedBy(account, { fy: FY, amount: 923_404 + 249 })).toEqual([]);
  });
});
