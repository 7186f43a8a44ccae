import type { BookDefinition, TagSelection } from '@cuebird/content/word-books/bookDefinitions';
import { createWordId } from '@cuebird/domain/dictionary/wordText';
import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { readContentFile, readContentTable } from '../../dictionary/sources/contentFiles';
import type { EcdictRow } from '../../dictionary/sources/english/ecdict';
import {
  buildEnglishDictionary,
  CORE_WORDS_PATH,
  type EnglishDictionary,
} from '../../dictionary/sources/english/englishDictionary';
import { loadOwnDescriptions } from '../../dictionary/sources/english/meanings';
import { addPhonetics } from '../../dictionary/sources/english/pronunciation';
import { VARIANT_ID_SUFFIX, type DictionaryEntry } from '../../dictionary/sources/entry';
import type { LanguageContent } from './languageContent';

function matchesTags(row: EcdictRow, selection: TagSelection): boolean {
  const hasTag = (tag: string): boolean => row.examTags.includes(tag);
  return (
    selection.tags.some(hasTag) &&
    selection.requiredTags.every(hasTag) &&
    !selection.excludedTags.some(hasTag) &&
    Math.min(row.americanRank, row.britishRank) <= (selection.maxRank ?? Infinity)
  );
}

/** Where an exam lists both "harbor" and "harbour", this card teaches the other accent's. */
function createSpellingVariant(entry: DictionaryEntry): DictionaryEntry {
  if (!entry.britishHeadword) throw new Error(`A book lists headword ${entry.headword} twice`);
  return {
    id: entry.id + VARIANT_ID_SUFFIX,
    headword: entry.britishHeadword,
    britishHeadword: entry.headword,
    phonetic: '',
    partOfSpeech: entry.partOfSpeech,
    meaning: {
      en: `(another spelling) ${entry.meaning.en}`,
      zh: `${entry.meaning.zh}（另一种拼法）`,
    },
    forms: [],
  };
}

function getEntry(dictionary: EnglishDictionary, headword: string): DictionaryEntry {
  const entry = dictionary.entriesById.get(createWordId('en', headword));
  if (!entry) throw new Error(`No meaning for headword ${headword}; add it to supplement.tsv`);
  return entry;
}

async function selectByTags(
  dictionary: EnglishDictionary,
  selection: TagSelection,
): Promise<DictionaryEntry[]> {
  const replacements = await readContentTable(
    'english/replacements.tsv',
    z.object({ listed: z.string(), headword: z.string() }),
  );
  const entries = new Set<DictionaryEntry>();
  for (const row of dictionary.examRows.filter((each) => matchesTags(each, selection))) {
    const replacement = replacements.find(({ listed }) => listed === row.headword);
    const entry =
      dictionary.entriesByRow.get(row) ?? getEntry(dictionary, (replacement ?? row).headword);
    entries.add(entries.has(entry) ? createSpellingVariant(entry) : entry);
  }
  return [...entries];
}

function sortByFrequency(entries: DictionaryEntry[]): DictionaryEntry[] {
  return sortBy(entries, [(entry) => entry.frequencyRank ?? Infinity]);
}

async function selectEntries(
  dictionary: EnglishDictionary,
  selection: BookDefinition['words'],
): Promise<DictionaryEntry[]> {
  if ('tags' in selection) return sortByFrequency(await selectByTags(dictionary, selection));
  const headwords =
    'file' in selection
      ? (await readContentFile(selection.file)).trim().split(/\r?\n/)
      : [...(await loadOwnDescriptions(CORE_WORDS_PATH)).keys()];
  const entries = sortByFrequency(uniq(headwords.map((word) => getEntry(dictionary, word))));
  return 'commonestCount' in selection ? entries.slice(0, selection.commonestCount) : entries;
}

export async function buildEnglishContent(books: BookDefinition[]): Promise<LanguageContent> {
  const dictionary = await buildEnglishDictionary();
  const bookEntries = await Promise.all(books.map((book) => selectEntries(dictionary, book.words)));
  const bookWordIds = bookEntries.map((entries) => entries.map((entry) => entry.id));
  const entries = uniqBy(
    [...dictionary.entriesById.values(), ...bookEntries.flat()],
    (entry) => entry.id,
  );
  await addPhonetics(entries);
  return { entries, bookWordIds };
}
