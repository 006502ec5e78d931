export function groupByKey<T>(items: readonly T[], getKey: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Keeps the first item for each key. */
export function removeDuplicates<T>(items: readonly T[], getKey: (item: T) => string): T[] {
  return [...groupByKey(items, getKey).values()].flatMap((group) => group.slice(0, 1));
}

/** Returns an item with the most frequent key; the earliest key wins a tie. */
export function findMostFrequent<T>(
  items: readonly T[],
  getKey: (item: T) => string,
): T | undefined {
  const groups = [...groupByKey(items, getKey).values()];
  return groups.sort((left, right) => right.length - left.length)[0]?.[0];
}
