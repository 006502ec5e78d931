import { describe, expect, it } from 'vitest';

import { decodePinGroups } from '@/features/branches/decodePinGroups';

import { encodeShards } from './encodeShards';

const LOCATION = { pin: '400001', district: 'Mumbai', state: 'Maharashtra' };
const BANK_BRANCH = { ...LOCATION, name: 'Fort', bankName: 'UCO Bank' };

function createOffice(name, officeKind, point) {
  return { ...LOCATION, name, officeKind, point };
}

function encodeAndDecode(entries) {
  const shard = JSON.parse(JSON.stringify(encodeShards(entries).get('400')));
  return decodePinGroups(shard, shard.pinGroups);
}

describe('encodeShards', () => {
  it('creates one shard for each PIN prefix', () => {
    const entries = ['560001', '400002', '400001'].map((pin) => ({ ...BANK_BRANCH, pin }));
    expect([...encodeShards(entries).keys()]).toEqual(['400', '560']);
  });

  it('preserves every field of an office, rounding its point to four decimal places', () => {
    const office = createOffice('Bazargate', 'sub', { lat: 18.9351944, lng: 72.8356389 });
    expect(encodeAndDecode([office])).toEqual([
      {
        ...LOCATION,
        id: '400001-0',
        name: 'Bazargate',
        type: 'post_office',
        officeKind: 'sub',
        lat: 18.9352,
        lng: 72.8356,
        isApproximate: false,
      },
    ]);
  });

  it('gives a bank branch no point when its PIN has none', () => {
    expect(encodeAndDecode([BANK_BRANCH])).toEqual([
      { ...BANK_BRANCH, id: '400001-0', type: 'bank', isApproximate: false },
    ]);
  });

  it('marks the PIN median as approximate', () => {
    const offices = [18.1, 18.2, 18.6].map((lat) => createOffice('A', 'sub', { lat, lng: 72.8 }));
    const bankBranch = encodeAndDecode([...offices, BANK_BRANCH]).at(-1);
    expect(bankBranch).toMatchObject({ lat: 18.2, lng: 72.8, isApproximate: true });
  });

  it('orders a PIN by office kind, then banks, and by name within each', () => {
    const branches = encodeAndDecode([
      BANK_BRANCH,
      createOffice('A', 'branch'),
      createOffice('C', 'sub'),
      createOffice('B', 'sub'),
      createOffice('Z', 'head'),
    ]);
    expect(branches.map((branch) => branch.name)).toEqual(['Z', 'B', 'C', 'A', 'Fort']);
  });
});
