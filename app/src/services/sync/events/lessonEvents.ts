import { getProfileEndpoint } from '@cuebird/domain/accounts/endpoints';
import {
  finishLevelTestEndpoint,
  getLevelTestResultEndpoint,
  lessonAttemptSchema,
  listLessonsEndpoint,
  listLevelTestsEndpoint,
  recordLessonAttemptEndpoint,
  type LessonAttempt,
} from '@cuebird/domain/lessons/endpoints';
import type { LevelTestResult } from '@cuebird/domain/lessons/levelTest';
import { levelTestRunSchema, type LevelTestRun } from '@cuebird/domain/lessons/levelTestRun';

import { getQueryKey, invalidateEndpoints } from '@/data/endpointHooks';
import type { Account } from '@/services/account';

import type { EventType, OutboxEvent } from '../outboxEvent';

type LevelTestPayload = Pick<LevelTestRun, 'id' | 'answers'>;

export const lessonAttemptEvent: EventType<Omit<LessonAttempt, 'id' | 'localDate'>> = {
  kind: 'lessonAttempt',
  label: { en: 'Lesson result', zh: '课程成绩' },
  schema: lessonAttemptSchema.omit({ id: true, localDate: true }),
  async send({ api, queryClient }, [{ id, localDate, payload }]) {
    await api.call(recordLessonAttemptEndpoint, { body: { id, localDate, ...payload } });
    await invalidateEndpoints(queryClient, [listLessonsEndpoint]);
  },
};

export function submitLevelTest(
  { api }: Account,
  { localDate, payload: { id, answers } }: OutboxEvent<LevelTestPayload>,
): Promise<LevelTestResult> {
  return api.call(finishLevelTestEndpoint, { params: { id }, body: { answers, localDate } });
}

export const levelTestEvent: EventType<LevelTestPayload> = {
  kind: 'levelTest',
  label: { en: 'Level Test answers', zh: '水平测试答案' },
  schema: levelTestRunSchema.pick({ id: true, answers: true }),
  async send(account, [event]) {
    const result = await submitLevelTest(account, event);
    const resultKey = getQueryKey(getLevelTestResultEndpoint, { params: { id: result.id } });
    account.queryClient.setQueryData(resultKey, result);
    await invalidateEndpoints(account.queryClient, [getProfileEndpoint, listLevelTestsEndpoint]);
  },
};

export const LESSON_EVENT_TYPES: EventType[] = [lessonAttemptEvent, levelTestEvent];
