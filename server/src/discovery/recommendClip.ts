import { rankClips, type RankingProfile } from '@cuebird/domain/discovery/rankClips';
import type { Recommendation } from '@cuebird/domain/discovery/recommendation';
import { getStudyLanguage } from '@cuebird/domain/languages';
import { getLocalDate } from '@cuebird/domain/localDate';
import { eq } from 'drizzle-orm';

import type { Learner } from '../accounts/learners';
import { convertToClipSummary, getClipSummaryColumns } from '../clips/clipSummaries';
import { clips } from '../clips/tables';
import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';
import { listRecentWeakSounds } from '../scoring/soundStatistics';
import { loadCandidates } from './candidates';
import { getLearnerLevel } from './clipConditions';
import { clipRecommendations } from './tables';

const MAX_WEAK_SOUND_COUNT = 3;
// One low score can be a slip or a scoring error.
const MIN_WEAK_SOUND_OCCURRENCE_COUNT = 2;

async function loadRankingProfile(
  context: ServerContext,
  learner: Learner,
): Promise<RankingProfile> {
  const studyLanguage = getStudyLanguage(learner.learnLang);
  const weakSounds = await listRecentWeakSounds(context, { userId: learner.id, studyLanguage });
  return {
    level: getLearnerLevel(learner, learner.learnLang),
    isLevelAssumed: learner.levels[studyLanguage] === undefined,
    identity: learner.identity,
    goal: learner.goal,
    weakSoundIds: weakSounds
      .filter((sound) => sound.occurrenceCount >= MIN_WEAK_SOUND_OCCURRENCE_COUNT)
      .slice(0, MAX_WEAK_SOUND_COUNT)
      .map((sound) => sound.soundId),
  };
}

/** Chooses the best clip for learner and records it, so that the next call chooses another. */
export async function recommendClip(
  context: ServerContext,
  learner: Learner,
  localDate = getLocalDate(context.clock.getNow(), 'utc'),
): Promise<Recommendation> {
  const { database, clock } = context;
  const profile = await loadRankingProfile(context, learner);
  const candidates = await loadCandidates(context, learner, profile, localDate);
  const bestClip = rankClips(candidates, profile).at(0);
  if (!bestClip) {
    const message = `No clip in ${learner.learnLang} is open to the learner`;
    throw new ApiError(404, 'nothingToRecommend', message);
  }

  const recommendedAt = clock.getNow();
  const [[row]] = await Promise.all([
    database.select(getClipSummaryColumns(learner)).from(clips).where(eq(clips.id, bestClip.id)),
    database
      .insert(clipRecommendations)
      .values({ userId: learner.id, clipId: bestClip.id, recommendedAt })
      .onConflictDoUpdate({
        target: [clipRecommendations.userId, clipRecommendations.clipId],
        set: { recommendedAt },
      }),
  ]);
  return { clip: convertToClipSummary(context, learner, row), reasons: bestClip.reasons };
}
