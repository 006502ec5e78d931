import type { OfficeKind } from './types';

/** A shard holds every branch whose PIN starts with the same digits. */
export const PIN_PREFIX_LENGTH = 3;

/** In display order. */
export const OFFICE_KINDS: readonly OfficeKind[] = ['head', 'sub', 'branch'];

/**
 * `categoryIndex` indexes `OFFICE_KINDS` followed by the shard's `bankNames`.
 * `lat` and `lng` are present only when the branch has a point of its own.
 */
export type ShardRow = [
  name: string,
  categoryIndex: number,
  areaIndex: number,
  lat?: number,
  lng?: number,
];

/** `rows` are in display order. */
export type PinGroup = [pin: number, rows: ShardRow[], medianLat?: number, medianLng?: number];

export interface Shard {
  areas: { district: string; state: string }[];
  bankNames: string[];
  /** In ascending PIN order. */
  pinGroups: PinGroup[];
}
