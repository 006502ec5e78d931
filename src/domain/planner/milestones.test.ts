import { describe, expect, it } from 'vitest';

import { ASHA, DEMO_TODAY, MEERA } from '../../../dev/demoFamily';
import { listMilestones } from '..';

describe('listMilestones', () => {
  it('gives the four dates in order', () => {
    expect(listMilestones(ASHA, DEMO_TODAY)).toEqual([
      { kind: 'lastDeposit', date: '2033-08-02' },
      { kind: 'marriageClosure', date: '2036-04-01' },
      { kind: 'eighteenthBirthday', date: '2036-05-01' },
      { kind: 'maturity', date: '2039-08-03' },
    ]);
  });

  it('puts an earlier 18th birthday before the last deposit day', () => {
    expect(listMilestones(MEERA, DEMO_TODAY).map(({ kind }) => kind)).toEqual([
      'marriageClosure',
      'eighteenthBirthday',
      'lastDeposit',
      'maturity',
    ]);
  });

  it('dates the 18th birthday of a 29 February birth on 28 February', () => {
    expect(listMilestones({ ...ASHA, dob: '2016-02-29' }, DEMO_TODAY)).toContainEqual({
      kind: 'eighteenthBirthday',
      date: '2034-02-28',
    });
  });

  it('omits closure for marriage once the account has matured', () => {
    expect(listMilestones(MEERA, '2036-03-04').map(({ kind }) => kind)).toEqual([
      'eighteenthBirthday',
      'lastDeposit',
      'maturity',
    ]);
  });

  it('omits the dates after an early closure', () => {
    expect(listMilestones({ ...ASHA, accountCloseDate: '2027-01-05' }, DEMO_TODAY)).toEqual([
      { kind: 'closure', date: '2027-01-05' },
    ]);
  });
});
