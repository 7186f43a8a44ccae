import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { loadCatalogue } from '@cuebird/content/catalogue/loadCatalogue';
import { getInputArguments, runFfmpeg } from '@cuebird/scorer/audio/ffmpeg';
import { runInTemporaryDirectory } from '@cuebird/server/media/localFiles';
import { once } from 'es-toolkit';

const FFMPEG_TIMEOUT_MS = 60_000;
const CODEC_ARGUMENTS = {
  m4a: ['-c:a', 'aac', '-b:a', '64k', '-ar', '44100'],
  webm: ['-c:a', 'libopus'],
  ogg: ['-c:a', 'libopus'],
  wav: ['-c:a', 'pcm_s16le', '-ar', '48000'],
};
export type AudioFormat = keyof typeof CODEC_ARGUMENTS;

const loadStarterCatalogue = once(() => loadCatalogue());

/** Encodes what inputArguments produce as a mono audio file. */
export function encodeAudio(inputArguments: string[], format: AudioFormat): Promise<Buffer> {
  return runInTemporaryDirectory(async (directory) => {
    const outputPath = path.join(directory, `audio.${format}`);
    await runFfmpeg(
      [...inputArguments, '-vn', '-ac', '1', ...CODEC_ARGUMENTS[format], outputPath],
      { timeoutMs: FFMPEG_TIMEOUT_MS },
    );
    return readFile(outputPath);
  });
}

interface LineAudioOptions {
  format?: AudioFormat;
  leadInMs?: number;
  /** At 1 the scorer recognises the take as a copy of the clip's audio. */
  tempo?: number;
  /** More ffmpeg audio filters. */
  filters?: string[];
}

/** Returns a take made from the original voice of a line in the starter catalogue. */
export async function createLineAudio(
  clipId: string,
  lineIndex: number,
  options: LineAudioOptions = {},
): Promise<Buffer> {
  const { format = 'm4a', leadInMs = 500, tempo = 0.92, filters = [] } = options;
  const catalogue = await loadStarterCatalogue();
  const clip = catalogue.clips.find(({ id }) => id === clipId);
  const line = clip?.lines[lineIndex];
  if (!clip || !line) throw new RangeError(`Clip ${clipId} has no lineIndex ${lineIndex}`);
  return encodeAudio(
    [
      ...['-ss', `${line.startMs}ms`, '-to', `${line.endMs}ms`],
      ...getInputArguments(path.join(catalogue.directory, clip.mediaFile)),
      ...[
        '-af',
        [`atempo=${tempo}`, ...filters, `adelay=${leadInMs}:all=1`, 'apad=pad_dur=0.5'].join(),
      ],
    ],
    format,
  );
}

export function createSilence(durationMs: number): Promise<Buffer> {
  return encodeAudio(['-f', 'lavfi', '-i', 'anullsrc', '-t', `${durationMs}ms`], 'wav');
}
