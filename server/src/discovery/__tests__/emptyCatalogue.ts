import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import { createTestClip, type TestClip } from '@cuebird/dev/server/testing/testClips';
import { beforeEach } from 'vitest';

import { clips, series } from '../../clips/tables';
import { works } from '../../works/tables';

/** Starts a test server that has no clips at the start of each test. */
export async function setUpEmptyCatalogue() {
  const server = await setUpTestServer();
  beforeEach(async () => {
    for (const table of [works, clips, series]) await server.context.database.delete(table);
  });

  /** Saves testClips in list order. */
  async function createClips(...testClips: TestClip[]) {
    for (const [sortOrder, clip] of testClips.entries()) {
      await createTestClip(server.context, { sortOrder, ...clip });
    }
  }

  return { server, createClips };
}
