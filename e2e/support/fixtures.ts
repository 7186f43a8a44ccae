import path from 'node:path';

import { startTestServer, type TestServer } from '@cuebird/dev/server/testing/testServer';
import { startWorker } from '@cuebird/server/jobs/worker';
import { runInTemporaryDirectory } from '@cuebird/server/media/localFiles';
import { test as baseTest, expect, type Page } from '@playwright/test';

import { createLaunchOptions } from './browserOptions';
import { openDevice, type DeviceOptions } from './device';
import { createMicrophone, type Microphone } from './microphone';

interface TestFixtures {
  /** Opens the app on a new device. An uncaught error in the app fails the test. */
  openApp(options?: DeviceOptions): Promise<Page>;
}

interface WorkerFixtures {
  /** The API and a worker with the real scorer and clock, shared by the tests of one process. */
  server: TestServer;
  microphone: Microphone;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, use) => {
      const server = await startTestServer();
      const worker = await startWorker(server.context);
      await server.context.scorer.start();
      await use(server);
      await worker.stop();
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  microphone: [
    ({}, use) =>
      runInTemporaryDirectory(async (directory) => {
        const microphone = createMicrophone(path.join(directory, 'microphone.wav'));
        await microphone.feedSilence();
        await use(microphone);
      }),
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ microphone }, use) => use(createLaunchOptions(microphone.filePath)),
    { scope: 'worker' },
  ],
  async openApp({ browser, server }, use) {
    const pageErrors: Error[] = [];
    await use((options = {}) =>
      openDevice(browser, server.url, {
        ...options,
        async beforeLoad(page) {
          // A browser rejects play() when pause() follows it at once; a phone does not.
          page.on('pageerror', (error) => error.name === 'AbortError' || pageErrors.push(error));
          await options.beforeLoad?.(page);
        },
      }),
    );
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
