import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { searchBranches } from './searchBranches';

function listPostOffices(pin) {
  return searchBranches(pin).branches.filter((branch) => branch.type === 'post_office');
}

function listOfficeNames(pin) {
  return listPostOffices(pin).map((office) => office.name);
}

afterEach(() => {
  vi.restoreAllMocks();
});

describe('searchBranches at a listed PIN', () => {
  it('lists the six post offices of 400001, head office first', () => {
    expect(listOfficeNames('400001')).toEqual([
      'Mumbai G.P.O.',
      'Bazargate',
      'MPT',
      'Stock Exchange',
      'Tajmahal',
      'Town Hall',
    ]);
  });

  it('returns every field of an office', () => {
    expect(searchBranches('400001').branches[0]).toEqual({
      id: '400001-0',
      name: 'Mumbai G.P.O.',
      type: 'post_office',
      officeKind: 'head',
      pin: '400001',
      district: 'Mumbai',
      state: 'Maharashtra',
      lat: 18.9392,
      lng: 72.8376,
      isApproximate: false,
    });
  });

  it('lists bank branches with an approximate point', () => {
    expect(searchBranches('400001').branches).toContainEqual(
      expect.objectContaining({
        type: 'bank',
        bankName: 'State Bank of India',
        isApproximate: true,
      }),
    );
  });

  it('lists the villages of 175140', () => {
    expect(listOfficeNames('175140').sort()).toEqual(['Gondhla', 'Koksar', 'Sissu']);
  });

  it('lists seven offices in Ladakh for 194101', () => {
    const offices = listPostOffices('194101');
    expect(offices).toHaveLength(7);
    expect(offices[0]).toMatchObject({ name: 'Leh H.O.', state: 'Ladakh' });
  });

  it('has no point for Kavaratti', () => {
    expect(listPostOffices('682555')).toEqual([
      expect.objectContaining({ name: 'Kavaratti H.O.', lat: undefined, lng: undefined }),
    ]);
  });

  it('reports an exact match for a PIN typed with a space', () => {
    expect(searchBranches('400 001').match).toBe('exact');
  });
});

describe('searchBranches at an unlisted PIN', () => {
  it('falls back to the branches with the same first three digits', () => {
    const { match, branches } = searchBranches('560999');
    expect(match).toBe('prefix');
    expect(new Set(branches.map((branch) => branch.pin.slice(0, 3)))).toEqual(new Set(['560']));
  });

  it.each(['999999', '12345', ''])('matches nothing for %j', (pin) => {
    expect(searchBranches(pin)).toEqual({ match: 'none', branches: [] });
  });

  it('orders the branches by numeric distance from the PIN', () => {
    fc.assert(
      fc.property(fc.integer({ min: 110_000, max: 859_999 }), (pin) => {
        const { branches } = searchBranches(String(pin));
        const distances = branches.map((branch) => Math.abs(Number(branch.pin) - pin));
        expect(distances).toEqual([...distances].sort((left, right) => left - right));
      }),
    );
  });
});

describe('shard parsing', () => {
  it.each(['400001', '560999'])('parses one shard to search %s', (pin) => {
    const parseSpy = vi.spyOn(JSON, 'parse');
    searchBranches(pin);
    expect(parseSpy).toHaveBeenCalledTimes(1);
  });

  it('parses no shard when the module loads', async () => {
    vi.resetModules();
    const parseSpy = vi.spyOn(JSON, 'parse');
    await import('./searchBranches');
    expect(parseSpy.mock.calls.filter(([text]) => text.startsWith('{"areas"'))).toEqual([]);
  });
});
