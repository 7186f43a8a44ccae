import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';

import type { Scorer } from '@cuebird/scorer/scorerTypes';
import { once } from 'es-toolkit';

import { analyzeSoundtrack } from './analyzeSoundtrack';
import { SPEECH_BIT_RATE_KBPS, writeM4aFile } from './audio/audioFiles';
import { createSoundtrack, type Soundtrack } from './createSoundtrack';
import { hashSources, type SourceHashes } from './hashSources';
import {
  createManifest,
  getItemFiles,
  readRenderResult,
  writeManifest,
  type Timeline,
} from './manifests';
import type { ItemScript } from './scripts/itemScript';
import { animateClip } from './video/animateClip';
import { composeCoverShot } from './video/composeShots';
import { writeCoverFile, writeVideoFile } from './video/videoFiles';

const MUSIC_BIT_RATE_KBPS = 56;
const AMBIENCE_BIT_RATE_KBPS = 24;

type Stage = 'media' | 'background' | 'cover' | 'references';

export interface RenderOptions {
  outputDirectory: string;
  scorer: Scorer;
  /** Measures the references again even if the voices are unchanged. */
  shouldRefreshReferences: boolean;
}

function writeMediaFile(
  outputPath: string,
  script: ItemScript,
  soundtrack: Soundtrack,
): Promise<void> {
  const samples = soundtrack.fullMix;
  const bitRateKbps = script.song ? MUSIC_BIT_RATE_KBPS : SPEECH_BIT_RATE_KBPS;
  return script.type === 'episode'
    ? writeM4aFile(outputPath, samples, bitRateKbps)
    : writeVideoFile(outputPath, animateClip(script, soundtrack), { samples, bitRateKbps });
}

function hasSameTiming(timeline: Timeline, soundtrack: Soundtrack): boolean {
  return soundtrack.lines.every((line, index) => line.endMs === timeline.lines.at(index)?.endMs);
}

/** Brings one item's files up to date with its script. Resolves to the stages that ran. */
export async function renderItem(script: ItemScript, options: RenderOptions): Promise<Stage[]> {
  const files = getItemFiles(script, options.outputDirectory);
  const sourceHashes = hashSources(script);
  const getSoundtrack = once(() => createSoundtrack(script));
  let previous = await readRenderResult(files.manifest);
  // Another version of a synthesizer can time a line differently from the media that is stored.
  if (
    previous &&
    options.shouldRefreshReferences &&
    !hasSameTiming(previous, await getSoundtrack())
  ) {
    previous = null;
  }
  const isStale = (filePath: string, ...sources: (keyof SourceHashes)[]): boolean =>
    !existsSync(filePath) ||
    sources.some((source) => previous?.sourceHashes[source] !== sourceHashes[source]);

  const stages: Stage[] = [];
  await mkdir(files.directory, { recursive: true });
  if (isStale(files.media, 'audio', 'frames')) {
    await writeMediaFile(files.media, script, await getSoundtrack());
    stages.push('media');
  }
  if (script.type === 'clip' && isStale(files.background, 'audio')) {
    const bitRateKbps = script.song ? MUSIC_BIT_RATE_KBPS : AMBIENCE_BIT_RATE_KBPS;
    await writeM4aFile(files.background, (await getSoundtrack()).background, bitRateKbps);
    stages.push('background');
  }
  if (script.type === 'clip' && isStale(files.cover, 'cover')) {
    await writeCoverFile(files.cover, composeCoverShot(script));
    stages.push('cover');
  }

  let timeline: Timeline | null = previous;
  if (!timeline || isStale(files.manifest, 'audio') || options.shouldRefreshReferences) {
    timeline = await analyzeSoundtrack(script, await getSoundtrack(), options.scorer);
    stages.push('references');
  }
  // The manifest is written last, so that an interrupted run leaves the item stale.
  await writeManifest(files.manifest, createManifest(script, { ...timeline, sourceHashes }));
  return stages;
}
