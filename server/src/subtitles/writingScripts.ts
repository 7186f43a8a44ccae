import type { StudyLanguage } from '@cuebird/domain/languages';

export const KANA_PATTERN = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
export const HAN_PATTERN = /\p{Script=Han}/u;
const LATIN_PATTERN = /\p{Script=Latin}/u;

/** Returns true when text uses the script of language. Han-only text fits both ja and zh. */
export function matchesScript(text: string, language: string): boolean {
  const hasKana = KANA_PATTERN.test(text);
  const hasHan = HAN_PATTERN.test(text);
  switch (language) {
    case 'ja':
      return hasKana || hasHan;
    case 'zh':
      return hasHan && !hasKana;
    case 'en':
      return !hasKana && !hasHan && LATIN_PATTERN.test(text);
    default:
      return !hasKana && !hasHan;
  }
}

/** Returns false when text has letters and none of them belongs to the script of language. */
export function isReadableIn(text: string, language: StudyLanguage): boolean {
  const hasOwnLetters =
    language === 'en' ? LATIN_PATTERN.test(text) : matchesScript(text, language);
  return hasOwnLetters || !/\p{L}/u.test(text);
}
