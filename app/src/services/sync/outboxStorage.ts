import AsyncStorage from '@react-native-async-storage/async-storage';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';

import { getAccountPrefix } from '@/storage/accountStores';
import {
  parseStoredValue,
  readStoredTexts,
  writeStoredValue,
  type StoredFormat,
} from '@/storage/storedValues';

import type { EventType, OutboxEvent } from './outboxEvent';

const eventSchema = z.object({
  id: z.string(),
  kind: z.string(),
  sequenceNumber: z.int(),
  localDate: z.string(),
  createdAt: z.string(),
  payload: z.unknown(),
  refusalCode: z.string().nullable(),
});

// Each event has its own key, so a corrupt value affects no other event.
function getKeyPrefix(accountId: string, kind = ''): string {
  return `${getAccountPrefix(accountId)}/outbox/${kind && `${kind}/`}`;
}

function getEventFormat({ schema, migrations = [] }: EventType): StoredFormat<OutboxEvent> {
  return {
    schema: eventSchema.extend({ payload: schema }),
    migrations: migrations.map((migratePayload) => (value) => {
      const event = eventSchema.parse(value);
      return { ...event, payload: migratePayload(event.payload) };
    }),
  };
}

/** Reads the stored events in the order of their creation. Unreadable ones stay in storage. */
export async function readEvents(
  accountId: string,
  eventTypes: EventType[],
): Promise<OutboxEvent[]> {
  const storedTexts = [...(await readStoredTexts(getKeyPrefix(accountId)))];
  const events = eventTypes.flatMap((eventType) => {
    const format = getEventFormat(eventType);
    return storedTexts
      .filter(([key]) => key.startsWith(getKeyPrefix(accountId, eventType.kind)))
      .flatMap(([, text]) => parseStoredValue(format, text) ?? []);
  });
  return sortBy(events, ['sequenceNumber']);
}

export function writeEvent(
  accountId: string,
  eventType: EventType,
  event: OutboxEvent,
): Promise<void> {
  return writeStoredValue(getKeyPrefix(accountId, event.kind) + event.id, eventType, event);
}

export function deleteEvents(accountId: string, events: OutboxEvent[]): Promise<void> {
  return AsyncStorage.multiRemove(
    events.map((event) => getKeyPrefix(accountId, event.kind) + event.id),
  );
}
