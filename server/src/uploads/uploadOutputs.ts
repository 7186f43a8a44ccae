import type { ClipKind, ClipStatus } from '@cuebird/domain/clips/clip';
import { listSpeakers } from '@cuebird/domain/subtitles/lineEditing';
import type { UploadType } from '@cuebird/domain/uploads/limits';
import { and, asc, eq, inArray } from 'drizzle-orm';
import { differenceBy, pick } from 'es-toolkit';

import { deleteClips, saveClip, type ClipColumns } from '../clips/clipChanges';
import { clipLines, clips } from '../clips/tables';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { saveEpisode } from '../listen/saveEpisode';
import { episodes } from '../listen/tables';
import { enqueueMediaDeletion } from '../media/jobs';
import type { PreparedLine } from '../scoring/prepareLines';
import type { StoredOutput, UploadRow } from './tables';
import { getOutputCoverKey } from './uploadKeys';

const MAX_SORT_ORDER = 2 ** 31 - 1;
const CLIP_KINDS: Record<Exclude<UploadType, 'audio'>, ClipKind> = {
  video: 'dub',
  short: 'feed',
  picturebook: 'book',
};

/** What processing measures of an output. width and height are 0 for an episode. */
export interface OutputContent {
  lines: PreparedLine[];
  width: number;
  height: number;
  sizeBytes: number;
}

/** The columns of a clip or episode that follow the upload's row. */
interface DerivedColumns extends Pick<ClipColumns, 'id' | 'title' | 'level'> {
  status: Exclude<ClipStatus, 'deleted'>;
  mediaKey: string;
  coverKey: string | null;
  backgroundKey: string | null;
}

function deriveColumns(upload: UploadRow, outputIndex: number): DerivedColumns {
  const { title, state, outputs } = upload;
  return {
    ...pick(outputs[outputIndex], ['id', 'mediaKey', 'backgroundKey']),
    title: outputs.length === 1 ? title : `${title} (${outputIndex + 1}/${outputs.length})`,
    level: upload.level,
    status: state === 'approved' || state === 'rejected' ? state : 'pending',
    coverKey: getOutputCoverKey(upload, outputIndex),
  };
}

/** Copies the upload's title, level, state and media keys to its existing clips or episode. */
export async function updateOutputs(
  context: ServerContext,
  transaction: Database,
  upload: UploadRow,
): Promise<void> {
  for (const [index, { id }] of upload.outputs.entries()) {
    const columns = deriveColumns(upload, index);
    if (upload.type === 'audio') {
      await transaction.update(episodes).set(columns).where(eq(episodes.id, id));
      continue;
    }
    const [clip] = await transaction.select().from(clips).where(eq(clips.id, id));
    const lines = await transaction
      .select()
      .from(clipLines)
      .where(eq(clipLines.clipId, id))
      .orderBy(asc(clipLines.index));
    await saveClip(context, transaction, { ...clip, ...columns }, lines);
  }
}

/** Deletes the clips or episode of outputs. The creator's cover stays in the media store. */
export async function deleteOutputs(
  context: ServerContext,
  transaction: Database,
  upload: UploadRow,
  outputs: StoredOutput[],
): Promise<void> {
  const ids = outputs.map((output) => output.id);
  if (upload.type === 'audio') {
    await transaction.delete(episodes).where(inArray(episodes.id, ids));
    return;
  }
  if (upload.coverKey !== null) {
    await transaction
      .update(clips)
      .set({ coverKey: null })
      .where(and(inArray(clips.id, ids), eq(clips.coverKey, upload.coverKey)));
  }
  await deleteClips(context, transaction, ids);
}

/** Saves a clip or episode for each of upload.outputs, in place of previousOutputs. */
export async function replaceOutputs(
  context: ServerContext,
  transaction: Database,
  upload: UploadRow,
  contents: OutputContent[],
  previousOutputs: StoredOutput[],
): Promise<void> {
  const removedOutputs = differenceBy(previousOutputs, upload.outputs, (output) => output.id);
  await deleteOutputs(context, transaction, upload, removedOutputs);
  await enqueueMediaDeletion(transaction, previousOutputs.flatMap(listOutputKeys));

  for (const [index, output] of upload.outputs.entries()) {
    const { lines, width, height, sizeBytes } = contents[index];
    const columns = {
      ...deriveColumns(upload, index),
      ...pick(upload, ['lang', 'ownerId']),
      durationMs: output.endMs - output.startMs,
      // Lists show the starter catalogue, then uploads from the newest.
      sortOrder: MAX_SORT_ORDER - Math.floor(upload.createdAt.getTime() / 60_000),
    };
    if (upload.type === 'audio') {
      await saveEpisode(transaction, { ...columns, theme: 'community', sizeBytes, lines });
    } else {
      const speakers = listSpeakers(lines).map((name) => ({ name, avatarId: null }));
      const clip = { ...columns, kind: CLIP_KINDS[upload.type], width, height, speakers };
      await saveClip(context, transaction, clip, lines);
    }
  }
}

export function listOutputKeys(output: StoredOutput): (string | null)[] {
  return [output.mediaKey, output.frameKey, output.backgroundKey];
}
