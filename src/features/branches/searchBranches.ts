import { getShardJson } from '@/data/branches/shards';

import { decodePinGroups } from './decodePinGroups';
import { parsePin } from './parsePin';
import { PIN_PREFIX_LENGTH, type PinGroup, type Shard } from './shardFormat';
import type { BranchSearchResult } from './types';

/** The sort is stable, so the lower of two equidistant PINs comes first. */
function sortByDistance(pinGroups: readonly PinGroup[], pinNumber: number): PinGroup[] {
  return [...pinGroups].sort(
    (left, right) => Math.abs(left[0] - pinNumber) - Math.abs(right[0] - pinNumber),
  );
}

/**
 * Returns the branches at `pin`; failing that, all that share its first three digits, numerically
 * nearest PIN first. An invalid `pin` matches nothing. Parses one shard and caches nothing.
 */
export function searchBranches(pin: string): BranchSearchResult {
  const validPin = parsePin(pin);
  const shardJson = validPin && getShardJson(validPin.slice(0, PIN_PREFIX_LENGTH));
  if (!shardJson) return { match: 'none', branches: [] };

  const shard: Shard = JSON.parse(shardJson);
  const pinNumber = Number(validPin);
  const exactGroup = shard.pinGroups.find((pinGroup) => pinGroup[0] === pinNumber);
  if (exactGroup) return { match: 'exact', branches: decodePinGroups(shard, [exactGroup]) };

  const nearestGroups = sortByDistance(shard.pinGroups, pinNumber);
  return { match: 'prefix', branches: decodePinGroups(shard, nearestGroups) };
}
