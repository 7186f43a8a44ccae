import { range } from 'es-toolkit';

let eventCount = 0;

/** Each event occurs one second after the previous one that this function created. */
export function createEvent(kind, localDate, fields = {}) {
  eventCount += 1;
  const occurredAt = new Date(Date.UTC(2027, 0, 1) + eventCount * 1000).toISOString();
  return { id: `event-${eventCount}`, wordId: 'en:word0', kind, localDate, occurredAt, ...fields };
}

export function createDeck({ wordCount = 100, cardCount = wordCount, dailyCount = 10 } = {}) {
  return {
    plan: { dailyCount },
    book: { wordCount, learningCount: 0, masteredCount: 0 },
    completedDates: [],
    cards: range(cardCount).map((index) => ({
      word: { id: `en:word${index}` },
      progress: null,
      isInBook: true,
    })),
  };
}
