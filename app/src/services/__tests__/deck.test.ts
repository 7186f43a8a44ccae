import { applyDeckChanges } from '@cuebird/domain/word-plan/deck';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { omit } from 'es-toolkit';

import { openTestAccount } from '@/__tests__/support/testAccount';
import { deckChangesStore, downloadedDeckStore } from '@/storage/deckStores';

import { downloadDeck, recordAnswer, undoAnswer } from '../deck';

const DECK_ROUTE = 'GET /plans/words/deck';
const DECK = {
  plan: {
    bookId: 'sea',
    dailyCount: 5,
    days: 1,
    startDate: '2027-01-09',
    targetFinishDate: '2027-01-09',
    examDate: null,
    pausedDate: null,
    pastPauses: [],
  },
  book: {
    id: 'sea',
    name: 'Sea',
    nameTranslations: {},
    description: {},
    lang: 'en',
    group: 'imported',
    coverLabel: 'SEA',
    coverColor: 'teal',
    isUnofficial: false,
    wordCount: 2,
    learningCount: 0,
    masteredCount: 0,
  },
  skippedCount: 0,
  completedDates: [],
  scheduledReviewCounts: [],
  cards: ['ferry', 'tide'].map((headword) => ({
    word: {
      id: `en:${headword}`,
      headword,
      phonetic: '',
      partOfSpeech: 'noun',
      meaning: {},
      example: null,
      scene: null,
    },
    progress: null,
    isInBook: true,
  })),
};

let account;
let respondWithDeck;

const download = () => downloadDeck(account, 'en-GB', new AbortController().signal);
const getDeck = () =>
  applyDeckChanges(
    account.getStore(downloadedDeckStore).getState().deck,
    account.getStore(deckChangesStore).getState(),
  );

beforeEach(async () => {
  await AsyncStorage.clear();
  respondWithDeck = () => DECK;
  ({ account } = await openTestAccount(({ route }) =>
    route === DECK_ROUTE ? { deck: respondWithDeck() } : undefined,
  ));
  await download();
});
afterEach(() => account.close());

it('opens a deck that version 1.0.0 stored without pastPauses', () => {
  const storedState = { lang: 'en-GB', deck: { ...DECK, plan: omit(DECK.plan, ['pastPauses']) } };

  expect(downloadedDeckStore.schema.parse(storedState).deck).toEqual(DECK);
});

it("keeps today's cards when the download of the next days fails", async () => {
  account.getStore(downloadedDeckStore).setState(downloadedDeckStore.initialState);
  respondWithDeck = jest.fn().mockReturnValueOnce(DECK).mockReturnValue('invalid');

  await expect(download()).rejects.toThrow();

  expect(getDeck()).toEqual(DECK);
});

it('keeps an answer that is given while the deck downloads', async () => {
  respondWithDeck = () => {
    recordAnswer(account, 'en:ferry', 'gotIt');
    return DECK;
  };

  await download();

  expect(getDeck().book.learningCount).toBe(1);
});

it('undoes an answer that a later download already contains', async () => {
  const answer = recordAnswer(account, 'en:ferry', 'gotIt');
  respondWithDeck = getDeck;
  await download();

  undoAnswer(account, answer);

  expect(getDeck()).toEqual(DECK);
});

it('completes the day only when a forgotten word has been recalled', () => {
  recordAnswer(account, 'en:ferry', 'forgot');
  recordAnswer(account, 'en:tide', 'gotIt');
  expect(getDeck().completedDates).toHaveLength(0);

  recordAnswer(account, 'en:ferry', 'gotIt');

  expect(getDeck().completedDates).toHaveLength(1);
});
