import type { ExpectedPhoneme } from './preparedText';

/** A word in Latin letters inside a Japanese or Chinese line. */
export const LATIN_WORD_PATTERN = /\p{Script=Latin}+(?:'\p{Script=Latin}+)*/gu;

/** Returns the American pronunciations of word. The English dictionary loads on first use. */
export async function pronounceLatinWord(word: string): Promise<ExpectedPhoneme[][]> {
  const { draftEnglishWords } = await import('./english/englishWords');
  return (await draftEnglishWords(word, 'en-US')).flatMap((draft) => draft.pronunciations);
}
