import {
  OFFICE_KINDS,
  PIN_PREFIX_LENGTH,
  type PinGroup,
  type Shard,
  type ShardRow,
} from '@/features/branches/shardFormat';

import { getAreaKey } from './areas';
import { groupByKey, removeDuplicates } from './collections';
import { computeMedianPoint } from './geometry';
import type { BankBranch, Point, PostOffice } from './types';

type Entry = PostOffice | BankBranch;

/** Four decimal places resolve about 11 metres. */
const COORDINATE_DECIMAL_PLACES = 4;

/** Unlike `localeCompare`, this does not depend on the ICU version. */
function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

function getPoint(entry: Entry): Point | undefined {
  return 'officeKind' in entry ? entry.point : undefined;
}

function encodePoint(point: Point | undefined): [lat?: number, lng?: number] {
  const roundDegrees = (degrees: number) => Number(degrees.toFixed(COORDINATE_DECIMAL_PLACES));
  return point ? [roundDegrees(point.lat), roundDegrees(point.lng)] : [];
}

function encodeShard(entries: readonly Entry[]): Shard {
  const areas = removeDuplicates(entries, getAreaKey).map(({ district, state }) => ({
    district,
    state,
  }));
  const areaKeys = areas.map(getAreaKey);
  const bankNames = [
    ...new Set(entries.flatMap((entry) => ('bankName' in entry ? entry.bankName : []))),
  ].sort();
  const categories: string[] = [...OFFICE_KINDS, ...bankNames];

  const encodeRow = (entry: Entry): ShardRow => [
    entry.name,
    categories.indexOf('bankName' in entry ? entry.bankName : entry.officeKind),
    areaKeys.indexOf(getAreaKey(entry)),
    ...encodePoint(getPoint(entry)),
  ];
  const pinGroups = [...groupByKey(entries, (entry) => entry.pin)].map(
    ([pin, pinEntries]): PinGroup => [
      Number(pin),
      pinEntries.map(encodeRow).sort((left, right) => left[1] - right[1]),
      ...encodePoint(computeMedianPoint(pinEntries.flatMap((entry) => getPoint(entry) ?? []))),
    ],
  );
  return { areas, bankNames, pinGroups };
}

/**
 * Returns the shard of each PIN prefix, in ascending order. Within a PIN, rows are ordered by
 * category (head, sub and branch offices, then each bank) and then by name.
 */
export function encodeShards(entries: readonly Entry[]): Map<string, Shard> {
  const sortedEntries = [...entries].sort(
    (left, right) =>
      compareText(left.pin, right.pin) ||
      compareText(left.name.toLowerCase(), right.name.toLowerCase()),
  );
  const entriesByPrefix = groupByKey(sortedEntries, ({ pin }) => pin.slice(0, PIN_PREFIX_LENGTH));
  return new Map([...entriesByPrefix].map(([prefix, group]) => [prefix, encodeShard(group)]));
}
