import { execFile, type ExecFileException } from 'node:child_process';
import { promisify } from 'node:util';

import type { StudyLanguage } from '@cuebird/domain/languages';
import { FfmpegExitError, getInputArguments, runFfmpeg } from '@cuebird/scorer/audio/ffmpeg';
import { z } from 'zod';

const PROBE_TIMEOUT_MS = 60_000;
/** A measured duration ends where the last packet starts, up to this long before the true end. */
const LAST_PACKET_MS = 1000;

/** The ISO 639-2 tags with which containers label an audio stream. */
const LANGUAGE_TAGS: Record<StudyLanguage, string[]> = {
  en: ['eng'],
  ja: ['jpn'],
  zh: ['chi', 'zho', 'cmn'],
};

const streamSchema = z.object({
  index: z.int(),
  codec_type: z.string().default(''),
  codec_name: z.string().default(''),
  width: z.int().default(0),
  height: z.int().default(0),
  pix_fmt: z.string().default(''),
  sample_aspect_ratio: z.string().default('1:1'),
  color_primaries: z.string().default(''),
  disposition: z.object({ attached_pic: z.int() }),
  tags: z.object({ language: z.string().default('') }).prefault({}),
  side_data_list: z.array(z.object({ rotation: z.number().default(0) })).default([]),
});
export type MediaStream = z.infer<typeof streamSchema>;

const probeSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({
    duration: z.coerce.number().optional(),
    bit_rate: z.coerce.number().optional(),
  }),
});

export interface FrameSize {
  width: number;
  height: number;
}

export interface MediaInfo {
  filePath: string;
  durationMs: number;
  bitsPerSecond: number | null;
  /** Null for audio, even when it embeds cover art. */
  videoStream: MediaStream | null;
  audioStreams: MediaStream[];
}

/** Runs ffprobe on the input that inputArguments open. Rejects with FfmpegExitError if it cannot. */
async function runFfprobe(inputArguments: string[]): Promise<z.infer<typeof probeSchema>> {
  const args = ['-loglevel', 'error', '-of', 'json', '-show_streams', '-show_format'];
  const { stdout } = await promisify(execFile)('ffprobe', [...args, ...inputArguments], {
    timeout: PROBE_TIMEOUT_MS,
    killSignal: 'SIGKILL',
  }).catch((error: ExecFileException) => {
    throw typeof error.code === 'number' ? new FfmpegExitError(error.message) : error;
  });
  return probeSchema.parse(JSON.parse(stdout));
}

/** Returns the size of the first stream of a file that this server wrote: 0 by 0 for audio. */
export async function probeFrameSize(inputArguments: string[]): Promise<FrameSize> {
  const { streams } = await runFfprobe(inputArguments);
  return { width: streams[0].width, height: streams[0].height };
}

/**
 * Reads every packet, since the header is not reliable: a browser's WebM states no duration, an
 * MP3's is an estimate, and a truncated file states that of the whole.
 */
async function measureDurationMs(filePath: string): Promise<number> {
  const progress = await runFfmpeg(
    [
      ...getInputArguments(filePath),
      ...['-sn', '-c', 'copy', '-progress', 'pipe:1', '-f', 'null', '-'],
    ],
    { timeoutMs: PROBE_TIMEOUT_MS },
  );
  const lastTimeUs = [...progress.toString().matchAll(/^out_time_us=(\d+)$/gm)].at(-1)?.[1] ?? 0;
  return Math.round(Number(lastTimeUs) / 1000);
}

export async function probeMedia(filePath: string): Promise<MediaInfo> {
  const { streams, format } = await runFfprobe(getInputArguments(filePath));
  const videoStream = streams.find(
    (stream) => stream.codec_type === 'video' && stream.disposition.attached_pic === 0,
  );
  const statedMs = Math.round((format.duration ?? Infinity) * 1000);
  const measuredMs = await measureDurationMs(filePath);
  return {
    filePath,
    durationMs: Math.abs(statedMs - measuredMs) <= LAST_PACKET_MS ? statedMs : measuredMs,
    bitsPerSecond: format.bit_rate ?? null,
    videoStream: videoStream ?? null,
    audioStreams: streams.filter((stream) => stream.codec_type === 'audio'),
  };
}

/** Returns the audio stream labelled with language, else the first one, else null. */
export function selectAudioStream(media: MediaInfo, language: StudyLanguage): MediaStream | null {
  const labelledStream = media.audioStreams.find((stream) =>
    LANGUAGE_TAGS[language].includes(stream.tags.language),
  );
  return labelledStream ?? media.audioStreams.at(0) ?? null;
}
