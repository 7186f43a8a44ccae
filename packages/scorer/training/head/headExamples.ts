import { groupBy } from 'es-toolkit';

import { type AlignedTake, alignTake, getPronunciation } from '../../src/alignment/alignTake';
import { collectPhonemeEvidence } from '../../src/evidence/phonemeEvidence';
import { getOriginalTimings } from '../../src/evidence/timing';
import { extractFeatures } from '../../src/features/extractFeatures';
import { type AcousticModel, loadAcousticModel } from '../../src/models/acousticModel';
import { createHeadRows } from '../../src/models/headModel';
import { packRows } from '../../src/models/onnx';
import type { DeliveryMode } from '../../src/scorerTypes';
import type { Recording } from '../corpus/recording';
import { getPhonemeTargets, getTakeTargets } from './headTargets';
import type { LabelledWord } from './labelledTexts';

/** One audio variant of a recording, with the texts to score it against. */
export interface Trial {
  samples: Float32Array;
  mode: DeliveryMode;
  isDegraded: boolean;
  texts: LabelledWord[][];
}

/** others are the recordings from which wrong texts may be drawn. */
export type DrawTrials = (
  recording: Recording,
  others: Recording[],
  model: AcousticModel,
) => Promise<Trial[]>;

/** One take, with a row for each aligned phoneme in each table. */
export interface HeadExample {
  recording: Recording;
  text: LabelledWord[];
  isDegraded: boolean;
  /** The index in text of the word of each row. */
  wordIndexes: number[];
  rows: Float32Array;
  targets: Float32Array;
  weights: Float32Array;
}

function createExample(
  { recording, text, isDegraded }: Pick<HeadExample, 'recording' | 'text' | 'isDegraded'>,
  take: AlignedTake,
): HeadExample {
  const evidence = collectPhonemeEvidence(take, getOriginalTimings(take.preparedText, null));
  const takeTargets = getTakeTargets(recording, text);
  const targets = take.words.flatMap((word) =>
    getPronunciation(take, word).map((phoneme, position) => [
      ...getPhonemeTargets({ text, word: text[word.wordIndex], position, phoneme }),
      ...takeTargets,
    ]),
  );
  return {
    recording,
    text,
    isDegraded,
    wordIndexes: evidence.map(({ alignedWordIndex }) => take.words[alignedWordIndex].wordIndex),
    rows: packRows(createHeadRows(evidence, take.language)),
    targets: packRows(targets.map((row) => row.map(({ value }) => value))),
    weights: packRows(targets.map((row) => row.map(({ weight }) => weight))),
  };
}

/** Scores each recording against its own text and against wrong ones, as the scorer would. */
export async function createHeadExamples(
  recordings: Recording[],
  acousticModelPath: string,
  drawTrials: DrawTrials,
): Promise<HeadExample[]> {
  const model = await loadAcousticModel(acousticModelPath);
  const sets = groupBy(recordings, ({ setName }) => setName);
  const examples: HeadExample[] = [];
  for (const recording of recordings) {
    const trials = await drawTrials(recording, sets[recording.setName], model);
    for (const { samples, mode, isDegraded, texts } of trials) {
      const features = extractFeatures(samples);
      if (features === null) continue;
      const acousticOutput = await model.scoreFrames(features.logMel, recording.language);
      for (const text of texts) {
        const preparedText = { ...recording.preparedText, words: text.map(({ word }) => word) };
        const take = alignTake(features, acousticOutput, preparedText, mode);
        if (take.words.length > 0)
          examples.push(createExample({ recording, text, isDegraded }, take));
      }
    }
  }
  return examples;
}
