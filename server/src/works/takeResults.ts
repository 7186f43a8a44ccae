import {
  MAX_TAKE_DURATION_MS,
  SCORING_TIMEOUT_MS,
  type SpeechResult,
  type Take,
} from '@cuebird/domain/works/work';
import { pick, withTimeout } from 'es-toolkit';

import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';
import { signMediaUrl } from '../media/mediaUrls';
import type { RecordingRequest, RecordingResult } from '../scoring/recordingScorer';
import type { TakeRow } from './tables';

export type TakeResult = Pick<TakeRow, 'status' | 'assessment' | 'waveform' | 'speechRms'>;

export const UNSCORED_RESULT: TakeResult = {
  status: 'unscored',
  assessment: null,
  waveform: [],
  speechRms: null,
};
export const NO_SPEECH_RESULT: TakeResult = { ...UNSCORED_RESULT, status: 'noSpeech' };

export function createUnreadableAudioError(): ApiError {
  return new ApiError(
    422,
    'audioUnreadable',
    'audio must be an intact AAC (m4a), Opus (WebM or Ogg) or WAV file',
  );
}

/** Resolves to null when the scorer fails, is overloaded or exceeds SCORING_TIMEOUT_MS. */
export async function tryScoreRecording(
  context: ServerContext,
  request: RecordingRequest,
): Promise<RecordingResult | null> {
  try {
    return await withTimeout(() => context.scorer.scoreRecording(request), SCORING_TIMEOUT_MS);
  } catch (error) {
    context.logger.warn({ err: error }, 'Scoring failed');
    return null;
  }
}

/** Scores a recording that has just arrived, and refuses one that can never be scored. */
export async function scoreNewRecording(
  context: ServerContext,
  request: RecordingRequest,
): Promise<TakeResult> {
  const result = await tryScoreRecording(context, request);
  switch (result?.status) {
    case 'scored':
      return result;
    case 'noSpeech':
      return NO_SPEECH_RESULT;
    case 'unreadable':
      throw createUnreadableAudioError();
    case 'tooLong':
      throw new ApiError(413, 'takeTooLong', `audio exceeds ${MAX_TAKE_DURATION_MS} ms`);
    case undefined:
      return UNSCORED_RESULT;
  }
}

export function convertToSpeechResult({ status, assessment, waveform }: TakeResult): SpeechResult {
  const wordScores = assessment?.wordScores ?? [];
  return {
    status,
    score: assessment?.score ?? null,
    phonemeScores: wordScores.flatMap((word) => word.phonemeScores),
    wordScores,
    waveform,
    speechRange: assessment?.speechRange ?? null,
  };
}

export function convertToTake(context: ServerContext, take: TakeRow): Take {
  return {
    ...pick(take, ['id', 'workId', 'lineIndex']),
    ...convertToSpeechResult(take),
    audioUrl: signMediaUrl(context, take.audioKey),
    createdAt: take.createdAt.toISOString(),
  };
}
