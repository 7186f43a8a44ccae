import { getDeckEndpoint } from '@cuebird/domain/word-plan/endpoints';
import {
  finishWordTestEndpoint,
  getWordTestEndpoint,
  listWordTestsEndpoint,
} from '@cuebird/domain/word-tests/endpoints';
import { answerSchema } from '@cuebird/domain/word-tests/wordTest';
import { z } from 'zod';

import { getQueryKey, invalidateEndpoints } from '@/data/endpointHooks';

import type { EventType } from '../outboxEvent';

const payloadSchema = z.object({ testId: z.uuid(), answers: z.array(answerSchema) });

export const testFinishedEvent: EventType<z.infer<typeof payloadSchema>> = {
  kind: 'wordTestFinished',
  label: { en: 'Word test result', zh: '单词测试结果' },
  schema: payloadSchema,
  async send({ api, queryClient }, [{ payload, localDate, createdAt }]) {
    const params = { id: payload.testId };
    const body = { answers: payload.answers, localDate, finishedAt: createdAt };
    const test = await api.call(finishWordTestEndpoint, { params, body });
    const queryKey = getQueryKey(getWordTestEndpoint, { params });
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, test);
    void invalidateEndpoints(queryClient, [listWordTestsEndpoint, getDeckEndpoint]);
  },
};

export const WORD_TEST_EVENT_TYPES: EventType[] = [testFinishedEvent];
