import type { LocalizedText } from '@cuebird/domain/languages';
import type { LocalDate } from '@cuebird/domain/localDate';

import type { Account } from '@/services/account';
import type { StoredFormat } from '@/storage/storedValues';

/** A change that was made on the device and that the server has not yet accepted. */
export interface OutboxEvent<Payload = unknown> {
  id: string;
  kind: string;
  sequenceNumber: number;
  localDate: LocalDate;
  createdAt: string;
  payload: Payload;
  /** Set when the server refused the event permanently. It is then kept and shown, but not sent. */
  refusalCode: string | null;
}

/** `schema` and `migrations` describe the stored payload. */
export interface EventType<Payload = unknown> extends StoredFormat<Payload> {
  kind: string;
  /** Names the event in the list of unsent changes. */
  label: LocalizedText;
  /**
   * An event waits for each earlier one whose key starts with its key, or the reverse, so
   * `work/` waits for `work/1/` while `work/2/` does not. The default key is the kind.
   */
  getOrderKey?(payload: Payload): string;
  /** How many consecutive events `send` accepts; the default is 1. */
  maxBatchSize?: number;
  /** Delivers the events and updates cached data. They leave the outbox when it resolves. */
  send(account: Account, events: OutboxEvent<Payload>[]): Promise<void>;
}
