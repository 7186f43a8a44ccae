import type { EventType, OutboxEvent } from './outboxEvent';

/** Returns the batches of events that no earlier event blocks. */
export function selectBatches(
  events: OutboxEvent[],
  getEventType: (event: OutboxEvent) => EventType,
): OutboxEvent[][] {
  const batches: OutboxEvent[][] = [];
  // For each order key seen so far: the batch that can still grow, or null.
  const openBatches = new Map<string, OutboxEvent[] | null>();

  for (const event of events.filter(({ refusalCode }) => refusalCode === null)) {
    const eventType = getEventType(event);
    const orderKey = eventType.getOrderKey?.(event.payload) ?? `${event.kind}/`;
    const openBatch = openBatches.get(orderKey);
    if (openBatch?.[0].kind === event.kind && openBatch.length < (eventType.maxBatchSize ?? 1)) {
      openBatch.push(event);
      continue;
    }
    const blockingKeys = [...openBatches.keys()].filter(
      (key) => key.startsWith(orderKey) || orderKey.startsWith(key),
    );
    for (const key of blockingKeys) openBatches.set(key, null);
    const batch = blockingKeys.length === 0 ? [event] : null;
    openBatches.set(orderKey, batch);
    if (batch) batches.push(batch);
  }
  return batches;
}
