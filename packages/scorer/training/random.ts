import seedrandom from 'seedrandom';

/** Repeatable random choices, so that training and evaluation can be reproduced. */
export interface Random {
  drawNumber(min: number, max: number): number;
  drawFlag(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: string): Random {
  const drawFraction = seedrandom.alea(seed);
  return {
    drawNumber: (min, max) => min + (max - min) * drawFraction(),
    drawFlag: (probability) => drawFraction() < probability,
    drawItem: (items) => items[Math.floor(drawFraction() * items.length)],
  };
}
