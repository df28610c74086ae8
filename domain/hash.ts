import MurmurHash3 from 'imurmurhash';

/** Returns an unsigned 32-bit integer that depends only on `parts`. */
export function computeHash(...parts: readonly (string | number)[]): number {
  return MurmurHash3(parts.join('|')).result();
}

/** Returns `items` in a pseudorandom order that depends only on `seed` and each item's key. */
export function shuffleItems<Item>(
  items: readonly Item[],
  seed: string,
  getKey: (item: Item) => string,
): Item[] {
  return items
    .map((item) => ({ item, hash: computeHash(seed, getKey(item)) }))
    .sort((first, second) => first.hash - second.hash)
    .map(({ item }) => item);
}
