import { MODEL_PATHS } from '../../src/models/loadModels';
import type { AcousticModelPaths } from '../acoustic/recipe';
import type { Recording } from '../corpus/recording';
import { isCalibrationSpeaker, isLearner, LEARNER_FOLDS } from '../corpus/speakerGroups';
import { runPythonJob, type Table, writeTable } from '../pythonJob';
import { createHeadExamples, type HeadExample } from './headExamples';

const SYLLABLE_SAMPLING_INTERVAL = 7;

/**
 * An acoustic model is overconfident on the voices that it was trained on, so each recording goes
 * through a model that has not heard its speaker. The exception is zh-syllables, which has one
 * speaker and is the only example of Mandarin said syllable by syllable.
 */
async function collectExamples(
  recordings: Recording[],
  modelPaths: AcousticModelPaths,
): Promise<HeadExample[]> {
  const natives = recordings.filter(isCalibrationSpeaker);
  const syllables = recordings.filter(
    ({ setName }, index) => setName === 'zh-syllables' && index % SYLLABLE_SAMPLING_INTERVAL === 0,
  );
  const examples = await createHeadExamples(
    [...natives.filter(({ language }) => language !== 'en'), ...syllables],
    modelPaths.pretrained,
  );
  for (const [fold, groups] of LEARNER_FOLDS.entries()) {
    const english = [
      ...recordings.filter(isLearner).filter(({ speakerGroup }) => groups.includes(speakerGroup)),
      ...natives.filter(
        ({ language }, index) => language === 'en' && index % LEARNER_FOLDS.length === fold,
      ),
    ];
    examples.push(...(await createHeadExamples(english, modelPaths.folds[fold])));
  }
  return examples;
}

export async function trainHead(
  recordings: Recording[],
  modelPaths: AcousticModelPaths,
): Promise<void> {
  const examples = await collectExamples(recordings, modelPaths);
  const writeExampleTable = (name: 'rows' | 'targets' | 'weights'): Promise<Table> =>
    writeTable(
      `head-${name}`,
      examples.map((example) => example[name]),
      examples[0][name].length / examples[0].phonemeCount,
    );
  await runPythonJob('train_head.py', 'head', {
    rows: await writeExampleTable('rows'),
    targets: await writeExampleTable('targets'),
    weights: await writeExampleTable('weights'),
    takeLengths: examples.map(({ phonemeCount }) => phonemeCount),
    modelCount: 3,
    stepCount: 3500,
    modelPath: MODEL_PATHS.head,
  });
}
