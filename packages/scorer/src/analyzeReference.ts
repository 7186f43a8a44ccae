import { alignRecording } from './alignment/alignTake';
import { measureReferenceLevels, resamplePitch } from './assessment/referenceFrames';
import { findSpeechRange, findSpeechRuns } from './assessment/speechRange';
import { toTimeRange } from './features/extractFeatures';
import { trackPitch } from './features/pitch';
import type { LineReference } from './lineReference';
import type { AcousticModel } from './models/acousticModel';
import type { SpokenText } from './scorerTypes';

export async function analyzeReference(
  model: AcousticModel,
  original: SpokenText,
): Promise<LineReference | null> {
  const take = await alignRecording(model, original);
  if (take === null) return null;
  const pitch = trackPitch(take.features);
  const speechRuns = findSpeechRuns(take, pitch);
  if (speechRuns.length === 0) return null;

  return {
    speechRange: findSpeechRange(take, [...speechRuns, ...take.words]),
    wordTimings: take.words.map((word) => {
      const { startOffset, endOffset } = original.preparedText.words[word.wordIndex];
      return { ...toTimeRange(take.features, word), startOffset, endOffset };
    }),
    pitchHz: resamplePitch(take.features, pitch),
    levelsDb: measureReferenceLevels(original.samples).map(Math.round),
  };
}
