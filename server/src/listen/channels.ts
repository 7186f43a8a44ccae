import type { LearningLanguage } from '@cuebird/domain/languages';
import type { ChannelList } from '@cuebird/domain/listen/endpoints';
import { CHANNEL_THEMES, getChannelId, type EpisodeSummary } from '@cuebird/domain/listen/episode';
import { and, count, desc, eq, gt, ne, sql } from 'drizzle-orm';

import type { Learner } from '../accounts/learners';
import type { Database } from '../database/connection';
import { getLearnerLevel, getLevelDistance } from '../discovery/clipConditions';
import {
  createProgressJoinCondition,
  createUnlockedCondition,
  createVisibleCondition,
  selectEpisodeSummaries,
} from './episodeSummaries';
import { episodeProgress, episodes } from './tables';

async function suggestEpisode(
  database: Database,
  learner: Learner,
  lang: LearningLanguage,
): Promise<EpisodeSummary | null> {
  const isPlayable = and(eq(episodes.lang, lang), createUnlockedCondition(learner));
  const [unfinished] = await selectEpisodeSummaries(database, learner, {
    conditions: [isPlayable, gt(episodeProgress.positionMs, 0)],
    orderBy: [desc(episodeProgress.playedAtMs)],
    limit: 1,
  });
  if (unfinished) return unfinished.summary;

  const unheardRows = await selectEpisodeSummaries(database, learner, {
    conditions: [
      isPlayable,
      ne(episodes.theme, 'community'),
      sql`${episodeProgress.isHeard} is not true`,
    ],
    orderBy: [getLevelDistance(episodes.level, getLearnerLevel(learner, lang))],
    limit: 1,
  });
  return unheardRows.at(0)?.summary ?? null;
}

export async function listChannels(
  database: Database,
  learner: Learner,
  lang: LearningLanguage,
): Promise<ChannelList> {
  const [counts, suggestedEpisode] = await Promise.all([
    database
      .select({
        theme: episodes.theme,
        episodeCount: count(),
        heardCount: count(sql`nullif(${episodeProgress.isHeard}, false)`),
      })
      .from(episodes)
      .leftJoin(episodeProgress, createProgressJoinCondition(learner))
      .where(and(eq(episodes.lang, lang), createVisibleCondition(learner)))
      .groupBy(episodes.theme),
    suggestEpisode(database, learner, lang),
  ]);
  const items = CHANNEL_THEMES.map((theme) => ({
    id: getChannelId(lang, theme),
    lang,
    ...(counts.find((row) => row.theme === theme) ?? { theme, episodeCount: 0, heardCount: 0 }),
  }));
  return { items, nextCursor: null, suggestedEpisode };
}
