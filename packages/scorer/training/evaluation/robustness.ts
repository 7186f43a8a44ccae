import { join } from 'node:path';

import { groupBy, mean, round } from 'es-toolkit';

import { decodeAudioFile } from '../../src/audio/decodeAudioFile';
import { getInputArguments, runFfmpeg } from '../../src/audio/ffmpeg';
import { slicePadded } from '../../src/features/frames';
import { type Scorer, SCORER_SAMPLE_RATE_HZ } from '../../src/scorerTypes';
import { addNoise } from '../degradations';
import { createRandom } from '../random';
import { WORK_DIRECTORY } from '../workDirectory';
import { type ScoredRecording, scoreSamples } from './scoreRecording';

const SAMPLING_INTERVAL = 3;
const ENCODE_TIMEOUT_MS = 60_000;

type Degrade = (recording: ScoredRecording) => Float32Array | Promise<Float32Array>;

async function transcodeToAac({ filePath }: ScoredRecording): Promise<Float32Array> {
  const aacPath = join(WORK_DIRECTORY, 'degraded.m4a');
  const output = ['-ar', '44100', '-c:a', 'aac', '-b:a', '32k', '-y', aacPath];
  await runFfmpeg([...getInputArguments(filePath), ...output], { timeoutMs: ENCODE_TIMEOUT_MS });
  return decodeAudioFile(aacPath, { sampleRateHz: SCORER_SAMPLE_RATE_HZ });
}

const DEGRADATIONS: Record<string, Degrade> = {
  'AAC at 32 kbit/s': transcodeToAac,
  'white noise at 15 dB': ({ id, samples }) =>
    addNoise(samples, { snrDb: 15, smoothing: 0 }, createRandom(id)),
  '-20 dB gain': ({ samples }) => samples.map((sample) => sample / 10),
  '300 ms late start': ({ samples }) =>
    slicePadded(samples, -0.3 * SCORER_SAMPLE_RATE_HZ, samples.length),
};

async function measureChange(
  scorer: Scorer,
  recordings: ScoredRecording[],
  degrade: Degrade,
): Promise<string> {
  const scoreChanges: number[] = [];
  const overallChanges: number[] = [];
  for (const recording of recordings) {
    const degraded = await scoreSamples(scorer, await degrade(recording), recording.preparedText);
    scoreChanges.push(degraded.score - recording.scores.score);
    overallChanges.push(degraded.overall - recording.scores.overall);
  }
  return `${round(mean(scoreChanges), 1)} / ${round(mean(overallChanges), 1)}`;
}

export async function reportRobustness(
  scorer: Scorer,
  recordings: ScoredRecording[],
): Promise<void> {
  const sample = recordings.filter((_, index) => index % SAMPLING_INTERVAL === 0);
  const changes: Record<string, Record<string, string>> = {};
  for (const [name, degrade] of Object.entries(DEGRADATIONS)) {
    changes[name] = {};
    for (const [setName, set] of Object.entries(
      groupBy(sample, (recording) => recording.setName),
    )) {
      changes[name][setName] = await measureChange(scorer, set, degrade);
    }
  }
  console.log('Change of the mean score / overall');
  console.table(changes);
}
