import { randomUUID } from 'node:crypto';

import { getClipEndpoint } from '@cuebird/domain/clips/endpoints';
import {
  createWorkEndpoint,
  finishWorkEndpoint,
  getWorkEndpoint,
  submitTakeEndpoint,
} from '@cuebird/domain/works/endpoints';
import { selectRoleLines, type Take, type Work } from '@cuebird/domain/works/work';

import type { TestApiClient } from './apiClient';
import { createLineAudio } from './lineAudio';

/** Six lines in British English, by Mia and Ben in turn. Line 2 holds the word "harbour". */
export const HARBOUR_CLIP_ID = 'en-gb-last-ferry-2';

type AudioSource = (lineIndex: number) => Uint8Array | Promise<Uint8Array>;

export function startWork(
  learner: TestApiClient,
  clipId = HARBOUR_CLIP_ID,
  speaker?: string,
): Promise<Work> {
  return learner.call(createWorkEndpoint, { body: { id: randomUUID(), clipId, speaker } });
}

export function submitTake(
  learner: TestApiClient,
  workId: string,
  lineIndex: number,
  audio: Uint8Array,
  id: string = randomUUID(),
): Promise<Take> {
  return learner.call(submitTakeEndpoint, {
    fields: { id, workId, lineIndex: String(lineIndex) },
    file: audio,
  });
}

/** Submits a take for each line of the work's role; by default, one made from the original voice. */
export async function recordAllLines(
  learner: TestApiClient,
  workId: string,
  getAudio?: AudioSource,
): Promise<void> {
  const { clipId, speaker } = await learner.call(getWorkEndpoint, { params: { id: workId } });
  const clip = await learner.call(getClipEndpoint, { params: { id: clipId } });
  for (const { index } of selectRoleLines(clip.lines, speaker)) {
    await submitTake(
      learner,
      workId,
      index,
      await (getAudio?.(index) ?? createLineAudio(clipId, index)),
    );
  }
}

/** Records and finishes a work. Its mix is made when the jobs run. */
export async function completeWork(
  learner: TestApiClient,
  workId: string,
  getAudio?: AudioSource,
): Promise<Work> {
  await recordAllLines(learner, workId, getAudio);
  return learner.call(finishWorkEndpoint, { params: { id: workId }, query: {} });
}
