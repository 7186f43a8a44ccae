import { decoder as createAacDecoder } from '@audio/decode-aac';
import { createOpusDecoder } from '@audio/decode-opus/core';
import { range } from 'es-toolkit';
import {
  AudioSampleSink,
  BufferSource,
  EncodedPacketSink,
  Input,
  Logging,
  LogLevel,
  MP4,
  OGG,
  WAVE,
  WEBM,
  type InputAudioTrack,
} from 'mediabunny';

// Its warnings about a learner's file would go to the console, outside the JSON log.
Logging.level = LogLevel.Silent;

export interface AudioChunk {
  /** Empty when the input gave no samples. */
  channelData: Float32Array[];
  sampleRate: number;
}

interface PacketDecoder {
  decode(packet: Uint8Array): AudioChunk;
  /** Releases the decoder's WebAssembly memory. */
  free(): void;
}

/** Phones record AAC, and browsers record Opus. */
async function createPacketDecoder(track: InputAudioTrack): Promise<PacketDecoder> {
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

async function* decodeCompressedTrack(track: InputAudioTrack): AsyncGenerator<AudioChunk> {
  const decoder = await createPacketDecoder(track);
  try {
    for await (const packet of new EncodedPacketSink(track).packets()) {
      yield decoder.decode(packet.data);
    }
  } finally {
    decoder.free();
  }
}

async function* decodePcmTrack(track: InputAudioTrack): AsyncGenerator<AudioChunk> {
  for await (const block of new AudioSampleSink(track).samples()) {
    const channelData = range(block.numberOfChannels).map((planeIndex) => {
      const channel = new Float32Array(block.numberOfFrames);
      block.copyTo(channel, { planeIndex, format: 'f32-planar' });
      return channel;
    });
    block.close();
    yield { channelData, sampleRate: block.sampleRate };
  }
}

/** Decodes an audio file a few milliseconds at a time. Throws if it is corrupt or unsupported. */
export async function* decodeChunks(audio: Uint8Array): AsyncGenerator<AudioChunk> {
  const input = new Input({ source: new BufferSource(audio), formats: [MP4, WEBM, OGG, WAVE] });
  const track = await input.getPrimaryAudioTrack();
  if (!track) throw new Error('audio has no audio track');
  yield* (await input.getFormat()) === WAVE ? decodePcmTrack(track) : decodeCompressedTrack(track);
}
