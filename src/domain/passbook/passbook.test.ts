import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { OFFICIAL_RATES } from '@/data/rates';
import {
  addDays,
  countMissedYears,
  findAccountDatesProblem,
  findAccountProblem,
  findFyOverdrawnByEdit,
  findLatestDeposit,
  findOpeningWarning,
  formatPaise,
  getFyProgress,
  groupPassbookEntries,
  keepValidRevivedFys,
  listConfirmationsFromDate,
  listPassbookMonths,
  listPassbookYears,
  setFyMissed,
  sumFamilyTotals,
  sumInterestPaise,
  summarizeAccount,
} from '@/domain';

import {
  ASHA,
  ASHA_DEPOSITS,
  buildDeposit,
  DEMO_TODAY,
  MEERA,
  MEERA_DEPOSITS,
} from '../../../dev/demoFamily';

function buildSummary(fields, today = DEMO_TODAY) {
  const account = {
    profile: ASHA,
    deposits: [],
    withdrawals: [],
    confirmedBalances: [],
    ...fields,
  };
  return summarizeAccount(account, OFFICIAL_RATES.rates, today);
}

function buildConfirmation(fy, amount) {
  return { id: fy, profileId: ASHA.id, fy, amount };
}

function buildWithdrawal(date, amount) {
  return { id: date, profileId: ASHA.id, date, amount };
}

const asha = buildSummary({ deposits: ASHA_DEPOSITS });
const meera = buildSummary({ profile: MEERA, deposits: MEERA_DEPOSITS });
const broughtForward = buildSummary({ confirmedBalances: [buildConfirmation('2025-26', 600_000)] });

const dateArbitrary = fc.nat(3_000).map((dayCount) => addDays(ASHA.accountOpenDate, dayCount));
const accountArbitrary = fc
  .record({
    deposits: fc.array(
      fc
        .tuple(dateArbitrary, fc.integer({ min: 1, max: 100 }))
        .map(([date, stepCount]) => buildDeposit(ASHA.id, date, stepCount * 50)),
      { maxLength: 30 },
    ),
    confirmedBalances: fc.subarray([buildConfirmation('2021-22', 90_000)]),
    withdrawals: fc.subarray([buildWithdrawal('2024-06-10', 50)]),
  })
  .map((fields) => buildSummary(fields));

describe('sumFamilyTotals', () => {
  it('adds up the demo family', () => {
    expect(sumFamilyTotals([asha, meera])).toMatchObject({
      accountCount: 2,
      balance: 1_602_103,
      deposit: 1_060_000,
      interest: 542_103,
    });
  });

  it('leaves out a closed account', () => {
    const profile = { ...MEERA, accountCloseDate: '2026-11-20' };
    const closed = buildSummary({ profile, deposits: MEERA_DEPOSITS });

    expect(sumFamilyTotals([asha, closed])).toEqual(sumFamilyTotals([asha]));
  });

  it('counts money brought forward as neither deposits nor interest', () => {
    expect(sumFamilyTotals([broughtForward])).toMatchObject({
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
    expect(groupPassbookEntries(broughtForward)[0].entries).toEqual([
      { kind: 'adjustment', date: '2026-03-31', amount: 600_000 },
    ]);
  });

  it('has no entry for a confirmed balance that matches', () => {
    const confirmedBalances = [buildConfirmation('2025-26', 628_699)];
    const account = buildSummary({ deposits: ASHA_DEPOSITS, confirmedBalances });

    expect(groupPassbookEntries(account)).toEqual(groupPassbookEntries(asha));
  });
});

describe('getFyProgress', () => {
  it('measures the current FY against the maximum', () => {
    expect(getFyProgress(asha, DEMO_TODAY)).toMatchObject({
      deposited: 50_000,
      room: 100_000,
      remainingDayCount: 80,
    });
  });

  it('does not count arrears toward the minimum', () => {
    const arrears = buildDeposit(MEERA.id, DEMO_TODAY, 500, { revivedFys: ['2020-21', '2021-22'] });
    const account = buildSummary({ profile: MEERA, deposits: [...MEERA_DEPOSITS, arrears] });

    expect(getFyProgress(account, DEMO_TODAY).amountDue).toBe(250);
  });

  it.each([
    ['2027-01-05', '2027-01-05'],
    ['2027-01-06', '2027-02-05'],
    ['2027-03-06', null],
  ])('on %s has the next cutoff date %s', (today, expected) => {
    expect(getFyProgress(buildSummary({}, today), today).nextCutoffDate).toBe(expected);
  });

  it('ends the 16th FY with the deposit period, and asks for no minimum', () => {
    const today = '2033-07-01';

    expect(getFyProgress(buildSummary({}, today), today)).toMatchObject({
      lastDate: '2033-08-02',
      amountDue: 0,
    });
  });

  it('returns null after the deposit period', () => {
    expect(getFyProgress(buildSummary({}, '2033-08-03'), '2033-08-03')).toBeNull();
  });
});

describe('listPassbookYears', () => {
  it("keeps the running FY's interest apart", () => {
    expect(listPassbookYears(asha, DEMO_TODAY).at(-1)).toMatchObject({
      isCredited: false,
      interest: 0,
      accruedInterest: 40_202,
    });
  });

  it('has no figures for the years before money was brought forward', () => {
    const years = listPassbookYears(broughtForward, DEMO_TODAY);

    expect(years.filter(({ hasFigures }) => hasFigures).map(({ fy }) => fy)).toEqual(['2026-27']);
  });

  it('has no figures for such a year once it is marked as missed', () => {
    const account = buildSummary({
      ...broughtForward,
      profile: setFyMissed(ASHA, '2018-19', true),
    });

    expect(listPassbookYears(account, DEMO_TODAY)[0]).toMatchObject({
      isMarkedMissed: true,
      hasFigures: false,
    });
  });
});

describe('countMissedYears', () => {
  it('counts the defaulted FYs', () => {
    expect(countMissedYears(meera)).toBe(2);
  });

  it('is 0 for an account with no records yet', () => {
    expect(countMissedYears(buildSummary({}))).toBe(0);
  });
});

describe('setFyMissed', () => {
  it('leaves no field behind when the last mark is removed', () => {
    expect(setFyMissed(setFyMissed(ASHA, '2020-21', true), '2020-21', false)).toStrictEqual(ASHA);
  });
});

describe('listPassbookMonths', () => {
  function listStates(account, rowIndex) {
    const months = listPassbookMonths(account.ledger.rows.at(rowIndex), account.profile);
    return months.map(({ state }) => state);
  }

  it('marks the months before opening', () => {
    expect(listStates(asha, 0).slice(3, 5)).toEqual(['beforeOpening', 'completed']);
  });

  it('marks the running month as pending', () => {
    expect(listStates(asha, -1).slice(8, 10)).toEqual(['completed', 'pending']);
  });

  it('marks the months from maturity', () => {
    expect(listStates(buildSummary({}, '2040-01-01'), -1).slice(3, 5)).toEqual([
      'completed',
      'afterEnd',
    ]);
  });
});

describe('paise', () => {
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

describe('listConfirmationsFromDate', () => {
  const confirmedBalances = ['2024-25', '2020-21', '2022-23'].map((fy) => buildConfirmation(fy, 0));

  it.each([
    ['2023-03-31', ['2022-23', '2024-25']],
    ['2023-04-01', ['2024-25']],
    ['2025-04-01', []],
  ])('lists those that absorb a change on %s', (date, expected) => {
    const confirmations = listConfirmationsFromDate({ confirmedBalances }, date);

    expect(confirmations.map(({ fy }) => fy)).toEqual(expected);
  });
});

describe('findLatestDeposit', () => {
  it('skips arrears', () => {
    const arrears = buildDeposit(MEERA.id, DEMO_TODAY, 250, { revivedFys: ['2020-21'] });

    expect(findLatestDeposit([arrears, ...MEERA_DEPOSITS]).date).toBe('2025-04-04');
  });
});

describe('keepValidRevivedFys', () => {
  const revivedFys = ['2018-19', '2017-18'];

  it.each([
    [1_250, ['2017-18', '2018-19']],
    [1_200, ['2017-18']],
    [950, []],
  ])('keeps the oldest FYs that an amount of %i covers', (amount, expected) => {
    expect(keepValidRevivedFys(revivedFys, { amount, date: DEMO_TODAY })).toEqual(expected);
  });

  it('drops an FY that had not ended on the date', () => {
    expect(keepValidRevivedFys(revivedFys, { amount: 1_250, date: '2019-03-31' })).toEqual([
      '2017-18',
    ]);
  });
});

describe('findFyOverdrawnByEdit', () => {
  const deposit = buildDeposit(ASHA.id, '2026-04-03', 10_000);
  const account = buildSummary({
    deposits: [deposit],
    withdrawals: [buildWithdrawal('2026-06-01', 5_000)],
  });

  it.each([
    [{ amount: 5_000 }, null],
    [{ amount: 4_950 }, '2026-27'],
    [{ date: '2026-06-02' }, '2026-27'],
  ])('for the edit %o returns %s', (changes, expected) => {
    expect(findFyOverdrawnByEdit(account, { ...deposit, ...changes })).toBe(expected);
  });
});

describe('findOpeningWarning', () => {
  it.each([
    ['2016-05-01', 'notAfterBirth'],
    ['2016-05-02', null],
    ['2026-04-30', null],
    ['2026-05-01', 'aboveAgeLimit'],
  ])('for a birth on 2016-05-01 and an opening on %s returns %s', (openDate, expected) => {
    expect(findOpeningWarning('2016-05-01', openDate)).toBe(expected);
  });
});

describe('findAccountDatesProblem', () => {
  it.each([
    [{ accountOpenDate: '2018-08-04' }, 'accountOpenDate', 'entryBeforeOpening'],
    [{ accountCloseDate: '2027-01-03' }, 'accountCloseDate', 'entryAfterClosing'],
    [{ accountCloseDate: '2018-08-03' }, 'accountCloseDate', 'closedBeforeOpening'],
    [{ accountCloseDate: '2039-08-03' }, 'accountCloseDate', 'closedAfterMaturity'],
  ])('for %o points to %s with %s', (changes, field, kind) => {
    expect(findAccountDatesProblem(asha, { ...ASHA, ...changes })).toMatchObject({ field, kind });
  });

  it('names a deposit that an earlier opening puts after the deposit period', () => {
    const account = buildSummary({ deposits: [buildDeposit(ASHA.id, '2031-01-01', 500)] });

    expect(findAccountDatesProblem(account, { accountOpenDate: '2015-01-01' })).toEqual({
      field: 'accountOpenDate',
      kind: 'entryAfterPeriod',
      date: '2031-01-01',
    });
  });

  it.each([
    [{ accountOpenDate: '2026-04-01' }, 'accountOpenDate'],
    [{ accountCloseDate: '2025-04-01' }, 'accountCloseDate'],
  ])('for a confirmed balance outside %o points to %s', (changes, field) => {
    expect(findAccountDatesProblem(broughtForward, { ...ASHA, ...changes })).toEqual({
      field,
      kind: 'balanceOutsidePeriod',
      fy: '2025-26',
    });
  });

  it('reports every opening date that storage would refuse, and no other', () => {
    fc.assert(
      fc.property(accountArbitrary, dateArbitrary, (account, accountOpenDate) => {
        const isRefused = findAccountProblem({ ...account, profile: { ...ASHA, accountOpenDate } });
        expect(findAccountDatesProblem(account, { accountOpenDate }) !== null).toBe(!!isRefused);
      }),
    );
  });
});
