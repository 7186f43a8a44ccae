import { range } from 'es-toolkit';

import type { AlignedCorpus } from '../acoustic/alignCorpus';
import { pretrainModel, trainFoldModel } from '../acoustic/recipe';
import type { Recording } from '../corpus/recording';
import {
  isCalibrationSpeaker,
  isInLearnerFold,
  isLearner,
  LEARNER_FOLD_COUNT,
} from '../corpus/speakerGroups';
import { runStage } from '../stageCache';
import { createHeadExamples, type HeadExample } from './headExamples';
import { drawSongTrials } from './songTrials';
import { drawSpeechTrials } from './speechTrials';

const SAMPLING_INTERVAL = 7;

/** Keeps a sample of the sets whose single words would outnumber the sentences. */
function isSelected(recording: Recording, index: number): boolean {
  const isSampled =
    recording.setName === 'zh-syllables' || (isLearner(recording) && recording.excerpt);
  if (isSampled) return index % SAMPLING_INTERVAL === 0;
  return isLearner(recording) || isCalibrationSpeaker(recording);
}

/**
 * An acoustic model is overconfident on the voices that it was trained on, so each recording goes
 * through a model that was trained without its speaker. The exception is zh-syllables, which has
 * one speaker and is the only example of Mandarin said syllable by syllable.
 */
export async function collectHeadExamples(
  recordings: Recording[],
  { utterances, excerpts }: AlignedCorpus,
): Promise<HeadExample[]> {
  const selected = [...recordings, ...excerpts].filter(isSelected);
  const pretrainedPath = await pretrainModel(utterances);
  const singers = recordings.filter(
    (recording) => isCalibrationSpeaker(recording) && recording.preparedText.words.length > 1,
  );
  const parts = [
    await runStage('song-examples', () =>
      createHeadExamples(singers, pretrainedPath, drawSongTrials),
    ),
    await runStage('pretrained-examples', async () =>
      createHeadExamples(
        selected.filter(({ language }) => language !== 'en'),
        pretrainedPath,
        drawSpeechTrials,
      ),
    ),
  ];
  for (const fold of range(LEARNER_FOLD_COUNT)) {
    const english = selected.filter((recording, index) =>
      isLearner(recording)
        ? isInLearnerFold(recording, fold)
        : recording.language === 'en' && index % LEARNER_FOLD_COUNT === fold,
    );
    const modelPath = await trainFoldModel(utterances, fold);
    parts.push(
      await runStage(`fold-${fold}-examples`, () =>
        createHeadExamples(english, modelPath, drawSpeechTrials),
      ),
    );
  }
  return parts.flat();
}
