import { groupBy, range } from 'es-toolkit';

import { type AlignedTake, alignTake, getPronunciation } from '../../src/alignment/alignTake';
import { collectPhonemeEvidence } from '../../src/evidence/phonemeEvidence';
import { getOriginalTimings } from '../../src/evidence/timing';
import { extractFeatures } from '../../src/features/extractFeatures';
import { loadAcousticModel } from '../../src/models/acousticModel';
import { createHeadRow } from '../../src/models/headModel';
import { packRows } from '../../src/models/onnx';
import type { Recording, SetName } from '../corpus/recording';
import { readCachedSamples } from '../corpus/sampleCache';
import { isLearner } from '../corpus/speakerGroups';
import { addNoise, changeSpeed } from '../degradations';
import { synthesizeMusic } from '../music';
import { createRandom, type Random } from '../random';
import { getPhonemeTargets, getTakeTargets } from './headTargets';
import {
  createAlteredText,
  createLongerText,
  createOtherText,
  createOwnText,
  type LabelledWord,
} from './labelledTexts';

/** The first copy of a recording is clean, and the others are degraded. */
const COPY_COUNTS: Record<SetName, number> = {
  'en-learners': 2,
  'en-native': 3,
  'ja-sentences': 5,
  'ja-words': 2,
  'zh-sentences': 3,
  'zh-syllables': 2,
};

const MUSIC_ONLY_PROBABILITY = 0.04;

interface Trial {
  samples: Float32Array;
  texts: LabelledWord[][];
}

/** One take, with a row for each aligned phoneme in each table. */
export interface HeadExample {
  phonemeCount: number;
  rows: Float32Array;
  targets: Float32Array;
  weights: Float32Array;
}

function degradeSamples(samples: Float32Array, recording: Recording, random: Random): Float32Array {
  // A learner keeps their tempo, on which the fluency label depends.
  const speed = isLearner(recording) ? 1 : random.drawNumber(0.86, 1.12);
  const snrDb = random.drawNumber(10, isLearner(recording) ? 28 : 50);
  const smoothing = random.drawItem([0, 0, 0.7, 0.95]);
  return addNoise(changeSpeed(samples, speed), { snrDb, smoothing }, random);
}

function drawTexts(recording: Recording, others: Recording[], random: Random): LabelledWord[][] {
  const alteredCount = isLearner(recording) ? Number(random.drawFlag(0.35)) : 2;
  const texts = [
    createOwnText(recording),
    ...range(alteredCount).map(() => createAlteredText(recording, random)),
  ];
  if (random.drawFlag(0.25)) texts.push(createOtherText(recording, random.drawItem(others)));
  if (random.drawFlag(0.25))
    texts.push(createLongerText(recording, random.drawItem(others), random));
  return texts;
}

function createExample(recording: Recording, text: LabelledWord[], take: AlignedTake): HeadExample {
  const evidence = collectPhonemeEvidence(take, getOriginalTimings(take.preparedText, null));
  const takeTargets = getTakeTargets(recording, text);
  const targets = take.words.flatMap((word) =>
    getPronunciation(take, word).map((phoneme, position) => [
      ...getPhonemeTargets({ text, word: text[word.wordIndex], position, phoneme }),
      ...takeTargets,
    ]),
  );
  return {
    phonemeCount: evidence.length,
    rows: packRows(evidence.map((phoneme) => createHeadRow(phoneme, take.language))),
    targets: packRows(targets.map((row) => row.map(({ value }) => value))),
    weights: packRows(targets.map((row) => row.map(({ weight }) => weight))),
  };
}

/** Returns the audio variants of a recording, each with the texts to score it against. */
async function drawTrials(recording: Recording, others: Recording[]): Promise<Trial[]> {
  const random = createRandom(recording.id);
  const clean = await readCachedSamples(recording);
  const trials = range(COPY_COUNTS[recording.setName]).map((copy) => ({
    samples: copy === 0 ? clean : degradeSamples(clean, recording, random),
    texts: drawTexts(recording, others, random),
  }));
  if (random.drawFlag(MUSIC_ONLY_PROBABILITY)) {
    const samples = synthesizeMusic(clean.length, random);
    trials.push({ samples, texts: [createOtherText(recording, random.drawItem(others))] });
  }
  return trials;
}

/** Scores each recording against its own text and against wrong ones, as the scorer would. */
export async function createHeadExamples(
  recordings: Recording[],
  acousticModelPath: string,
): Promise<HeadExample[]> {
  const model = await loadAcousticModel(acousticModelPath);
  const sets = groupBy(recordings, ({ setName }) => setName);
  const examples: HeadExample[] = [];
  for (const recording of recordings) {
    for (const { samples, texts } of await drawTrials(recording, sets[recording.setName])) {
      const features = extractFeatures(samples);
      if (features === null) continue;
      const acousticOutput = await model.scoreFrames(features.logMel, recording.language);
      for (const text of texts) {
        const preparedText = { ...recording.preparedText, words: text.map(({ word }) => word) };
        const take = alignTake(features, acousticOutput, preparedText, 'speech');
        if (take.words.length > 0) examples.push(createExample(recording, text, take));
      }
    }
  }
  return examples;
}
