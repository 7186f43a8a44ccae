import { randomUUID } from 'node:crypto';

import { getLocalDate } from '@cuebird/domain/localDate';
import {
  createWordTestEndpoint,
  finishWordTestEndpoint,
} from '@cuebird/domain/word-tests/endpoints';
import type { Question, TestSettings, WordTest } from '@cuebird/domain/word-tests/wordTest';

import type { TestApiClient } from './apiClient';

const DEFAULT_SETTINGS: TestSettings = {
  range: { kind: 'book', bookId: 'everyday-english' },
  questionCount: 10,
  types: ['meaning', 'spelling', 'listening'],
  secondsPerQuestion: 30,
};

export function createWordTest(
  learner: TestApiClient,
  { hasVoice, ...settings }: Partial<TestSettings> & { hasVoice?: boolean } = {},
): Promise<WordTest> {
  return learner.call(createWordTestEndpoint, {
    body: { id: randomUUID(), settings: { ...DEFAULT_SETTINGS, ...settings }, hasVoice },
  });
}

function createAnswerValue(question: Question, isCorrect: boolean): string {
  if (question.type === 'spelling') return question.spellings[0] + (isCorrect ? '' : 'e');
  return question.options.find(({ id }) => (id === question.word.id) === isCorrect)?.id ?? '';
}

/** Answers the first missCount questions wrongly and the others correctly. */
export function finishWordTest(
  learner: TestApiClient,
  test: WordTest,
  missCount: number,
  now = new Date(),
): Promise<WordTest> {
  const answers = test.questions.map((question, index) => ({
    value: createAnswerValue(question, index >= missCount),
    durationMs: 3200,
  }));
  return learner.call(finishWordTestEndpoint, {
    params: { id: test.id },
    body: { answers, localDate: getLocalDate(now), finishedAt: now.toISOString() },
  });
}
