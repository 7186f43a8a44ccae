import { uniq } from 'es-toolkit';
import { toHiragana } from 'wanakana';

import type { StudyLanguage, Translations } from '../languages';
import { normalizeWordText } from './wordText';

/** Most readings need no conversion, which is slow. */
const HIRAGANA_PATTERN = /^[ぁ-ん]*$/;

/** Returns pinyin as it is typed: without tones or spaces, and with v for ü. */
function foldPinyin(pinyin: string): string {
  return pinyin
    .normalize('NFD')
    .replace(/u(\u0308|:)/g, 'v')
    .replace(/[\p{M}\s'\d]/gu, '');
}

/** Returns text in the form in which readings are compared: hiragana, or plain pinyin. */
export function foldReading(studyLanguage: StudyLanguage, text: string): string {
  const normalizedText = normalizeWordText(text);
  if (studyLanguage === 'ja' && !HIRAGANA_PATTERN.test(normalizedText)) {
    return toHiragana(normalizedText, { convertLongVowelMark: false });
  }
  return studyLanguage === 'zh' ? foldPinyin(normalizedText) : normalizedText;
}

/** Splits "to eat; to have (a meal)" into "eat" and "have", in every language of meaning. */
export function splitGlosses(meaning: Translations): string[] {
  const glosses = [meaning.en, meaning.zh]
    .join(';')
    .replace(/[(（][^)）]*[)）]/g, '')
    .split(/[;；]/)
    .map((gloss) => normalizeWordText(gloss).replace(/^(to|an?|the) |(?<=..)[的地]$/g, ''));
  return uniq(glosses.filter(Boolean));
}
