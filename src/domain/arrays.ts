/** Returns `items[index]`, and throws a RangeError instead of returning undefined. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is out of range for an array of length ${items.length}`);
  }
  return item;
}

/** Returns the integers from 0 to `length - 1`. */
export function createRange(length: number): number[] {
  return repeatItem(0, length).map((_, index) => index);
}

export function repeatItem<Item>(item: Item, count: number): Item[] {
  return new Array<Item>(count).fill(item);
}

export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns null for an empty array. */
export function computeMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : computeSum(values) / values.length;
}
