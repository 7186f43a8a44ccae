import { randomUUID } from 'node:crypto';

import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import type { TestLearner } from '@cuebird/dev/server/testing/testServer';
import { getWordEndpoint, searchWordsEndpoint } from '@cuebird/domain/dictionary/endpoints';
import { listBookWordsEndpoint, listWordBooksEndpoint } from '@cuebird/domain/word-books/endpoints';
import { eq, ne } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { setClipStatus } from '../../clips/clipChanges';
import { clipLines, clips } from '../../clips/tables';
import { deleteScenes, indexClipsWithoutScenes } from '../../dictionary/sceneIndex';
import { words, wordScenes } from '../../dictionary/tables';
import { findWordIds } from '../../dictionary/wordLookup';
import { mergeWordEvents } from '../../word-plan/wordEvents';
import { bookWords } from '../tables';

const server = await setUpTestServer();
const { database } = server.context;
const american = await server.createLearner({ learnLang: 'en-US' });
const british = await server.createLearner({ learnLang: 'en-GB' });

function getWord(learner: TestLearner, id: string) {
  return learner.call(getWordEndpoint, { params: { id } });
}

async function listHeadwords(learner: TestLearner, bookId: string, query = {}) {
  const { items } = await learner.call(listBookWordsEndpoint, { params: { id: bookId }, query });
  return items.map((word) => word.headword);
}

describe('the built-in books', async () => {
  const rows = await database
    .selectDistinct({ word: words })
    .from(bookWords)
    .innerJoin(words, eq(words.id, bookWords.wordId));
  const bookWordRows = rows.map((row) => row.word);

  it('have the sizes of their lists', async () => {
    const { items } = await american.call(listWordBooksEndpoint, { query: {} });

    expect(Object.fromEntries(items.map((book) => [book.id, book.wordCount]))).toMatchObject({
      'everyday-english': 3000,
      'cet-4': 3849,
      'cet-6': 5407,
      'graduate-entrance': 4801,
      toefl: 6974,
      ielts: 5040,
      gre: 7504,
      'middle-school': 1603,
      'high-school': 3677,
      'tem-4': 5446,
      'tem-8': 2495,
      sat: 2394,
    });
  });

  it('mark our own selections as unofficial', async () => {
    const { items } = await american.call(listWordBooksEndpoint, { query: {} });

    const unofficialIds = items.filter((book) => book.isUnofficial).map((book) => book.id);

    expect(unofficialIds).toEqual(['tem-4', 'tem-8', 'sat', 'gmat', 'toeic']);
  });

  it.each(['ja', 'zh'] as const)('hold at least 600 words in %s', (lang) => {
    expect(
      bookWordRows.filter((word) => word.studyLanguage === lang).length,
    ).toBeGreaterThanOrEqual(600);
  });

  it('give every word a phonetic, a part of speech and its meanings', () => {
    const incompleteWords = bookWordRows.filter(
      ({ phonetic, partOfSpeech, meaning, studyLanguage }) =>
        !phonetic || !partOfSpeech || !meaning.en || (studyLanguage !== 'zh' && !meaning.zh),
    );

    expect(incompleteWords.map((word) => word.id)).toEqual([]);
  });

  it('list the most frequent words first', async () => {
    expect(await listHeadwords(american, 'everyday-english', { limit: 2 })).toEqual(['the', 'be']);
  });
});

describe('a word', () => {
  it('is spelled and pronounced in the American accent', async () => {
    expect(await getWord(american, 'en:harbor')).toMatchObject({
      headword: 'harbor',
      phonetic: 'ˈhɑːrbər',
    });
  });

  it('is spelled and pronounced in the British accent', async () => {
    expect(await getWord(british, 'en:harbor')).toMatchObject({
      headword: 'harbour',
      phonetic: 'ˈhɑːbə',
      example: { text: 'The boats are back in the harbour.' },
    });
  });

  it.each([
    ['en:record', 'noun', 'ˈrekərd'],
    ['en:produce', 'verb', 'prəˈduːs'],
    ['en:emotion', 'noun', 'ɪˈmoʊʃən'],
    ['en:unable', 'adjective', 'ʌnˈeɪbəl'],
  ])('%s is pronounced as the %s', async (id, partOfSpeech, phonetic) => {
    expect(await getWord(american, id)).toMatchObject({ partOfSpeech, phonetic });
  });

  it.each([
    ['en', 'Harbours,', 'en:harbor'],
    ['en', 'went', 'en:go'],
    ['en', 'canceled', 'en:cancel'],
    ['en', 'saw', 'en:see'],
    ['en', 'evening', 'en:evening'],
    ['en', 'captain’s', 'en:captain'],
    ['ja', 'わかる', 'ja:分かる'],
    ['ja', 'は', 'ja:は'],
    ['ja', '限り', 'ja:限り'],
    ['zh', '學習', 'zh:学习'],
  ] as const)('is found from the %s text %j', async (lang, text, wordId) => {
    expect(await findWordIds(database, lang, [text])).toEqual([wordId]);
  });

  it.each([
    ['只', 'zhǐ', 'only'],
    ['只', 'zhī', 'animals'],
    ['行', 'háng', 'row'],
  ])('is found from %s by its reading %s', async (text, reading, meaning) => {
    const [wordId] = await findWordIds(database, 'zh', [text], [reading]);

    expect((await getWord(american, String(wordId))).meaning.en).toContain(meaning);
  });

  it('is not found from a reading that its character does not have', async () => {
    expect(await findWordIds(database, 'zh', ['只'], ['mā'])).toEqual([undefined]);
  });

  it.each(['ja', 'zh'] as const)(
    'exists for every word of the starter clips in %s',
    async (lang) => {
      const lines = await database
        .select({ words: clipLines.words })
        .from(clipLines)
        .innerJoin(clips, eq(clips.id, clipLines.clipId))
        .where(eq(clips.lang, lang));
      const lineWords = lines.flatMap((line) => line.words);
      const baseForms = lineWords.map((word) => word.baseForm);
      const readings = lineWords.map((word) => word.reading);

      const wordIds = await findWordIds(database, lang, baseForms, readings);

      expect(baseForms.filter((_baseForm, index) => !wordIds[index])).toEqual([]);
    },
  );
});

describe('scenes', () => {
  it('point at the word in its line', async () => {
    const { scene } = await getWord(british, 'en:harbor');

    expect(scene?.text.slice(scene.lineWord.startOffset, scene.lineWord.endOffset)).toMatch(
      /^harbour/i,
    );
  });

  it("come only from clips in the learner's accent", async () => {
    const { scene } = await getWord(american, 'en:the');

    expect(scene?.clipId).toMatch(/^en-us-/);
  });

  it('give the pinyin of a Mandarin line, as the example does', async () => {
    const learner = await server.createLearner({ learnLang: 'zh' });

    const { scene, example } = await getWord(learner, 'zh:我');

    expect(scene?.reading).toContain('wǒ');
    expect(example?.reading).toMatch(/^wǒ shì xué/);
  });

  it('come from no members-only clip', async () => {
    const lockedScenes = await database
      .select()
      .from(wordScenes)
      .innerJoin(clips, eq(clips.id, wordScenes.clipId))
      .where(ne(clips.membersOnly, false));

    expect(lockedScenes).toEqual([]);
  });

  it('are rebuilt after a dictionary import has deleted them', async () => {
    const expectedCount = await database.$count(wordScenes);
    await deleteScenes(database, 'ja');

    await indexClipsWithoutScenes(database);

    expect(await database.$count(wordScenes)).toBe(expectedCount);
  });

  it('are removed with a clip that is taken down', async () => {
    const clipId = String((await getWord(british, 'en:coffee')).scene?.clipId);

    await setClipStatus(server.context, database, [clipId], 'rejected');

    expect((await getWord(british, 'en:coffee')).scene?.clipId).not.toBe(clipId);
  });
});

describe("a book's words", async () => {
  const learner = await server.createLearner({ learnLang: 'en-GB' });
  const event = { localDate: '2027-01-09', occurredAt: server.clock.getNow().toISOString() };
  await mergeWordEvents(database, learner.id, [
    { ...event, id: randomUUID(), wordId: 'en:harbor', kind: 'known' },
    { ...event, id: randomUUID(), wordId: 'en:abandon', kind: 'forgot' },
  ]);

  it('count toward every book that holds them', async () => {
    const { items } = await learner.call(listWordBooksEndpoint, { query: {} });

    expect(items.filter(({ id }) => ['cet-4', 'gre'].includes(id))).toMatchObject([
      { learningCount: 1, masteredCount: 1 },
      { learningCount: 1, masteredCount: 1 },
    ]);
  });

  it('are filtered by state', async () => {
    expect(await listHeadwords(learner, 'gre', { state: 'mastered' })).toEqual(['harbour']);
  });

  it("do not show another learner's progress", async () => {
    expect(await listHeadwords(british, 'gre', { state: 'mastered' })).toEqual([]);
  });

  it('are searched with the exact match first', async () => {
    expect((await listHeadwords(learner, 'cet-4', { search: 'Port' }))[0]).toBe('port');
  });

  it.each([
    ['ielts', '图书', 'library'],
    ['ielts', 'went', 'go'],
    ['japanese-n5', 'のみました', '飲む'],
  ])('of %s are found by %j', async (bookId, search, headword) => {
    expect(await listHeadwords(learner, bookId, { search })).toContain(headword);
  });

  it('continue a search on the next page without a gap', async () => {
    const request = { params: { id: 'cet-4' }, query: { search: 'port', limit: 5 } };
    const { nextCursor } = await learner.call(listBookWordsEndpoint, request);

    const secondPage = await listHeadwords(learner, 'cet-4', {
      ...request.query,
      cursor: nextCursor,
    });

    expect(secondPage).toEqual(
      (await listHeadwords(learner, 'cet-4', { search: 'port' })).slice(5, 10),
    );
  });
});

describe('dictionary search', () => {
  it.each([
    ['en-GB', 'harbou', 'harbour'],
    ['en-US', 'COLOUR', 'color'],
    ['en-US', 'bought', 'buy'],
    ['en-US', '图书馆', 'library'],
    ['ja', 'taberu', '食べる'],
    ['ja', '食べました', '食べる'],
    ['ja', 'yomimasen', '読む'],
    ['ja', '高かった', '高い'],
    ['ja', 'cat', '猫'],
    ['zh', 'pengyou', '朋友'],
    ['zh', 'to eat', '吃'],
  ] as const)('in %s finds %j', async (learnLang, search, headword) => {
    const learner = await server.createLearner({ learnLang });

    const { items } = await learner.call(searchWordsEndpoint, { query: { search } });

    expect(items[0].headword).toBe(headword);
  });

  it.each(['h%r', 'h_t', '?!'])('treats %j as text, not as a pattern', async (search) => {
    expect((await american.call(searchWordsEndpoint, { query: { search } })).items).toEqual([]);
  });
});
