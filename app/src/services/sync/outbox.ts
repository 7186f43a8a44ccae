import { ApiRefusal } from '@cuebird/domain/api/responses';
import { getLocalDate } from '@cuebird/domain/localDate';
import { keyBy, omit } from 'es-toolkit';
import { createStore } from 'zustand';

import type { Account } from '@/services/account';
import { createId } from '@/services/ids';
import { showErrorToast } from '@/services/toasts';
import { reportStorageError } from '@/storage/storedValues';

import type { EventType, OutboxEvent } from './outboxEvent';
import { deleteEvents, writeEvent } from './outboxStorage';
import { selectBatches } from './selectBatches';

const MAX_CONCURRENT_BATCHES = 4;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export interface OutboxState {
  events: OutboxEvent[];
  /** Failed deliveries since the app started, by the id of a batch's first event. */
  failureCounts: Record<string, number>;
}

function isPermanentRefusal(error: unknown): error is ApiRefusal {
  return (
    error instanceof ApiRefusal &&
    error.statusCode < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.statusCode)
  );
}

/** Stores each change on the device first, and delivers it to the server when possible. */
export class Outbox {
  readonly store = createStore<OutboxState>(() => ({ events: [], failureCounts: {} }));
  private readonly eventTypesByKind: Record<string, EventType>;
  /** Both are keyed by the id of a batch's first event. */
  private readonly batchesInFlight = new Map<string, OutboxEvent[]>();
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  /** Null while delivery is stopped. */
  private account: Account | null = null;

  constructor(
    private readonly accountId: string,
    eventTypes: EventType[],
    storedEvents: OutboxEvent[],
  ) {
    this.eventTypesByKind = keyBy(eventTypes, (eventType) => eventType.kind);
    this.store.setState({ events: storedEvents });
  }

  startDelivery(account: Account): void {
    this.account = account;
    this.sendReadyBatches();
  }

  stopDelivery(): void {
    this.account = null;
    this.clearRetryTimers();
  }

  getEventType(event: OutboxEvent): EventType {
    return this.eventTypesByKind[event.kind];
  }

  /** Adds an event, stamped with a new id, the time and the local date. */
  addEvent<Payload>(eventType: EventType<Payload>, payload: Payload): OutboxEvent<Payload> {
    const { events } = this.store.getState();
    const now = new Date();
    const event = {
      id: createId(),
      kind: eventType.kind,
      sequenceNumber: (events.at(-1)?.sequenceNumber ?? 0) + 1,
      localDate: getLocalDate(now),
      createdAt: now.toISOString(),
      payload,
      refusalCode: null,
    };
    writeEvent(this.accountId, eventType, event).catch(showErrorToast);
    this.store.setState({ events: [...events, event] });
    this.sendReadyBatches();
    return event;
  }

  /** Deletes removedEvents from storage. One that is in flight may still reach the server. */
  removeEvents(removedEvents: OutboxEvent[]): void {
    if (removedEvents.length === 0) return;
    const ids = removedEvents.map((event) => event.id);
    deleteEvents(this.accountId, removedEvents).catch(reportStorageError);
    this.store.setState(({ events, failureCounts }) => ({
      events: events.filter((event) => !ids.includes(event.id)),
      failureCounts: omit(failureCounts, ids),
    }));
  }

  /** Sends the waiting events without waiting for their retry delays. */
  retryPendingEvents(): void {
    this.clearRetryTimers();
    this.sendReadyBatches();
  }

  retryRefusedEvent(event: OutboxEvent): void {
    this.setRefusalCode(event, null);
    this.sendReadyBatches();
  }

  private clearRetryTimers(): void {
    this.retryTimers.forEach((timer) => clearTimeout(timer));
    this.retryTimers.clear();
  }

  private setRefusalCode(event: OutboxEvent, refusalCode: string | null): void {
    const { events } = this.store.getState();
    if (!events.some(({ id }) => id === event.id)) return;
    const changedEvent = { ...event, refusalCode };
    writeEvent(this.accountId, this.getEventType(event), changedEvent).catch(reportStorageError);
    this.store.setState({
      events: events.map((other) => (other.id === event.id ? changedEvent : other)),
    });
  }

  private sendReadyBatches(): void {
    const { account } = this;
    if (!account) return;
    const idsInFlight = new Set([...this.batchesInFlight.values()].flat().map((event) => event.id));
    const readyBatches = selectBatches(this.store.getState().events, (event) =>
      this.getEventType(event),
    )
      .filter(([{ id }]) => !idsInFlight.has(id) && !this.retryTimers.has(id))
      .slice(0, MAX_CONCURRENT_BATCHES - this.batchesInFlight.size);

    for (const batch of readyBatches) this.batchesInFlight.set(batch[0].id, batch);
    for (const batch of readyBatches) {
      void this.sendBatch(account, batch)
        .catch(() => this.scheduleRetry(batch[0].id))
        .finally(() => {
          this.batchesInFlight.delete(batch[0].id);
          this.sendReadyBatches();
        });
    }
  }

  /** Rejects when the batch should be sent again later. */
  private async sendBatch(account: Account, batch: OutboxEvent[]): Promise<void> {
    try {
      await this.getEventType(batch[0]).send(account, batch);
      // After a sign-out the stores save nothing, so the events are sent again at the next sign-in.
      if (this.account) this.removeEvents(batch);
    } catch (error) {
      if (!isPermanentRefusal(error)) throw error;
      if (batch.length === 1) return this.setRefusalCode(batch[0], error.errorCode);
      // Sending the events singly isolates the refused one.
      for (const event of batch) await this.sendBatch(account, [event]);
    }
  }

  private scheduleRetry(eventId: string): void {
    if (!this.account) return;
    const { failureCounts } = this.store.getState();
    const failureCount = (failureCounts[eventId] ?? 0) + 1;
    this.store.setState({ failureCounts: { ...failureCounts, [eventId]: failureCount } });

    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => {
      this.retryTimers.delete(eventId);
      this.sendReadyBatches();
    }, delayMs);
    this.retryTimers.set(eventId, timer);
  }
}

/** Returns the events of one type that still wait for delivery, oldest first. */
export function selectPendingEvents<Payload>(
  state: OutboxState,
  eventType: EventType<Payload>,
): OutboxEvent<Payload>[] {
  return state.events.filter(
    (event): event is OutboxEvent<Payload> =>
      event.kind === eventType.kind && event.refusalCode === null,
  );
}
