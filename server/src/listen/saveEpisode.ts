import { lineSchema } from '@cuebird/domain/clips/clip';

import type { Database } from '../database/connection';
import { episodes } from './tables';

/** Inserts or replaces an episode. Scoring data on its lines is not stored. */
export async function saveEpisode(
  transaction: Database,
  episode: typeof episodes.$inferInsert,
): Promise<void> {
  const columns = {
    ...episode,
    lines: episode.lines.map((line) => lineSchema.parse({ ...line, waveform: [] })),
    transcript: episode.lines.map((line) => line.text).join('\n'),
  };
  await transaction
    .insert(episodes)
    .values(columns)
    .onConflictDoUpdate({ target: episodes.id, set: columns });
}
