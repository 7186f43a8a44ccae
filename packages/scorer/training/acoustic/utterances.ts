import type { TimeRange } from '@cuebird/domain/scoring/assessment';
import { groupBy, pick, uniqBy } from 'es-toolkit';

import { type Alignment, alignWords } from '../../src/alignment/alignWords';
import { getWordVariants, type WordVariants } from '../../src/alignment/states';
import type { AlignmentCosts } from '../../src/alignment/viterbi';
import { extractFeatures, type Timeline, toTimeRange } from '../../src/features/extractFeatures';
import { loadAcousticModel } from '../../src/models/acousticModel';
import { prepareText } from '../../src/text/prepareText';
import { MAX_PHONEME_RATING, type Recording } from '../corpus/recording';
import { readSamples } from '../corpus/sampleCache';
import { readFloatFile, writeTable } from '../tables';
import { getFeatureTable } from './featureTables';
import { segmentUniformly } from './flatStart';

/** A recording with its current alignment. */
export interface Utterance {
  recording: Recording;
  timeline: Timeline;
  /** The row of its set's feature table that holds the first frame. */
  firstFeatureRow: number;
  wordVariants: WordVariants[];
  /** Null for a word that is not aligned. */
  wordRanges: (TimeRange | null)[];
  frameStates: Int32Array;
  /** The experts' rating of the phoneme in each frame, from 0 to 1; 1 where there is none. */
  frameQualities: Float32Array;
}

export function splitBySet(utterances: Utterance[]): Utterance[][] {
  return Object.values(groupBy(utterances, ({ recording }) => recording.setName));
}

/** A native speaker of English who states no accent may use the pronunciations of either one. */
async function getTrainingVariants(recording: Recording): Promise<WordVariants[]> {
  const { preparedText, language, labels, accent, text } = recording;
  const words = getWordVariants(preparedText);
  if (language !== 'en' || labels !== undefined || accent !== undefined) return words;
  const britishWords = getWordVariants(await prepareText(text, 'en-GB'));
  return words.map((variants, index) => uniqBy([...variants, ...britishWords[index]], String));
}

/** Writes the feature table of each set in recordings, and segments each recording uniformly. */
export async function createUtterances(recordings: Recording[]): Promise<Utterance[]> {
  const utterances: Utterance[] = [];
  for (const set of Object.values(groupBy(recordings, ({ setName }) => setName))) {
    const blocks: Float32Array[] = [];
    let firstFeatureRow = 0;
    for (const recording of set) {
      const features = extractFeatures(await readSamples(recording));
      if (features === null) continue;
      const wordVariants = await getTrainingVariants(recording);
      utterances.push({
        recording,
        timeline: pick(features, ['originFrame', 'durationMs']),
        firstFeatureRow,
        wordVariants,
        wordRanges: wordVariants.map(() => null),
        frameStates: segmentUniformly(features, wordVariants),
        frameQualities: new Float32Array(features.logMel.frameCount).fill(1),
      });
      blocks.push(features.logMel.values);
      firstFeatureRow += features.logMel.frameCount;
    }
    await writeTable(getFeatureTable(set[0].setName), blocks);
  }
  return utterances;
}

function applyAlignment(utterance: Utterance, { words, frameStates }: Alignment): Utterance {
  const wordRanges: Utterance['wordRanges'] = utterance.wordVariants.map(() => null);
  const frameQualities = new Float32Array(frameStates.length).fill(1);
  for (const word of words) {
    wordRanges[word.wordIndex] = toTimeRange(utterance.timeline, word);
    const ratings = utterance.recording.labels?.phonemeScores[word.wordIndex] ?? [];
    for (const [position, rating] of ratings.entries()) {
      const { startFrame, endFrame } = word.phonemes[position];
      frameQualities.fill(rating / MAX_PHONEME_RATING, startFrame, endFrame);
    }
  }
  return { ...utterance, wordRanges, frameStates, frameQualities };
}

export async function realignUtterances(
  utterances: Utterance[],
  modelPath: string,
  costs: AlignmentCosts,
): Promise<Utterance[]> {
  const model = await loadAcousticModel(modelPath);
  const realigned: Utterance[] = [];
  for (const set of splitBySet(utterances)) {
    const { setName, language } = set[0].recording;
    const { path, columnCount } = getFeatureTable(setName);
    const table = await readFloatFile(path);
    for (const utterance of set) {
      const frameCount = utterance.frameStates.length;
      const offset = utterance.firstFeatureRow * columnCount;
      const values = table.slice(offset, offset + frameCount * columnCount);
      const output = await model.scoreFrames({ values, frameCount, columnCount }, language);
      const alignment = alignWords(output.stateScores, utterance.wordVariants, costs);
      realigned.push(applyAlignment(utterance, alignment));
    }
  }
  return realigned;
}
