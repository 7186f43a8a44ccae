import type { WordScore } from '@cuebird/domain/scoring/assessment';
import { meanBy } from 'es-toolkit';

import { type AlignedTake, getPronunciation } from '../alignment/alignTake';
import { toTimeRange } from '../features/extractFeatures';
import type { PreparedWord } from '../text/preparedText';
import { scoreOmittedPhoneme, scorePhoneme } from './phonemeScores';
import type { SaidWord } from './saidWords';

export function scoreOmittedWord({ text, reading, pronunciations }: PreparedWord): WordScore {
  const phonemeScores = pronunciations[0].map(scoreOmittedPhoneme);
  return { text, reading, score: 0, timeRange: null, phonemeScores };
}

/** Returns a score for every word of the text, omitted ones too. */
export function scoreWords(take: AlignedTake, saidWords: SaidWord[]): WordScore[] {
  const wordScores = take.preparedText.words.map(scoreOmittedWord);
  for (const word of saidWords) {
    const phonemeScores = word.judgedPhonemes.map((judged, position) =>
      scorePhoneme(take, getPronunciation(take, word), position, judged),
    );
    wordScores[word.wordIndex] = {
      ...wordScores[word.wordIndex],
      score: Math.round(meanBy(phonemeScores, ({ score }) => score)),
      timeRange: toTimeRange(take.features, word),
      phonemeScores,
    };
  }
  return wordScores;
}

export function averagePhonemeScores(wordScores: WordScore[]): number {
  return meanBy(
    wordScores.flatMap(({ phonemeScores }) => phonemeScores),
    ({ score }) => score,
  );
}
