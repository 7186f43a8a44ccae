// espeak-ng takes about a minute over the books' words, so its results are stored in content/.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  loadBookDefinitions,
  WORD_BOOKS_DIRECTORY,
} from '@cuebird/content/word-books/bookDefinitions';
import { isEqual } from 'es-toolkit';

import { transcribeWithGuesses } from '../../dictionary/sources/english/guessedPronunciation';
import {
  GENERATED_PHONETICS_PATH,
  pronounceFromDictionary,
  transcribeHeadword,
} from '../../dictionary/sources/english/pronunciation';
import { buildEnglishContent } from './englishBooks';

const books = (await loadBookDefinitions()).filter((book) => book.lang === 'en');
const { entries, bookWordIds } = await buildEnglishContent(books);
const bookWordIdSet = new Set(bookWordIds.flat());
const lines: string[] = [];
for (const entry of entries.filter(({ id }) => bookWordIdSet.has(id))) {
  const phonetics = await transcribeWithGuesses(entry);
  if (!isEqual(phonetics, await transcribeHeadword(entry, pronounceFromDictionary))) {
    lines.push(`${entry.headword}\t${phonetics.american}\t${phonetics.british}\n`);
  }
}
await writeFile(
  path.join(WORD_BOOKS_DIRECTORY, GENERATED_PHONETICS_PATH),
  `headword\tamerican\tbritish\n${lines.sort().join('')}`,
);
console.log(`Wrote ${lines.length} pronunciations to ${GENERATED_PHONETICS_PATH}.`);
