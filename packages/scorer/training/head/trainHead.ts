import { assignFolds } from '../corpus/speakerGroups';
import { runPythonJob } from '../pythonJob';
import { runStage } from '../stageCache';
import { getTable, readFloatFile, type Table, writeTable } from '../tables';
import { reportCrossValidation } from './crossValidation';
import type { HeadExample } from './headExamples';

const MODEL_COUNT = 4;
const STEP_COUNT = 3000;

function writeExampleTable(
  examples: HeadExample[],
  name: 'rows' | 'targets' | 'weights',
): Promise<Table> {
  return writeTable(
    getTable(`head-${name}`, examples[0][name].length / examples[0].wordIndexes.length),
    examples.map((example) => example[name]),
  );
}

/**
 * Each model of the ensemble is trained without one fold of speakers, and is validated on it.
 * Resolves to the path of the ONNX model.
 */
export async function trainHead(examples: HeadExample[]): Promise<string> {
  const targets = await writeExampleTable(examples, 'targets');
  const job = {
    rows: await writeExampleTable(examples, 'rows'),
    targets,
    weights: await writeExampleTable(examples, 'weights'),
    validationLogits: getTable('head-logits', targets.columnCount),
    takeLengths: examples.map(({ wordIndexes }) => wordIndexes.length),
    takeFolds: assignFolds(
      examples.map(({ recording }) => recording),
      MODEL_COUNT,
    ),
    modelCount: MODEL_COUNT,
    stepCount: STEP_COUNT,
  };
  const modelPath = await runStage('head', () => runPythonJob('train_head.py', 'head', job));
  reportCrossValidation(examples, await readFloatFile(job.validationLogits.path));
  return modelPath;
}
