import type { Assessment } from '@cuebird/domain/scoring/assessment';
import type { PreparedText } from '@cuebird/scorer/text/preparedText';
import type { RecordingScorer } from '@cuebird/server/scoring/recordingScorer';

const SAMPLE_RATE_HZ = 8000;
const TONE_AMPLITUDE = 0.5;
const SCORE_MODULUS = 101;
const WAV_HEADER_BYTES = 44;
const SPEECH_RANGE = { startMs: 0, endMs: 1000 };

/** Returns a WAV file, a tone of about one second, that the file-size scorer gives this score. */
export function createAudioWithScore(score: number, toneHz = 440): Buffer {
  const file = Buffer.alloc(80 * SCORE_MODULUS + score);
  const sampleCount = file.length - WAV_HEADER_BYTES;
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  // The format chunk of 8-bit mono PCM at SAMPLE_RATE_HZ.
  file.write('1000000001000100401f0000401f000001000800', 16, 'hex');
  file.write('data', 36);
  file.writeUInt32LE(sampleCount, 40);
  for (let index = 0; index < sampleCount; index++) {
    file[WAV_HEADER_BYTES + index] =
      128 + 128 * TONE_AMPLITUDE * Math.sin((2 * Math.PI * toneHz * index) / SAMPLE_RATE_HZ);
  }
  return file;
}

function createUniformAssessment({ words }: PreparedText, score: number): Assessment {
  return {
    scorerVersion: 'file-size',
    score,
    accuracy: score,
    fluency: score,
    completeness: score,
    overall: score,
    wordScores: words.map(({ text, reading, pronunciations }) => ({
      text,
      reading,
      score,
      timeRange: SPEECH_RANGE,
      phonemeScores: pronunciations[0].map(({ phoneme, startOffset, endOffset }) => ({
        phoneme,
        startOffset,
        endOffset,
        score,
        heardAs: null,
      })),
    })),
    pauses: [],
    intonation: { score, originalCurve: [], takeCurve: [] },
    speechRange: SPEECH_RANGE,
    isCopyOfOriginal: false,
  };
}

export interface FileSizeScorer extends RecordingScorer {
  /** While true, every take is rejected as by a failing scorer. */
  isFailing: boolean;
}

/** Gives every phoneme and dimension the file's size modulo 101, for tests that need exact scores. */
export function createFileSizeScorer(): FileSizeScorer {
  const scorer: FileSizeScorer = {
    isFailing: false,
    start: async () => undefined,
    async scoreRecording({ audio, preparedText }) {
      if (scorer.isFailing) throw new Error('The file-size scorer has isFailing set');
      const assessment = createUniformAssessment(preparedText, audio.length % SCORE_MODULUS);
      return {
        status: 'scored',
        assessment,
        waveform: [1],
        speechRms: TONE_AMPLITUDE / Math.SQRT2,
      };
    },
    analyzeReference: async () => null,
    close: async () => undefined,
  };
  return scorer;
}
