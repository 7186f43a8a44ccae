import resample from '@audio/resample-polyphase';
import { createScorer } from '@cuebird/scorer/createScorer';
import type { LineReference } from '@cuebird/scorer/lineReference';
import { SCORER_SAMPLE_RATE_HZ, type SpokenText } from '@cuebird/scorer/scorerTypes';

import { decodeRecording } from '../recordings/decodeRecording';
import type { RecordingRequest, RecordingResult } from './recordingScorer';
import { calculateRms, createWaveform } from './waveform';

const SAMPLES_PER_MS = SCORER_SAMPLE_RATE_HZ / 1000;

const scorer = await createScorer();

/** A thread runs no task until this module has loaded, so an empty task shows that it is ready. */
export function confirmReady(): void {}

export async function scoreRecording({
  audio,
  ...request
}: RecordingRequest): Promise<RecordingResult> {
  const recording = await decodeRecording(audio);
  if (recording.status !== 'decoded') return recording;
  const samples = resample(recording.samples, {
    from: recording.sampleRateHz,
    to: SCORER_SAMPLE_RATE_HZ,
  });

  const result = await scorer.scoreTake({ ...request, samples });
  if (result.status === 'noSpeech') return result;
  const { startMs, endMs } = result.assessment.speechRange;
  const speech = samples.subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS);
  return { ...result, waveform: createWaveform(speech), speechRms: calculateRms(speech) };
}

export function analyzeReference(original: SpokenText): Promise<LineReference | null> {
  return scorer.analyzeReference(original);
}
