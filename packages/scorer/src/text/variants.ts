import { compact, zip } from 'es-toolkit';

/** Alignment time grows with the number of pronunciations of a word. */
export const MAX_VARIANT_COUNT = 12;

/**
 * Concatenates one variant of each part, in up to MAX_VARIANT_COUNT ways. Each part lists its
 * preferred variant first, and the results closest to the preferred ones come first.
 */
export function combineVariants<Item>(parts: Item[][][]): Item[][] {
  let combinations: { items: Item[]; rank: number }[] = [{ items: [], rank: 0 }];
  for (const variants of parts) {
    combinations = combinations
      .flatMap(({ items, rank }) =>
        variants.map((variant, index) => ({ items: [...items, ...variant], rank: rank + index })),
      )
      .sort((first, second) => first.rank - second.rank)
      .slice(0, MAX_VARIANT_COUNT);
  }
  return combinations.map(({ items }) => items);
}

/** Lists the preferred variant of every reading before the second variant of any. */
export function interleaveVariants<Item>(variantsByReading: Item[][][]): Item[][] {
  return compact(zip(...variantsByReading).flat());
}
