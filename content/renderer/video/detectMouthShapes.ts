import { median } from 'es-toolkit';

import type { MouthShape } from '../../artwork/shot';
import { applyBandPass, type FrequencyBand } from '../audio/filters';
import { measureFrameLevelsDb } from '../audio/levels';

/** Nasal murmur and voice bars lie below this band, and most frication above it. */
const VOWEL_BAND: FrequencyBand = [400, 3200];
/** The first formant of open vowels. */
const OPEN_BAND: FrequencyBand = [850, 1500];
/** The second formant of front vowels. */
const FRONT_BAND: FrequencyBand = [2100, 3400];

// Distances below the line's loudest frame.
const CLOSED_RANGE_DB = 24;
const NARROW_RANGE_DB = 14;
/** How far the open band must exceed its median share for the jaw to drop. */
const OPEN_MARGIN_DB = 0.5;

/** Returns a mouth shape for each frameMs of one line, from its level and spectral balance. */
export function detectMouthShapes(voice: Float32Array, frameMs: number): MouthShape[] {
  const measureBand = (band: FrequencyBand): number[] =>
    measureFrameLevelsDb(applyBandPass(voice, band), frameMs);
  const levelsDb = measureBand(VOWEL_BAND);
  const peakDb = Math.max(...levelsDb);

  // Shares are relative to the line's own vowels, so the thresholds suit every voice.
  const measureSharesDb = (band: FrequencyBand): number[] => {
    const sharesDb = measureBand(band).map((levelDb, index) => levelDb - levelsDb[index]);
    const medianDb = median(
      sharesDb.filter((_, index) => levelsDb[index] >= peakDb - NARROW_RANGE_DB),
    );
    return sharesDb.map((shareDb) => shareDb - medianDb);
  };
  const openSharesDb = measureSharesDb(OPEN_BAND);
  const frontSharesDb = measureSharesDb(FRONT_BAND);

  return levelsDb.map((levelDb, index) => {
    if (levelDb < peakDb - CLOSED_RANGE_DB) return 'closed';
    if (levelDb < peakDb - NARROW_RANGE_DB) return 'narrow';
    if (openSharesDb[index] > OPEN_MARGIN_DB) return 'open';
    return frontSharesDb[index] > 0 ? 'wide' : 'round';
  });
}
