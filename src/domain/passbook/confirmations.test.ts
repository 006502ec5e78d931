import { describe, expect, it } from 'vitest';

import { buildConfirmation } from '../../../tests/support/accountFixtures';
import { listConfirmationsFromDate } from '..';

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
