import { range, sumBy } from 'es-toolkit';
import seedrandom from 'seedrandom';

import { applyBandPass } from '../audio/filters';
import { normalizeLoudness } from '../audio/levels';
import { applyFades, createSilence, mixAudio, SAMPLE_RATE_HZ } from '../audio/samples';
import type { Ambience } from '../scripts/scriptSchemas';
import { AMBIENCE_LAYERS, type NoiseLayer, type ToneLayer } from './ambienceLayers';

const RADIANS_PER_HZ = (2 * Math.PI) / SAMPLE_RATE_HZ;
const TONE_ATTACK_MS = 4;
/** A tone decays to e to the minus this power. */
const TONE_DECAY = 3.5;
const MAX_DETUNING = 0.08;

type GetRandom = () => number;

function synthesizeNoise(
  layer: NoiseLayer,
  durationMs: number,
  getRandom: GetRandom,
): Float32Array {
  const whiteNoise = createSilence(durationMs).map(() => getRandom() - 0.5);
  const startPhase = getRandom() * 2 * Math.PI;
  const noise = applyBandPass(whiteNoise, layer.bandHz).map((sample, index) => {
    const phase = startPhase + index * layer.swellHz * RADIANS_PER_HZ;
    // The two frequencies have an irrational ratio, so the swell never repeats.
    const swell = (Math.sin(phase) + Math.sin(phase * Math.SQRT1_2)) / 2;
    return sample * (1 + layer.swellDepth * swell);
  });
  return normalizeLoudness(noise, layer.levelDb);
}

function synthesizeTone(layer: ToneLayer, frequencyRatio: number): Float32Array {
  const tone = createSilence(layer.durationMs).map((_, index, { length }) => {
    const progress = index / length;
    const meanGlide = 1 + ((layer.glide - 1) * progress) / 2;
    const phasePerHz = index * RADIANS_PER_HZ * frequencyRatio * meanGlide;
    const partials = sumBy(layer.partialsHz, (hz) => Math.sin(phasePerHz * hz));
    return partials * Math.exp(-TONE_DECAY * progress);
  });
  return normalizeLoudness(applyFades(tone, TONE_ATTACK_MS, TONE_ATTACK_MS), layer.levelDb);
}

function synthesizeTones(layer: ToneLayer, durationMs: number, getRandom: GetRandom): Float32Array {
  const tones = range(0, durationMs, layer.intervalMs).flatMap((intervalStartMs) => {
    const groupStartMs = intervalStartMs + (getRandom() * layer.intervalMs) / 2;
    const samples = synthesizeTone(layer, 1 + (getRandom() - 0.5) * MAX_DETUNING);
    return range(layer.count).map((index) => ({
      samples,
      startMs: groupStartMs + index * layer.durationMs + (index + getRandom()) * layer.gapMs,
    }));
  });
  return mixAudio(tones, durationMs);
}

/** Returns the ambient sound of a scene. The same seed gives the same samples. */
export function synthesizeAmbience(
  ambience: Ambience,
  durationMs: number,
  seed: string,
): Float32Array {
  const getRandom = seedrandom.alea(seed);
  const layers = AMBIENCE_LAYERS[ambience].map((layer) => ({
    startMs: 0,
    samples:
      layer.kind === 'noise'
        ? synthesizeNoise(layer, durationMs, getRandom)
        : synthesizeTones(layer, durationMs, getRandom),
  }));
  return mixAudio(layers, durationMs);
}
