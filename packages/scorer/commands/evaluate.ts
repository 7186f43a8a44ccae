import { createScorer } from '../src/createScorer';
import { listExcerpts } from '../training/corpus/excerpts';
import { loadCorpus } from '../training/corpus/loadCorpus';
import { reportErrorDetection } from '../training/evaluation/errorDetection';
import { reportExpertAgreement } from '../training/evaluation/expertAgreement';
import { reportRobustness } from '../training/evaluation/robustness';
import { scoreRecordings } from '../training/evaluation/scoreRecording';
import { reportTextMatching } from '../training/evaluation/textMatching';
import { getPathArgument } from './pathArgument';

const dataDirectory = getPathArgument('scorer:evaluate', 'data directory');
const scorer = await createScorer();
const sentences = await scoreRecordings(scorer, await loadCorpus(dataDirectory, 'heldOut'));
const excerpts = sentences.flatMap((sentence) =>
  listExcerpts(
    sentence,
    sentence.scores.wordScores.map(({ timeRange }) => timeRange),
  ),
);

reportExpertAgreement(sentences);
await reportTextMatching(scorer, sentences);
await reportErrorDetection(scorer, sentences, 'sentences');
await reportErrorDetection(scorer, await scoreRecordings(scorer, excerpts), 'single words');
await reportRobustness(scorer, sentences);
