import { range } from 'es-toolkit';

import { extractFeatures } from '../../src/features/extractFeatures';
import { MEL_BAND_COUNT } from '../../src/features/logMel';
import { SCORER_SAMPLE_RATE_HZ } from '../../src/scorerTypes';
import { synthesizeMusic } from '../music';
import { type Table, writeTable } from '../pythonJob';
import { createRandom } from '../random';
import type { Utterance } from './utterances';

const MUSIC_CLIP_COUNT = 300;
const MUSIC_CLIP_SAMPLE_COUNT = 3 * SCORER_SAMPLE_RATE_HZ;

/** Log-mel frames that every stage of training reads. */
export interface FeatureTables {
  speech: Table;
  music: Table;
}

export async function writeFeatureTables(utterances: Utterance[]): Promise<FeatureTables> {
  const random = createRandom('music');
  const speech = utterances.map(({ logMel }) => logMel.values);
  const music = range(MUSIC_CLIP_COUNT).flatMap(
    () => extractFeatures(synthesizeMusic(MUSIC_CLIP_SAMPLE_COUNT, random))?.logMel.values ?? [],
  );
  return {
    speech: await writeTable('speech-features', speech, MEL_BAND_COUNT),
    music: await writeTable('music-features', music, MEL_BAND_COUNT),
  };
}
