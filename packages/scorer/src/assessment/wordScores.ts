import type { WordScore } from '@cuebird/domain/scoring/assessment';
import { groupBy, meanBy } from 'es-toolkit';

import { type AlignedTake, getPronunciation } from '../alignment/alignTake';
import type { AlignedWord } from '../alignment/alignWords';
import { toTimeRange } from '../features/extractFeatures';
import { type JudgedPhoneme, scoreOmittedPhoneme, scorePhoneme } from './phonemeScores';

const MIN_PRESENCE_LOGIT = 0;

export interface SaidWord extends AlignedWord {
  judgedPhonemes: JudgedPhoneme[];
}

/** The alignment forces words onto any speech; this keeps those that the head recognises. */
export function selectSaidWords(take: AlignedTake, judgedPhonemes: JudgedPhoneme[]): SaidWord[] {
  const phonemesByWord = groupBy(judgedPhonemes, ({ alignedWordIndex }) => alignedWordIndex);
  return take.words
    .map((word, index) => ({ ...word, judgedPhonemes: phonemesByWord[index] }))
    .filter((word) => word.judgedPhonemes[0].presenceLogit >= MIN_PRESENCE_LOGIT);
}

/** Returns a score for every word of the text, omitted ones too. */
export function scoreWords(take: AlignedTake, saidWords: SaidWord[]): WordScore[] {
  const saidWordsByIndex = new Map(saidWords.map((word) => [word.wordIndex, word]));
  return take.preparedText.words.map(({ text, reading, pronunciations }, wordIndex) => {
    const said = saidWordsByIndex.get(wordIndex);
    const phonemeScores = said
      ? getPronunciation(take, said).map((expected, position) =>
          scorePhoneme(take, expected, said.judgedPhonemes[position]),
        )
      : pronunciations[0].map(scoreOmittedPhoneme);
    return {
      text,
      reading,
      score: Math.round(meanBy(phonemeScores, ({ score }) => score)),
      timeRange: said ? toTimeRange(take.features, said) : null,
      phonemeScores,
    };
  });
}

export function averagePhonemeScores(wordScores: WordScore[]): number {
  return meanBy(
    wordScores.flatMap(({ phonemeScores }) => phonemeScores),
    ({ score }) => score,
  );
}
