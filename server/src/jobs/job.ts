import { sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';

const DEFAULT_MAX_ATTEMPTS = 25;

/** A job can run more than once: its payload holds ids, and it reloads the rows. */
export interface Job<Payload = unknown> {
  name: string;
  /** A crontab expression in UTC, for a job that runs periodically. */
  schedule?: string;
  /** Lower runs first; the default is 0. */
  priority?: number;
  maxAttempts?: number;
  run(context: ServerContext, payload: Payload, attempt: { isLastAttempt: boolean }): Promise<void>;
}

interface EnqueueOptions {
  runAt?: Date;
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
  /** Jobs of one queue run one at a time. */
  queueName?: string;
}

/** Adds a job that commits or rolls back with transaction. */
export async function enqueueJob<Payload>(
  transaction: Database,
  job: Job<Payload>,
  payload: Payload,
  options: EnqueueOptions = {},
): Promise<void> {
  await transaction.execute(sql`
    select graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload ?? {})}::json,
      queue_name := ${options.queueName ?? null},
      run_at := ${options.runAt ?? null},
      max_attempts := ${job.maxAttempts ?? DEFAULT_MAX_ATTEMPTS},
      job_key := ${options.jobKey ?? null},
      priority := ${job.priority ?? 0}
    )`);
}
