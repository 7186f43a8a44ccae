import type { BookDefinition } from '@cuebird/content/word-books/bookDefinitions';
import type { StudyLanguage } from '@cuebird/domain/languages';

import { serializeWords } from '../../dictionary/serializeWords';
import type { DictionaryEntry } from '../../dictionary/sources/entry';
import { mergeEntries } from '../../dictionary/sources/mergeEntries';
import { loadOwnList } from '../../dictionary/sources/ownLists';

export interface ContentRequest {
  studyLanguage: StudyLanguage;
  books: BookDefinition[];
}

export interface LanguageContent {
  entries: DictionaryEntry[];
  /** The words of each requested book, the most frequent first. */
  bookWordIds: string[][];
}

export interface SerializedContent extends Omit<LanguageContent, 'entries'> {
  wordBatches: string[];
}

const SUPPLEMENT_PATHS = { ja: 'japanese/supplement.tsv', zh: 'mandarin/supplement.tsv' };

async function buildFromOwnLists(
  studyLanguage: 'ja' | 'zh',
  books: BookDefinition[],
  dictionaryEntries: DictionaryEntry[],
): Promise<LanguageContent> {
  const bookEntries = await Promise.all(
    books.map((book) => {
      if (!('file' in book.words)) throw new Error(`Book ${book.id} must set words.file`);
      return loadOwnList(studyLanguage, book.words.file);
    }),
  );
  const supplement = await loadOwnList(studyLanguage, SUPPLEMENT_PATHS[studyLanguage]);
  return {
    entries: mergeEntries(studyLanguage, [...bookEntries.flat(), ...supplement], dictionaryEntries),
    bookWordIds: bookEntries.map((entries) => entries.map((entry) => entry.id)),
  };
}

/** The imports are dynamic so that each thread loads only the dictionaries that it needs. */
async function buildLanguageContent({
  studyLanguage,
  books,
}: ContentRequest): Promise<LanguageContent> {
  switch (studyLanguage) {
    case 'en': {
      const { buildEnglishContent } = await import('./englishBooks');
      return buildEnglishContent(books);
    }
    case 'ja': {
      const { loadJapaneseDictionary } =
        await import('../../dictionary/sources/japaneseDictionary');
      return buildFromOwnLists('ja', books, loadJapaneseDictionary());
    }
    case 'zh': {
      const { loadMandarinDictionary } =
        await import('../../dictionary/sources/mandarinDictionary');
      return buildFromOwnLists('zh', books, loadMandarinDictionary());
    }
  }
}

export async function buildSerializedContent(request: ContentRequest): Promise<SerializedContent> {
  const { entries, bookWordIds } = await buildLanguageContent(request);
  return { wordBatches: serializeWords(request.studyLanguage, entries), bookWordIds };
}
