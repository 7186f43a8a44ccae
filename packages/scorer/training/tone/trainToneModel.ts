import { range } from 'es-toolkit';

import { alignRecording } from '../../src/alignment/alignTake';
import { collectToneEvidence, type ToneEvidence } from '../../src/evidence/toneEvidence';
import { trackPitch } from '../../src/features/pitch';
import { loadAcousticModel } from '../../src/models/acousticModel';
import { MODEL_PATHS } from '../../src/models/loadModels';
import { packRows } from '../../src/models/onnx';
import type { Recording } from '../corpus/recording';
import { readCachedSamples } from '../corpus/sampleCache';
import { addNoise, changeSpeed } from '../degradations';
import { runPythonJob, writeTable } from '../pythonJob';
import { createRandom } from '../random';

const TONES = range(1, 6);

/** Returns the syllables of each recording, and those of a degraded copy of it. */
async function collectTakes(
  recordings: Recording[],
  acousticModelPath: string,
): Promise<ToneEvidence[][]> {
  const model = await loadAcousticModel(acousticModelPath);
  const takes: ToneEvidence[][] = [];
  for (const recording of recordings) {
    const random = createRandom(recording.id);
    const clean = await readCachedSamples(recording);
    const noise = { snrDb: random.drawNumber(10, 40), smoothing: random.drawNumber(0, 0.95) };
    const degraded = addNoise(changeSpeed(clean, random.drawNumber(0.82, 1.2)), noise, random);
    for (const samples of [clean, degraded]) {
      const { preparedText } = recording;
      const take = await alignRecording(model, { samples, preparedText, mode: 'speech' });
      if (take) takes.push(collectToneEvidence(take, trackPitch(take.features)));
    }
  }
  return takes.filter((syllables) => syllables.length > 0);
}

export async function trainToneModel(
  recordings: Recording[],
  acousticModelPath: string,
): Promise<void> {
  const mandarin = recordings.filter(({ language }) => language === 'zh');
  const takes = await collectTakes(mandarin, acousticModelPath);
  const rows = takes.flat().map(({ features }) => features);
  const accepted = takes
    .flat()
    .map(({ acceptedTones }) => TONES.map((tone) => Number(acceptedTones.includes(tone))));
  await runPythonJob('train_tone_model.py', 'tone', {
    rows: await writeTable('tone-rows', [packRows(rows)], rows[0].length),
    accepted: await writeTable('tone-accepted', [packRows(accepted)], TONES.length),
    takeLengths: takes.map((syllables) => syllables.length),
    modelCount: 3,
    stepCount: 5000,
    modelPath: MODEL_PATHS.tone,
  });
}
