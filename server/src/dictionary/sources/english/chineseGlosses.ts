import type { PartOfSpeech } from '@cuebird/domain/dictionary/word';
import { uniq } from 'es-toolkit';

export interface GlossGroup {
  /** Null when ECDICT names none. */
  partOfSpeech: PartOfSpeech | null;
  glosses: string[];
}

export const PARTS_OF_SPEECH_BY_MARK: Record<string, PartOfSpeech> = {
  n: 'noun',
  pl: 'noun',
  v: 'verb',
  vt: 'verb',
  vi: 'verb',
  aux: 'verb',
  a: 'adjective',
  adj: 'adjective',
  ad: 'adverb',
  adv: 'adverb',
  pron: 'pronoun',
  prep: 'preposition',
  conj: 'conjunction',
  art: 'determiner',
  num: 'number',
  int: 'interjection',
  interj: 'interjection',
};
const MARK_PATTERN = /^([a-z]+)\.(?:\s*&?\s*[a-z]+\.)*\s*/;
const NOTE_PATTERN = /[(（][^)）]*[)）]|\[[^\]]*\]|<[^>]*>|〈[^〉]*〉|【[^】]*】/g;
/** Remarks about a word's form, and glosses that quote another word. */
const NON_GLOSS_PATTERN = /[a-z]{2}|复数|过去式|分词|人名|姓氏|[男女]子名/i;

function splitGlosses(text: string): string[] {
  return text
    .replace(NOTE_PATTERN, '')
    .replace(/\.{2,}|…+/g, '……')
    .split(/[,，;；]/)
    .map((gloss) => gloss.replace(/\s/g, ''))
    .filter((gloss) => /\p{Script=Han}/u.test(gloss) && !NON_GLOSS_PATTERN.test(gloss));
}

/**
 * Returns the glosses of an ECDICT translation by part of speech, in its order. Lines of a
 * technical field, such as "[医] …", count only when there is no other line.
 */
export function parseGlossGroups(translation: string): GlossGroup[] {
  const lines = translation.split('\n');
  const generalLines = lines.filter((line) => !line.startsWith('['));
  const glossesByPart = new Map<PartOfSpeech | null, string[]>();
  for (const line of generalLines.length > 0 ? generalLines : lines) {
    const partOfSpeech = PARTS_OF_SPEECH_BY_MARK[MARK_PATTERN.exec(line)?.[1] ?? ''] ?? null;
    const glosses = splitGlosses(line.replace(MARK_PATTERN, ''));
    glossesByPart.set(partOfSpeech, uniq([...(glossesByPart.get(partOfSpeech) ?? []), ...glosses]));
  }
  return [...glossesByPart]
    .map(([partOfSpeech, glosses]) => ({ partOfSpeech, glosses }))
    .filter((group) => group.glosses.length > 0);
}
