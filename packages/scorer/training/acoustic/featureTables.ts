import { range } from 'es-toolkit';

import { extractFeatures } from '../../src/features/extractFeatures';
import { MEL_BAND_COUNT } from '../../src/features/logMel';
import { SCORER_SAMPLE_RATE_HZ } from '../../src/scorerTypes';
import type { SetName } from '../corpus/recording';
import { synthesizeMusic } from '../music';
import { createRandom } from '../random';
import { getTable, type Table, writeTable } from '../tables';

const MUSIC_CLIP_COUNT = 300;
const MUSIC_CLIP_SAMPLE_COUNT = 3 * SCORER_SAMPLE_RATE_HZ;

/** The log-mel frames of one set, or of the music that training mixes into speech. */
export function getFeatureTable(name: SetName | 'music'): Table {
  return getTable(`${name}-features`, MEL_BAND_COUNT);
}

export function writeMusicFeatures(): Promise<Table> {
  const random = createRandom('music');
  const clips = range(MUSIC_CLIP_COUNT).flatMap(
    () => extractFeatures(synthesizeMusic(MUSIC_CLIP_SAMPLE_COUNT, random))?.logMel.values ?? [],
  );
  return writeTable(getFeatureTable('music'), clips);
}
