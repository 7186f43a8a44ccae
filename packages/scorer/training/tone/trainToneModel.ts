import { alignRecording } from '../../src/alignment/alignTake';
import { collectToneEvidence, type ToneEvidence } from '../../src/evidence/toneEvidence';
import { trackPitch } from '../../src/features/pitch';
import { loadAcousticModel } from '../../src/models/acousticModel';
import { packRows } from '../../src/models/onnx';
import { ALL_TONES } from '../../src/text/mandarin/pinyin';
import type { Recording } from '../corpus/recording';
import { readSamples } from '../corpus/sampleCache';
import { assignFolds } from '../corpus/speakerGroups';
import { addNoise, changeSpeed } from '../degradations';
import { runPythonJob } from '../pythonJob';
import { createRandom } from '../random';
import { runStage } from '../stageCache';
import { getTable, writeTable } from '../tables';

const MODEL_COUNT = 3;
/** More folds than models, so that each model still trains on most of the speakers. */
const FOLD_COUNT = 10;

interface ToneExample {
  recording: Recording;
  syllables: ToneEvidence[];
}

/** Returns the syllables of each recording, and those of a degraded copy of it. */
async function collectExamples(
  recordings: Recording[],
  acousticModelPath: string,
): Promise<ToneExample[]> {
  const model = await loadAcousticModel(acousticModelPath);
  const examples: ToneExample[] = [];
  for (const recording of recordings) {
    const random = createRandom(recording.id);
    const clean = await readSamples(recording);
    const noise = { snrDb: random.drawNumber(10, 40), smoothing: random.drawNumber(0, 0.95) };
    const degraded = addNoise(changeSpeed(clean, random.drawNumber(0.82, 1.2)), noise, random);
    for (const samples of [clean, degraded]) {
      const { preparedText } = recording;
      const take = await alignRecording(model, { samples, preparedText, mode: 'speech' });
      if (take)
        examples.push({
          recording,
          syllables: collectToneEvidence(take, trackPitch(take.features)),
        });
    }
  }
  return examples.filter(({ syllables }) => syllables.length > 0);
}

async function writeExamples(examples: ToneExample[]): Promise<object> {
  const syllables = examples.flatMap((example) => example.syllables);
  const rows = syllables.map(({ features }) => features);
  const accepted = syllables.map(({ acceptedTones }) =>
    ALL_TONES.map((tone) => Number(acceptedTones.includes(tone))),
  );
  return {
    rows: await writeTable(getTable('tone-rows', rows[0].length), [packRows(rows)]),
    accepted: await writeTable(getTable('tone-accepted', ALL_TONES.length), [packRows(accepted)]),
    takeLengths: examples.map((example) => example.syllables.length),
    takeFolds: assignFolds(
      examples.map(({ recording }) => recording),
      FOLD_COUNT,
    ),
  };
}

/** Resolves to the path of the ONNX model. */
export async function trainToneModel(
  recordings: Recording[],
  acousticModelPath: string,
): Promise<string> {
  const mandarin = recordings.filter(({ language }) => language === 'zh');
  const examples = await runStage('tone-examples', async () =>
    writeExamples(await collectExamples(mandarin, acousticModelPath)),
  );
  const job = { ...examples, modelCount: MODEL_COUNT, stepCount: 5000 };
  return runStage('tone', () => runPythonJob('train_tone_model.py', 'tone', job));
}
