import * as z from 'zod';

import type { AppData, CollectionName } from '@/domain';

export const SCHEMA_VERSION = 1;

/** Android cannot read back a value over about 2 MB, and holds 6 MB: three generations of this. */
export const MAX_DATA_BYTES = 1_500_000;

export const KEY_PREFIX = 'tanaya/';
export const POINTER_KEY = `${KEY_PREFIX}pointer`;

/** The generation that has no keys and stands for a fresh install. */
export const EMPTY_GENERATION = 0;

export const pointerSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  generation: z.int().min(EMPTY_GENERATION),
  /** The generation that the last import replaced. */
  previousGeneration: z.int().min(EMPTY_GENERATION).optional(),
});

export type Pointer = z.infer<typeof pointerSchema>;

export const envelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  value: z.unknown(),
});

export function getCollectionKey(generation: number, name: CollectionName): string {
  return `${KEY_PREFIX}${generation}/${name}`;
}

/** Returns the generation of a collection key, or `NaN` for any other key. */
export function getKeyGeneration(key: string): number {
  return parseInt(key.slice(KEY_PREFIX.length), 10);
}

export function serializeCollection(value: AppData[CollectionName]): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, value });
}

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
