import {
  getDeckEndpoint,
  getQuickCheckEndpoint,
  pauseWordPlanEndpoint,
  recordPlanEventsEndpoint,
  restoreSkippedWordsEndpoint,
  saveWordPlanEndpoint,
  skipEasyWordsEndpoint,
} from '@cuebird/domain/word-plan/endpoints';

import type { Feature } from '../feature';
import { defineRoute } from '../http/route';
import { findDeck } from './decks';
import { recordPlanEvents } from './planEvents';
import { getPlanOwner } from './planOwner';
import { drawQuickCheck, restoreSkippedWords, skipEasyWords } from './quickChecks';
import { saveWordPlan, setWordPlanPaused } from './wordPlans';

export const wordPlanFeature: Feature = {
  routes: [
    defineRoute(saveWordPlanEndpoint, (context, { learner, body }) =>
      saveWordPlan(context, learner.id, body),
    ),
    defineRoute(pauseWordPlanEndpoint, (context, { learner, body }) =>
      setWordPlanPaused(context, getPlanOwner(learner), body),
    ),
    defineRoute(getDeckEndpoint, async (context, { learner, query }) => {
      const { localDate, lang: learnLang = learner.learnLang, scope } = query;
      return { deck: await findDeck(context, { ...learner, learnLang }, localDate, scope) };
    }),
    defineRoute(recordPlanEventsEndpoint, ({ database }, { learner, body }) =>
      recordPlanEvents(database, learner.id, body.events),
    ),
    defineRoute(getQuickCheckEndpoint, ({ database }, { learner }) =>
      drawQuickCheck(database, learner),
    ),
    defineRoute(skipEasyWordsEndpoint, (context, { learner, body }) =>
      skipEasyWords(context, getPlanOwner(learner), body),
    ),
    defineRoute(restoreSkippedWordsEndpoint, ({ database }, { learner }) =>
      restoreSkippedWords(database, getPlanOwner(learner)),
    ),
  ],
};
