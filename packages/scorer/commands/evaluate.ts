import { createScorer } from '../src/createScorer';
import { loadCorpus } from '../training/corpus/loadCorpus';
import { readCachedSamples } from '../training/corpus/sampleCache';
import { reportExpertAgreement } from '../training/evaluation/expertAgreement';
import { reportNativeSpeech } from '../training/evaluation/nativeSpeech';
import { reportRobustness } from '../training/evaluation/robustness';
import { type ScoredRecording, scoreSamples } from '../training/evaluation/scoreRecording';
import { getPathArgument } from './pathArgument';

const dataDirectory = getPathArgument('scorer:evaluate', 'data directory');
const scorer = await createScorer();
const recordings: ScoredRecording[] = [];
for (const recording of await loadCorpus(dataDirectory, 'heldOut')) {
  const samples = await readCachedSamples(recording);
  const scores = await scoreSamples(scorer, samples, recording.preparedText);
  recordings.push({ ...recording, samples, scores });
}

reportExpertAgreement(recordings);
await reportNativeSpeech(scorer, recordings);
await reportRobustness(scorer, recordings);
