import { randomUUID } from 'node:crypto';

import { sendPlanEvents, simulateCardSession } from '@cuebird/dev/server/testing/cardSessions';
import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import { addDays, getLocalDate } from '@cuebird/domain/localDate';
import { buildDayQueue } from '@cuebird/domain/word-plan/dayQueue';
import { countRemainingWords } from '@cuebird/domain/word-plan/deck';
import {
  getDeckEndpoint,
  getQuickCheckEndpoint,
  pauseWordPlanEndpoint,
  restoreSkippedWordsEndpoint,
  saveWordPlanEndpoint,
  skipEasyWordsEndpoint,
} from '@cuebird/domain/word-plan/endpoints';
import { uniq } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await setUpTestServer();
const TODAY = '2027-01-09';

let learner;
beforeEach(async () => {
  learner = await server.createLearner();
});

function savePlan(fields) {
  const body = { bookId: 'everyday-english', localDate: TODAY, ...fields };
  return learner.call(saveWordPlanEndpoint, { body });
}

async function getDeck(localDate = TODAY, client = learner) {
  return (await client.call(getDeckEndpoint, { query: { localDate } })).deck;
}

function studyOffline(deck, localDate = TODAY, hour = '08') {
  return simulateCardSession(deck, { startedAt: new Date(`${localDate}T${hour}:00Z`) });
}

async function studyOnline(localDate = TODAY) {
  const session = studyOffline(await getDeck(localDate), localDate);
  await sendPlanEvents(learner, session.events);
  return session;
}

const setPaused = (isPaused, localDate) =>
  learner.call(pauseWordPlanEndpoint, { body: { isPaused, localDate } });
const getWordIds = (cards) => cards.map((card) => card.word.id);

describe('PUT /plans/words', () => {
  it('gives 60 days for a book of 3,000 words at 50 a day', async () => {
    const plan = await savePlan({ dailyCount: 50, localDate: undefined });

    expect(plan).toMatchObject({ bookId: 'everyday-english', dailyCount: 50, days: 60 });
  });

  it.each([
    [{ days: 365 }, { dailyCount: 9, days: 334 }],
    [{ days: 1 }, { dailyCount: 200, days: 15 }],
    [{ dailyCount: 1 }, { dailyCount: 5, days: 600 }],
    [{ dailyCount: 1e12 }, { dailyCount: 200, days: 15 }],
    [{ examDate: '2027-02-08' }, { dailyCount: 100, targetFinishDate: '2027-02-07' }],
  ])('derives from %j', async (goal, expected) => {
    expect(await savePlan(goal)).toMatchObject(expected);
  });

  it.each([
    [{}, 'invalidRequest'],
    [{ dailyCount: 0 }, 'invalidRequest'],
    [{ days: -3 }, 'invalidRequest'],
    [{ dailyCount: 12.5 }, 'invalidRequest'],
    [{ examDate: TODAY }, 'examDateTooEarly'],
    [{ dailyCount: 20, bookId: 'no-such-book' }, 'notFound'],
  ])('refuses %j with %s', async (fields, errorCode) => {
    await expect(savePlan(fields)).rejects.toMatchObject({ errorCode });
  });

  it('derives a changed pace from the remaining words', async () => {
    await savePlan({ dailyCount: 100 });
    await studyOnline();

    const plan = await savePlan({ dailyCount: 50, localDate: '2027-01-10' });

    expect(plan).toMatchObject({ days: 58, startDate: TODAY });
  });

  it('loses and skips no word when the book is changed and chosen again', async () => {
    await savePlan({ dailyCount: 20 });
    await studyOnline();
    const { cards, book } = await getDeck();

    await savePlan({ bookId: 'gre', dailyCount: 20 });
    await savePlan({ dailyCount: 20 });

    expect(await getDeck()).toMatchObject({ cards, book });
  });
});

describe('PATCH /plans/words', () => {
  it('moves the finish date by the paused days, once', async () => {
    await savePlan({ dailyCount: 50 });
    await setPaused(true, '2027-01-10');
    await setPaused(false, '2027-01-15');

    const plan = await setPaused(false, '2027-01-16');

    expect(plan).toMatchObject({ pausedDate: null, targetFinishDate: '2027-03-14' });
  });

  it('keeps the dates of a pause that has ended', async () => {
    await savePlan({ dailyCount: 50 });
    await setPaused(true, '2027-01-10');

    const { pastPauses } = await setPaused(false, '2027-01-15');

    expect(pastPauses).toEqual([{ pausedDate: '2027-01-10', resumedDate: '2027-01-15' }]);
  });

  it('refuses without a plan', async () => {
    await expect(setPaused(true, TODAY)).rejects.toMatchObject({ errorCode: 'wordPlanMissing' });
  });
});

describe('deck', () => {
  beforeEach(() => savePlan({ dailyCount: 20 }));

  it('is null for another learner', async () => {
    expect(await getDeck(TODAY, await server.createLearner())).toBeNull();
  });

  it('starts with the words that have a scene', async () => {
    await savePlan({ bookId: 'gre', dailyCount: 200 });

    const sceneFlags = (await getDeck()).cards.map((card) => card.word.scene !== null);

    expect(sceneFlags[0]).toBe(true);
    expect(sceneFlags.lastIndexOf(true) + 1).toBe(sceneFlags.indexOf(false));
  });

  it('keeps reviewing the words of an earlier book', async () => {
    await studyOnline();
    await savePlan({ bookId: 'gre', dailyCount: 20 });

    const { reviewCards } = buildDayQueue(await getDeck('2027-01-12'), '2027-01-12');

    expect(reviewCards).toHaveLength(20);
    expect(reviewCards.map((card) => card.isInBook)).toContain(false);
  });

  it("gives the same queue from today's cards alone as from the whole deck", async () => {
    await studyOnline();
    const localDate = '2027-01-12';

    const { deck } = await learner.call(getDeckEndpoint, { query: { localDate, scope: 'today' } });

    const wholeDeck = await getDeck(localDate);
    expect(deck.cards.length).toBeLessThan(wholeDeck.cards.length);
    expect(buildDayQueue(deck, localDate)).toEqual(buildDayQueue(wholeDeck, localDate));
  });

  it('lasts a week without a connection', async () => {
    let deck = await getDeck();

    for (let dayIndex = 0; dayIndex < 7; dayIndex++) {
      ({ deck } = studyOffline(deck, addDays(TODAY, dayIndex)));
    }

    expect(countRemainingWords(deck.book)).toBe(3000 - 7 * 20);
  });

  it('gives the server and the device the same next day', async () => {
    const { deck: deviceDeck } = await studyOnline();

    const deviceQueue = buildDayQueue(deviceDeck, '2027-01-12');
    const serverQueue = buildDayQueue(await getDeck('2027-01-12'), '2027-01-12');

    expect(serverQueue).toEqual(deviceQueue);
  });
});

describe('POST /plans/words/events', () => {
  beforeEach(() => savePlan({ dailyCount: 20 }));

  it('ignores events that it has already stored', async () => {
    const { events } = await studyOnline();
    const expectedDeck = await getDeck('2027-01-12');

    await sendPlanEvents(learner, events);

    expect(await getDeck('2027-01-12')).toEqual(expectedDeck);
  });

  it('counts once the words that two devices learned and sent at the same time', async () => {
    const deck = await getDeck();
    const sessions = [studyOffline(deck, TODAY, '08'), studyOffline(deck, TODAY, '20')];

    await Promise.all(sessions.map(({ events }) => sendPlanEvents(learner, events)));

    expect(await getDeck()).toMatchObject({ book: { learningCount: 20 }, completedDates: [TODAY] });
  });

  it('keeps both ticks when two devices learned the same words on different days', async () => {
    const deck = await getDeck();

    await sendPlanEvents(learner, studyOffline(deck, '2027-01-10').events);
    await sendPlanEvents(learner, studyOffline(deck, TODAY).events);

    expect((await getDeck()).completedDates).toEqual([TODAY, '2027-01-10']);
  });

  it('applies an undo that arrives before its answer', async () => {
    const [answer] = studyOffline(await getDeck()).events;
    const undo = { ...answer, id: randomUUID(), kind: 'undo', undoneEventId: answer.id };

    await sendPlanEvents(learner, [undo]);
    await sendPlanEvents(learner, [answer]);

    expect((await getDeck()).book.learningCount).toBe(0);
  });

  it('keeps the other answers of a batch that has an unknown word', async () => {
    const [first, second] = studyOffline(await getDeck()).events;

    await sendPlanEvents(learner, [{ ...first, wordId: 'en:zzzz' }, second]);

    const { answeredCards } = buildDayQueue(await getDeck(), TODAY);
    expect(getWordIds(answeredCards)).toEqual([second.wordId]);
  });
});

describe('quick check', () => {
  beforeEach(() => savePlan({ dailyCount: 20 }));

  function skipWords(fields) {
    const body = { id: randomUUID(), passedWordCount: 600, missedWordIds: [], localDate: TODAY };
    return learner.call(skipEasyWordsEndpoint, { body: { ...body, ...fields } });
  }

  it('offers each word among four different options', async () => {
    const { questions } = await learner.call(getQuickCheckEndpoint);

    expect(questions).toHaveLength(40);
    for (const { word, options } of questions) {
      expect(options).toContainEqual(word);
      expect(uniq(options.map((option) => option.meaning.en))).toHaveLength(4);
    }
  });

  it('skips the passed words except the missed one', async () => {
    const { questions } = await learner.call(getQuickCheckEndpoint);

    await skipWords({ missedWordIds: [questions[0].word.id] });

    expect(await getDeck()).toMatchObject({ skippedCount: 599, book: { masteredCount: 599 } });
  });

  it('skips nothing more when the request is repeated', async () => {
    const id = randomUUID();

    await Promise.all([skipWords({ id }), skipWords({ id })]);

    expect((await getDeck()).skippedCount).toBe(600);
  });

  it("leaves today's new words to learn", async () => {
    await skipWords();

    expect(buildDayQueue(await getDeck(), TODAY).newCards).toHaveLength(20);
  });

  it('restores the skipped words and keeps the learned ones', async () => {
    await skipWords();
    await studyOnline();

    await learner.call(restoreSkippedWordsEndpoint);

    expect((await getDeck()).book).toMatchObject({ learningCount: 20, masteredCount: 0 });
  });

  it('is refused when few words are left', async () => {
    await skipWords({ passedWordCount: 2950 });

    await expect(learner.call(getQuickCheckEndpoint)).rejects.toMatchObject({
      errorCode: 'quickCheckUnavailable',
    });
  });
});

describe('a simulated learner', () => {
  const isMissedDay = (dayIndex) => dayIndex % 10 === 3 || (dayIndex >= 8 && dayIndex < 11);

  /** Answers cards on one device, which downloads its deck first unless it is offline. */
  async function study(device, { isOffline = false, ...options }) {
    if (!isOffline) device.deck = await getDeck(getLocalDate(options.startedAt, options.timeZone));
    const session = simulateCardSession(device.deck, options);
    device.deck = session.deck;
    device.outbox.push(...session.events);
    device.newWordIds.push(...session.newWordIds);
  }

  const sendOutbox = (device) => sendPlanEvents(learner, device.outbox.splice(0));

  it('meets each of 3,000 words as new exactly once', { timeout: 400_000 }, async () => {
    const phone = { outbox: [], newWordIds: [] };
    const tablet = { outbox: [], newWordIds: [] };
    await savePlan({ dailyCount: 100 });

    for (let dayIndex = 0; dayIndex < 30; dayIndex++) {
      if (isMissedDay(dayIndex)) continue;
      const date = addDays(TODAY, dayIndex);
      const timeZone = dayIndex < 15 ? 'Asia/Tokyo' : 'America/Los_Angeles';
      const morning = { timeZone, startedAt: new Date(`${date}T01:00Z`) };
      const evening = { timeZone, startedAt: new Date(`${date}T06:00Z`) };
      // Each week the phone alone is used for two days, without a connection.
      if (dayIndex % 7 >= 5) {
        await study(phone, { ...morning, isOffline: true });
        continue;
      }
      await sendOutbox(phone);
      if (dayIndex === 7) await savePlan({ dailyCount: 160, localDate: date });
      await study(tablet, { ...morning, maxAnswerCount: 120 });
      await sendOutbox(tablet);
      await study(phone, evening);
    }
    await sendOutbox(phone);

    const newWordIds = [...phone.newWordIds, ...tablet.newWordIds];
    expect(tablet.newWordIds.length).toBeGreaterThan(0);
    expect([newWordIds.length, uniq(newWordIds).length]).toEqual([3000, 3000]);
    expect(countRemainingWords((await getDeck('2027-03-10')).book)).toBe(0);
  });
});
