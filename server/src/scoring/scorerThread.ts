import { MAX_TAKE_DURATION_MS } from '@cuebird/domain/works/work';
import { createScorer } from '@cuebird/scorer/createScorer';
import type { LineReference } from '@cuebird/scorer/lineReference';
import { SCORER_SAMPLE_RATE_HZ, type SpokenText } from '@cuebird/scorer/scorerTypes';

import { createRecordingDecoder } from './recordingDecoder';
import type { RecordingRequest, RecordingResult } from './recordingScorer';
import { calculateRms, createWaveform } from './waveform';

const SAMPLES_PER_MS = SCORER_SAMPLE_RATE_HZ / 1000;
// Encoders pad a recording by a few frames.
const CODEC_PADDING_MS = 200;

// Decoding stops just past the duration limit.
const decodeRecording = createRecordingDecoder(MAX_TAKE_DURATION_MS + 2 * CODEC_PADDING_MS);
const scorer = await createScorer();

/** A thread runs no task until this module has loaded, so an empty task shows that it is ready. */
export function confirmReady(): void {}

export async function scoreRecording({
  audio,
  ...request
}: RecordingRequest): Promise<RecordingResult> {
  const samples = await decodeRecording(audio);
  if (!samples) return { status: 'unreadable' };
  if (samples.length / SAMPLES_PER_MS > MAX_TAKE_DURATION_MS + CODEC_PADDING_MS)
    return { status: 'tooLong' };

  const result = await scorer.scoreTake({ ...request, samples });
  if (result.status === 'noSpeech') return result;
  const { startMs, endMs } = result.assessment.speechRange;
  const speech = samples.subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS);
  return { ...result, waveform: createWaveform(speech), speechRms: calculateRms(speech) };
}

export function analyzeReference(original: SpokenText): Promise<LineReference | null> {
  return scorer.analyzeReference(original);
}
