import { decodeAudioFile } from '@cuebird/scorer/audio/decodeAudioFile';
import { SCORER_SAMPLE_RATE_HZ, type DeliveryMode, type Scorer } from '@cuebird/scorer/scorerTypes';

import { splitTrack } from './analyzeSoundtrack';
import { getItemFiles, readRenderResult } from './manifests';
import type { ItemScript } from './scripts/itemScript';

export interface LineScore extends Pick<ItemScript, 'id' | 'lang'> {
  text: string;
  mode: DeliveryMode;
  /** 0 when the scorer finds no speech. */
  overall: number;
}

/** Scores each line of a rendered item as a learner hears it: encoded, over its background. */
export async function scoreItem(
  script: ItemScript,
  catalogueDirectory: string,
  scorer: Scorer,
): Promise<LineScore[]> {
  const files = getItemFiles(script, catalogueDirectory);
  const rendered = await readRenderResult(files.manifest);
  if (rendered === null) throw new Error(`${files.manifest} does not exist`);
  const track = await decodeAudioFile(files.media, { sampleRateHz: SCORER_SAMPLE_RATE_HZ });

  const scores: LineScore[] = [];
  for (const line of await splitTrack(script, rendered.lines, track)) {
    const result = await scorer.scoreTake({ ...line, reference: null });
    scores.push({
      id: script.id,
      lang: script.lang,
      text: line.preparedText.text,
      mode: line.mode,
      overall: result.status === 'scored' ? result.assessment.overall : 0,
    });
  }
  return scores;
}
