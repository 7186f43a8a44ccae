import { getStudyLanguage, type StudyLanguage } from '@cuebird/domain/languages';

import { type AudioFeatures, extractFeatures } from '../features/extractFeatures';
import type { AcousticModel, AcousticOutput } from '../models/acousticModel';
import type { DeliveryMode, SpokenText } from '../scorerTypes';
import type { ExpectedPhoneme, PreparedText } from '../text/preparedText';
import { type AlignedWord, type Alignment, type AlignmentCosts, alignWords } from './alignWords';
import { getWordVariants } from './states';

/** A badly pronounced word should be aligned and scored rather than skipped. */
const TAKE_COSTS: AlignmentCosts = { skipCost: 12, fillerCost: 4.5 };

export interface AlignedTake extends Alignment, AcousticOutput {
  features: AudioFeatures;
  preparedText: PreparedText;
  language: StudyLanguage;
  mode: DeliveryMode;
}

export function alignTake(
  features: AudioFeatures,
  acousticOutput: AcousticOutput,
  preparedText: PreparedText,
  mode: DeliveryMode,
): AlignedTake {
  const words = getWordVariants(preparedText);
  const alignment = alignWords(acousticOutput.stateScores, words, TAKE_COSTS);
  const language = getStudyLanguage(preparedText.lang);
  return { ...alignment, ...acousticOutput, features, preparedText, language, mode };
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
