import type { TimeRange } from '@cuebird/domain/scoring/assessment';
import { getInputArguments, runFfmpeg } from '@cuebird/scorer/audio/ffmpeg';

import type { MediaInfo, MediaStream } from './probeMedia';

export const TRANSCODE_TIMEOUT_MS = 20 * 60_000;
const MAX_FRAME_SIDE_PX = 1280;
const MAX_COPIED_BITS_PER_SECOND = 3_000_000;

export const SILENT_INPUT_ARGUMENTS = ['-f', 'lavfi', '-i', 'anullsrc'];
export const H264_ARGUMENTS = ['-c:v', 'libx264', '-preset', 'veryfast', '-pix_fmt', 'yuv420p'];
/** Metadata is dropped because a phone records its location there. */
export const MP4_OUTPUT_ARGUMENTS = [
  ...['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '128k', '-ar', '44100', '-ac', '2'],
  ...['-map_metadata', '-1', '-map_chapters', '-1', '-movflags', '+faststart', '-f', 'mp4'],
];

export interface AudioSource {
  filePath: string;
  audioStream: MediaStream;
}

interface VideoSource extends MediaInfo {
  videoStream: MediaStream;
  audioStream: MediaStream | null;
}

/** Returns filters that fit a frame within maxSidePx, with even sides and square pixels. */
export function createFitFilter(maxSidePx: number = MAX_FRAME_SIDE_PX): string {
  const scale = `min(1,${maxSidePx}/max(iw*sar,ih))`;
  return `scale='2*ceil(round(iw*sar*${scale})/2)':'2*ceil(round(ih*${scale})/2)',setsar=1`;
}

/** Returns true when phones play the video stream as it is and range covers all of it. */
function canCopyVideo(source: VideoSource, range: TimeRange): boolean {
  const stream = source.videoStream;
  return (
    range.endMs - range.startMs === source.durationMs &&
    stream.codec_name === 'h264' &&
    stream.pix_fmt === 'yuv420p' &&
    stream.sample_aspect_ratio === '1:1' &&
    stream.side_data_list.every((sideData) => sideData.rotation === 0) &&
    Math.max(stream.width, stream.height) <= MAX_FRAME_SIDE_PX &&
    (source.bitsPerSecond ?? Infinity) <= MAX_COPIED_BITS_PER_SECOND
  );
}

function getVideoEncodingArguments(stream: MediaStream): string[] {
  // Phones record HDR in BT.2020, which looks washed out unless it is converted.
  const colourFilters =
    stream.color_primaries === 'bt2020' ? ['colorspace=iall=bt2020:all=bt709'] : [];
  return [
    ...['-vf', [createFitFilter(), ...colourFilters].join(',')],
    ...H264_ARGUMENTS,
    // Frequent keyframes keep the Studio's seek to each line quick.
    ...['-crf', '24', '-maxrate', '3M', '-bufsize', '6M', '-fpsmax', '30', '-g', '60'],
  ];
}

function getRangeInputArguments(filePath: string, range: TimeRange): string[] {
  const seekArguments = range.startMs > 0 ? ['-ss', `${range.startMs}ms`] : [];
  return [...seekArguments, ...getInputArguments(filePath)];
}

/** Pads the audio with silence, so that it starts with the range and lasts as long. */
function getRangeOutputArguments(range: TimeRange, outputPath: string): string[] {
  return [
    ...['-af', 'aresample=async=1:first_pts=0,apad', '-t', `${range.endMs - range.startMs}ms`],
    ...MP4_OUTPUT_ARGUMENTS,
    outputPath,
  ];
}

/** Writes range of source as H.264 and AAC. A video without audio gets a silent track. */
export async function transcodeVideo(
  source: VideoSource,
  range: TimeRange,
  outputPath: string,
): Promise<void> {
  const { videoStream, audioStream } = source;
  await runFfmpeg(
    [
      ...getRangeInputArguments(source.filePath, range),
      ...(audioStream ? [] : SILENT_INPUT_ARGUMENTS),
      ...['-map', `0:${videoStream.index}`, '-map', audioStream ? `0:${audioStream.index}` : '1:0'],
      ...(canCopyVideo(source, range) ? ['-c:v', 'copy'] : getVideoEncodingArguments(videoStream)),
      ...getRangeOutputArguments(range, outputPath),
    ],
    { timeoutMs: TRANSCODE_TIMEOUT_MS },
  );
}

/** Writes range of one audio stream as AAC in an M4A file. */
export async function transcodeAudio(
  { filePath, audioStream }: AudioSource,
  range: TimeRange,
  outputPath: string,
): Promise<void> {
  await runFfmpeg(
    [
      ...getRangeInputArguments(filePath, range),
      ...['-map', `0:${audioStream.index}`],
      ...getRangeOutputArguments(range, outputPath),
    ],
    { timeoutMs: TRANSCODE_TIMEOUT_MS },
  );
}
