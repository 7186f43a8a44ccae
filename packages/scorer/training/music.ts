import { range } from 'es-toolkit';

import { SCORER_SAMPLE_RATE_HZ } from '../src/scorerTypes';
import { addNoise } from './degradations';
import type { Random } from './random';

const WAVETABLE_SIZE = 1024;
/** The lowest MIDI note of a bass, three voices of a chord, and a melody. */
const PART_LOWEST_NOTES = [36, 50, 55, 60, 67];

/** Returns one period of a random instrument's waveform. */
function createWavetable(random: Random): Float32Array {
  const rollOff = random.drawNumber(0.5, 2.5);
  const wavetable = new Float32Array(WAVETABLE_SIZE);
  for (const harmonic of range(1, Math.round(random.drawNumber(3, 14)))) {
    const amplitude = random.drawNumber(0.2, 1) / harmonic ** rollOff;
    for (let index = 0; index < WAVETABLE_SIZE; index++) {
      wavetable[index] += amplitude * Math.sin((2 * Math.PI * harmonic * index) / WAVETABLE_SIZE);
    }
  }
  return wavetable;
}

function addPart(
  track: Float32Array,
  lowestNote: number,
  noteLength: number,
  random: Random,
): void {
  const wavetable = createWavetable(random);
  const gain = random.drawNumber(0.01, 0.1);
  const attackLength = random.drawItem([30, 30, 100, 800]);
  const decay = Math.exp(-random.drawNumber(0.5, 7) / SCORER_SAMPLE_RATE_HZ);
  for (const start of range(0, track.length, noteLength)) {
    const note = Math.round(random.drawNumber(lowestNote, lowestNote + 14));
    const step = (440 * 2 ** ((note - 69) / 12) * WAVETABLE_SIZE) / SCORER_SAMPLE_RATE_HZ;
    let envelope = gain;
    for (let index = 0; index < noteLength && start + index < track.length; index++) {
      const sample = wavetable[Math.floor(index * step) % WAVETABLE_SIZE];
      envelope *= decay;
      track[start + index] += envelope * Math.min(index / attackLength, 1) * sample;
    }
  }
}

/** Returns random instrumental music, which stands for a backing track that leaks into a take. */
export function synthesizeMusic(sampleCount: number, random: Random): Float32Array {
  const track = new Float32Array(sampleCount);
  const beatLength = Math.round(random.drawNumber(0.2, 0.6) * SCORER_SAMPLE_RATE_HZ);
  const leadingNote = random.drawItem(PART_LOWEST_NOTES);
  for (const lowestNote of PART_LOWEST_NOTES) {
    if (lowestNote !== leadingNote && random.drawFlag(0.3)) continue;
    addPart(track, lowestNote, beatLength * random.drawItem([1, 1, 2, 4]), random);
  }
  return addNoise(track, { snrDb: random.drawNumber(15, 70), smoothing: 0.9 }, random);
}
