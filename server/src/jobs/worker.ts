import { EventEmitter } from 'node:events';

import {
  parseCronItems,
  run,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';

import type { ServerContext } from '../context';
import { redactError } from '../logger';
// mixWorkJob imports this on demand. Loading it here keeps that delay out of the first mix.
import '../mix/mixWorks';
import { HEARTBEAT_INTERVAL_MS, recordHeartbeat } from './heartbeat';
import type { Job } from './job';
import { createJobLogger } from './jobLogger';

export interface RunningWorker {
  /** Resolves when the running jobs have finished. */
  stop(): Promise<void>;
}

function listJobs(context: ServerContext): Job[] {
  return context.features.flatMap((feature) => feature.jobs ?? []);
}

function createTask(context: ServerContext, job: Job): Task {
  return async (payload, helpers) => {
    const isLastAttempt = helpers.job.attempts >= helpers.job.max_attempts;
    try {
      await job.run(context, payload, { isLastAttempt });
    } catch (error) {
      throw redactError(error);
    }
  };
}

export function createRunnerOptions(context: ServerContext): RunnerOptions {
  return {
    pgPool: context.database.$client,
    logger: createJobLogger(context.logger),
    concurrency: context.config.WORKER_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      listJobs(context).map((job) => [job.name, createTask(context, job)]),
    ),
  };
}

export async function startWorker(context: ServerContext): Promise<RunningWorker> {
  let heartbeatTimer: NodeJS.Timeout | undefined;
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => {
    const sendHeartbeat = (): Promise<void> =>
      recordHeartbeat(context.database, workerPool.id).catch((error) =>
        context.logger.warn({ err: error }, 'Worker heartbeat failed'),
      );
    void sendHeartbeat();
    heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  });

  const cronItems = listJobs(context).flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  const runner = await run({
    ...createRunnerOptions(context),
    events,
    parsedCronItems: parseCronItems(cronItems),
  });
  return {
    async stop() {
      await runner.stop();
      clearInterval(heartbeatTimer);
    },
  };
}
