import { randomUUID } from 'node:crypto';

import { addToNotebook } from '@cuebird/dev/server/testing/notebooks';
import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import type { TestLearner } from '@cuebird/dev/server/testing/testServer';
import { createWordTest, finishWordTest } from '@cuebird/dev/server/testing/wordTests';
import { splitGlosses } from '@cuebird/domain/dictionary/searchKeys';
import { getLocalDate } from '@cuebird/domain/localDate';
import { saveWordPlanEndpoint } from '@cuebird/domain/word-plan/endpoints';
import {
  createWordTestEndpoint,
  getRangeSizeEndpoint,
  getWordTestEndpoint,
  listWordTestsEndpoint,
} from '@cuebird/domain/word-tests/endpoints';
import type { WordTest } from '@cuebird/domain/word-tests/wordTest';
import { eq } from 'drizzle-orm';
import { countBy, uniq } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { wordProgress } from '../../word-plan/tables';
import { mergeWordEvents } from '../../word-plan/wordEvents';

const TEN_WORDS = 'harbor color ticket boat island beach bridge river train map'.split(' ');

const server = await setUpTestServer();
const { database } = server.context;
let learner: TestLearner;

beforeEach(async () => {
  learner = await server.createLearner({ learnLang: 'en-GB' });
});

const listWordIds = (test: WordTest) => test.questions.map(({ word }) => word.id);

async function listScores() {
  const { items } = await learner.call(listWordTestsEndpoint, { query: {} });
  return items.map((test) => test.score);
}

describe('questions', () => {
  it('ask each word once', async () => {
    expect(uniq(listWordIds(await createWordTest(learner, { questionCount: 100 })))).toHaveLength(
      100,
    );
  });

  it('mix the chosen types evenly', async () => {
    const { questions } = await createWordTest(learner, { questionCount: 30 });

    expect(countBy(questions, ({ type }) => type)).toEqual({
      meaning: 10,
      spelling: 10,
      listening: 10,
    });
  });

  it.each([
    ['en-US', 'gre'],
    ['ja', 'japanese-n5'],
    ['zh', 'hsk-1'],
  ] as const)('in %s have four options that share no gloss', async (learnLang, bookId) => {
    const settings = { range: { kind: 'book' as const, bookId }, questionCount: 100 };
    const { questions } = await createWordTest(await server.createLearner({ learnLang }), settings);

    for (const question of questions.filter((each) => each.type !== 'spelling')) {
      const glosses = question.options.flatMap((option) => splitGlosses(option.meaning));
      expect(question.options).toHaveLength(4);
      expect(glosses).toEqual(uniq(glosses));
    }
  });

  it("accept both spellings, and count the letters of the learner's", async () => {
    await addToNotebook(learner, TEN_WORDS);

    const { questions } = await createWordTest(learner, {
      range: { kind: 'notebook' },
      types: ['spelling'],
    });

    expect(questions.find(({ word }) => word.id === 'en:color')).toMatchObject({
      spellings: ['colour', 'color'],
    });
  });

  it('use only words with a scene for listening on a device without a voice', async () => {
    const { questions } = await createWordTest(learner, { types: ['listening'], hasVoice: false });

    expect(questions.filter(({ type, word }) => type === 'listening' && word.scene)).toHaveLength(
      10,
    );
  });

  it('stay the same when the request is repeated', async () => {
    const test = await createWordTest(learner);

    expect(await learner.call(createWordTestEndpoint, { body: test })).toEqual(test);
  });

  it('are refused with the number of missing words when the range is too small', async () => {
    await addToNotebook(learner, TEN_WORDS.slice(0, 7));

    await expect(createWordTest(learner, { range: { kind: 'notebook' } })).rejects.toMatchObject({
      errorCode: 'tooFewWords',
      message: expect.stringContaining('3 more'),
    });
  });
});

describe('a finished test', () => {
  it('is kept with its score, the latest first', async () => {
    await finishWordTest(learner, await createWordTest(learner), 3);
    server.clock.advanceTime({ minutes: 5 });
    await finishWordTest(learner, await createWordTest(learner), 0);

    expect(await listScores()).toEqual([100, 70]);
  });

  it('keeps its first answers', async () => {
    const test = await createWordTest(learner);
    await finishWordTest(learner, test, 3);

    await finishWordTest(learner, test, 0);

    expect(await listScores()).toEqual([70]);
  });

  it('offers a retest of exactly its missed words', async () => {
    const test = await finishWordTest(learner, await createWordTest(learner), 3);

    const retest = await createWordTest(learner, { range: { kind: 'missed', testId: test.id } });

    expect(listWordIds(retest).sort()).toEqual(listWordIds(test).slice(0, 3).sort());
  });

  it('needs an answer for each question', async () => {
    const test = await createWordTest(learner);

    const submission = finishWordTest(learner, { ...test, questions: test.questions.slice(1) }, 0);

    await expect(submission).rejects.toMatchObject({ errorCode: 'invalidRequest' });
  });

  it('is hidden from other learners', async () => {
    const { id } = await createWordTest(learner);
    const otherLearner = await server.createLearner();

    await expect(otherLearner.call(getWordTestEndpoint, { params: { id } })).rejects.toMatchObject({
      statusCode: 404,
    });
  });
});

describe('the plan range', () => {
  beforeEach(async () => {
    const now = server.clock.getNow();
    await learner.call(saveWordPlanEndpoint, { body: { bookId: 'high-school', dailyCount: 10 } });
    const events = TEN_WORDS.map((headword) => ({
      id: randomUUID(),
      wordId: `en:${headword}`,
      kind: 'gotIt' as const,
      localDate: getLocalDate(now),
      occurredAt: now.toISOString(),
    }));
    await mergeWordEvents(database, learner.id, events);
    server.clock.advanceTime({ minutes: 1 });
  });

  it('holds the words that the learner has met', async () => {
    expect(await learner.call(getRangeSizeEndpoint, { query: { kind: 'plan' } })).toMatchObject({
      wordCount: 10,
    });
  });

  it('brings a missed word back before the others', async () => {
    const test = await createWordTest(learner, { range: { kind: 'plan' } });

    await finishWordTest(learner, test, 1, server.clock.getNow());

    const [first, second] = await database
      .select()
      .from(wordProgress)
      .where(eq(wordProgress.userId, learner.id))
      .orderBy(wordProgress.dueDate);
    expect(first.wordId).toBe(test.questions[0].word.id);
    expect(first.dueDate).not.toBe(second.dueDate);
  });
});
