import type { ClipKind, ClipSummary } from '@cuebird/domain/clips/clip';
import type { Home } from '@cuebird/domain/discovery/endpoints';
import type { LearningLanguage } from '@cuebird/domain/languages';
import { gt, not, sql, type SQL } from 'drizzle-orm';

import type { Learner } from '../accounts/learners';
import { convertToClipSummary, getClipSummaryColumns } from '../clips/clipSummaries';
import { clips } from '../clips/tables';
import type { ServerContext } from '../context';
import { getLearnerLevel, getLevelDistance, isDubbedBy, isPublicIn } from './clipConditions';
import { listLikedClips } from './likes';
import { listSeriesSummaries } from './seriesQueries';

const ROW_KINDS: ClipKind[] = ['song', 'feed', 'dub', 'vocab', 'book'];
const ROW_LENGTH = 12;

/** Lists ROW_LENGTH clips of each kind: undubbed ones first, then unlocked, then near the learner's level. */
async function listRowClips(
  context: ServerContext,
  learner: Learner,
  lang: LearningLanguage,
): Promise<ClipSummary[]> {
  const isDubbed = isDubbedBy(learner);
  const isLocked = sql`(${clips.membersOnly} and ${!learner.isMember})`;
  const isOutsideLevelRange = gt(getLevelDistance(clips.level, getLearnerLevel(learner, lang)), 1);
  const isPoorFit = sql`(${isDubbed} or ${isLocked} or ${isOutsideLevelRange})`;
  const catalogueOrder = sql`${clips.sortOrder}, ${clips.id}`;
  const rowOrder = sql`${isDubbed}, ${isLocked}, ${isOutsideLevelRange}, ${catalogueOrder}`;
  const selectRowIds = (condition: SQL, order: SQL): SQL => sql`(
    select ${clips.id} from ${clips}
    where ${isPublicIn(lang)} and ${clips.kind} = row_kind and ${condition}
    order by ${order} limit ${ROW_LENGTH})`;

  // The good fits are read in index order. The others are sorted only when those leave a row short.
  const rowClipIds = sql`
    select id from unnest(${sql.param(ROW_KINDS)}::text[]) as row_kind, lateral (
      ${selectRowIds(not(isPoorFit), catalogueOrder)}
      union all ${selectRowIds(isPoorFit, rowOrder)}
      limit ${ROW_LENGTH}) as row_clips`;
  const rows = await context.database
    .select(getClipSummaryColumns(learner))
    .from(clips)
    .where(sql`${clips.id} in (${rowClipIds})`)
    .orderBy(rowOrder);
  return rows.map((row) => convertToClipSummary(context, learner, row));
}

export async function getHome(
  context: ServerContext,
  learner: Learner,
  lang = learner.learnLang,
): Promise<Home> {
  const [series, likedPage, rowClips] = await Promise.all([
    listSeriesSummaries(context, learner, lang, ROW_LENGTH),
    listLikedClips(context, learner, { lang, limit: ROW_LENGTH }),
    listRowClips(context, learner, lang),
  ]);
  const rows = ROW_KINDS.map((kind) => ({
    kind,
    clips: rowClips.filter((clip) => clip.kind === kind),
  }));
  return { series, rows: rows.filter((row) => row.clips.length > 0), likedClips: likedPage.items };
}
