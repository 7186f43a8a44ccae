import {
  EMPTY_PROGRESS,
  mergeProgress,
  type EpisodeProgress,
} from '@cuebird/domain/listen/progress';
import { and, eq } from 'drizzle-orm';

import type { Learner } from '../accounts/learners';
import type { ServerContext } from '../context';
import { createNotFoundError } from '../http/apiError';
import { createVisibleCondition } from './episodeSummaries';
import { episodeProgress, episodes } from './tables';

export function saveProgress(
  context: ServerContext,
  learner: Learner,
  episodeId: string,
  progress: EpisodeProgress,
): Promise<EpisodeProgress> {
  const nowMs = context.clock.getNow().getTime();
  return context.database.transaction(async (transaction) => {
    const [episode] = await transaction
      .select({ durationMs: episodes.durationMs })
      .from(episodes)
      .where(and(eq(episodes.id, episodeId), createVisibleCondition(learner)))
      .for('key share');
    if (!episode) throw createNotFoundError('episode', episodeId);

    // The no-op update locks an existing row and returns it.
    const [stored] = await transaction
      .insert(episodeProgress)
      .values({ userId: learner.id, episodeId, ...EMPTY_PROGRESS })
      .onConflictDoUpdate({
        target: [episodeProgress.userId, episodeProgress.episodeId],
        set: { episodeId },
      })
      .returning();
    const merged = mergeProgress(stored, {
      isHeard: progress.isHeard,
      positionMs: Math.min(progress.positionMs, episode.durationMs),
      // A device whose clock is ahead must not outrank later changes.
      playedAtMs: Math.min(progress.playedAtMs, nowMs),
      markedAtMs: Math.min(progress.markedAtMs, nowMs),
    });
    await transaction
      .update(episodeProgress)
      .set(merged)
      .where(and(eq(episodeProgress.userId, learner.id), eq(episodeProgress.episodeId, episodeId)));
    return merged;
  });
}
