import { randomUUID } from 'node:crypto';

import { getLocalDate } from '@cuebird/domain/localDate';
import { buildDayQueue, isDayComplete } from '@cuebird/domain/word-plan/dayQueue';
import { applyDeckChanges, type Deck, type DeckChanges } from '@cuebird/domain/word-plan/deck';
import {
  MAX_PLAN_EVENT_BATCH_SIZE,
  recordPlanEventsEndpoint,
} from '@cuebird/domain/word-plan/endpoints';
import type { Grade } from '@cuebird/domain/word-plan/memoryModel';
import type { PlanEvent } from '@cuebird/domain/word-plan/planEvent';
import { replayWordEvents } from '@cuebird/domain/word-plan/wordProgress';
import { chunk } from 'es-toolkit';

import type { TestApiClient } from './apiClient';

const ANSWER_INTERVAL_MS = 1000;
const ANSWERS_PER_LAPSE = 9;
const ANSWERS_PER_UNSURE_GRADE = 13;

interface SessionOptions {
  startedAt: Date;
  timeZone?: string;
  /** The learner leaves after this many answers. */
  maxAnswerCount?: number;
}

interface SimulatedSession {
  /** The deck as the device holds it after the session. */
  deck: Deck;
  events: PlanEvent[];
  newWordIds: string[];
}

function selectGrade(answerNumber: number): Grade {
  if (answerNumber % ANSWERS_PER_LAPSE === 0) return 'forgot';
  return answerNumber % ANSWERS_PER_UNSURE_GRADE === 0 ? 'unsure' : 'gotIt';
}

/** Answers one day's queue without a connection, in passes until no forgotten word is left. */
export function simulateCardSession(
  initialDeck: Deck,
  { startedAt, timeZone = 'utc', maxAnswerCount = Infinity }: SessionOptions,
): SimulatedSession {
  const localDate = getLocalDate(startedAt, timeZone);
  const events: PlanEvent[] = [];
  const newWordIds: string[] = [];
  let deck = initialDeck;

  while (events.length < maxAnswerCount) {
    const { reviewCards, newCards, retryCards } = buildDayQueue(deck, localDate);
    const cards = [...reviewCards, ...newCards, ...retryCards];
    if (cards.length === 0) break;

    const progressByWordId: DeckChanges['progressByWordId'] = {};
    for (const { word, progress } of cards.slice(0, maxAnswerCount - events.length)) {
      if (!progress) newWordIds.push(word.id);
      const event = {
        id: randomUUID(),
        kind: selectGrade(events.length + 1),
        wordId: word.id,
        localDate,
        occurredAt: new Date(
          startedAt.getTime() + events.length * ANSWER_INTERVAL_MS,
        ).toISOString(),
      };
      events.push(event);
      progressByWordId[word.id] = replayWordEvents([event], progress);
    }
    deck = applyDeckChanges(deck, { progressByWordId, completedDates: [] });
  }

  if (isDayComplete(buildDayQueue(deck, localDate))) {
    events.push({ kind: 'dayCompleted', studyLanguage: deck.book.lang, localDate });
  }
  return { deck, events, newWordIds };
}

export async function sendPlanEvents(client: TestApiClient, events: PlanEvent[]): Promise<void> {
  for (const batch of chunk(events, MAX_PLAN_EVENT_BATCH_SIZE)) {
    await client.call(recordPlanEventsEndpoint, { body: { events: batch } });
  }
}
