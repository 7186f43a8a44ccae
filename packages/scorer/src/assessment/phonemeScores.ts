import type { PhonemeScore } from '@cuebird/domain/scoring/assessment';
import { PHONEMES } from '@cuebird/domain/sounds/inventories';
import { sumBy } from 'es-toolkit';

import type { AlignedTake } from '../alignment/alignTake';
import type { PhonemeEvidence } from '../evidence/phonemeEvidence';
import { hasPair, LANGUAGE_PROFILES } from '../languageProfiles';
import type { PhonemeJudgement } from '../models/headModel';
import type { ExpectedPhoneme } from '../text/preparedText';
import { applyScale, type Scale, toProbability, toScore } from './scales';

/** The experts give even the weakest learners 70% of the marks, so their scale is stretched. */
const QUALITY_SCALE: Scale = [0.3, 1];
/** Singing blurs sounds, so it takes more evidence to mark one. */
const SONG_LOGIT_BONUS = 1.5;

const MAX_MISHEARD_IDENTITY = 0.3;
const MIN_HEARD_RATIO = 8;
const MIN_HEARD_LEAD = 3;

const NEUTRAL_TONE = 5;
/** The probability of the expected tone that scores 50. */
const TONE_MIDPOINT_PROBABILITY = 0.05;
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

/** A phoneme scores the lowest of its quality, its identity and its tone. */
export function scorePhoneme(
  take: AlignedTake,
  expected: ExpectedPhoneme,
  judged: JudgedPhoneme,
): PhonemeScore {
  const bonus = take.mode === 'song' ? SONG_LOGIT_BONUS : 0;
  const { identityOffset } = LANGUAGE_PROFILES[take.language];
  const quality = applyScale(toProbability(judged.qualityLogit + bonus), QUALITY_SCALE);
  const identity = toProbability(judged.identityLogit + identityOffset + bonus);
  const soundScore = {
    ...scoreOmittedPhoneme(expected),
    score: toScore(Math.min(quality, identity)),
    heardAs: identity <= MAX_MISHEARD_IDENTITY ? findHeardPhoneme(take, judged) : null,
  };
  const tone =
    expected.tones &&
    judged.toneProbabilities &&
    scoreTone(expected.tones, judged.toneProbabilities);
  return tone ? { ...soundScore, score: Math.min(soundScore.score, tone.score), tone } : soundScore;
}
