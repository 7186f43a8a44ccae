export type CurvePoint = [timeMs: number, value: number];

/** Evaluates the piecewise linear curve through points, which is constant beyond its ends. */
export function interpolateCurve(points: CurvePoint[], timeMs: number): number {
  const nextIndex = points.findIndex(([pointMs]) => pointMs > timeMs);
  if (nextIndex === 0) return points[0][1];
  if (nextIndex === -1) return points[points.length - 1][1];
  const [startMs, startValue] = points[nextIndex - 1];
  const [endMs, endValue] = points[nextIndex];
  return startValue + ((endValue - startValue) * (timeMs - startMs)) / (endMs - startMs);
}
