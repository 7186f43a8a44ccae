import type { PhonemeScore } from '@cuebird/domain/scoring/assessment';
import { PHONEMES } from '@cuebird/domain/sounds/inventories';
import { sumBy } from 'es-toolkit';

import type { AlignedTake } from '../alignment/alignTake';
import type { PhonemeEvidence } from '../evidence/phonemeEvidence';
import { hasPair, LANGUAGE_PROFILES } from '../languageProfiles';
import type { PhonemeJudgement } from '../models/headModel';
import type { ExpectedPhoneme } from '../text/preparedText';
import { getAccuracyRating } from './expertRatings';
import { toProbability, toScore } from './scales';

/** The experts give even the weakest learners 70% of the marks, so their scale is stretched. */
const QUALITY_EXPONENT = 2.5;
/** How far under the threshold an identity logit must lie for the error to be certain. */
const CERTAIN_ERROR_MARGIN = 5;
/** What every phoneme loses in a take that the experts would find hard to understand. */
const MAX_ACCENT_LOSS = 0.15;
/** Singing blurs sounds, so it takes more evidence to mark one. */
const SONG_LOGIT_BONUS = 1.5;

const MAX_MISHEARD_MARGIN = -1;
const MIN_HEARD_RATIO = 12;
const MIN_HEARD_LEAD = 8;

const NEUTRAL_TONE = 5;
/** The probability of the expected tone that scores 50. */
const TONE_MIDPOINT_PROBABILITY = 0.03;
const MIN_HEARD_TONE_PROBABILITY = 0.85;

export interface JudgedPhoneme extends PhonemeEvidence, PhonemeJudgement {
  /** Present on a spoken Mandarin final. */
  toneProbabilities?: number[];
}

function scoreTone(acceptedTones: number[], probabilities: number[]): PhonemeScore['tone'] {
  const probability = sumBy(acceptedTones, (tone) => probabilities[tone - 1]);
  // Speakers often give a neutral syllable some of its full tone.
  const midpoint = TONE_MIDPOINT_PROBABILITY / (acceptedTones[0] === NEUTRAL_TONE ? 5 : 1);
  const bestProbability = Math.max(...probabilities);
  const isConfident = probability < midpoint && bestProbability >= MIN_HEARD_TONE_PROBABILITY;
  return {
    expected: acceptedTones[0],
    heardAs: isConfident ? probabilities.indexOf(bestProbability) + 1 : null,
    score: toScore((probability * (1 + midpoint)) / (probability + midpoint)),
  };
}

/** Names the best rival only when it clearly beats both the expected phoneme and the next rival. */
function findHeardPhoneme({ language }: AlignedTake, judged: JudgedPhoneme): string | null {
  const [best, second] = judged.rivals;
  const heard = PHONEMES[language][best.phonemeId];
  const expected = PHONEMES[language][judged.phonemeId];
  const isConfident =
    best.ratio >= MIN_HEARD_RATIO &&
    best.ratio - Math.max(second.ratio, judged.deletionRatio) >= MIN_HEARD_LEAD &&
    !hasPair(LANGUAGE_PROFILES[language].uncertainPairs, expected, heard);
  return isConfident ? heard : null;
}

export function scoreOmittedPhoneme(expected: ExpectedPhoneme): PhonemeScore {
  const { phoneme, soundId, startOffset, endOffset } = expected;
  return { phoneme: soundId ?? phoneme, score: 0, startOffset, endOffset, heardAs: null };
}

/** A likely error loses half, which is enough to be marked, and a certain one loses the rest. */
function rateIdentity(margin: number): number {
  return (toProbability(2 * margin) + toProbability(margin + CERTAIN_ERROR_MARGIN)) / 2;
}

/** A phoneme scores the lowest of its quality, its identity and its tone. */
export function scorePhoneme(
  take: AlignedTake,
  expected: ExpectedPhoneme,
  judged: JudgedPhoneme,
): PhonemeScore {
  const bonus = take.mode === 'song' ? SONG_LOGIT_BONUS : 0;
  const quality = toProbability(judged.qualityLogit + bonus) ** QUALITY_EXPONENT;
  const margin = judged.identityLogit + bonus - LANGUAGE_PROFILES[take.language].identityThreshold;
  const accentLoss = MAX_ACCENT_LOSS * (1 - (getAccuracyRating(take, judged) ?? 1));
  const soundScore = {
    ...scoreOmittedPhoneme(expected),
    score: toScore((1 - accentLoss) * Math.min(quality, rateIdentity(margin))),
    heardAs: margin <= MAX_MISHEARD_MARGIN ? findHeardPhoneme(take, judged) : null,
  };
  const tone =
    expected.tones &&
    judged.toneProbabilities &&
    scoreTone(expected.tones, judged.toneProbabilities);
  return tone ? { ...soundScore, score: Math.min(soundScore.score, tone.score), tone } : soundScore;
}
