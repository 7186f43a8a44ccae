import { groupBy, meanBy, range } from 'es-toolkit';

import type { AlignedTake } from '../alignment/alignTake';
import type { AlignedWord } from '../alignment/alignWords';
import { SILENCE_STATE } from '../alignment/states';
import { getFrameRow } from '../features/frames';
import type { JudgedPhoneme } from './phonemeScores';
import { toProbability } from './scales';

const MIN_PRESENCE_LOGIT = 0;
/** An uncertain word counts as said when the rest of the line clearly was. */
const MAX_CONTEXT_BONUS = 2;
/** Under this, the lyrics were aligned with instruments. */
const MIN_SUNG_VOICE_SHARE = 0.12;
// The state scores of a frame in which a voice sings the expected phoneme.
const MAX_SILENCE_SCORE = -4;
const MIN_EXPECTED_SCORE = -2;

export interface SaidWord extends AlignedWord {
  judgedPhonemes: JudgedPhoneme[];
}

/** Returns the share of the aligned phonemes that a voice clearly sings in at least one frame. */
function measureVoiceShare({ words, unadjustedScores, frameStates }: AlignedTake): number {
  const isSung = (frame: number): boolean => {
    const scores = getFrameRow(unadjustedScores, frame);
    return (
      scores[SILENCE_STATE] <= MAX_SILENCE_SCORE && scores[frameStates[frame]] >= MIN_EXPECTED_SCORE
    );
  };
  return meanBy(
    words.flatMap((word) => word.phonemes),
    ({ startFrame, endFrame }) => Number(range(startFrame, endFrame).some(isSung)),
  );
}

/** The alignment forces words onto any speech; this keeps those that the head recognises. */
export function selectSaidWords(take: AlignedTake, judgedPhonemes: JudgedPhoneme[]): SaidWord[] {
  if (take.mode === 'song' && measureVoiceShare(take) < MIN_SUNG_VOICE_SHARE) return [];
  const phonemesByWord = groupBy(judgedPhonemes, ({ alignedWordIndex }) => alignedWordIndex);
  const linePresence = meanBy(judgedPhonemes, ({ presenceLogit }) => toProbability(presenceLogit));
  const minLogit = MIN_PRESENCE_LOGIT - MAX_CONTEXT_BONUS * linePresence;
  return take.words
    .map((word, index) => ({ ...word, judgedPhonemes: phonemesByWord[index] }))
    .filter((word) => word.judgedPhonemes[0].presenceLogit >= minLogit);
}
