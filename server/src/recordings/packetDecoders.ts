import { decoder as createAacDecoder } from '@audio/decode-aac';
import { createOpusDecoder } from '@audio/decode-opus/core';
import type { InputAudioTrack } from 'mediabunny';

export interface DecodedAudio {
  /** Empty when the input gave no samples. */
  channelData: Float32Array[];
  sampleRate: number;
}

interface PacketDecoder {
  decode(packet: Uint8Array): DecodedAudio;
  /** Releases the decoder's WebAssembly memory. */
  free(): void;
}

/** Phones record AAC, and browsers record Opus. */
export async function createPacketDecoder(track: InputAudioTrack): Promise<PacketDecoder> {
  const codec = await track.getCodec();
  const description = (await track.getDecoderConfig())?.description;
  if (codec === 'aac' && description instanceof Uint8Array) {
    return createAacDecoder({ asc: description });
  }
  if (codec === 'opus') {
    const decoder = await createOpusDecoder();
    decoder.configure({ channels: 1 });
    return { decode: (packet) => decoder.decodeFrames([packet]), free: () => decoder.free() };
  }
  throw new Error(`codec must be aac or opus, got ${codec}`);
}
