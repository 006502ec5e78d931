import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ASHA, ASHA_DEPOSITS, buildDeposit, MEERA, MEERA_DEPOSITS } from '../../../dev/demoFamily';
import { buildConfirmation, buildSummary } from '../../../tests/support/accountFixtures';
import { addDays, compareBalance, getDateInMonth, getMonthIndex, inferMissingDeposit } from '..';

const FY = '2025-26';
const PROFILE = { ...ASHA, accountOpenDate: '2025-04-01' };

/** Compares `recordedDeposits` with the balance that an office holding `realDeposits` prints. */
function compareDeposits(profile, recordedDeposits, realDeposits) {
  const { rows } = buildSummary({ profile, deposits: realDeposits }).ledger;
  const { closing } = rows.find(({ fy }) => fy === FY);
  return compareBalance(buildSummary({ profile, deposits: recordedDeposits }), FY, closing);
}

function compareOneDeposit(date, amount, printedBalance) {
  const deposits = [buildDeposit(PROFILE.id, date, amount)];
  return compareBalance(buildSummary({ profile: PROFILE, deposits }), FY, printedBalance);
}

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
    const confirmedBalances = [buildConfirmation('2024-25', 100_000)];
    const account = buildSummary({ deposits, confirmedBalances });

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
        fc.pre(cause.kind === 'missingDeposit');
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

describe('inferMissingDeposit', () => {
  it('returns a deposit that removes the difference', () => {
    const recordedDeposits = ASHA_DEPOSITS.filter(({ date }) => date !== '2021-11-03');
    const { date, amount } = inferMissingDeposit(
      compareDeposits(ASHA, recordedDeposits, ASHA_DEPOSITS),
    );
    const completedDeposits = [...recordedDeposits, buildDeposit(ASHA.id, date, amount)];

    expect(compareDeposits(ASHA, completedDeposits, ASHA_DEPOSITS).difference).toBe(0);
  });

  it('gives no date to a deposit that first earned in April, whose FY is unknown', () => {
    const recordedDeposits = ASHA_DEPOSITS.filter(({ date }) => date !== '2022-04-03');

    expect(inferMissingDeposit(compareDeposits(ASHA, recordedDeposits, ASHA_DEPOSITS))).toEqual({
      amount: 5_000,
    });
  });
});
