import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { pick } from 'es-toolkit';
import { z } from 'zod';

import { FRAME_SIZES } from '../artwork/shot';
import {
  renderedLineSchema,
  type RenderedClip,
  type RenderedEpisode,
} from '../catalogue/renderedCatalogue';
import { sourceHashesSchema } from './hashSources';
import { listLines, type ItemScript } from './scripts/itemScript';
import { loadCastNames } from './scripts/loadScripts';
import { getTempo } from './songs/timeMelody';
import { hashValue } from './tools/hashValue';
import { getOrientation } from './video/composeShots';

/** The part of a manifest that comes from rendering, and that is reused while its sources match. */
const renderResultSchema = z.object({
  sourceHashes: sourceHashesSchema,
  durationMs: z.int(),
  lines: z.array(renderedLineSchema.pick({ startMs: true, endMs: true, reference: true })),
});
type RenderResult = z.infer<typeof renderResultSchema>;
export type Timeline = Omit<RenderResult, 'sourceHashes'>;

type Manifest = RenderedClip | RenderedEpisode;

type ItemFiles = Record<'directory' | 'manifest' | 'media' | 'background' | 'cover', string>;

/** Returns the paths of an item's files below root. Only a clip has a background and a cover. */
export function getItemFiles(script: ItemScript, root: string): ItemFiles {
  const directory = path.join(root, script.lang, script.id);
  return {
    directory,
    manifest: path.join(directory, `${script.type}.json`),
    media: path.join(directory, script.type === 'clip' ? 'video.mp4' : 'audio.m4a'),
    background: path.join(directory, 'background.m4a'),
    cover: path.join(directory, 'cover.jpg'),
  };
}

export async function readRenderResult(manifestPath: string): Promise<RenderResult | null> {
  if (!existsSync(manifestPath)) return null;
  return renderResultSchema.parse(JSON.parse(await readFile(manifestPath, 'utf8')));
}

function describeItem(
  script: ItemScript,
  timeline: Timeline,
): Omit<RenderedClip, 'contentHash'> | Omit<RenderedEpisode, 'contentHash'> {
  const files = getItemFiles(script, '.');
  const castNames = loadCastNames(script.lang);
  const listing = {
    ...pick(script, ['id', 'lang', 'sortOrder', 'title', 'titleTranslations']),
    ...pick(script, ['level', 'membersOnly']),
    durationMs: timeline.durationMs,
    mediaFile: files.media,
  };
  const lines = listLines(script).map((line, index) => ({
    speaker: castNames[line.speaker],
    ...pick(line, ['text', 'translations', 'readings']),
    ...timeline.lines[index],
  }));
  if (script.type === 'episode') return { ...listing, theme: script.theme, lines };
  return {
    ...listing,
    ...pick(script, ['kind', 'tags', 'series']),
    ...FRAME_SIZES[getOrientation(script)],
    coverFile: files.cover,
    backgroundFile: files.background,
    speakers: script.cast
      .filter((avatarId) => lines.some((line) => line.speaker === castNames[avatarId]))
      .map((avatarId) => ({ name: castNames[avatarId], avatarId })),
    tempo: script.song && getTempo(script.song),
    lines,
  };
}

export function createManifest(script: ItemScript, result: RenderResult): Manifest {
  // Parsing puts keys in schema order, so that a new and a reused result have the same hash.
  const { sourceHashes, ...timeline } = renderResultSchema.parse(result);
  const content = { sourceHashes, ...describeItem(script, timeline) };
  return { contentHash: hashValue(content), ...content };
}

/** Indents the JSON but keeps each array of integers on one line, so that diffs stay readable. */
export async function writeManifest(manifestPath: string, manifest: Manifest): Promise<void> {
  const json = JSON.stringify(manifest, null, 2);
  const compactJson = json.replace(/\[\n[-\d,\s]+\]/g, (array) => array.replace(/\s/g, ''));
  await writeFile(manifestPath, `${compactJson}\n`);
}
