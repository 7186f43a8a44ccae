import { SCORING_TIMEOUT_MS, type Take, type TakeStatus } from '@cuebird/domain/works/work';
import { maxBy } from 'es-toolkit';

import {
  takeRecordedEvent,
  takeRestoredEvent,
  WORK_EVENT_TYPES,
  type TakePayload,
  type WorkPayload,
} from '@/services/sync/events/workEvents';
import type { OutboxState } from '@/services/sync/outbox';
import type { OutboxEvent } from '@/services/sync/outboxEvent';

/** A take on the server, or one that is still on its way there and has only its identity. */
export type DraftTake = TakePayload &
  Partial<Omit<Take, 'status'>> & { status: TakeStatus | 'scoring' };

export function selectWorkEvents({ events }: OutboxState, workId: string): OutboxEvent[] {
  return events.filter(
    (event) =>
      WORK_EVENT_TYPES.some(({ kind }) => kind === event.kind) &&
      (event.payload as WorkPayload).workId === workId,
  );
}

/** Lays the unsent takes and restores of a work over its takes on the server. */
export function mergeDraftTakes(
  workId: string,
  serverTakes: Take[],
  outboxState: OutboxState,
  nowMs: number,
): DraftTake[] {
  const pendingEvents = selectWorkEvents(outboxState, workId).filter(
    (event) => event.refusalCode === null,
  );
  const hasDeliveryFailed = pendingEvents.some((event) => event.id in outboxState.failureCounts);
  const takesById = new Map<string, DraftTake>(serverTakes.map((take) => [take.id, take]));

  for (const event of pendingEvents) {
    const payload = event.payload as TakePayload;
    const knownTake = takesById.get(payload.id);
    if (event.kind === takeRecordedEvent.kind && !knownTake) {
      const isOverdue =
        hasDeliveryFailed || nowMs - Date.parse(event.createdAt) > SCORING_TIMEOUT_MS;
      takesById.set(payload.id, { ...payload, status: isOverdue ? 'unscored' : 'scoring' });
    } else if (event.kind === takeRestoredEvent.kind && knownTake) {
      // Reinserting moves the take to the end, where it counts.
      takesById.delete(payload.id);
      takesById.set(payload.id, knownTake);
    }
  }
  return [...takesById.values()];
}

/** Returns the best other take of currentTake's line, if it scored higher. */
export function findBetterTake(takes: DraftTake[], currentTake: DraftTake): DraftTake | undefined {
  const betterTakes = takes.filter(
    (take) =>
      take.lineIndex === currentTake.lineIndex &&
      (take.score ?? 0) > (currentTake.score ?? Infinity),
  );
  return maxBy(betterTakes, (take) => take.score ?? 0);
}
