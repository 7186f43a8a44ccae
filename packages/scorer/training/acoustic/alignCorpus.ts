import { range, sortBy } from 'es-toolkit';

import type { AlignmentCosts } from '../../src/alignment/viterbi';
import { listExcerpts } from '../corpus/excerpts';
import type { Recording } from '../corpus/recording';
import { isLearner } from '../corpus/speakerGroups';
import { runStage } from '../stageCache';
import { writeMusicFeatures } from './featureTables';
import { type AcousticStage, trainAcousticModel } from './trainAcousticModel';
import { createUtterances, realignUtterances, splitBySet, type Utterance } from './utterances';

const FORCED_COSTS: AlignmentCosts = { skipCost: 100, fillerCost: 20 };
/** Lets a word with a wrong transcript or reading be skipped. */
const TOLERANT_COSTS: AlignmentCosts = { skipCost: 10, fillerCost: 4 };

const BOOTSTRAP_FRACTION = 0.4;

interface AlignerStage extends AcousticStage {
  roundCount: number;
}

/** It has almost no context, so it cannot learn the errors of a uniform segmentation. */
const BOOTSTRAP: AlignerStage = {
  name: 'bootstrap',
  roundCount: 5,
  dilations: [],
  chunkCounts: {
    'en-learners': 7,
    'en-native': 8,
    'ja-sentences': 5,
    'ja-words': 4,
    'zh-sentences': 10,
    'zh-syllables': 2,
  },
  heldVowelProbability: 0.04,
  noteProbability: 0,
  ratingWeight: 0,
  stepCount: 150,
  learningRate: 0.01,
  priorScale: 1,
  maxPrior: 0.02,
};
const ALIGNER: AlignerStage = {
  ...BOOTSTRAP,
  name: 'aligner',
  roundCount: 2,
  dilations: [1, 1],
  stepCount: 400,
  maxPrior: 0.12,
};

export interface AlignedCorpus {
  alignerPath: string;
  /** Every recording, and the excerpts of native speakers. */
  utterances: Utterance[];
  excerpts: Recording[];
}

/**
 * Alternates alignment and training, and resolves to the path of the last model. Without
 * initialModelPath, the first round trains on the alignments that its utterances already have.
 */
async function trainInRounds(
  stage: AlignerStage,
  selectUtterances: (round: number) => Utterance[],
  initialModelPath?: string,
): Promise<string> {
  const trainRound = (round: number, alignerPath?: string): Promise<string> => {
    const name = `${stage.name}-${round}`;
    const initialStageName = round > 0 ? `${stage.name}-${round - 1}` : undefined;
    const utterances = selectUtterances(round);
    return runStage(name, async () =>
      trainAcousticModel(
        { ...stage, name, initialStageName },
        alignerPath ? await realignUtterances(utterances, alignerPath, FORCED_COSTS) : utterances,
      ),
    );
  };
  let modelPath = await trainRound(0, initialModelPath);
  for (const round of range(1, stage.roundCount)) modelPath = await trainRound(round, modelPath);
  return modelPath;
}

/** Starts from the shortest utterances, where a uniform segmentation is nearest to the truth. */
async function trainAligner(utterances: Utterance[]): Promise<string> {
  const shortest = splitBySet(utterances).flatMap((set) =>
    sortBy(set, [({ frameStates }) => frameStates.length]).slice(
      0,
      set.length * BOOTSTRAP_FRACTION,
    ),
  );
  return trainInRounds(
    ALIGNER,
    (round) => utterances.filter((_, index) => index % ALIGNER.roundCount === round),
    await trainInRounds(BOOTSTRAP, () => shortest),
  );
}

/** Learns the HMM state of every frame from the transcripts alone. */
export async function alignCorpus(recordings: Recording[]): Promise<AlignedCorpus> {
  await runStage('music', writeMusicFeatures);
  const unaligned = await runStage('features', () => createUtterances(recordings));
  const alignerPath = await trainAligner(unaligned);
  const aligned = await runStage('alignments', () =>
    realignUtterances(unaligned, alignerPath, TOLERANT_COSTS),
  );
  const excerpts = aligned.flatMap(({ recording, wordRanges }) =>
    listExcerpts(recording, wordRanges),
  );
  const alignedExcerpts = await runStage('excerpt-alignments', async () => {
    const natives = await createUtterances(excerpts.filter((excerpt) => !isLearner(excerpt)));
    return realignUtterances(natives, alignerPath, TOLERANT_COSTS);
  });
  return { alignerPath, utterances: [...aligned, ...alignedExcerpts], excerpts };
}
