import { range } from 'es-toolkit';

import type { Recording, SetName } from '../corpus/recording';
import { readSamples } from '../corpus/sampleCache';
import { isLearner } from '../corpus/speakerGroups';
import { addNoise, changeSpeed } from '../degradations';
import { synthesizeMusic } from '../music';
import { createRandom, type Random } from '../random';
import type { Trial } from './headExamples';
import {
  createAlteredText,
  createLongerText,
  createOtherText,
  createOwnText,
  type LabelledWord,
} from './labelledTexts';

/** The first copy of a recording is clean, and the others are degraded. */
const COPY_COUNTS: Record<SetName, number> = {
  'en-learners': 2,
  'en-native': 3,
  'en-excerpts': 2,
  'ja-sentences': 4,
  'ja-words': 2,
  'ja-excerpts': 2,
  'zh-sentences': 3,
  'zh-syllables': 2,
  'zh-excerpts': 2,
};

const MUSIC_ONLY_PROBABILITY = 0.04;

function degradeSamples(samples: Float32Array, recording: Recording, random: Random): Float32Array {
  // A learner keeps their tempo, on which the fluency label depends.
  const speed = isLearner(recording) ? 1 : random.drawNumber(0.86, 1.12);
  const snrDb = random.drawNumber(10, isLearner(recording) ? 35 : 50);
  const smoothing = random.drawItem([0, 0, 0.7, 0.95]);
  return addNoise(changeSpeed(samples, speed), { snrDb, smoothing }, random);
}

function drawTexts(recording: Recording, others: Recording[], random: Random): LabelledWord[][] {
  const alteredCount =
    isLearner(recording) && !recording.excerpt ? Number(random.drawFlag(0.5)) : 2;
  const texts = [
    createOwnText(recording),
    ...range(alteredCount).map(() => createAlteredText(recording, random)),
  ];
  if (random.drawFlag(0.25)) texts.push(createOtherText(recording, random.drawItem(others)));
  if (random.drawFlag(0.25))
    texts.push(createLongerText(recording, random.drawItem(others), random));
  return texts;
}

/** Returns the audio variants of a recording, each with the texts to score it against. */
export async function drawSpeechTrials(
  recording: Recording,
  others: Recording[],
): Promise<Trial[]> {
  const random = createRandom(recording.id);
  const clean = await readSamples(recording);
  const trials: Trial[] = range(COPY_COUNTS[recording.setName]).map((copy) => ({
    samples: copy === 0 ? clean : degradeSamples(clean, recording, random),
    mode: 'speech',
    isDegraded: copy > 0,
    texts: drawTexts(recording, others, random),
  }));
  if (random.drawFlag(MUSIC_ONLY_PROBABILITY)) {
    const samples = synthesizeMusic(clean.length, random);
    trials.push({
      samples,
      mode: 'speech',
      isDegraded: true,
      texts: [createOtherText(recording, random.drawItem(others))],
    });
  }
  return trials;
}
