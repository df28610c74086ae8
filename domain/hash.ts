import MurmurHash3 from 'imurmurhash';

/** Returns an unsigned 32-bit integer that depends only on `parts`. */
export function computeHash(...parts: readonly (string | number)[]): number {
  return MurmurHash3(parts.join('|')).result();
}
