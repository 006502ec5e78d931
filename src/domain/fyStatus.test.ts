import { describe, expect, it } from 'vitest';

import { buildDeposit, DEMO_TODAY, MEERA, MEERA_DEPOSITS } from '../../dev/demoFamily';
import { buildSummary } from '../../tests/support/accountFixtures';

function getStatuses({ profile = {}, ...fields }) {
  const { standings } = buildSummary({ profile: { ...MEERA, ...profile }, ...fields });
  return Object.fromEntries(standings.map(({ fy, status }) => [fy, status]));
}

describe('the minimum deposit', () => {
  it('marks the past FYs without deposits as defaulted', () => {
    const statuses = getStatuses({ deposits: MEERA_DEPOSITS });
    const defaultedFys = Object.keys(statuses).filter((fy) => statuses[fy] === 'defaulted');

    expect(defaultedFys).toEqual(['2020-21', '2021-22']);
  });

  it('is ₹1,000 until FY 2017-18 and ₹250 after', () => {
    const deposits = ['2017-06-01', '2018-06-01'].map((date) => buildDeposit(MEERA.id, date, 500));

    expect(getStatuses({ deposits })).toMatchObject({ '2017-18': 'defaulted', '2018-19': 'paid' });
  });

  it.each([
    ['2027-03-31', 'due'],
    ['2027-04-01', 'defaulted'],
  ])('on %s, an unpaid FY 2026-27 is %s', (today, expected) => {
    expect(getStatuses({ today })['2026-27']).toBe(expected);
  });

  it('never flags the 16th FY', () => {
    expect(getStatuses({ today: '2031-01-01' })).toMatchObject({
      '2028-29': 'defaulted',
      '2029-30': 'exempt',
    });
  });

  it('never flags the FY of an early closure', () => {
    expect(getStatuses({ profile: { accountCloseDate: '2025-09-01' } })['2025-26']).toBe('exempt');
  });
});

describe('arrears', () => {
  const revivedFys = ['2020-21', '2021-22'];
  const payArrears = (amount) => [buildDeposit(MEERA.id, DEMO_TODAY, amount, { revivedFys })];

  it('revive the FYs that they name', () => {
    expect(getStatuses({ deposits: payArrears(500) })['2020-21']).toBe('revived');
  });

  it('do not pay the minimum of their own FY', () => {
    expect(getStatuses({ deposits: payArrears(500) })['2026-27']).toBe('due');
  });

  it('leave the rest of a larger deposit to pay it', () => {
    expect(getStatuses({ deposits: payArrears(750) })['2026-27']).toBe('paid');
  });
});

describe('a balance brought forward', () => {
  const confirmedBalances = [{ fy: '2023-24', amount: 412_380 }];

  it('makes the empty FYs up to it not recorded', () => {
    expect(getStatuses({ confirmedBalances })).toMatchObject({
      '2014-15': 'notRecorded',
      '2023-24': 'notRecorded',
      '2024-25': 'defaulted',
    });
  });

  it('yields to an FY that is marked as missed', () => {
    const statuses = getStatuses({ confirmedBalances, profile: { missedFys: ['2020-21'] } });

    expect(statuses['2020-21']).toBe('defaulted');
  });

  describe('after the deposit period', () => {
    const fields = { confirmedBalances: [{ fy: '2031-32', amount: 412_380 }], today: '2032-06-01' };

    it('makes an empty 16th FY not recorded', () => {
      expect(getStatuses(fields)['2029-30']).toBe('notRecorded');
    });

    it('leaves an FY that takes no deposit exempt', () => {
      expect(getStatuses(fields)['2030-31']).toBe('exempt');
    });

    it('does not flag a 16th FY that is marked as missed', () => {
      const statuses = getStatuses({ ...fields, profile: { missedFys: ['2029-30'] } });

      expect(statuses['2029-30']).toBe('exempt');
    });
  });

  it('needs an adjustment of at least ₹250', () => {
    const statuses = getStatuses({ confirmedBalances: [{ fy: '2023-24', amount: 249 }] });

    expect(statuses['2023-24']).toBe('defaulted');
  });
});
