import { randomUUID } from 'node:crypto';

import { loadItemBank } from '@cuebird/content/level-test/itemBank';
import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import { getProfileEndpoint, updateProfileEndpoint } from '@cuebird/domain/accounts/endpoints';
import {
  chooseLevelEndpoint,
  finishLevelTestEndpoint,
  getLevelTestResultEndpoint,
  listLevelTestsEndpoint,
  startLevelTestEndpoint,
} from '@cuebird/domain/lessons/endpoints';
import { eq } from 'drizzle-orm';
import { countBy } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { levelRecords } from '../../accounts/tables';

const server = await setUpTestServer();
const localDate = '2027-01-09';

let learner;
beforeEach(async () => {
  learner = await server.createLearner({ learnLang: 'en-GB' });
});

const startTest = (id = randomUUID()) => learner.call(startLevelTestEndpoint, { body: { id } });
const submitAnswers = ({ id }, answers, client = learner) =>
  client.call(finishLevelTestEndpoint, { params: { id }, body: { answers, localDate } });
const getLevel = async () => (await learner.call(getProfileEndpoint)).cefrLevel;
const countLevelRecords = () =>
  server.context.database.$count(levelRecords, eq(levelRecords.userId, learner.id));

function findBankItem({ question, options }) {
  return loadItemBank().find(
    (item) => item.question === question && options.includes(item.options[0]),
  );
}

function createAnswers(test, correctCount) {
  return test.items.map((item, index) => {
    const answerIndex = item.options.indexOf(findBankItem(item).options[0]);
    return {
      optionIndex: index < correctCount ? answerIndex : (answerIndex + 1) % 4,
      elapsedMs: index * 1000,
    };
  });
}

async function takeTest(correctCount) {
  const test = await startTest();
  return submitAnswers(test, createAnswers(test, correctCount));
}

describe('drawing a test', () => {
  it('draws two items of each level, the easiest first', async () => {
    const { items } = await startTest();

    expect(items.map((item) => findBankItem(item).level).join(' ')).toBe(
      'A1 A1 A2 A2 B1 B1 B2 B2 C1 C1 C2 C2',
    );
  });

  it('draws three items of each skill', async () => {
    const { items } = await startTest();

    expect(countBy(items, (item) => item.skill)).toEqual({
      listening: 3,
      reading: 3,
      grammar: 3,
      vocabulary: 3,
    });
  });

  it('sends no answer, transcript or explanation', async () => {
    const response = await learner.fetch('/level-tests', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ id: randomUUID() }),
    });

    const { items } = await response.json();
    expect(new Set(items.flatMap(Object.keys))).toEqual(
      new Set(['skill', 'passage', 'audioUrl', 'question', 'options']),
    );
  });

  it('gives no result before the test is finished', async () => {
    const { id } = await startTest();

    await expect(
      learner.call(getLevelTestResultEndpoint, { params: { id } }),
    ).rejects.toMatchObject({ statusCode: 404 });
  });

  it('returns the same items to a retried request', async () => {
    const test = await startTest();

    expect(await startTest(test.id)).toEqual(test);
  });

  it('repeats no item within three tests', async () => {
    const tests = [await startTest(), await startTest(), await startTest()];

    expect(new Set(tests.flatMap((test) => test.items.map(findBankItem))).size).toBe(36);
  });

  it("serves listening audio in the learner's accent", async () => {
    const { audioUrl } = (await startTest()).items.find((item) => item.skill === 'listening');

    const audio = await (await learner.fetch(audioUrl)).blob();

    expect(audioUrl).toContain('en-GB');
    expect(audio.size).toBeGreaterThan(10_000);
  });
});

describe('grading', () => {
  it('gives B2 for 7 of 12 and saves it to the profile', async () => {
    expect(await takeTest(7)).toMatchObject({ level: 'B2', correctCount: 7 });
    expect(await getLevel()).toBe('B2');
  });

  it('counts the items left when the time ran out as wrong', async () => {
    const test = await startTest();

    const result = await submitAnswers(test, createAnswers(test, 12).slice(0, 4));

    expect(result.level).toBe('A2');
    expect(countBy(result.corrections, (item) => item.outcome)).toEqual({
      correct: 4,
      unanswered: 8,
    });
  });

  it('gives no credit for an answer after five minutes', async () => {
    const test = await startTest();
    const [first, second] = createAnswers(test, 12);

    const result = await submitAnswers(test, [
      { ...first, elapsedMs: 300_000 },
      { ...second, elapsedMs: 300_001 },
    ]);

    expect(result.correctCount).toBe(1);
  });

  it('corrects an "I don\'t know" with the answer and its explanation', async () => {
    const test = await startTest();

    const {
      corrections: [correction],
    } = await submitAnswers(test, [{ optionIndex: null, elapsedMs: 0 }]);

    const { options, explanation } = findBankItem(correction);
    expect(correction).toMatchObject({ outcome: 'unknown', explanation });
    expect(correction.options[correction.answerIndex]).toBe(options[0]);
  });

  it('keeps the first submission', async () => {
    const test = await startTest();
    await submitAnswers(test, createAnswers(test, 3));

    const result = await submitAnswers(test, createAnswers(test, 12));

    expect(result.level).toBe('A2');
    expect(await countLevelRecords()).toBe(1);
  });

  it("refuses another learner's test", async () => {
    const test = await startTest();

    await expect(submitAnswers(test, [], await server.createLearner())).rejects.toMatchObject({
      statusCode: 404,
    });
  });
});

it('pages through finished tests, the latest first', async () => {
  await takeTest(2);
  await takeTest(6);
  await startTest();

  const firstPage = await learner.call(listLevelTestsEndpoint, { query: { limit: 1 } });
  const secondPage = await learner.call(listLevelTestsEndpoint, {
    query: { cursor: firstPage.nextCursor },
  });

  expect([...firstPage.items, ...secondPage.items].map((test) => test.level)).toEqual(['B1', 'A1']);
});

describe('self-assessment', () => {
  const chooseLevel = (studyLanguage, level) =>
    learner.call(chooseLevelEndpoint, { body: { studyLanguage, level, localDate } });

  it('saves the level of that language only', async () => {
    await chooseLevel('ja', 'A2');

    expect(await getLevel()).toBeNull();
    await learner.call(updateProfileEndpoint, { body: { learnLang: 'ja' } });
    expect(await getLevel()).toBe('A2');
  });

  it('adds a retried choice to the history once', async () => {
    await chooseLevel('zh', 'B1');
    await chooseLevel('zh', 'B1');

    expect(await countLevelRecords()).toBe(1);
  });

  it('refuses English, which has a test', async () => {
    await expect(chooseLevel('en', 'C2')).rejects.toMatchObject({ statusCode: 400 });
  });
});
