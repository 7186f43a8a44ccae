import { getStudyLanguage, type StudyLanguage } from '@cuebird/domain/languages';
import { PHONEMES } from '@cuebird/domain/sounds/inventories';

import type { PreparedText } from '../text/preparedText';

/** A language has one silence state, then the beginning, middle and end of each phoneme. */
export const SILENCE_STATE = 0;
export const STATES_PER_PHONEME = 3;

/** The accepted pronunciations of a word, as indexes into the language's phoneme inventory. */
export type WordVariants = number[][];

export function countStates(language: StudyLanguage): number {
  return 1 + STATES_PER_PHONEME * PHONEMES[language].length;
}

export function getPhonemeStates(phonemeId: number): number[] {
  const firstState = 1 + STATES_PER_PHONEME * phonemeId;
  return [firstState, firstState + 1, firstState + 2];
}

export function getWordVariants({ lang, words }: PreparedText): WordVariants[] {
  const inventory = PHONEMES[getStudyLanguage(lang)];
  return words.map((word) =>
    word.pronunciations.map((pronunciation) =>
      pronunciation.map(({ phoneme }) => {
        const phonemeId = inventory.indexOf(phoneme);
        if (phonemeId < 0) throw new RangeError(`phoneme ${phoneme} does not exist in ${lang}`);
        return phonemeId;
      }),
    ),
  );
}
