import { getShardJson } from '@/data/branches/shards';

import { decodePinGroups } from './decodePinGroups';
import { parsePin } from './parsePin';
import { PIN_PREFIX_LENGTH, type PinGroup, type Shard } from './shardFormat';
import type { Branch, BranchFilter, BranchSearchResult } from './types';

const EMPTY_RESULT: BranchSearchResult = { match: 'none', branchCount: 0, listBranches: () => [] };

/** The sort is stable, so the lower of two equidistant PINs comes first. */
function sortByDistance(pinGroups: readonly PinGroup[], pinNumber: number): PinGroup[] {
  return [...pinGroups].sort(
    (left, right) => Math.abs(left[0] - pinNumber) - Math.abs(right[0] - pinNumber),
  );
}

function createResult(
  match: BranchSearchResult['match'],
  shard: Shard,
  pinGroups: readonly PinGroup[],
): BranchSearchResult {
  function listBranches(filter: BranchFilter, minCount: number): Branch[] {
    const branches: Branch[] = [];
    for (const pinGroup of pinGroups) {
      if (branches.length >= minCount) break;
      const pinBranches = decodePinGroups(shard, [pinGroup]);
      branches.push(...pinBranches.filter(({ type }) => filter === 'all' || type === filter));
    }
    return branches;
  }

  const branchCount = pinGroups.reduce((count, [, rows]) => count + rows.length, 0);
  return { match, branchCount, listBranches };
}

/**
 * Finds the branches at `pin`; failing that, all that share its first three digits, numerically
 * nearest PIN first. An invalid `pin` matches nothing. Parses one shard and caches nothing.
 */
export function searchBranches(pin: string): BranchSearchResult {
  const validPin = parsePin(pin);
  const shardJson = validPin && getShardJson(validPin.slice(0, PIN_PREFIX_LENGTH));
  if (!shardJson) return EMPTY_RESULT;

  const shard: Shard = JSON.parse(shardJson);
  const pinNumber = Number(validPin);
  const exactGroup = shard.pinGroups.find((pinGroup) => pinGroup[0] === pinNumber);
  return exactGroup
    ? createResult('exact', shard, [exactGroup])
    : createResult('prefix', shard, sortByDistance(shard.pinGroups, pinNumber));
}
