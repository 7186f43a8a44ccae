import { isVowel, PHONEMES } from '@cuebird/domain/sounds/inventories';
import { range, windowed } from 'es-toolkit';

import { type AlignedTake, getPronunciation } from '../alignment/alignTake';
import { type AlignedPhoneme, type AlignedWord, FILLER_STATE } from '../alignment/alignWords';
import { countFrames, FRAME_MS } from '../features/frames';
import { LANGUAGE_PROFILES } from '../languageProfiles';
import { computeLikelihoodRatios, type LikelihoodRatios } from './likelihoodRatios';
import { selectRivalRatios } from './rivals';
import {
  getFitFeatures,
  getLevelFeatures,
  getRatingFeatures,
  getRatioFeatures,
} from './soundFeatures';
import { getAllowedPauseMs, measureStretch, type OriginalTimings, type Stretch } from './timing';

// The training takes rarely exceed these, so the head is not asked to extrapolate.
const MAX_SKIPPED_SHARE = 0.5;
const MAX_TAKE_PHONEME_COUNT = 80;
/** A song has no pace of its own. This value, which no speech reaches, tells the head the mode. */
const SONG_SLOWNESS = -1.5;

/** The head's input for one aligned phoneme. */
export interface PhonemeEvidence {
  phonemeId: number;
  /** The index of its word among the aligned words. */
  alignedWordIndex: number;
  rivalRatios: LikelihoodRatios;
  /** How much of the text was aligned; the same throughout the take. */
  coverageFeatures: number[];
  soundFeatures: number[];
  /** They mean the same in every language, so fluency learned from English applies to all. */
  timingFeatures: number[];
}

function getTextFeatures(take: AlignedTake, word: AlignedWord, position: number): number[] {
  const pronunciation = getPronunciation(take, word);
  const { phoneme } = pronunciation[position];
  const flags = [
    isVowel(take.language, phoneme),
    position === 0,
    position === pronunciation.length - 1,
    take.preparedText.words.length === 1,
  ];
  return [...flags.map(Number), Math.log(pronunciation.length)];
}

/** Returns the share of skipped words and the log length of the take, scaled to about one unit. */
function getCoverageFeatures({ words, preparedText }: AlignedTake, phonemeCount: number): number[] {
  const skippedShare = 1 - words.length / preparedText.words.length;
  return [
    4 * Math.min(skippedShare, MAX_SKIPPED_SHARE),
    Math.log(Math.min(phonemeCount, MAX_TAKE_PHONEME_COUNT) / 20),
  ];
}

/** Returns log durations: against the take's own pace, of that pace, and against the allowed pace. */
function getDurationFeatures(
  take: AlignedTake,
  phoneme: AlignedPhoneme,
  stretch: Stretch,
): number[] {
  if (take.mode === 'song') return [0, SONG_SLOWNESS, 0];
  const name = PHONEMES[take.language][phoneme.phonemeId];
  const typicalMs = LANGUAGE_PROFILES[take.language].getTypicalDurationMs(name);
  const ownStretch = (FRAME_MS * countFrames(phoneme)) / typicalMs;
  const { actual, excused } = stretch;
  return [ownStretch / actual, actual / excused, ownStretch / excused].map(Math.log);
}

/** Returns the duration of filler before each aligned word, and after the last. */
function measureFillersMs({ words, frameStates }: AlignedTake): number[] {
  return range(words.length + 1).map((index) => {
    const gap = frameStates.subarray(words[index - 1]?.endFrame, words.at(index)?.startFrame);
    return FRAME_MS * gap.filter((state) => state === FILLER_STATE).length;
  });
}

function compressDuration(durationMs: number): number {
  return Math.log1p(durationMs / 200);
}

/** Returns the evidence for every phoneme of every aligned word, in order. */
export function collectPhonemeEvidence(
  take: AlignedTake,
  originalTimings: OriginalTimings,
): PhonemeEvidence[] {
  const { words, stateScores } = take;
  const phonemes = words.flatMap((word) => word.phonemes);
  const allRatios = computeLikelihoodRatios(stateScores, phonemes);
  const stretch = measureStretch(take, originalTimings);
  const fillers = measureFillersMs(take).map(compressDuration);
  const coverageFeatures = getCoverageFeatures(take, phonemes.length);
  const hesitations = windowed(words, 2).map(([word, nextWord]) => {
    const pauseMs = FRAME_MS * (nextWord.startFrame - word.endFrame);
    const allowedMs = getAllowedPauseMs(take, originalTimings, word, nextWord);
    return compressDuration(Math.max(pauseMs - allowedMs, 0));
  });

  const evidence: PhonemeEvidence[] = [];
  for (const [index, word] of words.entries()) {
    for (const [position, phoneme] of word.phonemes.entries()) {
      const rivalRatios = selectRivalRatios(take, word, position, allRatios[evidence.length]);
      const [relativeDuration, slowness, duration] = getDurationFeatures(take, phoneme, stretch);
      const endsWord = position === word.phonemes.length - 1;
      const precedesWord = endsWord && index < words.length - 1;
      evidence.push({
        phonemeId: phoneme.phonemeId,
        alignedWordIndex: index,
        rivalRatios,
        coverageFeatures,
        soundFeatures: [
          ...getRatioFeatures(rivalRatios, phoneme),
          ...getFitFeatures(take, phoneme),
          ...getLevelFeatures(take, phoneme),
          ...getRatingFeatures(take, phoneme),
          ...getTextFeatures(take, word, position),
          relativeDuration,
          slowness,
          position === 0 ? fillers[index] : 0,
          endsWord ? fillers[index + 1] : 0,
        ],
        timingFeatures: precedesWord
          ? [duration, slowness, hesitations[index], fillers[index + 1]]
          : [duration, slowness, 0, 0],
      });
    }
  }
  return evidence;
}
