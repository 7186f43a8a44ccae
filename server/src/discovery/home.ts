import type { ClipKind, ClipSummary } from '@cuebird/domain/clips/clip';
import type { Home } from '@cuebird/domain/discovery/endpoints';
import type { LearningLanguage } from '@cuebird/domain/languages';
import { and, eq, gt } from 'drizzle-orm';

import type { Learner } from '../accounts/learners';
import { convertToClipSummary, getClipSummaryColumns } from '../clips/clipSummaries';
import { clips } from '../clips/tables';
import type { ServerContext } from '../context';
import { getLearnerLevel, getLevelDistance, isDubbedBy, isPublicIn } from './clipConditions';
import { listLikedClips } from './likes';
import { listSeriesSummaries } from './seriesQueries';

const ROW_KINDS: ClipKind[] = ['song', 'feed', 'dub', 'vocab', 'book'];
const ROW_LENGTH = 12;

/** Lists clips of one kind: those not yet dubbed first, then those within one level of the learner. */
async function listRowClips(
  context: ServerContext,
  learner: Learner,
  lang: LearningLanguage,
  kind: ClipKind,
): Promise<ClipSummary[]> {
  const isOutsideLevelRange = gt(getLevelDistance(getLearnerLevel(learner, lang)), 1);
  const rows = await context.database
    .select(getClipSummaryColumns(learner))
    .from(clips)
    .where(and(isPublicIn(lang), eq(clips.kind, kind)))
    .orderBy(isDubbedBy(learner), isOutsideLevelRange, clips.sortOrder, clips.id)
    .limit(ROW_LENGTH);
  return rows.map((row) => convertToClipSummary(context, learner, row));
}

export async function getHome(
  context: ServerContext,
  learner: Learner,
  lang = learner.learnLang,
): Promise<Home> {
  const [series, likedPage, ...rows] = await Promise.all([
    listSeriesSummaries(context, learner, lang, ROW_LENGTH),
    listLikedClips(context, learner, { lang, limit: ROW_LENGTH }),
    ...ROW_KINDS.map(async (kind) => ({
      kind,
      clips: await listRowClips(context, learner, lang, kind),
    })),
  ]);
  return { series, rows: rows.filter((row) => row.clips.length > 0), likedClips: likedPage.items };
}
