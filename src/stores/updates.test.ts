import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildAppData } from '../../dev/demoFamily';
import { FULL_DATA } from '../../tests/support/storeFixtures';
import { putRecords, removeProfile } from './updates';

describe('putRecords', () => {
  const recordsArbitrary = fc.uniqueArray(
    fc.record({ id: fc.constantFrom('a', 'b', 'c', 'd'), amount: fc.nat() }),
    { selector: ({ id }) => id },
  );

  it('replaces a record at its index, and appends a new one', () => {
    fc.assert(
      fc.property(recordsArbitrary, recordsArbitrary, (plans, records) => {
        const expectedRecords = new Map([...plans, ...records].map((plan) => [plan.id, plan]));

        expect(putRecords('plans', records)(buildAppData({ plans })).plans).toEqual([
          ...expectedRecords.values(),
        ]);
      }),
    );
  });

  it('gives the same result when applied again', () => {
    const update = putRecords('plans', [{ ...FULL_DATA.plans[0], rate: 7 }]);

    expect(update(FULL_DATA)).toEqual(update(update(FULL_DATA)));
  });
});

describe('removeProfile', () => {
  const data = removeProfile('profile-2')(FULL_DATA);

  it('removes every record of the profile', () => {
    expect(JSON.stringify(data)).not.toMatch(/profile-2|revivedFys|missedFys/);
  });

  it('keeps the records of other profiles', () => {
    expect(data).toMatchObject({
      deposits: FULL_DATA.deposits.slice(0, 2),
      plans: FULL_DATA.plans.slice(0, 1),
      reminders: FULL_DATA.reminders.slice(0, 2),
    });
  });
});
