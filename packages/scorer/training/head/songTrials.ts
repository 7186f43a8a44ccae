import { isVowel, PHONEMES } from '@cuebird/domain/sounds/inventories';
import { maxBy, range, sumBy } from 'es-toolkit';

import { type AlignedTake, alignRecording } from '../../src/alignment/alignTake';
import { SAMPLES_PER_FRAME } from '../../src/features/frames';
import { trackPitch } from '../../src/features/pitch';
import { SCORER_SAMPLE_RATE_HZ } from '../../src/scorerTypes';
import { readSamples } from '../corpus/sampleCache';
import { addBackground } from '../degradations';
import { synthesizeMusic } from '../music';
import { createRandom, type Random } from '../random';
import type { DrawTrials, Trial } from './headExamples';
import { createAlteredText, createOtherText, createOwnText } from './labelledTexts';

const MUSIC_ONLY_PROBABILITY = 0.25;

/** Repeats the pitch pulse at the index peak as a steady note, by overlap-add. */
function synthesizeNote(
  samples: Float32Array,
  peak: number,
  period: number,
  random: Random,
): Float32Array {
  const notePeriod = Math.round(period * random.drawNumber(0.5, 1.1));
  const cycle = new Float32Array(notePeriod);
  for (const offset of range(-period, period)) {
    const windowGain = Math.cos((Math.PI * offset) / (2 * period)) ** 2;
    cycle[(offset + period * notePeriod) % notePeriod] +=
      windowGain * (samples[peak + offset] ?? 0);
  }
  const cycleCount = Math.round(
    (random.drawNumber(0.3, 0.9) ** 2 * SCORER_SAMPLE_RATE_HZ) / notePeriod,
  );
  return new Float32Array(cycleCount * notePeriod).map((_, index) => cycle[index % notePeriod]);
}

function concatenateSamples(parts: Float32Array[]): Float32Array {
  const samples = new Float32Array(sumBy(parts, ({ length }) => length));
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}

/** Simulates singing with a held note in the middle of each voiced vowel. */
function holdVowels({ features, words, language }: AlignedTake, random: Random): Float32Array {
  const { samples } = features;
  const { pitchHz } = trackPitch(features);
  const parts: Float32Array[] = [];
  let copiedCount = 0;
  for (const { phonemeId, startFrame, endFrame } of words.flatMap((word) => word.phonemes)) {
    const frame = Math.floor((startFrame + endFrame) / 2);
    if (!isVowel(language, PHONEMES[language][phonemeId]) || pitchHz[frame] === 0) continue;
    const period = Math.round(SCORER_SAMPLE_RATE_HZ / pitchHz[frame]);
    const start = frame * SAMPLES_PER_FRAME;
    const peak = maxBy(range(start, start + period), (index) => Math.abs(samples[index])) ?? start;
    parts.push(samples.slice(copiedCount, peak), synthesizeNote(samples, peak, period, random));
    copiedCount = peak;
  }
  return concatenateSamples([...parts, samples.slice(copiedCount)]);
}

/** A sung copy of the recording over music, and sometimes the music alone. */
export const drawSongTrials: DrawTrials = async (recording, others, model) => {
  const { id, preparedText } = recording;
  const random = createRandom(`${id} song`);
  const samples = await readSamples(recording);
  const take = await alignRecording(model, { samples, preparedText, mode: 'speech' });
  if (take === null) return [];
  const voice = holdVowels(take, random);
  const music = synthesizeMusic(voice.length, random);
  const otherText = createOtherText(recording, random.drawItem(others));
  const sung: Trial = {
    samples: addBackground(voice, music, random.drawNumber(4, 30)),
    mode: 'song',
    isDegraded: true,
    texts: [createOwnText(recording), createAlteredText(recording, random), otherText],
  };
  return random.drawFlag(MUSIC_ONLY_PROBABILITY)
    ? [sung, { ...sung, samples: music, texts: [otherText] }]
    : [sung];
};
