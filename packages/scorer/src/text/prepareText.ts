import type { LearningLanguage } from '@cuebird/domain/languages';
import { uniqBy } from 'es-toolkit';
import { normalizeText } from './normalizeText';
import {
  type ExpectedPhoneme,
  formatPronunciation,
  type PreparedText,
  type PreparedWord,
} from './preparedText';
import { findOverrides, type OverrideMatch, type ReadingOverrides } from './readingOverrides';
import { MAX_VARIANT_COUNT } from './variants';
import type { WordDraft } from './wordDraft';

const PHRASE_BREAK_PATTERN = /[.,;:!?。、—–―~〜()「」『』\n]|--|\s-/;

/** Imports the language's module on first use, since each one loads its dictionaries. */
async function draftWords(
  text: string,
  lang: LearningLanguage,
  overrides: OverrideMatch[],
): Promise<WordDraft[]> {
  if (lang === 'ja') {
    const { draftJapaneseWords } = await import('./japanese/japaneseWords');
    return draftJapaneseWords(text, overrides);
  }
  if (lang === 'zh') {
    const { draftMandarinWords } = await import('./mandarin/mandarinWords');
    return draftMandarinWords(text, overrides);
  }
  const { draftEnglishWords } = await import('./english/englishWords');
  return draftEnglishWords(text, lang);
}

function selectPronunciations(pronunciations: ExpectedPhoneme[][]): ExpectedPhoneme[][] {
  return uniqBy(
    pronunciations.filter((phonemes) => phonemes.length > 0),
    formatPronunciation,
  ).slice(0, MAX_VARIANT_COUNT);
}

/**
 * Splits a line into words with their accepted pronunciations. In Japanese and Mandarin, readings
 * replaces the dictionary for the words that it names. Text that lang cannot read is left out.
 */
export async function prepareText(
  text: string,
  lang: LearningLanguage,
  readings: ReadingOverrides = {},
): Promise<PreparedText> {
  const { text: normalizedText, getSourceRange } = normalizeText(text);
  const drafts = (await draftWords(normalizedText, lang, findOverrides(normalizedText, readings)))
    .map((draft) => ({ ...draft, pronunciations: selectPronunciations(draft.pronunciations) }))
    .filter((draft) => draft.pronunciations.length > 0);

  const words = drafts.map((draft, index): PreparedWord => {
    const range = getSourceRange(draft);
    const wordText = text.slice(range.startOffset, range.endOffset);
    const nextDraft = drafts.at(index + 1);
    const moveToSourceLetters = (phoneme: ExpectedPhoneme): ExpectedPhoneme => {
      const letters = getSourceRange({
        startOffset: draft.startOffset + phoneme.startOffset,
        endOffset: draft.startOffset + phoneme.endOffset,
      });
      return {
        ...phoneme,
        startOffset: letters.startOffset - range.startOffset,
        endOffset: letters.endOffset - range.startOffset,
      };
    };
    return {
      text: wordText,
      ...range,
      reading: draft.reading,
      baseForm: draft.baseForm ?? wordText,
      endsPhrase:
        !nextDraft ||
        PHRASE_BREAK_PATTERN.test(normalizedText.slice(draft.endOffset, nextDraft.startOffset)),
      pronunciations:
        draft.reading === null
          ? draft.pronunciations.map((phonemes) => phonemes.map(moveToSourceLetters))
          : draft.pronunciations,
    };
  });
  return { lang, text, words };
}
