import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runFfmpeg } from '@cuebird/scorer/audio/ffmpeg';
import { renderAsync } from '@resvg/resvg-js';
import { uniqBy } from 'es-toolkit';
import { temporaryDirectoryTask } from 'tempy';

import { drawShot } from '../../artwork/drawShot';
import type { Shot } from '../../artwork/shot';
import { getAacArguments, runFfmpegOnSamples } from '../audio/audioFiles';
import { hashValue } from '../tools/hashValue';
import { PROGRAM_TIMEOUT_MS } from '../tools/runProgram';
import { FRAME_MS, type Animation } from './animateClip';

const H264_ARGUMENTS = [
  ...['-c:v', 'libx264', '-preset', 'veryfast', '-tune', 'animation', '-crf', '23'],
  ...['-bf', '0', '-level', '3.1', '-sc_threshold', '0', '-threads', '1'],
  ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
];
const COVER_ARGUMENTS = [
  ...['-vf', 'scale=iw*3/4:-1:flags=lanczos', '-pix_fmt', 'yuvj420p'],
  ...['-q:v', '4', '-bitexact'],
];

function getImageName(shot: Shot): string {
  return `${hashValue(shot)}.pam`;
}

/** Writes uncompressed PAM, because encoding a PNG takes longer than drawing the shot. */
async function rasterizeShot(shot: Shot, directory: string): Promise<string> {
  const { width, height, pixels } = await renderAsync(drawShot(shot), {
    font: { loadSystemFonts: false },
  });
  const header = `P7\nWIDTH ${width}\nHEIGHT ${height}\nDEPTH 4\nMAXVAL 255\nTUPLTYPE RGB_ALPHA\nENDHDR\n`;
  const imagePath = path.join(directory, getImageName(shot));
  await writeFile(imagePath, [header, pixels]);
  return imagePath;
}

/** Returns an ffconcat playlist with one entry for each run of identical frames. */
function formatPlaylist(frames: Shot[]): string {
  const imageNames = frames.map(getImageName);
  const runStarts = [...imageNames.keys()].filter(
    (index) => imageNames[index] !== imageNames[index - 1],
  );
  const entries = runStarts.map((startIndex, runIndex) => {
    const frameCount = (runStarts[runIndex + 1] ?? frames.length) - startIndex;
    return `file ${imageNames[startIndex]}\nduration ${frameCount * FRAME_MS}ms`;
  });
  // ffmpeg ignores the duration of the last entry.
  return ['ffconcat version 1.0', ...entries, `file ${imageNames.at(-1)}`].join('\n');
}

/** Encodes an MP4 with a keyframe on each cut, so that seeking to a line is fast. */
export function writeVideoFile(
  outputPath: string,
  { frames, cutFrameIndices }: Animation,
  audio: { samples: Float32Array; bitRateKbps: number },
): Promise<void> {
  return temporaryDirectoryTask(async (directory) => {
    for (const shot of uniqBy(frames, getImageName)) await rasterizeShot(shot, directory);
    const playlistPath = path.join(directory, 'frames.ffconcat');
    await writeFile(playlistPath, formatPlaylist(frames));

    await runFfmpegOnSamples(audio.samples, [
      ...['-i', playlistPath, '-map', '1:v', '-map', '0:a', '-filter_threads', '1'],
      ...['-vf', `scale=out_color_matrix=bt709,format=yuv420p,fps=1000/${FRAME_MS}`],
      ...['-force_key_frames', cutFrameIndices.map((index) => `${index * FRAME_MS}ms`).join(',')],
      ...H264_ARGUMENTS,
      ...getAacArguments(audio.bitRateKbps),
      outputPath,
    ]);
  });
}

export function writeCoverFile(outputPath: string, shot: Shot): Promise<void> {
  return temporaryDirectoryTask(async (directory) => {
    const args = ['-i', await rasterizeShot(shot, directory), ...COVER_ARGUMENTS, '-y', outputPath];
    await runFfmpeg(args, { timeoutMs: PROGRAM_TIMEOUT_MS });
  });
}
