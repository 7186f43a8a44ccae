import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { buildDayQueue, isDayComplete, selectNextCard } from '../dayQueue';
import { applyDeckChanges } from '../deck';
import { replayWordEvents } from '../wordProgress';
import { createDeck, createEvent } from './deckFactories';

const TODAY = '2027-01-09';

function answerWords(deck, wordIndexes, kind, localDate = TODAY) {
  const entries = wordIndexes.map((index) => {
    const { word, progress } = deck.cards[index];
    return [word.id, replayWordEvents([createEvent(kind, localDate)], progress)];
  });
  return applyDeckChanges(deck, {
    progressByWordId: Object.fromEntries(entries),
    completedDates: [],
  });
}

const getNextWordId = (deck, today = TODAY) => selectNextCard(buildDayQueue(deck, today))?.word.id;

describe('buildDayQueue', () => {
  it('holds dailyCount new words', () => {
    expect(buildDayQueue(createDeck(), TODAY).newCards).toHaveLength(10);
  });

  it('holds only the words that are left on the last day', () => {
    expect(buildDayQueue(createDeck({ wordCount: 3 }), TODAY).leftCount).toBe(3);
  });

  it('replaces a known word with the next new one', () => {
    const deck = answerWords(createDeck(), [0], 'known');

    expect(buildDayQueue(deck, TODAY).newCards.at(-1).word.id).toBe('en:word10');
  });

  it('makes the day after a long break a normal day', () => {
    const deck = answerWords(createDeck(), range(80), 'gotIt');

    const queue = buildDayQueue(deck, '2027-06-01');

    expect([queue.newCards.length, queue.reviewCards.length]).toEqual([10, 30]);
  });

  it("counts today's finished reviews against the limit", () => {
    const learnedDeck = answerWords(createDeck(), range(80), 'gotIt');
    const deck = answerWords(learnedDeck, range(25), 'gotIt', '2027-06-01');

    expect(buildDayQueue(deck, '2027-06-01').reviewCards).toHaveLength(5);
  });

  it('adds extra new words to today only', () => {
    const deck = answerWords(createDeck(), range(12), 'gotIt');

    expect(buildDayQueue(deck, TODAY, 5).newLeftCount).toBe(3);
    expect(buildDayQueue(deck, '2027-01-10').newLeftCount).toBe(10);
  });
});

describe('selectNextCard', () => {
  it('starts with the review that is most likely forgotten', () => {
    const deck = answerWords(answerWords(createDeck(), [0], 'gotIt'), [1], 'unsure');

    expect(getNextWordId(deck, '2027-01-12')).toBe('en:word1');
  });

  it('returns a forgotten word after five other cards', () => {
    const deck = answerWords(createDeck(), [0], 'forgot');

    expect(getNextWordId(answerWords(deck, [1, 2, 3, 4], 'gotIt'))).toBe('en:word5');
    expect(getNextWordId(answerWords(deck, [1, 2, 3, 4, 5], 'gotIt'))).toBe('en:word0');
  });

  it('returns a forgotten word at once when no other card is left', () => {
    const deck = answerWords(answerWords(createDeck(), range(9), 'gotIt'), [9], 'forgot');

    expect(getNextWordId(deck)).toBe('en:word9');
  });
});

describe('isDayComplete', () => {
  it('is true when every card was recalled', () => {
    const deck = answerWords(createDeck(), range(10), 'gotIt');

    expect(isDayComplete(buildDayQueue(deck, TODAY))).toBe(true);
  });

  it('is false when the downloaded deck ran out of new words', () => {
    const deck = answerWords(createDeck({ cardCount: 4 }), range(4), 'gotIt');

    expect(isDayComplete(buildDayQueue(deck, TODAY))).toBe(false);
  });
});
