import * as z from 'zod';

import { COLLECTION_NAMES, type AppData, type CollectionName } from '@/domain';

export const SCHEMA_VERSION = 1;

/** Android cannot read back a value over about 2 MB, and holds 6 MB: three snapshots of this. */
const MAX_DATA_BYTES = 1_500_000;
/** The longest UTF-8 encoding of one UTF-16 code unit. */
const MAX_BYTES_PER_CODE_UNIT = 3;

export const KEY_PREFIX = 'tanaya/';
export const POINTER_KEY = `${KEY_PREFIX}pointer`;

/** The generation that has no key and stands for a collection's value on a fresh install. */
export const EMPTY_GENERATION = 0;

/** The generation at which each collection is stored. */
const snapshotSchema = z.record(z.enum(COLLECTION_NAMES), z.int().min(EMPTY_GENERATION));

export const pointerSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  current: snapshotSchema,
  /** The snapshot that an import replaced. */
  previous: snapshotSchema.optional(),
});

export type Snapshot = z.infer<typeof snapshotSchema>;
export type Pointer = z.infer<typeof pointerSchema>;

export const EMPTY_POINTER: Pointer = pointerSchema.parse({
  schemaVersion: SCHEMA_VERSION,
  current: Object.fromEntries(COLLECTION_NAMES.map((name) => [name, EMPTY_GENERATION])),
});

export const envelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  value: z.unknown(),
});

export function getCollectionKey(generation: number, name: CollectionName): string {
  return `${KEY_PREFIX}${generation}/${name}`;
}

/** Lists the pointer's own key and the keys of its snapshots. */
export function listReferencedKeys({ current, previous }: Pointer): string[] {
  const snapshots = previous ? [current, previous] : [current];
  const collectionKeys = snapshots.flatMap((snapshot) =>
    COLLECTION_NAMES.map((name) => getCollectionKey(snapshot[name], name)),
  );
  return [POINTER_KEY, ...collectionKeys];
}

/** Returns a generation that none of `keys` has. */
export function getNextGeneration(keys: readonly string[]): number {
  const generations = keys.map((key) => parseInt(key.slice(KEY_PREFIX.length), 10));
  return Math.max(EMPTY_GENERATION, ...generations.filter(Number.isInteger)) + 1;
}

type Collection = AppData[CollectionName];

// Collections are immutable, so the size check and the write share one serialization.
const serializedCollections = new WeakMap<Collection, string>();

export function serializeCollection(collection: Collection): string {
  const text =
    serializedCollections.get(collection) ??
    JSON.stringify({ schemaVersion: SCHEMA_VERSION, value: collection });
  serializedCollections.set(collection, text);
  return text;
}

export function exceedsDataLimit(data: AppData): boolean {
  const texts = COLLECTION_NAMES.map((name) => serializeCollection(data[name]));
  const codeUnitCount = texts.reduce((total, text) => total + text.length, 0);
  if (codeUnitCount * MAX_BYTES_PER_CODE_UNIT <= MAX_DATA_BYTES) return false;
  return new TextEncoder().encode(texts.join('')).length > MAX_DATA_BYTES;
}
