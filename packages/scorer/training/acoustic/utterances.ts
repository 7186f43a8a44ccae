import { uniqBy } from 'es-toolkit';

import { alignWords } from '../../src/alignment/alignWords';
import { getWordVariants, type WordVariants } from '../../src/alignment/states';
import type { AlignmentCosts } from '../../src/alignment/viterbi';
import { extractFeatures } from '../../src/features/extractFeatures';
import type { FrameMatrix } from '../../src/features/frames';
import { loadAcousticModel } from '../../src/models/acousticModel';
import { prepareText } from '../../src/text/prepareText';
import { MAX_PHONEME_RATING, type Recording } from '../corpus/recording';
import { readCachedSamples } from '../corpus/sampleCache';
import { segmentUniformly } from './flatStart';

/** A recording with its features and its current alignment. */
export interface Utterance extends Recording {
  logMel: FrameMatrix;
  /** The row of the feature table that holds the first frame. */
  firstFeatureRow: number;
  wordVariants: WordVariants[];
  frameStates: Int32Array;
  /** The experts' rating of the phoneme in each frame, from 0 to 1; 1 where there is none. */
  frameQualities: Float32Array;
}

/** A native speaker of English who states no accent may use the pronunciations of either one. */
async function getTrainingVariants(recording: Recording): Promise<WordVariants[]> {
  const words = getWordVariants(recording.preparedText);
  if (recording.setName !== 'en-native' || recording.accent !== undefined) return words;
  const britishWords = getWordVariants(await prepareText(recording.text, 'en-GB'));
  return words.map((variants, index) => uniqBy([...variants, ...britishWords[index]], String));
}

export async function createUtterances(recordings: Recording[]): Promise<Utterance[]> {
  const utterances: Utterance[] = [];
  let firstFeatureRow = 0;
  for (const recording of recordings) {
    const features = extractFeatures(await readCachedSamples(recording));
    if (features === null) continue;
    const { logMel } = features;
    const wordVariants = await getTrainingVariants(recording);
    utterances.push({
      ...recording,
      logMel,
      firstFeatureRow,
      wordVariants,
      frameStates: segmentUniformly(features, wordVariants),
      frameQualities: new Float32Array(logMel.frameCount).fill(1),
    });
    firstFeatureRow += logMel.frameCount;
  }
  return utterances;
}

export async function realignUtterances(
  utterances: Utterance[],
  modelPath: string,
  costs: AlignmentCosts,
): Promise<Utterance[]> {
  const model = await loadAcousticModel(modelPath);
  const realigned: Utterance[] = [];
  for (const utterance of utterances) {
    const { stateScores } = await model.scoreFrames(utterance.logMel, utterance.language);
    const { words, frameStates } = alignWords(stateScores, utterance.wordVariants, costs);
    const frameQualities = new Float32Array(frameStates.length).fill(1);
    for (const { wordIndex, phonemes } of words) {
      for (const [position, { startFrame, endFrame }] of phonemes.entries()) {
        const rating = utterance.labels?.phonemeScores[wordIndex][position] ?? MAX_PHONEME_RATING;
        frameQualities.fill(rating / MAX_PHONEME_RATING, startFrame, endFrame);
      }
    }
    realigned.push({ ...utterance, frameStates, frameQualities });
  }
  return realigned;
}
