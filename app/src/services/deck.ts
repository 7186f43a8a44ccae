import { searchWordsEndpoint } from '@cuebird/domain/dictionary/endpoints';
import type { LearningLanguage } from '@cuebird/domain/languages';
import { getLocalDate } from '@cuebird/domain/localDate';
import { STUDY_PROGRESS_ENDPOINTS } from '@cuebird/domain/study-plan/endpoints';
import { listBookWordsEndpoint, listWordBooksEndpoint } from '@cuebird/domain/word-books/endpoints';
import { buildDayQueue, isDayComplete } from '@cuebird/domain/word-plan/dayQueue';
import { applyDeckChanges, type DeckChanges, type DeckScope } from '@cuebird/domain/word-plan/deck';
import { getDeckEndpoint, MAX_PLAN_EVENT_BATCH_SIZE } from '@cuebird/domain/word-plan/endpoints';
import type { CardEvent } from '@cuebird/domain/word-plan/planEvent';
import { replayWordEvents, type WordProgress } from '@cuebird/domain/word-plan/wordProgress';
import { chunk, difference } from 'es-toolkit';

import { invalidateEndpoints } from '@/data/endpointHooks';
import { deckChangesStore, downloadedDeckStore } from '@/storage/deckStores';

import type { Account } from './account';
import { wordPlanEvent } from './sync/events/wordPlanEvents';
import { selectPendingEvents } from './sync/outbox';

const WORD_PROGRESS_ENDPOINTS = [
  listWordBooksEndpoint,
  listBookWordsEndpoint,
  searchWordsEndpoint,
  ...STUDY_PROGRESS_ENDPOINTS,
];

export type CardAnswer = Exclude<CardEvent['kind'], 'undo'>;

/** What undoAnswer needs. */
export interface RecordedAnswer {
  eventId: string;
  wordId: string;
  previousProgress: WordProgress | null;
}

/** Applies an answer to the device's deck at once, and queues it for the server. */
export function recordAnswer(account: Account, wordId: string, kind: CardAnswer): RecordedAnswer {
  const previousProgress = findProgress(account, wordId);
  const { id, localDate, createdAt } = account.outbox.addEvent(wordPlanEvent, { kind, wordId });
  const event = { id, kind, wordId, localDate, occurredAt: createdAt };
  setProgress(account, wordId, replayWordEvents([event], previousProgress));
  recordDayIfComplete(account);
  return { eventId: id, wordId, previousProgress };
}

export function undoAnswer(account: Account, answer: RecordedAnswer): void {
  const { eventId, wordId, previousProgress } = answer;
  account.outbox.addEvent(wordPlanEvent, { kind: 'undo', wordId, undoneEventId: eventId });
  setProgress(account, wordId, previousProgress);
}

function findProgress(account: Account, wordId: string): WordProgress | null {
  const changedProgress = account.getStore(deckChangesStore).getState().progressByWordId[wordId];
  if (changedProgress !== undefined) return changedProgress;
  const { deck } = account.getStore(downloadedDeckStore).getState();
  return deck?.cards.find((card) => card.word.id === wordId)?.progress ?? null;
}

function setProgress(account: Account, wordId: string, progress: WordProgress | null): void {
  account.getStore(deckChangesStore).setState(({ progressByWordId }) => ({
    progressByWordId: { ...progressByWordId, [wordId]: progress },
  }));
  // The next screen that shows the plan downloads it again; the card screen does not.
  void account.queryClient.invalidateQueries({
    queryKey: [getDeckEndpoint.path],
    refetchType: 'none',
  });
}

function recordDayIfComplete(account: Account): void {
  const changesStore = account.getStore(deckChangesStore);
  const downloadedDeck = account.getStore(downloadedDeckStore).getState().deck;
  if (!downloadedDeck) return;
  const deck = applyDeckChanges(downloadedDeck, changesStore.getState());
  const today = getLocalDate(new Date());
  if (deck.completedDates.includes(today) || !isDayComplete(buildDayQueue(deck, today))) return;

  account.outbox.addEvent(wordPlanEvent, { kind: 'dayCompleted', studyLanguage: deck.book.lang });
  changesStore.setState(({ completedDates }) => ({ completedDates: [...completedDates, today] }));
}

/**
 * Replaces the device's deck with the server's, which has the answers of every device.
 * A device without a deck gets today's cards first, because the learner is waiting for them.
 */
export async function downloadDeck(
  account: Account,
  lang: LearningLanguage,
  signal: AbortSignal,
): Promise<void> {
  if (!hasDeck(account, lang)) await replaceDeck(account, lang, 'today', signal);
  if (hasDeck(account, lang)) await replaceDeck(account, lang, 'offlineDays', signal);
}

function hasDeck(account: Account, lang: LearningLanguage): boolean {
  const state = account.getStore(downloadedDeckStore).getState();
  return state.lang === lang && state.deck !== null;
}

async function replaceDeck(
  account: Account,
  lang: LearningLanguage,
  scope: DeckScope,
  signal: AbortSignal,
): Promise<void> {
  const changesStore = account.getStore(deckChangesStore);
  const sentChanges = changesStore.getState();
  // The deck must contain sentChanges. The outbox sends these events too, which is harmless.
  const pendingEvents = selectPendingEvents(account.outbox.store.getState(), wordPlanEvent);
  for (const batch of chunk(pendingEvents, MAX_PLAN_EVENT_BATCH_SIZE)) {
    await wordPlanEvent.send(account, batch);
  }
  const query = { lang, scope, localDate: getLocalDate(new Date()) };
  const { deck } = await account.api.call(getDeckEndpoint, { query });
  if (signal.aborted) return;

  account.getStore(downloadedDeckStore).setState({ lang, deck });
  changesStore.setState((changes) => removeChanges(changes, sentChanges));
  // Another device's answers, or a lower dailyCount, can complete the day.
  recordDayIfComplete(account);
  if (Object.keys(sentChanges.progressByWordId).length > 0) {
    void invalidateEndpoints(account.queryClient, WORD_PROGRESS_ENDPOINTS);
  }
}

function removeChanges(changes: DeckChanges, removedChanges: DeckChanges): DeckChanges {
  const laterEntries = Object.entries(changes.progressByWordId).filter(
    ([wordId, progress]) => progress !== removedChanges.progressByWordId[wordId],
  );
  return {
    progressByWordId: Object.fromEntries(laterEntries),
    completedDates: difference(changes.completedDates, removedChanges.completedDates),
  };
}
