import { describe, expect, it } from 'vitest';

import { compareSounds } from '../weeklyReport';

const createAverages = (scores, occurrenceCount = 10) =>
  Object.entries(scores).map(([soundId, averageScore]) => ({
    soundId,
    averageScore,
    occurrenceCount,
  }));
const getSoundIds = (trends) => trends.map((trend) => trend.soundId);

describe('compareSounds', () => {
  it('lists the sounds that gained five points or more, the largest gain first', () => {
    const { improvedSounds } = compareSounds(
      createAverages({ θ: 70, r: 90, v: 84, l: 99 }),
      createAverages({ θ: 65, r: 70, v: 80 }),
    );

    expect(getSoundIds(improvedSounds)).toEqual(['r', 'θ']);
  });

  it('lists the sounds below 80, the weakest first', () => {
    const { weakSounds } = compareSounds(createAverages({ θ: 79, r: 80, v: 40 }), []);

    expect(getSoundIds(weakSounds)).toEqual(['v', 'θ']);
  });

  it('does not repeat an improved sound among the weak ones', () => {
    const { weakSounds } = compareSounds(
      createAverages({ θ: 60, v: 70 }),
      createAverages({ θ: 40, v: 70 }),
    );

    expect(getSoundIds(weakSounds)).toEqual(['v']);
  });

  it('leaves out a sound that was spoken only twice', () => {
    expect(compareSounds(createAverages({ θ: 10 }, 2), []).weakSounds).toEqual([]);
  });
});
