import { describe, expect, it } from 'vitest';

import { buildPostOffices } from './buildPostOffices';

const ROW = {
  name: 'Bazargate SO',
  pin: '400001',
  officeType: 'PO',
  district: 'MUMBAI',
  state: 'MAHARASHTRA',
  division: 'Mumbai City South Division',
  point: { lat: 18.9352, lng: 72.8356 },
};
const ROW_WITHOUT_AREA = { ...ROW, name: 'Town Hall SO', district: 'NA', state: 'NA' };

describe('buildPostOffices', () => {
  it('formats a row for display', () => {
    expect(buildPostOffices([ROW]).offices).toEqual([
      {
        name: 'Bazargate',
        pin: '400001',
        officeKind: 'sub',
        district: 'Mumbai',
        state: 'Maharashtra',
        point: ROW.point,
      },
    ]);
  });

  it('adds the state to a district that is listed by direction alone', () => {
    const { offices } = buildPostOffices([{ ...ROW, district: 'SOUTH WEST', state: 'DELHI' }]);
    expect(offices[0].district).toBe('South West Delhi');
  });

  it('fills a missing area from the same PIN before the division', () => {
    const divisionRow = { ...ROW, pin: '400601', district: 'THANE' };
    const { offices } = buildPostOffices([ROW_WITHOUT_AREA, divisionRow, divisionRow, ROW]);
    expect(offices[0].district).toBe('Mumbai');
  });

  it('fills a missing area from the division when the PIN has none', () => {
    const { offices } = buildPostOffices([ROW_WITHOUT_AREA, { ...ROW, pin: '400002' }]);
    expect(offices[0].district).toBe('Mumbai');
  });

  it('drops a delivery hub', () => {
    expect(buildPostOffices([{ ...ROW, name: 'NDC Mumbai GPO' }]).offices).toEqual([]);
  });

  it('counts a row that differs only in its suffix as a duplicate', () => {
    const { counts } = buildPostOffices([ROW, { ...ROW, name: 'BAZARGATE S.O' }]);
    expect(counts).toMatchObject({ 'dropped: duplicate': 1, kept: 1 });
  });
});
