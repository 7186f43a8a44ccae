import type { InterfaceLanguage, StudyLanguage, Translations } from '../languages';
import type { WordSummary } from './word';

const EDGE_PUNCTUATION = /^[\p{P}\p{S}\s]+|[\p{P}\p{S}\s]+$/gu;
/** Lower-case letters and common Chinese characters: most of the dictionary's million texts. */
const NORMALIZED_TEXT = /^[a-z\u4e00-\u9fff]*$/;

export function trimPunctuation(text: string): string {
  return text.replace(EDGE_PUNCTUATION, '');
}

/** Applies NFKC and case folding and trims punctuation, so that "Harbour," equals "harbour". */
export function normalizeWordText(text: string): string {
  if (NORMALIZED_TEXT.test(text)) return text;
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .replace(/\p{C}/gu, '')
    .replace(EDGE_PUNCTUATION, '');
}

export function createWordId(studyLanguage: StudyLanguage, headword: string): string {
  return `${studyLanguage}:${normalizeWordText(headword)}`;
}

/** Returns IPA between slashes, or the reading; empty when the reading repeats the headword. */
export function formatPhonetic({
  id,
  headword,
  phonetic,
}: Pick<WordSummary, 'id' | 'headword' | 'phonetic'>): string {
  if (id.startsWith('en:')) return phonetic && `/${phonetic}/`;
  return phonetic === headword ? '' : phonetic;
}

/** Joins the readings of a line's words; undefined in English, where they have none. */
export function joinReadings(readings: (string | null)[]): string | undefined {
  return readings.filter(Boolean).join(' ') || undefined;
}

/** Returns the meaning in interfaceLanguage, or in the other language when that one is absent. */
export function selectMeaning(meaning: Translations, interfaceLanguage: InterfaceLanguage): string {
  return meaning[interfaceLanguage] ?? meaning.en ?? meaning.zh ?? '';
}
