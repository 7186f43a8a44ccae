import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { selectPendingEvents } from '@/services/sync/outbox';
import type { EventType, OutboxEvent } from '@/services/sync/outboxEvent';

import { useAccount } from './useAccount';

/** Returns the unsent events of one type, to lay over the server's data. */
export function usePendingEvents<Payload>(eventType: EventType<Payload>): OutboxEvent<Payload>[] {
  return useStore(
    useAccount().outbox.store,
    useShallow((state) => selectPendingEvents(state, eventType)),
  );
}
