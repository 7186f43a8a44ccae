import { writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import { FfmpegExitError, getInputArguments, runFfmpeg } from '@cuebird/scorer/audio/ffmpeg';
import { sumBy } from 'es-toolkit';

import { probeFrameSize, type FrameSize } from './probeMedia';
import {
  createFitFilter,
  H264_ARGUMENTS,
  MP4_OUTPUT_ARGUMENTS,
  SILENT_INPUT_ARGUMENTS,
  TRANSCODE_TIMEOUT_MS,
} from './transcodeMedia';

const IMAGE_TIMEOUT_MS = 30_000;
const MAX_IMAGE_PIXEL_COUNT = 110_000_000;
const MAX_COVER_SIDE_PX = 960;
const BOOK_FRAMES_PER_SECOND = 4;

/** Returns the arguments that open filePath as an untrusted JPEG, PNG or WebP image. */
function getImageInputArguments(filePath: string): string[] {
  return [
    ...['-protocol_whitelist', 'file', '-format_whitelist', 'jpeg_pipe,png_pipe,webp_pipe'],
    ...['-max_pixels', String(MAX_IMAGE_PIXEL_COUNT), '-i', `file:${filePath}`],
  ];
}

async function encodeJpeg(inputArguments: string[], filter: string): Promise<Buffer> {
  const jpeg = await runFfmpeg(
    [
      ...inputArguments,
      ...['-vf', filter, '-frames:v', '1', '-pix_fmt', 'yuvj420p', '-q:v', '3'],
      ...['-f', 'mjpeg', 'pipe:1'],
    ],
    { timeoutMs: IMAGE_TIMEOUT_MS },
  );
  if (jpeg.length === 0) {
    throw new FfmpegExitError(`ffmpeg decoded no frame from ${inputArguments.at(-1)}`);
  }
  return jpeg;
}

/** Draws an image on white, since a transparent pixel would otherwise turn black. */
function encodeOpaqueJpeg(imagePath: string, filter: string): Promise<Buffer> {
  const flattenFilter =
    'format=rgba,split[image][copy];[copy]lutrgb=255:255:255:255[paper];[paper][image]overlay';
  return encodeJpeg(getImageInputArguments(imagePath), `${filter},${flattenFilter}`);
}

/** Returns an image as a JPEG of cover size. imagePath must have no file extension. */
export function convertCover(imagePath: string): Promise<Buffer> {
  return encodeOpaqueJpeg(imagePath, createFitFilter(MAX_COVER_SIDE_PX));
}

/** Returns the frame that is on screen at timeMs as a JPEG of cover size. */
export function extractCover(videoPath: string, timeMs: number): Promise<Buffer> {
  // An accurate seek finds nothing when the last frame precedes timeMs, as in a slide show.
  const seekArguments = ['-noaccurate_seek', '-ss', `${timeMs}ms`];
  return encodeJpeg(
    [...seekArguments, ...getInputArguments(videoPath)],
    `tpad=stop=-1:stop_mode=clone,trim=start=0,${createFitFilter(MAX_COVER_SIDE_PX)}`,
  );
}

/** Returns the size of a video frame that shows the image upright and whole. */
export async function measurePageFrame(imagePath: string): Promise<FrameSize> {
  const fittedPath = `${imagePath}-fitted`;
  await writeFile(fittedPath, await encodeOpaqueJpeg(imagePath, createFitFilter()));
  return probeFrameSize(getImageInputArguments(fittedPath));
}

/** Returns the image as a JPEG of exactly the frame's size, centred on white. */
export function convertPage(imagePath: string, { width, height }: FrameSize): Promise<Buffer> {
  const filters = [
    `scale=${width}:${height}:force_original_aspect_ratio=decrease:force_divisible_by=2`,
    `pad=${width}:${height}:-1:-1:white,setsar=1`,
  ];
  return encodeOpaqueJpeg(imagePath, filters.join(','));
}

/** Writes a silent video that shows each JPEG for its duration. All files share one directory. */
export async function renderBookVideo(
  pages: { jpegPath: string; durationMs: number }[],
  outputPath: string,
): Promise<void> {
  const listPath = join(dirname(outputPath), 'pages.txt');
  // The concat demuxer ignores the duration of its last entry, so the last page is listed twice.
  const entries = [...pages, ...pages.slice(-1)].map(
    (page) => `file ${basename(page.jpegPath)}\nduration ${page.durationMs}ms\n`,
  );
  await writeFile(listPath, entries.join(''));
  await runFfmpeg(
    [
      ...['-protocol_whitelist', 'file', '-f', 'concat', '-i', listPath, ...SILENT_INPUT_ARGUMENTS],
      ...['-vf', `fps=${BOOK_FRAMES_PER_SECOND}`, ...H264_ARGUMENTS, '-tune', 'stillimage'],
      ...['-t', `${sumBy(pages, (page) => page.durationMs)}ms`, ...MP4_OUTPUT_ARGUMENTS],
      outputPath,
    ],
    { timeoutMs: TRANSCODE_TIMEOUT_MS },
  );
}
