import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { getStudyLanguage } from '@cuebird/domain/languages';
import { shiftLines } from '@cuebird/domain/subtitles/lineEditing';
import type { SubtitleLine } from '@cuebird/domain/subtitles/subtitleLine';
import { findTimingProblem } from '@cuebird/domain/uploads/timing';
import { PAGE_MARGIN_MS } from '@cuebird/domain/uploads/pageLines';
import { planScenes } from '@cuebird/domain/uploads/scenes';
import { sumBy } from 'es-toolkit';

import type { UploadRow } from '../tables';
import { convertPage, measurePageFrame, renderBookVideo } from './convertImages';
import { probeMedia, selectAudioStream, type MediaInfo } from './probeMedia';
import { transcodeAudio, transcodeVideo, type AudioSource } from './transcodeMedia';
import { rethrowAsFailure, UploadFailureError } from './uploadFailureError';

/** Local copies of the uploaded files. Outputs are written to their directory. */
export interface SourceFiles {
  directory: string;
  filePaths: string[];
  backgroundPath: string | null;
}

export interface RenderedOutput {
  startMs: number;
  endMs: number;
  /** Times are on the timeline of mediaPath. */
  lines: SubtitleLine[];
  mediaPath: string;
  backgroundPath: string | null;
}

interface RenderedUpload {
  durationMs: number;
  outputs: RenderedOutput[];
}

/** Returns the lines with none ending after the media. Throws when they do not fit it. */
function fitLinesToMedia(lines: SubtitleLine[], { durationMs }: MediaInfo): SubtitleLine[] {
  const code = findTimingProblem(lines, durationMs);
  if (code) throw new UploadFailureError({ code, durationMs });
  return lines.map((line) => ({ ...line, endMs: Math.min(line.endMs, durationMs) }));
}

async function probeBackground(filePath: string): Promise<AudioSource> {
  const failure = { code: 'backgroundUnreadable' } as const;
  const { audioStreams } = await probeMedia(filePath).catch(rethrowAsFailure(failure));
  if (audioStreams.length === 0) throw new UploadFailureError(failure);
  return { filePath, audioStream: audioStreams[0] };
}

async function renderScenes(upload: UploadRow, sources: SourceFiles): Promise<RenderedUpload> {
  const media = await probeMedia(sources.filePaths[0]);
  const { videoStream, durationMs } = media;
  if (!videoStream) throw new UploadFailureError({ code: 'videoTrackMissing' });
  const audioStream = selectAudioStream(media, getStudyLanguage(upload.lang));
  const scenes = planScenes(fitLinesToMedia(upload.lines, media), durationMs);
  const background = sources.backgroundPath && (await probeBackground(sources.backgroundPath));

  const outputs: RenderedOutput[] = [];
  for (const [index, scene] of scenes.entries()) {
    const mediaPath = join(sources.directory, `scene-${index}.mp4`);
    const backgroundPath = join(sources.directory, `background-${index}.m4a`);
    await transcodeVideo({ ...media, videoStream, audioStream }, scene, mediaPath);
    if (background) {
      await transcodeAudio(background, scene, backgroundPath).catch(
        rethrowAsFailure({ code: 'backgroundUnreadable' }),
      );
    }
    outputs.push({
      ...scene,
      lines: shiftLines(scene.lines, -scene.startMs),
      mediaPath,
      backgroundPath: background ? backgroundPath : null,
    });
  }
  return { durationMs, outputs };
}

async function renderEpisode(upload: UploadRow, sources: SourceFiles): Promise<RenderedUpload> {
  const media = await probeMedia(sources.filePaths[0]);
  const audioStream = selectAudioStream(media, getStudyLanguage(upload.lang));
  if (!audioStream) throw new UploadFailureError({ code: 'audioTrackMissing' });
  const output = {
    startMs: 0,
    endMs: media.durationMs,
    lines: fitLinesToMedia(upload.lines, media),
    mediaPath: join(sources.directory, 'episode.m4a'),
    backgroundPath: null,
  };
  await transcodeAudio({ ...media, audioStream }, output, output.mediaPath);
  return { durationMs: media.durationMs, outputs: [output] };
}

async function renderBook({ lines }: UploadRow, sources: SourceFiles): Promise<RenderedUpload> {
  const frameSize = await measurePageFrame(sources.filePaths[0]).catch(
    rethrowAsFailure({ code: 'pageUnreadable', pageNumber: 1 }),
  );
  const pages = [];
  for (const [index, line] of lines.entries()) {
    const jpegPath = join(sources.directory, `page-${index}.jpg`);
    const jpeg = await convertPage(sources.filePaths[index], frameSize).catch(
      rethrowAsFailure({ code: 'pageUnreadable', pageNumber: index + 1 }),
    );
    await writeFile(jpegPath, jpeg);
    pages.push({ jpegPath, durationMs: line.endMs - line.startMs + 2 * PAGE_MARGIN_MS });
  }
  const durationMs = sumBy(pages, (page) => page.durationMs);
  const mediaPath = join(sources.directory, 'book.mp4');
  await renderBookVideo(pages, mediaPath);
  const output = { startMs: 0, endMs: durationMs, lines, mediaPath, backgroundPath: null };
  return { durationMs, outputs: [output] };
}

const RENDERERS = {
  video: renderScenes,
  short: renderScenes,
  audio: renderEpisode,
  picturebook: renderBook,
};

/** Transcodes an upload's files into the media of its clips or its episode. */
export function renderOutputs(upload: UploadRow, sources: SourceFiles): Promise<RenderedUpload> {
  return RENDERERS[upload.type](upload, sources);
}
