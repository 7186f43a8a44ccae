import { randomUUID } from 'node:crypto';

import type { TestServer } from '@cuebird/dev/server/testing/testServer';
import { saveEpisode } from '@cuebird/server/listen/saveEpisode';
import { episodes, type EpisodeRow } from '@cuebird/server/listen/tables';
import type { Page } from '@playwright/test';
import { eq } from 'drizzle-orm';

export const BREAKFAST_EPISODE = {
  id: 'en-us-ordering-breakfast',
  title: 'Twenty Questions for Breakfast',
  secondLine: "Yes, I'd like eggs and toast, please.",
  thirdLine: 'Do you want the eggs fried, boiled, or scrambled?',
};

/** Adds an episode with the audio and transcript of BREAKFAST_EPISODE, and returns its id. */
export async function addEpisode(server: TestServer, columns: Partial<EpisodeRow>) {
  const { database } = server.context;
  const [episode] = await database
    .select()
    .from(episodes)
    .where(eq(episodes.id, BREAKFAST_EPISODE.id));
  const id = randomUUID();
  await saveEpisode(database, {
    ...episode,
    id,
    sortOrder: 1000,
    titleTranslations: {},
    ...columns,
  });
  return id;
}

/** Only the words of the line that is being spoken are buttons. */
export function getSpokenWord(page: Page, word: string) {
  return page.getByRole('button', { name: word, exact: true });
}
