import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ASHA, buildDeposit, DEMO_TODAY } from '../../../dev/demoFamily';
import { addDays } from '../dates';
import { findAccountProblem } from '../integrity';
import type { Deposit } from '../records';
import { checkBatch, listCheckedEntries } from './batchCheck';
import type { BatchLine } from './passbookLines';

function checkLines(lines: BatchLine[], deposits: Deposit[] = [], today = DEMO_TODAY) {
  return checkBatch({ profile: ASHA, deposits }, lines, today);
}

describe('checkBatch', () => {
  it('accepts ₹50', () => {
    expect(checkLines([{ date: '2019-04-03', amount: 50 }])).toMatchObject([{ status: 'valid' }]);
  });

  it.each([null, 0, 275, 150_050])('rejects the amount %s', (amount) => {
    expect(checkLines([{ date: '2019-04-03', amount }])).toMatchObject([
      { problem: { kind: 'invalidAmount' } },
    ]);
  });

  it.each([
    ['2018-08-02', 'beforeOpening'],
    ['2033-08-03', 'afterDepositPeriod'],
    ['2034-01-02', 'inFuture'],
  ])('rejects %s as %s', (date, kind) => {
    expect(checkLines([{ date, amount: 500 }], [], '2034-01-01')).toMatchObject([
      { problem: { kind } },
    ]);
  });

  it('points to the line that takes recorded and batch deposits over the FY maximum', () => {
    const lines = [
      { date: '2019-05-01', amount: 40_000 },
      { date: '2020-03-31', amount: 20_000 },
      { date: '2020-04-01', amount: 20_000 },
    ];

    expect(checkLines(lines, [buildDeposit(ASHA.id, '2019-04-03', 100_000)])).toMatchObject([
      { status: 'valid' },
      { problem: { kind: 'aboveFyMaximum', fy: '2019-20', room: 10_000 } },
      { status: 'valid' },
    ]);
  });

  it.each([
    ['2019-04-03', 500, 'duplicate'],
    ['2019-03-31', 500, 'duplicate'],
    ['2019-04-06', 500, 'duplicate'],
    ['2019-04-07', 500, 'valid'],
    ['2019-04-03', 550, 'valid'],
  ])('against ₹500 recorded on 2019-04-03, marks %s ₹%i as %s', (date, amount, status) => {
    const deposits = [buildDeposit(ASHA.id, '2019-04-03', 500)];

    expect(checkLines([{ date, amount }], deposits)).toMatchObject([{ status }]);
  });

  it('flags only the second of two equal lines', () => {
    const line = { date: '2019-04-03', amount: 500 };

    expect(checkLines([line, line])).toMatchObject([
      { status: 'valid' },
      { duplicate: { kind: 'repeated' } },
    ]);
  });

  it('passes only entries that together keep the account valid', () => {
    const lineArbitrary = fc.record({
      date: fc.nat(1_000).map((dayCount) => addDays('2018-06-01', dayCount)),
      amount: fc.nat(2_000).map((stepCount) => stepCount * 50),
    });
    fc.assert(
      fc.property(fc.array(lineArbitrary), (lines) => {
        const deposits = listCheckedEntries(checkLines(lines)).map(({ date, amount }) =>
          buildDeposit(ASHA.id, date, amount),
        );
        const account = { profile: ASHA, deposits, withdrawals: [], confirmedBalances: [] };

        expect(findAccountProblem(account)).toBeNull();
      }),
    );
  });
});
