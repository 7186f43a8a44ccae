import { createHash } from 'node:crypto';

const HASH_LENGTH = 16;

/** Returns a hexadecimal digest of the JSON form of value. */
export function hashValue(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, HASH_LENGTH);
}
