import { omit, pick } from 'es-toolkit';

import { foldReading } from '../dictionary/searchKeys';
import type { Word, WordSummary } from '../dictionary/word';
import { createWordId, normalizeWordText } from '../dictionary/wordText';
import type { StudyLanguage } from '../languages';
import type { NotebookEntry, SourceMedia } from './notebookEntry';

export function findSourceMedia(
  { source }: NotebookEntry,
  media: SourceMedia[],
): SourceMedia | undefined {
  return media.find(({ kind, id }) => kind === source?.kind && id === source.id);
}

/** Returns entry as a card. Its source line is the scene, or the example when it has no video. */
export function convertEntryToWord(
  studyLanguage: StudyLanguage,
  entry: NotebookEntry,
  media: SourceMedia[],
): Word {
  const { source } = entry;
  const word = entry.word ?? {
    id: createWordId(studyLanguage, entry.text),
    headword: entry.text,
    phonetic: (source?.lineWord.text === entry.text && source.lineWord.reading) || '',
    partOfSpeech: null,
    meaning: {},
    example: null,
  };
  if (!source) return { ...word, scene: null };

  const sourceMedia = findSourceMedia(entry, media);
  if (!sourceMedia?.aspectRatio) {
    return { ...word, example: pick(source, ['text', 'reading', 'translations']), scene: null };
  }
  const scene = {
    ...omit(source, ['kind', 'id']),
    ...pick(sourceMedia, ['mediaUrl', 'coverUrl']),
    clipId: source.id,
    clipTitle: sourceMedia.title,
    aspectRatio: sourceMedia.aspectRatio,
  };
  return { ...word, scene };
}

/** Matches the tapped text, the headword, the reading and the meaning in either language. */
export function matchesEntrySearch(
  studyLanguage: StudyLanguage,
  { text, word }: NotebookEntry,
  searchText: string,
): boolean {
  const search = normalizeWordText(searchText);
  const texts = [text, word?.headword, word?.meaning.en, word?.meaning.zh];
  if (normalizeWordText(texts.join(' ')).includes(search)) return true;
  if (studyLanguage === 'en' || !word) return false;
  const reading = foldReading(studyLanguage, word.phonetic);
  return reading.includes(foldReading(studyLanguage, search) || search);
}

/** Returns the entry that holds word, in any of its forms. */
export function findWordEntry(
  entries: NotebookEntry[],
  word: WordSummary,
): NotebookEntry | undefined {
  const headword = word.headword.toLowerCase();
  return entries.find((entry) => entry.wordId === word.id || entry.text.toLowerCase() === headword);
}
