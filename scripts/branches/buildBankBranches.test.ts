import { describe, expect, it } from 'vitest';

import { buildBankBranches } from './buildBankBranches';

const OFFICES = [
  { name: 'Bazargate', pin: '400001', district: 'Mumbai', state: 'Maharashtra' },
  { name: 'Abids', pin: '500001', district: 'Hyderabad', state: 'Telangana' },
];
const REGISTRY = {
  currentCodes: new Set([
    'SBIN0000300',
    'SBIN0009999',
    'HDFC0CABC01',
    'CNRB0015001',
    'UBIN0812345',
    'UBIN0912347',
    'PUNB0123410',
  ]),
  subletPrefixes: new Set(['SBIN00099']),
};
const ROW = {
  ifsc: 'SBIN0000300',
  name: 'FORT BRANCH',
  address: 'SAMACHAR MARG, MUMBAI 400 001',
  city: 'MUMBAI',
  district: 'GREATER BOMBAY',
  state: 'MAHARASHTRA',
};

function buildFromRow(overrides = {}) {
  return buildBankBranches([{ ...ROW, ...overrides }], REGISTRY, OFFICES);
}

describe('buildBankBranches', () => {
  it('takes the PIN from the address and the area from the postal directory', () => {
    expect(buildFromRow().branches).toEqual([
      {
        name: 'Fort',
        bankName: 'State Bank of India',
        pin: '400001',
        district: 'Mumbai',
        state: 'Maharashtra',
      },
    ]);
  });

  it('accepts the state that a PIN belonged to before a reorganisation', () => {
    const { branches } = buildFromRow({ address: 'ABIDS 500001', state: 'ANDHRA PRADESH' });
    expect(branches[0].state).toBe('Telangana');
  });

  it.each([
    ['SYNB0005001', 'Canara Bank'],
    ['ANDB0001234', 'Union Bank of India'],
    ['CORP0001234', 'Union Bank of India'],
    ['ORBC0101234', 'Punjab National Bank'],
  ])('lists the merged branch %s under %s', (ifsc, bankName) => {
    expect(buildFromRow({ ifsc }).branches[0].bankName).toBe(bankName);
  });

  it.each([
    ['IFSC no longer listed', { ifsc: 'SBIN0000301' }],
    ['IFSC no longer listed', { ifsc: 'SYNB0005002' }],
    ['co-operative or rural bank', { ifsc: 'SBIN0009999' }],
    ['co-operative or rural bank', { ifsc: 'HDFC0CABC01' }],
    ['co-operative or rural bank', { name: 'JIJAMATA MAHILA SAH BANK LTD' }],
    ['back office', { name: 'CURRENCY CHEST, MUMBAI' }],
    ['back office', { name: 'MUMBAI ZONAL  OFFICE' }],
    ['no PIN in the address', { address: 'FORT, MUMBAI' }],
    ['PIN not in the postal directory for that state', { address: 'FORT 500001' }],
  ])('drops a row with the reason "%s": %j', (reason, overrides) => {
    expect(buildFromRow(overrides).counts).toMatchObject({ [`dropped: ${reason}`]: 1, kept: 0 });
  });
});
