import { getStudyLanguage, type StudyLanguage } from '@cuebird/domain/languages';

import { type AudioFeatures, extractFeatures } from '../features/extractFeatures';
import type { AcousticModel, AcousticOutput } from '../models/acousticModel';
import type { DeliveryMode, SpokenText } from '../scorerTypes';
import type { ExpectedPhoneme, PreparedText } from '../text/preparedText';
import { type AlignedWord, type Alignment, alignWords } from './alignWords';
import { measureSpeechShare, treatForegroundAsVoice } from './foreground';
import { getWordVariants } from './states';
import type { AlignmentCosts } from './viterbi';

/** A badly pronounced word should be aligned and scored rather than skipped. */
const TAKE_COSTS: AlignmentCosts = { skipCost: 12, fillerCost: 4.5 };

export interface AlignedTake extends Alignment, AcousticOutput {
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
  const language = getStudyLanguage(preparedText.lang);
  const speechShare = measureSpeechShare(acousticOutput.stateScores, features);
  return {
    ...alignment,
    ...acousticOutput,
    stateScores,
    speechShare,
    features,
    preparedText,
    language,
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

/** Returns the pronunciation of word that the alignment chose. */
export function getPronunciation(take: AlignedTake, word: AlignedWord): ExpectedPhoneme[] {
  return take.preparedText.words[word.wordIndex].pronunciations[word.variantIndex];
}
