import {
  startAudioDecoder,
  UnreadableMediaError,
  type AudioDecoder,
} from '@cuebird/scorer/audio/decodeAudioFile';
import { SCORER_SAMPLE_RATE_HZ } from '@cuebird/scorer/scorerTypes';

// ffmpeg takes longer to start than to decode a take, so its processes start in advance.
const IDLE_DECODER_COUNT = 2;

/** Returns a function that decodes up to maxDurationMs of audio, or gives null if it is unreadable. */
export function createRecordingDecoder(
  maxDurationMs: number,
): (audio: Uint8Array) => Promise<Float32Array | null> {
  const startDecoder = (): AudioDecoder =>
    startAudioDecoder({ sampleRateHz: SCORER_SAMPLE_RATE_HZ, maxDurationMs });
  const idleDecoders = Array.from({ length: IDLE_DECODER_COUNT }, startDecoder);

  return async (audio) => {
    const [decodeAudio] = idleDecoders.splice(0, 1);
    idleDecoders.push(startDecoder());
    try {
      // A signal may have ended the idle process, so only a new one shows that audio is unreadable.
      return await decodeAudio(audio).catch(() => startDecoder()(audio));
    } catch (error) {
      if (error instanceof UnreadableMediaError) return null;
      throw error;
    }
  };
}
