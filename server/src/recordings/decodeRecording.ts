import { MAX_TAKE_DURATION_MS } from '@cuebird/domain/works/work';

import { decodeChunks, type AudioChunk } from './decodeChunks';

const SAMPLE_RATES_HZ = [
  8000, 11_025, 12_000, 16_000, 22_050, 24_000, 32_000, 44_100, 48_000, 64_000, 88_200, 96_000,
  176_400, 192_000,
];
// Encoders pad a recording by a few frames.
const CODEC_PADDING_MS = 200;

interface DecodedRecording {
  status: 'decoded';
  /** Mono PCM from -1 to 1. */
  samples: Float32Array;
  sampleRateHz: number;
}

type DecodingResult = DecodedRecording | { status: 'unreadable' | 'tooLong' };

function joinToMono(chunks: AudioChunk[], sampleCount: number): Float32Array {
  const samples = new Float32Array(sampleCount);
  let offset = 0;
  for (const { channelData } of chunks) {
    for (const channel of channelData) {
      for (let index = 0; index < channel.length; index++) {
        samples[offset + index] += channel[index] / channelData.length;
      }
    }
    offset += channelData[0].length;
  }
  return samples;
}

/**
 * Decodes the bytes of a take, and stops as soon as it exceeds MAX_TAKE_DURATION_MS. It does not
 * use ffmpeg, because starting that process costs more CPU time than decoding and scoring together.
 */
export async function decodeRecording(audio: Uint8Array): Promise<DecodingResult> {
  const chunks: AudioChunk[] = [];
  let sampleCount = 0;
  try {
    for await (const chunk of decodeChunks(audio)) {
      if (chunk.channelData.length === 0) continue;
      if (!SAMPLE_RATES_HZ.includes(chunk.sampleRate)) return { status: 'unreadable' };
      chunks.push(chunk);
      sampleCount += chunk.channelData[0].length;
      const durationMs = (1000 * sampleCount) / chunk.sampleRate;
      if (durationMs > MAX_TAKE_DURATION_MS + CODEC_PADDING_MS) return { status: 'tooLong' };
    }
  } catch {
    return { status: 'unreadable' };
  }
  if (chunks.length === 0) return { status: 'unreadable' };
  const samples = joinToMono(chunks, sampleCount);
  return { status: 'decoded', samples, sampleRateHz: chunks[0].sampleRate };
}
