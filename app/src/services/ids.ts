import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

export function createId(): string {
  // Hermes has no global crypto, which uuid would otherwise use.
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
