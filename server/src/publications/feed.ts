import type { Page } from '@cuebird/domain/api/pages';
import type { PublicWork, PublicWorkQuery } from '@cuebird/domain/community/publications';
import { and, desc, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { pick } from 'es-toolkit';
import { z } from 'zod';

import type { Learner } from '../accounts/learners';
import { getLearnerSummaryColumns } from '../accounts/learnerSummaries';
import { users } from '../accounts/tables';
import { convertToClipSummary, getClipSummaryColumns } from '../clips/clipSummaries';
import { clips } from '../clips/tables';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { hasNoBlockWith } from '../friends/relations';
import { createNotFoundError } from '../http/apiError';
import { createPage, decodeCursor } from '../http/cursors';
import { signOptionalMediaUrl } from '../media/mediaUrls';
import { works } from '../works/tables';
import { publications, workLikes } from './tables';

const sortKeySchema = z.object({ feedScore: z.number(), id: z.uuid() });
const partnerWorks = alias(works, 'partner_works');
const partners = alias(users, 'partners');

async function selectPublicWorks(
  context: ServerContext,
  learner: Learner,
  condition: SQL | undefined,
  limit: number,
): Promise<(PublicWork & { feedScore: number })[]> {
  const rows = await context.database
    .select({
      ...getClipSummaryColumns(learner),
      publication: pick(getTableColumns(publications), ['publishedAt', 'feedScore']),
      work: pick(getTableColumns(works), [
        'id',
        'speaker',
        'overall',
        'mixKey',
        'likes',
        'boosted',
      ]),
      author: getLearnerSummaryColumns(users),
      partnerWork: pick(getTableColumns(partnerWorks), ['id', 'speaker', 'overall', 'boosted']),
      partner: getLearnerSummaryColumns(partners),
      ownLikeCount: context.database.$count(
        workLikes,
        and(eq(workLikes.workId, works.id), eq(workLikes.userId, learner.id)),
      ),
    })
    .from(publications)
    .innerJoin(works, eq(works.id, publications.workId))
    .innerJoin(users, eq(users.id, works.userId))
    .innerJoin(clips, eq(clips.id, works.clipId))
    .leftJoin(partnerWorks, eq(partnerWorks.id, works.partnerWorkId))
    .leftJoin(partners, eq(partners.id, partnerWorks.userId))
    .where(
      and(
        publications.isInFeed,
        hasNoBlockWith(learner.id, users.id),
        hasNoBlockWith(learner.id, partners.id),
        condition,
      ),
    )
    .orderBy(desc(publications.feedScore), desc(publications.workId))
    .limit(limit);

  return rows.map(
    ({ publication, work, author, partnerWork, partner, ownLikeCount, ...clipRow }) => {
      const clip = convertToClipSummary(context, learner, clipRow);
      const performers = [{ ...author, speaker: work.speaker, overall: work.overall ?? 0 }];
      if (partner && partnerWork)
        performers.push({
          ...partner,
          speaker: partnerWork.speaker,
          overall: partnerWork.overall ?? 0,
        });
      const canPlay = !clip.isLocked || performers.some(({ id }) => id === learner.id);
      return {
        id: work.id,
        clip,
        performers,
        mixUrl: canPlay ? signOptionalMediaUrl(context, work.mixKey) : null,
        likes: work.likes,
        isLiked: ownLikeCount > 0,
        boosted: work.boosted || partnerWork?.boosted === true,
        publishedAt: publication.publishedAt.toISOString(),
        feedScore: publication.feedScore,
      };
    },
  );
}

/** Matches the feed rows of the given works. A joint dub's row can be that of the partner's work. */
function isFeedRowOf(database: Database, isWork: SQL): SQL {
  return inArray(
    publications.workId,
    database
      .select({ id: sql`least(${works.id}, ${works.partnerWorkId})` })
      .from(works)
      .where(isWork),
  );
}

export async function listPublicWorks(
  context: ServerContext,
  learner: Learner,
  query: PublicWorkQuery,
): Promise<Page<PublicWork>> {
  const after = decodeCursor(query.cursor, sortKeySchema);
  const condition = and(
    query.learnerId
      ? isFeedRowOf(context.database, eq(works.userId, query.learnerId))
      : eq(publications.lang, learner.learnLang),
    after &&
      sql`(${publications.feedScore}, ${publications.workId}) < (${after.feedScore}, ${after.id})`,
  );
  const rows = await selectPublicWorks(context, learner, condition, query.limit + 1);
  return createPage(
    rows,
    query.limit,
    (work) => work,
    ({ feedScore, id }) => ({ feedScore, id }),
  );
}

export async function getPublicWork(
  context: ServerContext,
  learner: Learner,
  workId: string,
): Promise<PublicWork> {
  const [work] = await selectPublicWorks(
    context,
    learner,
    isFeedRowOf(context.database, eq(works.id, workId)),
    1,
  );
  if (!work) throw createNotFoundError('published work', workId);
  return work;
}
