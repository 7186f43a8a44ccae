import type { ClipKind, ClipSummary } from '@cuebird/domain/clips/clip';
import type { Home } from '@cuebird/domain/discovery/endpoints';
import type { LearningLanguage } from '@cuebird/domain/languages';
import { and, gt, sql } from 'drizzle-orm';

import type { Learner } from '../accounts/learners';
import { convertToClipSummary, getClipSummaryColumns } from '../clips/clipSummaries';
import { clips } from '../clips/tables';
import type { ServerContext } from '../context';
import { getLearnerLevel, getLevelDistance, isDubbedBy, isPublicIn } from './clipConditions';
import { CATALOGUE_ORDER, selectLeadingClipIds } from './leadingClips';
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
  const rowOrder = sql`${isDubbed}, ${isLocked}, ${isOutsideLevelRange}, ${CATALOGUE_ORDER}`;
  const idsOfKind = selectLeadingClipIds({
    condition: and(isPublicIn(lang), sql`${clips.kind} = row_kind`),
    isPoorFit: sql`(${isDubbed} or ${isLocked} or ${isOutsideLevelRange})`,
    order: rowOrder,
    limit: ROW_LENGTH,
  });
  const rowClipIds = sql`
    select id from unnest(${sql.param(ROW_KINDS)}::text[]) as row_kind, lateral ${idsOfKind} as ids`;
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
