import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import { listBookWordsEndpoint } from '@cuebird/domain/word-books/endpoints';
import { eq } from 'drizzle-orm';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { importWordBook, type BookOptions } from '../importWordBook';
import { refreshImportedBooks } from '../saveBook';
import { bookWords } from '../tables';

const server = await setUpTestServer();
const learner = await server.createLearner({ learnLang: 'en-US' });

async function importFile(content: string | Buffer, overrides: Partial<BookOptions> = {}) {
  const options = {
    id: randomUUID(),
    name: 'List',
    lang: 'en' as const,
    coverLabel: 'LIST',
    ...overrides,
  };
  const filePath = path.join(server.context.config.MEDIA_DIRECTORY, 'list.csv');
  await writeFile(filePath, content);
  const report = await importWordBook(server.context.database, filePath, options);
  const { items } = await learner.call(listBookWordsEndpoint, { params: options, query: {} });
  return { report, words: items, headwords: items.map((word) => word.headword) };
}

describe('a file as spreadsheets save it', () => {
  it.each([
    ['a byte order mark and CRLF', '\ufeffWord,Rank\r\ninvoice,1\r\nbudget,2\r\n'],
    ['semicolons', 'Word;Share\ninvoice;1,5\nbudget;2,5\n'],
    ['UTF-16 with tabs', iconv.encode('Rank\tWord\r\n\tinvoice\r\n2\tbudget', 'utf16')],
    ['a title and empty rows', 'Office words,\n,\nword,rank\ninvoice,1\n,\n\nbudget,2\n,\n'],
    ['quotation marks and padding', '"word", "rank"\n" Invoice ", 1\nbudget , 2\n'],
    [
      'Chinese headings in GBK',
      iconv.encode('单词,释义\ninvoice,发票；开具发票\nbudget,预算；安排开支', 'gbk'),
    ],
  ])('is read with %s', async (_name, content) => {
    expect((await importFile(content)).headwords).toEqual(['invoice', 'budget']);
  });
});

it('fills missing meanings from the dictionary', async () => {
  const { words } = await importFile('word\nbudget');

  expect(words[0].meaning.zh).toBe('预算');
});

it("adds an unknown word with the file's meaning and a phonetic", async () => {
  const { words } = await importFile('word,meaning,chinese\npodcast,"a show, as audio",播客');

  expect(words).toMatchObject([
    { phonetic: 'ˈpɔːdkæst', meaning: { en: 'a show, as audio', zh: '播客' } },
  ]);
});

it('merges rows that name one word', async () => {
  const { report } = await importFile('word\ncolor\nColour\nbudget');

  expect(report).toMatchObject({ wordCount: 2, duplicateCount: 1 });
});

it('keeps two readings of the same kanji apart', async () => {
  const { words } = await importFile(
    'word,reading,meaning\n上手,じょうず,skilful\n上手,かみて,stage left',
    { lang: 'ja' },
  );

  expect(words.map((word) => word.phonetic)).toEqual(['じょうず', 'かみて']);
});

it('names each row that it leaves out', async () => {
  const { report } = await importFile('word\nbudget\n\nzzyzx\ninvoice');

  expect(report.omissions).toEqual(['Line 4, "zzyzx": no meaning in the file or the dictionary.']);
});

it('replaces an imported book with the same id', async () => {
  await importFile('word\nbudget', { id: 'office' });

  expect((await importFile('word\ninvoice', { id: 'office' })).headwords).toEqual(['invoice']);
});

it('makes a book from version 1.0.0 searchable, in its order, after a dictionary import', async () => {
  const { database } = server.context;
  await importFile('word\nsupport\nreport\nbudget', { id: 'released' });
  await database.update(bookWords).set({ searchText: '' }).where(eq(bookWords.bookId, 'released'));

  await refreshImportedBooks(database, 'en');

  const request = { params: { id: 'released' }, query: { search: 'port' } };
  const { items } = await learner.call(listBookWordsEndpoint, request);
  expect(items.map((word) => word.headword)).toEqual(['support', 'report']);
});

it('does not replace a built-in book', async () => {
  await expect(importFile('word\nbudget', { id: 'gre' })).rejects.toThrow('built in');
});

it.each([
  ['no header', 'invoice,a bill\n', 'no column named "word"'],
  ['no rows', 'word,meaning\n', 'got 0'],
  ['too many rows', `word\n${'budget\n'.repeat(20_001)}`, 'got 20001'],
  ['an unclosed quotation', 'word,meaning\nbudget,money\ninvoice,"a bill\ntax,a charge', 'Line 3'],
  ['an unquoted separator', 'word,meaning\nzzyzx,a place, far away', 'Line 2 has more cells'],
  ['words of another language', 'word,meaning\n猫,cat\n犬,dog', 'check --lang'],
])('refuses a file with %s and names the cause', async (_name, content, message) => {
  await expect(importFile(content)).rejects.toThrow(message);
});
