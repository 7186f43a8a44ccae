import { getStudyLanguage, type StudyLanguage } from '@cuebird/domain/languages';
import { differenceBy } from 'es-toolkit';

import { type AudioFeatures, extractFeatures } from '../features/extractFeatures';
import { countFrames, type FrameMatrix } from '../features/frames';
import type { AcousticModel, AcousticOutput } from '../models/acousticModel';
import type { DeliveryMode, SpokenText } from '../scorerTypes';
import type { ExpectedPhoneme, PreparedText } from '../text/preparedText';
import { type AlignedWord, type Alignment, alignWords } from './alignWords';
import { measureSpeechShare, treatForegroundAsVoice } from './foreground';
import { getWordVariants } from './states';
import type { AlignmentCosts } from './viterbi';

/** A badly pronounced word should be aligned and scored rather than skipped. */
const TAKE_COSTS: AlignmentCosts = { skipCost: 12, fillerCost: 4.5 };
const RESTORING_COSTS: AlignmentCosts = { ...TAKE_COSTS, skipCost: 30 };
const MIN_RESTORED_PHONEME_FRAME_COUNT = 7;

export interface AlignedTake extends Alignment, AcousticOutput {
  /** The model's own output, which stateScores adjusts in a song. */
  unadjustedScores: FrameMatrix;
  features: AudioFeatures;
  preparedText: PreparedText;
  language: StudyLanguage;
  mode: DeliveryMode;
  /** The share of the foreground that the model hears as speech rather than noise or music. */
  speechShare: number;
}

export function alignTake(
  features: AudioFeatures,
  acousticOutput: AcousticOutput,
  preparedText: PreparedText,
  mode: DeliveryMode,
): AlignedTake {
  const words = getWordVariants(preparedText);
  const stateScores =
    mode === 'song'
      ? treatForegroundAsVoice(acousticOutput.stateScores, features)
      : acousticOutput.stateScores;
  const alignment = alignWords(stateScores, words, TAKE_COSTS);
  return {
    ...alignment,
    ...acousticOutput,
    stateScores,
    unadjustedScores: acousticOutput.stateScores,
    speechShare: measureSpeechShare(acousticOutput.stateScores, features),
    features,
    preparedText,
    language: getStudyLanguage(preparedText.lang),
    mode,
  };
}

/** Runs the pipeline from PCM to the alignment. Resolves to null when the recording is silent. */
export async function alignRecording(
  model: AcousticModel,
  { samples, preparedText, mode }: SpokenText,
): Promise<AlignedTake | null> {
  const features = extractFeatures(samples);
  if (features === null) return null;
  const output = await model.scoreFrames(features.logMel, getStudyLanguage(preparedText.lang));
  return alignTake(features, output, preparedText, mode);
}

/**
 * The alignment can skip an unclear word and stretch a neighbour over it. This aligns again with a
 * higher skip cost, and keeps the result unless it squeezes in a word that was really omitted.
 */
export function restoreSkippedWord(take: AlignedTake): AlignedTake {
  const { words, preparedText, stateScores } = take;
  if (preparedText.words.length - words.length !== 1 || words.length < 2) return take;
  const alignment = alignWords(stateScores, getWordVariants(preparedText), RESTORING_COSTS);
  const restored = differenceBy(alignment.words, words, ({ wordIndex }) => wordIndex).at(0);
  const isPlausible =
    restored &&
    countFrames(restored) >= MIN_RESTORED_PHONEME_FRAME_COUNT * restored.phonemes.length;
  return isPlausible ? { ...take, ...alignment } : take;
}

/** Returns the pronunciation of word that the alignment chose. */
export function getPronunciation(take: AlignedTake, word: AlignedWord): ExpectedPhoneme[] {
  return take.preparedText.words[word.wordIndex].pronunciations[word.variantIndex];
}
