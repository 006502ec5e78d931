import fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseLedgerParams } from './parseLedgerParams';

const VALID_PARAMS = { amount: '12500', mode: 'monthly', startFy: '2026-27', rate: '8.2' };

it('reads every valid amount and rate', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 5, max: 3_000 }),
      fc.integer({ min: 1, max: 2_000 }),
      (stepCount, basisPoints) => {
        const plan = {
          amount: stepCount * 50,
          mode: 'yearly',
          startFy: '2026-27',
          rate: basisPoints / 100,
        };
        const params = { ...plan, amount: String(plan.amount), rate: String(plan.rate) };
        expect(parseLedgerParams(params)).toEqual(plan);
      },
    ),
  );
});

it.each([
  { amount: undefined },
  { amount: '200' },
  { amount: '275' },
  { amount: '12550' },
  { amount: '1e3' },
  { amount: ['500', '1000'] },
  { mode: 'weekly' },
  { startFy: '2026' },
  { startFy: '2026-28' },
  { rate: '0' },
  { rate: '20.01' },
  { rate: '8.255' },
])('rejects %j', (changes) => {
  expect(parseLedgerParams({ ...VALID_PARAMS, ...changes })).toBeNull();
});
