import { HARBOUR_CLIP_ID, startWork, submitTake } from '@cuebird/dev/server/testing/dubbing';
import { createLineAudio } from '@cuebird/dev/server/testing/lineAudio';
import { listClipsEndpoint } from '@cuebird/domain/clips/endpoints';
import { getWorkEndpoint } from '@cuebird/domain/works/endpoints';
import { minBy, range } from 'es-toolkit';

import { disconnectFromApi, reconnectToApi } from '../support/device';
import { listVideos } from '../support/feed';
import { expect, test } from '../support/fixtures';
import { answerOnboarding, createWrongCode, requestEmailCode } from '../support/signIn';
import { finishDub, readLineScore, recordLastLine, recordTake } from '../support/studio';

test('a new learner signs in, dubs a series role, watches the mix and reads the report', async ({
  openApp,
  server,
  microphone,
}) => {
  const page = await openApp();
  await page
    .getByLabel('Verification code')
    .fill(await requestEmailCode(page, server, 'first.dub@example.com'));
  await answerOnboarding(page, 'British English');
  await page.getByRole('button', { name: 'Skip for now' }).click();
  await expect(page.getByText('Hello, Noor')).toBeVisible();
  await page.goto(`/clips/${HARBOUR_CLIP_ID}`);
  await page.getByRole('button', { name: 'Dub solo' }).click();
  await page.getByRole('button', { name: /^Mia, 3 lines/ }).click();

  await test.step('silence gets no score', async () => {
    await microphone.feedSilence();
    await recordTake(page);
    await expect(page.getByText("We couldn't hear you")).toBeVisible();
    await expect(page.getByLabel('Line 1, not recorded')).toBeVisible();
  });

  await test.step('a different sentence scores 30 or less', async () => {
    await microphone.feedLine(HARBOUR_CLIP_ID, 3);
    await recordTake(page);
    expect(await readLineScore(page, 1)).toBeLessThanOrEqual(30);
  });

  await test.step('each right line scores 80 or more', async () => {
    for (const [position, lineIndex] of [0, 2, 4].entries()) {
      await expect(page.getByRole('button', { name: 'Finish' })).toBeDisabled();
      await page.getByRole('radio', { name: `Line ${position + 1},` }).click();
      await microphone.feedLine(HARBOUR_CLIP_ID, lineIndex);
      await recordTake(page);
      await expect.poll(() => readLineScore(page, position + 1)).toBeGreaterThanOrEqual(80);
    }
  });

  await finishDub(page);
  await expect(page.getByRole('button', { name: 'Unlock the full report' })).toBeVisible();
  await page.getByRole('button', { name: 'Watch your dub' }).click();
  await expect
    .poll(() => page.locator('video[src*="/mix-"]').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0.2);
});

test('onboarding in British English leads to Home with an empty plan and an empty notebook', async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  await page.getByRole('radio', { name: 'Phone' }).click();
  await page.getByLabel('Mobile number').fill('+44 7400 123456');
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('button', { name: /^Send a new code in/ })).toBeDisabled();
  const code = server.codeInbox.getLatestCode('+447400123456');
  await page.getByLabel('Verification code').fill(createWrongCode(code));
  await expect(page.getByText("That code isn't right")).toBeVisible();
  await page.getByLabel('Verification code').fill(code);

  await answerOnboarding(page, 'British English');
  await page.getByRole('button', { name: 'Skip for now' }).click();

  await expect(page.getByText('British English')).toBeVisible();
  await expect(page.getByText('No plan yet')).toBeVisible();
  await page.goto('/notebook');
  await expect(page.getByText('Your notebook is empty')).toBeVisible();
});

test('a dub that is finished offline survives a restart and is scored once', async ({
  openApp,
  server,
  microphone,
}) => {
  const learner = await server.createLearner({ learnLang: 'en-GB' });
  const { id } = await startWork(learner, HARBOUR_CLIP_ID, 'Ben');
  for (const lineIndex of [3, 5])
    await submitTake(learner, id, lineIndex, await createLineAudio(HARBOUR_CLIP_ID, lineIndex));
  const page = await openApp({ learner, path: `/studio/${HARBOUR_CLIP_ID}?speaker=Ben` });
  await expect(page.getByLabel('Line 2, score')).toBeVisible();
  await expect.poll(async () => (await listVideos(page))[0].positionMs).toBeGreaterThan(1500);
  await disconnectFromApi(page);

  await microphone.feedLine(HARBOUR_CLIP_ID, 1);
  await recordTake(page);
  await expect(page.getByText('Saved, not scored yet')).toBeVisible();
  await page.getByRole('button', { name: 'Finish' }).click();
  await expect(page).toHaveURL(/reports/);
  await page.reload();
  await expect(page.getByText('Your dub is saved')).toBeVisible();
  await reconnectToApi(page);

  await expect(page.getByRole('button', { name: 'Watch your dub' })).toBeVisible();
  expect((await learner.call(getWorkEndpoint, { params: { id } })).takes).toHaveLength(3);
});

for (const [name, learnLang, kind] of [
  ['a Japanese learner completes a dub', 'ja', 'feed'],
  ['a Mandarin learner completes a dub', 'zh', 'feed'],
  ['a learner sings a song', 'ja', 'song'],
]) {
  test(name, async ({ openApp, server, microphone }) => {
    const learner = await server.createLearner({ learnLang, isMember: true });
    const clip = minBy(
      (await learner.call(listClipsEndpoint, { query: { kind } })).items,
      ({ lineCount }) => lineCount,
    );
    const work = await startWork(learner, clip.id);

    const page = await recordLastLine(learner, work.id, microphone, () =>
      openApp({ learner, path: `/studio/${clip.id}` }),
    );

    for (const lineIndex of range(clip.lineCount))
      expect(await readLineScore(page, lineIndex + 1)).toBeGreaterThanOrEqual(70);
    await finishDub(page);
    await expect(page.getByText('Line by line')).toBeVisible();
  });
}
