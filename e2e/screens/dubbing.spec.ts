import {
  completeWork,
  HARBOUR_CLIP_ID,
  startWork,
  submitTake,
} from '@cuebird/dev/server/testing/dubbing';
import { createLineAudio } from '@cuebird/dev/server/testing/lineAudio';
import { works } from '@cuebird/server/works/tables';
import { eq } from 'drizzle-orm';

import { captureScreen } from '../support/captureScreen';
import { disconnectFromApi } from '../support/device';
import { expect, test } from '../support/fixtures';
import { recordTake } from '../support/studio';

/** A low-pass filter blurs the consonants, which gives the take weak sounds. */
function createMuffledAudio(clipId, lineIndex) {
  return createLineAudio(clipId, lineIndex, {
    tempo: 0.8,
    filters: ['aresample=6000', 'aresample=16000'],
  });
}

test('Studio', async ({ openApp, server, microphone }) => {
  const learner = await server.createLearner();
  const work = await startWork(learner);
  for (const lineIndex of [0, 1])
    await submitTake(
      learner,
      work.id,
      lineIndex,
      await createLineAudio(HARBOUR_CLIP_ID, lineIndex),
    );
  await submitTake(learner, work.id, 2, await createMuffledAudio(HARBOUR_CLIP_ID, 2));
  const page = await openApp({ learner, path: `/studio/${HARBOUR_CLIP_ID}?lineIndex=2` });
  await expect(page.getByLabel('Line 3, score')).toBeVisible();
  await captureScreen(page, 'studio-scored');

  await microphone.feedSilence();
  await page.getByRole('button', { name: 'Next line' }).click();
  await page.getByRole('button', { name: 'Record', exact: true }).click();
  await expect(page.getByText('Speak now')).toBeVisible();
  // A fixed clock keeps the recording from reaching its end.
  await page.clock.setFixedTime(Date.now() + 800);
  await captureScreen(page, 'studio-recording');
  await page.clock.setSystemTime(Date.now());
  await expect(page.getByText("We couldn't hear you")).toBeVisible();
  await captureScreen(page, 'studio-silence');

  await disconnectFromApi(page);
  await recordTake(page);
  await expect(page.getByText('Saved, not scored yet')).toBeVisible();
  await captureScreen(page, 'studio-unscored');
  await page.goto('/unsent-changes');
  await expect(page.getByText('Recorded line')).toBeVisible();
  await captureScreen(page, 'unsent-changes');
});

for (const [name, learnLang, clipId] of [
  ['studio-japanese', 'ja', 'ja-nice-to-meet-you'],
  ['studio-mandarin', 'zh', 'zh-have-you-eaten'],
]) {
  test(name, async ({ openApp, server }) => {
    const learner = await server.createLearner({ learnLang });
    await submitTake(
      learner,
      (await startWork(learner, clipId)).id,
      1,
      await createMuffledAudio(clipId, 1),
    );
    const page = await openApp({ learner, path: `/studio/${clipId}?lineIndex=1` });
    await expect(page.getByLabel('Line 2, score')).toBeVisible();
    await captureScreen(page, name);
  });
}

test('Sing Mode with the microphone denied', async ({ openApp, server }) => {
  const learner = await server.createLearner({ learnLang: 'en-GB' });
  const page = await openApp({
    learner,
    path: '/studio/en-gb-twinkle-twinkle',
    hasMicrophonePermission: false,
  });
  await expect(page.getByText("Cuebird can't hear you")).toBeVisible();
  await captureScreen(page, 'studio-microphone-denied');
  await page.getByRole('button', { name: 'Just listen for now' }).click();
  await captureScreen(page, 'sing-mode');
});

test('Sing Mode while recording', async ({ openApp, server }) => {
  const learner = await server.createLearner({ learnLang: 'en-GB' });
  const page = await openApp({ learner, path: '/studio/en-gb-twinkle-twinkle' });
  const startMs = Date.now();
  await page.clock.setFixedTime(startMs);
  await page.getByRole('button', { name: 'Record', exact: true }).click();
  // The first beat of the count-in, and the chip of line 4.
  await expect(page.getByText('4', { exact: true })).toHaveCount(2);
  await captureScreen(page, 'sing-mode-count-in');

  await page.clock.setFixedTime(startMs + 4000);
  await expect(page.getByText('Sing now')).toBeVisible();
  await captureScreen(page, 'sing-mode-recording');
});

test('a role, an added word and a locked clip', async ({ openApp, server }) => {
  const learner = await server.createLearner({ learnLang: 'en-GB' });
  const page = await openApp({ learner, path: '/studio/en-gb-my-bonnie' });
  await expect(page.getByText('This scene is for members')).toBeVisible();
  await captureScreen(page, 'studio-locked');

  await page.clock.install();
  await page.goto(`/studio/${HARBOUR_CLIP_ID}?speaker=Ben`);
  await expect(page.getByText('Ben · Line 1 of 3')).toBeVisible();
  await captureScreen(page, 'studio-role');

  // A paused clock keeps the toast on the screen.
  await page.clock.pauseAt(Date.now() + 10_000);
  await page.getByRole('button', { name: 'hurry', exact: true }).click();
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen(page, 'studio-word-added');
});

test('a dub that is finished offline', async ({ openApp, server }) => {
  const learner = await server.createLearner({ learnLang: 'en-GB' });
  const { id, clipId } = await startWork(learner, 'en-gb-lovely-weather');
  for (const lineIndex of [0, 1])
    await submitTake(learner, id, lineIndex, await createLineAudio(clipId, lineIndex));
  const page = await openApp({ learner, path: `/studio/${clipId}` });
  await expect(page.getByRole('button', { name: 'Finish' })).toBeEnabled();
  await captureScreen(page, 'studio-complete');

  await disconnectFromApi(page);
  await page.getByRole('button', { name: 'Finish' }).click();
  await expect(page.getByText('Your dub is saved')).toBeVisible();
  await captureScreen(page, 'report-unsent');
});

test('a report without a score', async ({ openApp, server }) => {
  const learner = await server.createLearner();
  const { id } = await startWork(learner);
  const page = await openApp({ learner, path: `/reports/${id}` });
  await expect(page.getByText('A line needs another take')).toBeVisible();
  await captureScreen(page, 'report-reopened');

  await server.context.database.update(works).set({ status: 'scoring' }).where(eq(works.id, id));
  await page.reload();
  await expect(page.getByText('Still listening…')).toBeVisible();
  await captureScreen(page, 'report-scoring');
});

for (const isMember of [true, false]) {
  const name = isMember ? 'report-member' : 'report-free';
  test(name, async ({ openApp, server }) => {
    const learner = await server.createLearner({ isMember });
    const work = await startWork(learner, HARBOUR_CLIP_ID, 'Mia');
    await completeWork(learner, work.id, (lineIndex) =>
      createMuffledAudio(HARBOUR_CLIP_ID, lineIndex),
    );
    await startWork(learner, 'en-gb-just-a-coffee');
    const page = await openApp({ learner, path: `/reports/${work.id}` });
    await expect(page.getByText('Watch your dub')).toBeVisible();
    await captureScreen(page, name);
    if (!isMember) return;

    await page
      .getByRole('button', { name: /^Sound / })
      .first()
      .click();
    await captureScreen(page, 'report-weak-sound');
    await page.keyboard.press('Escape');
    await page.getByText('Go on with the series').scrollIntoViewIfNeeded();
    await captureScreen(page, 'report-member-scrolled');
    await page.goto('/my-works');
    await expect(page.getByText('Finished')).toBeVisible();
    await captureScreen(page, 'my-works');
  });
}

test('My works, empty', async ({ openApp, server }) => {
  const page = await openApp({ learner: await server.createLearner(), path: '/my-works' });
  await expect(page.getByText('No finished dubs yet')).toBeVisible();
  await captureScreen(page, 'my-works-empty');
});
