import type { StudyLanguage } from '@cuebird/domain/languages';
import { partition } from 'es-toolkit';
import { detect } from 'tinyld';

import { joinRows, type CueRow } from './parsedCue';
import { HAN_PATTERN, KANA_PATTERN, matchesScript } from './writingScripts';

/** How a bilingual file arranges the rows of its cues. */
interface BilingualLayout {
  /** ISO 639-1 code. */
  translationLanguage: string;
  isTranslationFirst: boolean;
}

interface SeparatedRows {
  spokenRows: CueRow[];
  translationRows: CueRow[];
}

const SAMPLE_CUE_COUNT = 40;
const MAX_SAMPLE_LENGTH = 2000;
/** Below this length, detection cannot tell apart two languages that share a script. */
const MIN_SAME_SCRIPT_SAMPLE_LENGTH = 40;

/** Returns the language of most of texts: by script for ja and zh, otherwise by statistics. */
function detectLanguage(texts: string[]): string {
  const measureShare = (pattern: RegExp): number =>
    texts.filter((text) => pattern.test(text)).length / texts.length;
  if (measureShare(KANA_PATTERN) >= 1 / 3) {
    return 'ja';
  }
  return measureShare(HAN_PATTERN) >= 1 / 2
    ? 'zh'
    : detect(texts.join(' ').slice(0, MAX_SAMPLE_LENGTH));
}

function splitHalves(rows: CueRow[]): [CueRow[], CueRow[]] {
  const middle = Math.ceil(rows.length / 2);
  return [rows.slice(0, middle), rows.slice(middle)];
}

/** Returns the language of translationTexts when they translate spokenTexts, otherwise null. */
function findTranslationLanguage(
  spokenTexts: string[],
  translationTexts: string[],
  language: StudyLanguage,
): string | null {
  const isMostlyInScript = (texts: string[]): boolean =>
    texts.filter((text) => matchesScript(text, language)).length > texts.length / 2;
  if (!isMostlyInScript(spokenTexts)) {
    return null;
  }
  const translationLanguage = detectLanguage(translationTexts);
  if (!isMostlyInScript(translationTexts)) {
    return translationLanguage;
  }
  const isDetectable =
    language !== 'en' || translationTexts.join('').length >= MIN_SAME_SCRIPT_SAMPLE_LENGTH;
  const isOtherLanguage = translationLanguage !== '' && translationLanguage !== language;
  return isDetectable && isOtherLanguage && detectLanguage(spokenTexts) === language
    ? translationLanguage
    : null;
}

/**
 * Returns the layout of a bilingual file, or null for a monolingual one. One row is too short for
 * language detection, so the first rows of many cues are compared with their last rows.
 */
export function detectBilingualLayout(
  cueRows: CueRow[][],
  language: StudyLanguage,
): BilingualLayout | null {
  const multiRowCues = cueRows.filter((rows) => rows.length > 1);
  if (multiRowCues.length === 0 || multiRowCues.length < cueRows.length / 3) {
    return null;
  }
  const sample = multiRowCues.slice(0, SAMPLE_CUE_COUNT);
  const firstTexts = sample.map((rows) => joinRows(rows.slice(0, 1)));
  const lastTexts = sample.map((rows) => joinRows(rows.slice(-1)));

  const languageBelow = findTranslationLanguage(firstTexts, lastTexts, language);
  if (languageBelow !== null) {
    return { translationLanguage: languageBelow, isTranslationFirst: false };
  }
  const languageAbove = findTranslationLanguage(lastTexts, firstTexts, language);
  return languageAbove === null
    ? null
    : { translationLanguage: languageAbove, isTranslationFirst: true };
}

/** Separates a cue's rows by script, else by position, else by language detection. */
export function separateTranslation(
  rows: CueRow[],
  language: StudyLanguage,
  { translationLanguage, isTranslationFirst }: BilingualLayout,
): SeparatedRows {
  const isAmbiguous = ({ text }: CueRow): boolean =>
    matchesScript(text, language) === matchesScript(text, translationLanguage);

  if (rows.length % 2 === 0 && rows.some(isAmbiguous)) {
    const [upperRows, lowerRows] = splitHalves(rows);
    return isTranslationFirst
      ? { spokenRows: lowerRows, translationRows: upperRows }
      : { spokenRows: upperRows, translationRows: lowerRows };
  }
  const [spokenRows, translationRows] = partition(rows, (row) =>
    isAmbiguous(row)
      ? detect(row.text, { only: [language, translationLanguage] }) !== translationLanguage
      : matchesScript(row.text, language),
  );
  return { spokenRows, translationRows };
}
