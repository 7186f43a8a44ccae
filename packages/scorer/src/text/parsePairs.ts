/** Parses whitespace-separated `key:value` pairs, the compact form of our lookup tables. */
export function parsePairs(pairs: string): Record<string, string> {
  return Object.fromEntries(
    pairs
      .trim()
      .split(/\s+/)
      .map((pair) => pair.split(':')),
  );
}
