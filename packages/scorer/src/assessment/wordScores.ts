import type { WordScore } from '@cuebird/domain/scoring/assessment';
import { groupBy, meanBy } from 'es-toolkit';

import { type AlignedTake, getPronunciation } from '../alignment/alignTake';
import type { AlignedWord } from '../alignment/alignWords';
import { toTimeRange } from '../features/extractFeatures';
import type { PreparedWord } from '../text/preparedText';
import { type JudgedPhoneme, scoreOmittedPhoneme, scorePhoneme } from './phonemeScores';
import { toProbability } from './scales';

const MIN_PRESENCE_LOGIT = 1;
/** A doubtful word counts as said when the rest of the line clearly was. */
const MAX_CONTEXT_BONUS = 3;
/** The head was fitted on speech, and doubts sung words. Instruments must not get this bonus. */
const SONG_PRESENCE_BONUS = 3;

export interface SaidWord extends AlignedWord {
  judgedPhonemes: JudgedPhoneme[];
}

/** The alignment forces words onto any speech; this keeps those that the head recognises. */
export function selectSaidWords(take: AlignedTake, judgedPhonemes: JudgedPhoneme[]): SaidWord[] {
  const phonemesByWord = groupBy(judgedPhonemes, ({ alignedWordIndex }) => alignedWordIndex);
  const bonus = take.mode === 'song' ? SONG_PRESENCE_BONUS * take.speechShare : 0;
  const linePresence = meanBy(judgedPhonemes, ({ presenceLogit }) =>
    toProbability(presenceLogit + bonus),
  );
  const minLogit = MIN_PRESENCE_LOGIT - MAX_CONTEXT_BONUS * linePresence;
  return take.words
    .map((word, index) => ({ ...word, judgedPhonemes: phonemesByWord[index] }))
    .filter((word) => word.judgedPhonemes[0].presenceLogit + bonus >= minLogit);
}

export function scoreOmittedWord({ text, reading, pronunciations }: PreparedWord): WordScore {
  const phonemeScores = pronunciations[0].map(scoreOmittedPhoneme);
  return { text, reading, score: 0, timeRange: null, phonemeScores };
}

/** Returns a score for every word of the text, omitted ones too. */
export function scoreWords(take: AlignedTake, saidWords: SaidWord[]): WordScore[] {
  const wordScores = take.preparedText.words.map(scoreOmittedWord);
  for (const word of saidWords) {
    const phonemeScores = getPronunciation(take, word).map((expected, position) =>
      scorePhoneme(take, expected, word.judgedPhonemes[position]),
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
