import { submitTake } from '@cuebird/dev/server/testing/dubbing';
import { createLineAudio } from '@cuebird/dev/server/testing/lineAudio';
import type { TestLearner } from '@cuebird/dev/server/testing/testServer';
import { getClipEndpoint } from '@cuebird/domain/clips/endpoints';
import { getWorkEndpoint } from '@cuebird/domain/works/endpoints';
import { selectRoleLines } from '@cuebird/domain/works/work';
import { expect, type Page } from '@playwright/test';

import type { Microphone } from './microphone';

/** Records what the microphone was fed, and waits until the recording has stopped by itself. */
export async function recordTake(page: Page) {
  const stopButton = page.getByRole('button', { name: 'Stop', exact: true });
  await page.getByRole('button', { name: /^Record( again)?$/ }).click();
  await expect(stopButton).toBeVisible();
  await expect(stopButton).toBeHidden();
}

/** Waits for the score of the role's line with this number, counted from 1. */
export async function readLineScore(page: Page, lineNumber: number) {
  const label = await page.getByLabel(`Line ${lineNumber}, score`).getAttribute('aria-label');
  return Number(label?.split(' ').at(-1));
}

/** Sends all but the last line of a work through the API, then records the last one in the Studio. */
export async function recordLastLine(
  learner: TestLearner,
  workId: string,
  microphone: Microphone,
  openStudio: () => Promise<Page>,
) {
  const { clipId, speaker } = await learner.call(getWorkEndpoint, { params: { id: workId } });
  const clip = await learner.call(getClipEndpoint, { params: { id: clipId } });
  const lineIndexes = selectRoleLines(clip.lines, speaker).map((line) => line.index);
  for (const lineIndex of lineIndexes.slice(0, -1))
    await submitTake(learner, workId, lineIndex, await createLineAudio(clipId, lineIndex));

  const countInMs = clip.tempo ? clip.tempo.beatMs * clip.tempo.beatsPerBar : undefined;
  await microphone.feedLine(clipId, lineIndexes[lineIndexes.length - 1], countInMs);
  const page = await openStudio();
  await recordTake(page);
  return page;
}

export async function finishDub(page: Page) {
  await page.getByRole('button', { name: 'Finish' }).click();
  await expect(page.getByRole('button', { name: 'Watch your dub' })).toBeVisible();
}
