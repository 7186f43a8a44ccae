import { describe, expect, it } from 'vitest';

import { compareSounds } from '../weeklyReport';

const createAverages = (scores, sampleCount = 10) =>
  Object.entries(scores).map(([phoneme, score]) => ({ phoneme, score, sampleCount }));
const getPhonemes = (trends) => trends.map((trend) => trend.phoneme);

describe('compareSounds', () => {
  it('lists the sounds that gained five points or more, the largest gain first', () => {
    const { improvedSounds } = compareSounds(
      createAverages({ θ: 70, r: 90, v: 84, l: 99 }),
      createAverages({ θ: 65, r: 70, v: 80 }),
    );

    expect(getPhonemes(improvedSounds)).toEqual(['r', 'θ']);
  });

  it('lists the sounds below 80, the weakest first', () => {
    const { weakSounds } = compareSounds(createAverages({ θ: 79, r: 80, v: 40 }), []);

    expect(getPhonemes(weakSounds)).toEqual(['v', 'θ']);
  });

  it('leaves out a sound that was spoken only twice', () => {
    expect(compareSounds(createAverages({ θ: 10 }, 2), []).weakSounds).toEqual([]);
  });
});
