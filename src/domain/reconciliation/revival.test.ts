import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildDeposit, DEMO_TODAY, MEERA, MEERA_DEPOSITS } from '../../../dev/demoFamily';
import { ASHA_SUMMARY, buildSummary } from '../../../tests/support/accountFixtures';
import {
  addDays,
  buildRevivalDeposits,
  depositSchema,
  findRevivalDateRange,
  getRevivalOutlook,
  listArrearsCandidates,
  quoteRevival,
  sumAmounts,
} from '..';

const PAYMENT = {
  arrearsId: 'arrears',
  minimumId: 'minimum',
  profileId: MEERA.id,
  method: 'cash',
  createdAt: MEERA.createdAt,
} as const;

function buildMeera(extraDeposits: object[] = [], today = DEMO_TODAY) {
  return buildSummary({ profile: MEERA, deposits: [...MEERA_DEPOSITS, ...extraDeposits], today });
}

describe('quoteRevival', () => {
  it('charges ₹2,200 in July 2021 for defaults in 2017-18 to 2020-21', () => {
    const profile = { ...MEERA, accountOpenDate: '2016-05-02' };
    const deposits = [buildDeposit(MEERA.id, '2016-05-02', 1_000)];
    const account = buildSummary({ profile, deposits });

    expect(quoteRevival(account, '2021-07-15')).toMatchObject({
      fys: ['2017-18', '2018-19', '2019-20', '2020-21'],
      penalty: 200,
      arrears: 1_750,
      currentMinimum: 250,
      total: 2_200,
    });
  });

  it('charges Meera ₹850, of which ₹750 is deposited', () => {
    expect(quoteRevival(buildMeera(), DEMO_TODAY)).toMatchObject({ total: 850, depositTotal: 750 });
  });

  it('omits a current minimum that was paid by the date', () => {
    expect(quoteRevival(buildMeera(), '2022-04-04').currentMinimum).toBe(0);
  });

  it('includes a current minimum that was paid only after the date', () => {
    expect(quoteRevival(buildMeera(), '2022-04-03').currentMinimum).toBe(250);
  });

  it('charges only the unpaid part of the current minimum', () => {
    const account = buildMeera([buildDeposit(MEERA.id, '2026-05-01', 100)]);

    expect(quoteRevival(account, DEMO_TODAY).currentMinimum).toBe(150);
  });

  it('charges no current minimum in the 16th FY', () => {
    expect(quoteRevival(buildMeera([], '2030-03-03'), '2030-03-03').currentMinimum).toBe(0);
  });

  it('does not charge again for an FY that a later deposit revived', () => {
    const arrears = buildDeposit(MEERA.id, '2026-05-01', 250, { revivedFys: ['2020-21'] });

    expect(quoteRevival(buildMeera([arrears]), '2023-01-01').fys).toEqual(['2021-22']);
  });
});

describe('getRevivalOutlook', () => {
  it('has nothing to revive without a defaulted FY', () => {
    expect(getRevivalOutlook(ASHA_SUMMARY).kind).toBe('notDefaulted');
  });

  it.each([
    ['2030-03-03', 'payable'],
    ['2030-03-04', 'expired'],
  ])('on %s is %s for an account opened on 2015-03-04', (today, expectedKind) => {
    expect(getRevivalOutlook(buildMeera([], today)).kind).toBe(expectedKind);
  });

  it('is payable when the arrears fill the FY exactly', () => {
    const account = buildMeera([buildDeposit(MEERA.id, '2026-04-04', 149_500)]);

    expect(getRevivalOutlook(account).kind).toBe('payable');
  });

  it("quotes the next 1 April when the arrears exceed the FY's room", () => {
    const account = buildMeera([buildDeposit(MEERA.id, '2026-04-04', 149_550)]);

    expect(getRevivalOutlook(account)).toMatchObject({
      kind: 'deferred',
      quote: { date: '2027-04-01', total: 850 },
    });
  });

  it('is blocked when the arrears exceed the room of the last FY', () => {
    const account = buildMeera([buildDeposit(MEERA.id, '2029-04-04', 150_000)], '2029-06-01');

    expect(getRevivalOutlook(account).kind).toBe('blocked');
  });
});

describe('findRevivalDateRange', () => {
  it('runs from the end of the first defaulted FY to today', () => {
    expect(findRevivalDateRange(buildMeera())).toEqual({
      minimumDate: '2021-04-01',
      maximumDate: DEMO_TODAY,
    });
  });

  it('ends with the deposit period', () => {
    expect(findRevivalDateRange(buildMeera([], '2032-01-01'))?.maximumDate).toBe('2030-03-03');
  });

  it('is null when the only default ends with the deposit period', () => {
    const deposits = Array.from({ length: 14 }, (_, index) =>
      buildDeposit(MEERA.id, `${2015 + index}-04-01`, 1_000),
    );
    const profile = { ...MEERA, accountOpenDate: '2015-04-01' };

    expect(
      findRevivalDateRange(buildSummary({ profile, deposits, today: '2030-05-01' })),
    ).toBeNull();
  });
});

describe('a payment on any allowed date', () => {
  const quoteArbitrary = fc
    .nat(2_110)
    .map((dayCount) => quoteRevival(buildMeera(), addDays('2021-04-01', dayCount)));

  it('is one or two valid deposits that total the quote less the penalty', () => {
    fc.assert(
      fc.property(quoteArbitrary, (quote) => {
        const deposits = depositSchema.array().max(2).parse(buildRevivalDeposits(quote, PAYMENT));

        expect(sumAmounts(deposits)).toBe(quote.total - quote.penalty);
      }),
    );
  });

  it('leaves nothing owed on that date', () => {
    fc.assert(
      fc.property(quoteArbitrary, (quote) => {
        const account = buildMeera(buildRevivalDeposits(quote, PAYMENT));

        expect(quoteRevival(account, quote.date).total).toBe(0);
      }),
    );
  });
});

describe('listArrearsCandidates', () => {
  function findCandidate(deposit) {
    return listArrearsCandidates(buildMeera([deposit])).find((item) => item.deposit === deposit);
  }

  it('lists only deposits after a defaulted FY, oldest first', () => {
    expect(listArrearsCandidates(buildMeera()).map(({ deposit }) => deposit.fy)).toEqual([
      '2022-23',
      '2023-24',
      '2024-25',
      '2025-26',
    ]);
  });

  it('omits a deposit smaller than the arrears', () => {
    expect(findCandidate(buildDeposit(MEERA.id, '2026-05-01', 450))).toBeUndefined();
  });

  it('covers only the FYs defaulted before the deposit', () => {
    expect(findCandidate(buildDeposit(MEERA.id, '2021-07-01', 500))?.fys).toEqual(['2020-21']);
  });

  it.each([
    [700, true],
    [750, false],
  ])("tells whether marking ₹%i leaves the deposit's FY unpaid", (amount, expected) => {
    expect(findCandidate(buildDeposit(MEERA.id, '2026-05-01', amount))?.leavesOwnFyUnpaid).toBe(
      expected,
    );
  });

  it('leaves nothing unpaid in the FY of an early closure, which has no minimum', () => {
    const profile = { ...MEERA, accountCloseDate: '2026-12-01' };
    const deposits = [...MEERA_DEPOSITS, buildDeposit(MEERA.id, '2026-05-01', 500)];

    expect(listArrearsCandidates(buildSummary({ profile, deposits })).at(-1)).toMatchObject({
      deposit: { date: '2026-05-01' },
      leavesOwnFyUnpaid: false,
    });
  });
});
