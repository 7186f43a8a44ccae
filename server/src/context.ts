import type { Logger } from 'pino';

import type { MailSender } from './accounts/mailSender';
import type { SmsSender } from './accounts/smsSender';
import type { Config } from './config';
import type { PooledDatabase } from './database/connection';
import type { Feature } from './feature';
import type { MediaStore } from './media/mediaStore';
import type { PurchaseVerifier } from './membership/purchaseVerifier';
import type { RecordingScorer } from './scoring/recordingScorer';
import type { TextPreparer } from './scoring/textPreparer';
import type { TakeQueue } from './works/takeQueue';

export interface Clock {
  getNow(): Date;
}

/** Everything that routes, jobs and admin commands depend on. */
export interface ServerContext {
  config: Config;
  features: Feature[];
  logger: Logger;
  clock: Clock;
  database: PooledDatabase;
  mediaStore: MediaStore;
  mailSender: MailSender;
  /** Null when phone sign-in is not offered. */
  smsSender: SmsSender | null;
  /** Null when purchases are not open. */
  purchaseVerifier: PurchaseVerifier | null;
  scorer: RecordingScorer;
  textPreparer: TextPreparer;
  takeQueue: TakeQueue;
}
