import { mean, meanBy, sumBy } from 'es-toolkit';

/** Pearson's correlation coefficient (PCC). */
export function calculateCorrelation(pairs: [number, number][]): number {
  const meanX = meanBy(pairs, ([x]) => x);
  const meanY = meanBy(pairs, ([, y]) => y);
  const covariance = sumBy(pairs, ([x, y]) => (x - meanX) * (y - meanY));
  const varianceX = sumBy(pairs, ([x]) => (x - meanX) ** 2);
  const varianceY = sumBy(pairs, ([, y]) => (y - meanY) ** 2);
  return covariance / Math.sqrt(varianceX * varianceY);
}

/** Formats the share of outcomes that are true, as "87.5% of 8". */
export function formatRate(outcomes: boolean[]): string {
  return `${(100 * mean(outcomes.map(Number))).toFixed(1)}% of ${outcomes.length}`;
}
