import { isVowel, PHONEMES } from '@cuebird/domain/sounds/inventories';
import { clamp, range, windowed } from 'es-toolkit';

import type { AlignedTake } from '../alignment/alignTake';
import { type AlignedPhoneme, FILLER_STATE } from '../alignment/alignWords';
import { SILENCE_STATE } from '../alignment/states';
import { countFrames, FRAME_MS, type FrameRange } from '../features/frames';
import { hasPair, LANGUAGE_PROFILES } from '../languageProfiles';
import { computeLikelihoodRatios, type LikelihoodRatios } from './likelihoodRatios';
import { getAllowedPauseMs, measureStretch, type OriginalTimings, type Stretch } from './timing';

const RIVAL_COUNT = 4;

/** A phoneme that could have been said in place of the expected one. */
interface Rival {
  phonemeId: number;
  ratio: number;
}

/** What the head knows about one aligned phoneme. */
export interface PhonemeEvidence {
  phonemeId: number;
  /** The index of its word among the aligned words. */
  alignedWordIndex: number;
  /** The most likely first. */
  rivals: Rival[];
  deletionRatio: number;
  /** These begin with the compressed ratios of the rivals. */
  soundFeatures: number[];
  /** They mean the same in every language, so fluency learned from English applies to all. */
  timingFeatures: number[];
}

/** Keeps the sign of a ratio, and the resolution near zero where the decision lies. */
function compressRatio(ratio: number): number {
  return Math.asinh(clamp(ratio, -60, 120) / 4);
}

function averageFrames(frames: FrameRange, getValue: (frame: number) => number): number {
  let sum = 0;
  for (let frame = frames.startFrame; frame < frames.endFrame; frame++) sum += getValue(frame);
  return sum / countFrames(frames);
}

function findRivals(take: AlignedTake, expectedId: number, substitutions: number[]): Rival[] {
  const inventory = PHONEMES[take.language];
  const equivalentPairs = take.mode === 'song' ? LANGUAGE_PROFILES[take.language].lengthPairs : [];
  return substitutions
    .map((ratio, phonemeId) => ({ phonemeId, ratio }))
    .filter(
      ({ phonemeId }) =>
        phonemeId !== expectedId &&
        !hasPair(equivalentPairs, inventory[expectedId], inventory[phonemeId]),
    )
    .sort((first, second) => second.ratio - first.ratio)
    .slice(0, RIVAL_COUNT);
}

function getRatioFeatures(rivals: Rival[], ratios: LikelihoodRatios, frameCount: number): number[] {
  return [
    ...rivals.map(({ ratio }) => compressRatio(ratio)),
    compressRatio((8 * rivals[0].ratio) / frameCount),
    compressRatio(ratios.deletion),
    compressRatio(ratios.insertionBefore),
    compressRatio(ratios.insertionAfter),
    Math.log1p(ratios.substitutions.filter((ratio) => ratio > 0).length),
  ];
}

function getFrameFeatures(take: AlignedTake, phoneme: AlignedPhoneme): number[] {
  const { stateScores, ratings, frameStates, features, language } = take;
  const getScore = (frame: number, state: number): number =>
    stateScores.values[frame * stateScores.columnCount + state];
  const getRating = (column: number): number =>
    averageFrames(phoneme, (frame) => ratings.values[frame * ratings.columnCount + column]);
  const levelDb = averageFrames(phoneme, (frame) => features.levelsDb[frame]);
  return [
    // The goodness of pronunciation (GOP) of Witt and Young (2000).
    Math.log1p(-averageFrames(phoneme, (frame) => getScore(frame, frameStates[frame]))),
    Math.log1p(-averageFrames(phoneme, (frame) => getScore(frame, SILENCE_STATE))),
    clamp(levelDb - features.speechLevelDb, -40, 0),
    clamp(levelDb - features.noiseLevelDb, 0, 15),
    ...range(ratings.columnCount).map((column) => (language === 'en' ? getRating(column) : 0)),
  ];
}

/** Returns log durations: against the take's own pace, of that pace, and against the allowed pace. */
function getDurationFeatures(
  take: AlignedTake,
  phoneme: AlignedPhoneme,
  stretch: Stretch,
): number[] {
  if (take.mode === 'song') return [0, 0, 0];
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
  const { words, language, stateScores } = take;
  const phonemes = words.flatMap((word) => word.phonemes);
  const allRatios = computeLikelihoodRatios(stateScores, phonemes);
  const stretch = measureStretch(take, originalTimings);
  const fillers = measureFillersMs(take).map(compressDuration);
  const hesitations = windowed(words, 2).map(([word, nextWord]) => {
    const pauseMs = FRAME_MS * (nextWord.startFrame - word.endFrame);
    const allowedMs = getAllowedPauseMs(take, originalTimings, word, nextWord);
    return compressDuration(Math.max(pauseMs - allowedMs, 0));
  });

  const evidence: PhonemeEvidence[] = [];
  for (const [index, word] of words.entries()) {
    for (const phoneme of word.phonemes) {
      const { phonemeId } = phoneme;
      const ratios = allRatios[evidence.length];
      const rivals = findRivals(take, phonemeId, ratios.substitutions);
      const [relativeDuration, slowness, duration] = getDurationFeatures(take, phoneme, stretch);
      const startsWord = phoneme.startFrame === word.startFrame;
      const endsWord = phoneme.endFrame === word.endFrame;
      const precedesWord = endsWord && index < words.length - 1;
      const soundFeatures = [
        ...getRatioFeatures(rivals, ratios, countFrames(phoneme)),
        ...getFrameFeatures(take, phoneme),
        relativeDuration,
        slowness,
        ...[isVowel(language, PHONEMES[language][phonemeId]), startsWord, endsWord].map(Number),
        Math.log(word.phonemes.length),
        startsWord ? fillers[index] : 0,
        endsWord ? fillers[index + 1] : 0,
      ];
      const timingFeatures = precedesWord
        ? [duration, slowness, hesitations[index], fillers[index + 1]]
        : [duration, slowness, 0, 0];
      evidence.push({
        phonemeId,
        alignedWordIndex: index,
        rivals,
        deletionRatio: ratios.deletion,
        soundFeatures,
        timingFeatures,
      });
    }
  }
  return evidence;
}
