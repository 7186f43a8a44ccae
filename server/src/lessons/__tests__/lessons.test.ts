import { randomUUID } from 'node:crypto';

import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import {
  getLessonEndpoint,
  listLessonsEndpoint,
  recordLessonAttemptEndpoint,
} from '@cuebird/domain/lessons/endpoints';
import { getLocalDate } from '@cuebird/domain/localDate';
import { beforeEach, expect, it } from 'vitest';

import { dailySoundScores } from '../../scoring/tables';

const server = await setUpTestServer();

let learner;
beforeEach(async () => {
  learner = await server.createLearner();
});

async function listLessons(lang, module = 'grammar') {
  return (await learner.call(listLessonsEndpoint, { query: { lang, module } })).items;
}

function recordAttempt(changes) {
  const attempt = {
    id: randomUUID(),
    lang: 'en-US',
    lessonId: 'grammar-be',
    score: 80,
    localDate: '2027-01-09',
  };
  return learner.call(recordLessonAttemptEndpoint, { body: { ...attempt, ...changes } });
}

async function getLatestScore(lang = 'en-US') {
  const [firstLesson] = await listLessons(lang);
  return firstLesson.latestResult?.score;
}

it('shows the score of the latest attempt', async () => {
  await recordAttempt({ score: 90 });
  await recordAttempt({ score: 60 });

  expect(await getLatestScore()).toBe(60);
});

it('keeps the latest score when an earlier attempt syncs late', async () => {
  await recordAttempt({ score: 90 });
  await recordAttempt({ score: 60, localDate: '2027-01-08' });

  expect(await getLatestScore()).toBe(90);
});

it('ignores a retried attempt', async () => {
  const id = randomUUID();
  await recordAttempt({ id, score: 60 });
  await recordAttempt({ score: 90 });

  await recordAttempt({ id, score: 60 });

  expect(await getLatestScore()).toBe(90);
});

it('shares results between American and British English', async () => {
  await recordAttempt({ score: 70 });

  expect(await getLatestScore('en-GB')).toBe(70);
});

it("shows no other learner's results", async () => {
  await recordAttempt({ score: 70 });
  learner = await server.createLearner();

  expect(await getLatestScore()).toBeUndefined();
});

it('refuses an attempt at a lesson of another language', async () => {
  await expect(recordAttempt({ lang: 'ja' })).rejects.toMatchObject({ statusCode: 404 });
});

it('marks the lessons of weak sounds', async () => {
  const day = {
    userId: learner.id,
    studyLanguage: 'en',
    localDate: getLocalDate(server.clock.getNow()),
    occurrenceCount: 4,
  };
  await server.context.database.insert(dailySoundScores).values([
    { ...day, soundId: 'TH', scoreSum: 4 * 45 },
    { ...day, soundId: 'S', scoreSum: 4 * 95 },
  ]);

  const lessons = await listLessons('en-US', 'pronunciation');

  expect(lessons.filter((lesson) => lesson.weakSoundScore !== null)).toMatchObject([
    { badge: '/θ/', weakSoundScore: 45 },
  ]);
});

it('serves a lesson in the requested accent', async () => {
  const { examples } = await learner.call(getLessonEndpoint, {
    params: { id: 'alphabet-u-z' },
    query: { lang: 'en-GB' },
  });

  expect(examples.at(-1).reading).toBe('/zed/');
});
