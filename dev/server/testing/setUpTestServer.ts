import { afterAll } from 'vitest';

import type { DevServerOptions } from '../devServer';
import { createFileSizeScorer, type FileSizeScorer } from '../stand-ins/fileSizeScorer';
import { createSettableClock, type SettableClock } from '../stand-ins/settableClock';
import { startTestServer, type TestServer } from './testServer';

interface SetUpOptions extends DevServerOptions {
  usesRealScorer?: boolean;
}

export interface ControlledTestServer extends TestServer {
  clock: SettableClock;
  fileSizeScorer: FileSizeScorer;
}

/** Starts a test server, with a settable clock and the file-size scorer, for one Vitest file. */
export async function setUpTestServer({
  usesRealScorer = false,
  ...options
}: SetUpOptions = {}): Promise<ControlledTestServer> {
  const clock = createSettableClock();
  const fileSizeScorer = createFileSizeScorer();
  const standIns = usesRealScorer ? { clock } : { clock, scorer: fileSizeScorer };
  const server = await startTestServer({
    ...options,
    overrides: { ...standIns, ...options.overrides },
  });
  afterAll(() => server.close());
  await server.context.scorer.start();
  return { ...server, clock, fileSizeScorer };
}
