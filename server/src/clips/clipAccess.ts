import { eq } from 'drizzle-orm';

import type { Learner } from '../accounts/learners';
import type { Database } from '../database/connection';
import { ApiError, createNotFoundError } from '../http/apiError';
import { clips, type ClipRow } from './tables';

export function isClipVisible(clip: ClipRow, learner: Learner): boolean {
  return clip.status === 'approved' || (clip.ownerId === learner.id && clip.status !== 'deleted');
}

export function isClipLocked(clip: ClipRow, learner: Learner): boolean {
  return clip.membersOnly && !learner.isMember;
}

export async function getVisibleClipRow(
  database: Database,
  learner: Learner,
  clipId: string,
): Promise<ClipRow> {
  const [clip] = await database.select().from(clips).where(eq(clips.id, clipId));
  if (!clip || !isClipVisible(clip, learner)) throw createNotFoundError('clip', clipId);
  return clip;
}

/** Returns a clip that learner may start a work on. */
export async function getUnlockedClipRow(
  database: Database,
  learner: Learner,
  clipId: string,
): Promise<ClipRow> {
  const clip = await getVisibleClipRow(database, learner, clipId);
  if (isClipLocked(clip, learner))
    throw new ApiError(403, 'membershipRequired', `Clip ${clipId} is members-only`);
  return clip;
}

export async function getClipTitle(database: Database, clipId: string): Promise<string> {
  const [{ title }] = await database
    .select({ title: clips.title })
    .from(clips)
    .where(eq(clips.id, clipId));
  return title;
}
