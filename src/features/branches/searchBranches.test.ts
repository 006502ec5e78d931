import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { searchBranches } from './searchBranches';

function listBranches(pin, filter = 'all', minCount = Infinity) {
  return searchBranches(pin).listBranches(filter, minCount);
}

function listPostOffices(pin) {
  return listBranches(pin, 'post_office');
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
    expect(listBranches('400001')[0]).toEqual({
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
    expect(listBranches('400001')).toContainEqual(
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
  it('reports a prefix match', () => {
    expect(searchBranches('560999').match).toBe('prefix');
  });

  it('falls back to the branches with the same first three digits', () => {
    const prefixes = listBranches('560999').map((branch) => branch.pin.slice(0, 3));
    expect(new Set(prefixes)).toEqual(new Set(['560']));
  });

  it('counts the branches of every PIN', () => {
    expect(searchBranches('560999').branchCount).toBe(listBranches('560999').length);
  });

  it.each(['999999', '12345', ''])('matches nothing for %j', (pin) => {
    expect(searchBranches(pin)).toMatchObject({ match: 'none', branchCount: 0 });
    expect(listBranches(pin)).toEqual([]);
  });

  it('orders the branches by numeric distance from the PIN', () => {
    fc.assert(
      fc.property(fc.integer({ min: 110_000, max: 859_999 }), (pin) => {
        const branches = listBranches(String(pin));
        const distances = branches.map((branch) => Math.abs(Number(branch.pin) - pin));
        expect(distances).toEqual([...distances].sort((left, right) => left - right));
      }),
    );
  });
});

describe('listBranches', () => {
  it('returns the start of the full list, up to the end of the PIN that reaches minCount', () => {
    const filters = fc.constantFrom('all', 'post_office', 'bank');
    fc.assert(
      fc.property(filters, fc.integer({ min: 1, max: 200 }), (filter, minCount) => {
        const allBranches = listBranches('560999', filter);
        const lastPin = allBranches[minCount - 1].pin;
        const expectedCount = allBranches.findLastIndex(({ pin }) => pin === lastPin) + 1;
        expect(listBranches('560999', filter, minCount)).toEqual(
          allBranches.slice(0, expectedCount),
        );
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
