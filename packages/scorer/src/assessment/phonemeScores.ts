import type { PhonemeScore } from '@cuebird/domain/scoring/assessment';
import { FAIR_SCORE_MIN } from '@cuebird/domain/scoring/scoreRules';
import { isVowel } from '@cuebird/domain/sounds/inventories';

import type { AlignedTake } from '../alignment/alignTake';
import type { PhonemeEvidence } from '../evidence/phonemeEvidence';
import type { PhonemeJudgement } from '../models/headModel';
import type { ExpectedPhoneme } from '../text/preparedText';
import { getAccuracyRating } from './expertRatings';
import { findHeardPhoneme } from './heardPhonemes';
import { getIdentityThreshold } from './identityThresholds';
import { applyScale, MAX_SCORE, toProbability, toScore } from './scales';
import { scoreTone } from './toneScores';

/** The experts give even the weakest learners 70% of the marks, so their scale is stretched. */
const QUALITY_EXPONENT = 2.5;
/** What every phoneme loses in a take that the experts would find hard to understand. */
const MAX_ACCENT_LOSS = 0.15;
/** Singing blurs sounds, so it takes more evidence to mark one. */
const SONG_LOGIT_BONUS = 1;

const FAIR_RATING = FAIR_SCORE_MIN / MAX_SCORE;
const MARKED_RATING = (FAIR_SCORE_MIN - 1) / MAX_SCORE;
// A margin is the distance of an identity logit from its threshold.
const CERTAIN_ERROR_MARGIN = -12;
const FULL_RATING_MARGIN = 0.5;

const MAX_MISHEARD_MARGIN = -1.5;

export interface JudgedPhoneme extends PhonemeEvidence, PhonemeJudgement {
  /** Present on a spoken Mandarin final. */
  toneProbabilities?: number[];
}

export function scoreOmittedPhoneme(expected: ExpectedPhoneme): PhonemeScore {
  const { phoneme, soundId, startOffset, endOffset } = expected;
  return { phoneme: soundId ?? phoneme, score: 0, startOffset, endOffset, heardAs: null };
}

/** A likely error scores just under fair, which marks it, and a certain one scores 0. */
function rateIdentity(margin: number): number {
  return margin < 0
    ? MARKED_RATING * applyScale(margin, [CERTAIN_ERROR_MARGIN, 0])
    : FAIR_RATING + (1 - FAIR_RATING) * applyScale(margin, [0, FULL_RATING_MARGIN]);
}

/** A phoneme scores the lowest of its quality, its identity and its tone. */
export function scorePhoneme(
  take: AlignedTake,
  pronunciation: ExpectedPhoneme[],
  position: number,
  judged: JudgedPhoneme,
): PhonemeScore {
  const expected = pronunciation[position];
  const bonus = take.mode === 'song' ? SONG_LOGIT_BONUS : 0;
  const quality = toProbability(judged.qualityLogit + bonus) ** QUALITY_EXPONENT;
  const accentLoss = MAX_ACCENT_LOSS * (1 - (getAccuracyRating(take, judged) ?? 1));
  const precedesVowel = isVowel(take.language, pronunciation.at(position + 1)?.phoneme ?? '');
  const heard = findHeardPhoneme(take, judged, precedesVowel);
  const isUsualError = heard?.isUsualError && take.mode === 'speech';
  const margin = judged.identityLogit + bonus - getIdentityThreshold(take.preparedText);
  const identity = Math.min(rateIdentity(margin), isUsualError ? MARKED_RATING : 1);
  const isNamed = isUsualError || (heard?.isUnambiguous && margin <= MAX_MISHEARD_MARGIN);
  const soundScore = {
    ...scoreOmittedPhoneme(expected),
    score: toScore(Math.min((1 - accentLoss) * quality, identity)),
    heardAs: isNamed ? heard.phoneme : null,
  };
  const tone =
    expected.tones &&
    judged.toneProbabilities &&
    scoreTone(expected.tones, judged.toneProbabilities);
  return tone ? { ...soundScore, score: Math.min(soundScore.score, tone.score), tone } : soundScore;
}
