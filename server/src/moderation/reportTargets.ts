import type { Line } from '@cuebird/domain/clips/clip';
import type { InboxEvent } from '@cuebird/domain/community/inbox';
import type { ReportTarget } from '@cuebird/domain/moderation/report';
import { and, asc, eq, inArray, sql } from 'drizzle-orm';

import { users } from '../accounts/tables';
import { setClipStatus } from '../clips/clipChanges';
import { clipLines, clips } from '../clips/tables';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { addInboxItem } from '../inbox/inboxItems';
import { episodes } from '../listen/tables';
import { uploads } from '../uploads/tables';
import { works } from '../works/tables';
import { applyReview } from './uploadReview';

/** Something that learners can report, as it stands now. */
interface ReportableContent {
  title: string;
  authorId: string | null;
  coverKey: string | null;
  mediaKey: string | null;
  lines: Pick<Line, 'startMs' | 'endMs' | 'text' | 'speaker' | 'translations'>[];
  /** Hides the content and tells its author the reason. */
  takeDown(reason: string): Promise<void>;
}

/** Resolves to undefined when the content does not exist or other learners no longer see it. */
type ContentFinder = (
  context: ServerContext,
  database: Database,
  id: string,
) => Promise<ReportableContent | undefined>;

function notifyAuthor(
  context: ServerContext,
  database: Database,
  userId: string,
  event: InboxEvent,
): Promise<void> {
  return addInboxItem(database, { userId, event, createdAt: context.clock.getNow() });
}

/** Rejects the upload that a clip or episode was made from, with all its other scenes. */
async function rejectSourceUpload(
  context: ServerContext,
  database: Database,
  output: { id: string; ownerId: string },
  reason: string,
): Promise<void> {
  const hasOutput = sql`${uploads.outputs} @> ${JSON.stringify([{ id: output.id }])}::jsonb`;
  const sourceUploads = await database
    .select()
    .from(uploads)
    .where(and(eq(uploads.ownerId, output.ownerId), hasOutput))
    .for('update');
  for (const upload of sourceUploads) await applyReview(context, database, upload, reason);
}

const findClip: ContentFinder = async (context, database, id) => {
  const [clip] = await database.select().from(clips).where(eq(clips.id, id));
  if (clip?.status !== 'approved') return undefined;
  const { ownerId } = clip;
  return {
    ...clip,
    authorId: ownerId,
    lines: await database
      .select()
      .from(clipLines)
      .where(eq(clipLines.clipId, id))
      .orderBy(asc(clipLines.index)),
    takeDown: (reason) =>
      ownerId === null
        ? setClipStatus(context, database, [id], 'rejected')
        : rejectSourceUpload(context, database, { id, ownerId }, reason),
  };
};

const findEpisode: ContentFinder = async (context, database, id) => {
  const [episode] = await database.select().from(episodes).where(eq(episodes.id, id));
  if (episode?.status !== 'approved') return undefined;
  const { ownerId } = episode;
  return {
    ...episode,
    authorId: ownerId,
    coverKey: null,
    async takeDown(reason) {
      if (ownerId === null) {
        await database.update(episodes).set({ status: 'rejected' }).where(eq(episodes.id, id));
      } else {
        await rejectSourceUpload(context, database, { id, ownerId }, reason);
      }
    },
  };
};

/** An unpublished work can be reported too, since a partner or an opponent hears it. */
const findWork: ContentFinder = async (context, database, id) => {
  const [row] = await database
    .select({ work: works, title: clips.title, coverKey: clips.coverKey })
    .from(works)
    .innerJoin(clips, eq(clips.id, works.clipId))
    .where(and(eq(works.id, id), inArray(works.status, ['done', 'published'])));
  if (!row) return undefined;
  const { work, title, coverKey } = row;
  return {
    title,
    authorId: work.userId,
    coverKey,
    mediaKey: work.mixKey,
    lines: [],
    async takeDown(reason) {
      for (const feature of context.features) {
        await feature.beforeWorkWithdrawn?.(context, database, work);
      }
      await database.update(works).set({ status: 'removed' }).where(eq(works.id, work.id));
      const event = { kind: 'workRemoved', workId: work.id, title, reason } as const;
      await notifyAuthor(context, database, work.userId, event);
    },
  };
};

/** The display name is the only free text of a profile, so a takedown replaces it. */
const findProfile: ContentFinder = async (context, database, id) => {
  const [user] = await database.select().from(users).where(eq(users.id, id));
  if (!user) return undefined;
  return {
    title: user.displayName,
    authorId: user.id,
    coverKey: null,
    mediaKey: null,
    lines: [],
    async takeDown(reason) {
      const displayName = `Learner ${user.id.slice(0, 4).toUpperCase()}`;
      await database.update(users).set({ displayName }).where(eq(users.id, id));
      await notifyAuthor(context, database, id, { kind: 'profileReset', reason });
    },
  };
};

const CONTENT_FINDERS: Record<ReportTarget['kind'], ContentFinder> = {
  clip: findClip,
  episode: findEpisode,
  work: findWork,
  profile: findProfile,
};

export function findReportableContent(
  context: ServerContext,
  database: Database,
  target: ReportTarget,
): Promise<ReportableContent | undefined> {
  return CONTENT_FINDERS[target.kind](context, database, target.id);
}
