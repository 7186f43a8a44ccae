import type { Assessment } from '@cuebird/domain/scoring/assessment';
import type { LineReference } from '@cuebird/scorer/lineReference';
import type { ScoringRequest, SpokenText } from '@cuebird/scorer/scorerTypes';
import { Piscina } from 'piscina';

// Past this backlog a request is rejected at once, which keeps latency and memory bounded.
const MAX_QUEUED_TASKS_PER_THREAD = 12;
// A corrupt file that exhausts this heap ends its thread, and not the process.
const THREAD_HEAP_LIMIT_MB = 256;

export interface RecordingRequest extends Omit<ScoringRequest, 'samples'> {
  /** The bytes of an audio file. */
  audio: Uint8Array;
}

export interface ScoredRecording {
  status: 'scored';
  assessment: Assessment;
  waveform: number[];
  /** The RMS amplitude over the assessment's speechRange. */
  speechRms: number;
}

export type RecordingResult = ScoredRecording | { status: 'noSpeech' | 'unreadable' | 'tooLong' };

export interface RecordingScorer {
  /** Resolves when the models are loaded, which the first take would otherwise wait for. */
  start(): Promise<void>;
  /** Rejects when scoring fails or the scorer is overloaded. */
  scoreRecording(request: RecordingRequest): Promise<RecordingResult>;
  analyzeReference(original: SpokenText): Promise<LineReference | null>;
  close(): Promise<void>;
}

/**
 * Decodes and scores in worker threads, off the event loop. A task is never aborted, because
 * ending a thread during an onnxruntime call crashes the process.
 */
export function createPooledScorer(threadCount: number): RecordingScorer {
  let pool: Piscina | undefined;

  function getPool(): Piscina {
    pool ??= new Piscina({
      filename: new URL('./scorerThreadEntry.mjs', import.meta.url).href,
      minThreads: threadCount,
      maxThreads: threadCount,
      resourceLimits: { maxOldGenerationSizeMb: THREAD_HEAP_LIMIT_MB },
      maxQueue: threadCount * MAX_QUEUED_TASKS_PER_THREAD,
    });
    return pool;
  }

  return {
    start: () => getPool().run(null, { name: 'confirmReady' }),
    scoreRecording: (request) => getPool().run(request, { name: 'scoreRecording' }),
    analyzeReference: (original) => getPool().run(original, { name: 'analyzeReference' }),
    close: async () => pool?.close(),
  };
}
