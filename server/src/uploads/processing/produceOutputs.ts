import { createReadStream } from 'node:fs';
import { stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { getInputArguments } from '@cuebird/scorer/audio/ffmpeg';
import { sum } from 'es-toolkit';

import type { ServerContext } from '../../context';
import { runInTemporaryDirectory } from '../../media/localFiles';
import type { StoredOutput, UploadRow } from '../tables';
import { getContentKey } from '../uploadKeys';
import type { OutputContent } from '../uploadOutputs';
import { extractCover } from './convertImages';
import { prepareOutputLines } from './prepareOutputLines';
import { probeFrameSize } from './probeMedia';
import { renderOutputs, type RenderedOutput, type SourceFiles } from './renderOutputs';
import { rethrowAsFailure, UploadFailureError } from './uploadFailureError';

export interface ProducedUpload {
  durationMs: number;
  outputs: StoredOutput[];
  contents: OutputContent[];
}

/** Splits the uploaded content into its files. They get no extension, so ffmpeg judges by content. */
async function downloadSources(
  { mediaStore }: ServerContext,
  upload: UploadRow,
  directory: string,
): Promise<SourceFiles> {
  const downloadRange = async (start: number, sizeBytes: number): Promise<string> => {
    const filePath = join(directory, `source-${start}`);
    const range = { start, end: start + sizeBytes - 1 };
    await writeFile(filePath, await mediaStore.openReadStream(getContentKey(upload), range));
    return filePath;
  };
  const { fileSizesBytes, backgroundSizeBytes } = upload;
  const filePaths = [];
  for (const [index, sizeBytes] of fileSizesBytes.entries()) {
    filePaths.push(await downloadRange(sum(fileSizesBytes.slice(0, index)), sizeBytes));
  }
  const backgroundPath =
    backgroundSizeBytes === null
      ? null
      : await downloadRange(sum(fileSizesBytes), backgroundSizeBytes);
  return { directory, filePaths, backgroundPath };
}

/** A clip keeps its id, and with it its works and ranks, while an edit leaves its lines in place. */
function chooseOutputId(upload: UploadRow, outputIndex: number, lineCount: number): string {
  const previous = upload.outputs.at(outputIndex);
  return previous?.lang === upload.lang && previous.lineCount === lineCount
    ? previous.id
    : `${upload.id}-${String(outputIndex).padStart(3, '0')}-${upload.revision}`;
}

/** Writes the frame in the middle of the first line, where a speaker is likely to be in view. */
async function writeCoverFrame({ mediaPath, lines }: RenderedOutput): Promise<string> {
  const framePath = `${mediaPath}.jpg`;
  const timeMs = Math.floor((lines[0].startMs + lines[0].endMs) / 2);
  await writeFile(framePath, await extractCover(mediaPath, timeMs));
  return framePath;
}

async function produceInDirectory(
  context: ServerContext,
  upload: UploadRow,
  keyPrefix: string,
  directory: string,
): Promise<ProducedUpload> {
  const storeFile = async (filePath: string): Promise<string> => {
    const key = `${keyPrefix}/${basename(filePath)}`;
    await context.mediaStore.writeFile(key, createReadStream(filePath));
    return key;
  };
  const rendered = await renderOutputs(upload, await downloadSources(context, upload, directory));
  const outputs: StoredOutput[] = [];
  const contents: OutputContent[] = [];

  for (const output of rendered.outputs) {
    const lines = await prepareOutputLines(context, upload, output);
    if (lines.every((line) => line.words.length === 0)) continue;
    const hasCreatorCover = outputs.length === 0 && upload.coverKey !== null;
    const needsFrame = upload.type !== 'audio' && !hasCreatorCover;
    outputs.push({
      id: chooseOutputId(upload, outputs.length, lines.length),
      lang: upload.lang,
      startMs: output.startMs,
      endMs: output.endMs,
      lineCount: lines.length,
      mediaKey: await storeFile(output.mediaPath),
      frameKey: needsFrame ? await storeFile(await writeCoverFrame(output)) : null,
      backgroundKey: output.backgroundPath && (await storeFile(output.backgroundPath)),
    });
    const { size: sizeBytes } = await stat(output.mediaPath);
    contents.push({
      lines,
      sizeBytes,
      ...(await probeFrameSize(getInputArguments(output.mediaPath))),
    });
  }
  if (outputs.length === 0) throw new UploadFailureError({ code: 'linesNotPronounceable' });
  return { durationMs: rendered.durationMs, outputs, contents };
}

/** Transcodes an upload, stores the media below keyPrefix and prepares the lines for scoring. */
export function produceOutputs(
  context: ServerContext,
  upload: UploadRow,
  keyPrefix: string,
): Promise<ProducedUpload> {
  return runInTemporaryDirectory((directory) =>
    produceInDirectory(context, upload, keyPrefix, directory),
  ).catch(rethrowAsFailure({ code: 'mediaUnreadable' }));
}
