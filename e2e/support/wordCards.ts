import type { TestServer } from '@cuebird/dev/server/testing/testServer';
import { getLocalDate } from '@cuebird/domain/localDate';
import { saveWordPlanEndpoint } from '@cuebird/domain/word-plan/endpoints';
import type { Page } from '@playwright/test';

import { pressButton } from './controls';

export async function createLearnerWithPlan(server: TestServer, plan = {}, seed = {}) {
  const learner = await server.createLearner(seed);
  const body = { bookId: 'everyday-english', dailyCount: 5, localDate: getLocalDate(new Date()) };
  await learner.call(saveWordPlanEndpoint, { body: { ...body, ...plan } });
  return learner;
}

export async function answerCards(page: Page, cardCount: number, grade = 'Got it') {
  for (let index = 0; index < cardCount; index++) {
    await pressButton(page, 'Show meaning');
    await pressButton(page, grade);
  }
}
