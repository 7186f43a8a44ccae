import { randomUUID } from 'node:crypto';

import { getLocalDate } from '@cuebird/domain/localDate';
import { buildDayQueue, isDayComplete, selectNextCard } from '@cuebird/domain/word-plan/dayQueue';
import { applyDeckChanges, type Deck } from '@cuebird/domain/word-plan/deck';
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

/** Answers one day's cards without a connection, by the same rules as the app. */
export function simulateCardSession(
  initialDeck: Deck,
  { startedAt, timeZone = 'utc', maxAnswerCount = Infinity }: SessionOptions,
): SimulatedSession {
  const localDate = getLocalDate(startedAt, timeZone);
  const events: PlanEvent[] = [];
  const newWordIds: string[] = [];
  let deck = initialDeck;

  while (events.length < maxAnswerCount) {
    const card = selectNextCard(buildDayQueue(deck, localDate));
    if (!card) break;
    if (!card.progress) newWordIds.push(card.word.id);
    const event = {
      id: randomUUID(),
      kind: selectGrade(events.length + 1),
      wordId: card.word.id,
      localDate,
      occurredAt: new Date(startedAt.getTime() + events.length * ANSWER_INTERVAL_MS).toISOString(),
    };
    events.push(event);
    const progressByWordId = { [event.wordId]: replayWordEvents([event], card.progress) };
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
