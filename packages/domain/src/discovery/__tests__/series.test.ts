import { describe, expect, it } from 'vitest';

import { findNextEpisode, listCharacters } from '../series';

function createEpisode(id: string, bestScores: Record<string, number | null>) {
  const roles = Object.entries(bestScores).map(([name, bestScore]) => ({
    name,
    bestScore,
    avatarId: null,
    lineCount: 3,
  }));
  return { id, roles };
}

describe('listCharacters', () => {
  it('sums the lines of each character and puts the largest role first', () => {
    const episodes = [
      createEpisode('1', { Otto: null, Mia: null }),
      createEpisode('2', { Mia: null }),
    ];

    expect(listCharacters(episodes)).toMatchObject([
      { name: 'Mia', lineCount: 6 },
      { name: 'Otto', lineCount: 3 },
    ]);
  });
});

describe('findNextEpisode', () => {
  const episodes = [
    createEpisode('1', { Mia: 80, Otto: 70 }),
    createEpisode('2', { Mia: 90, Ben: null }),
    createEpisode('3', { Mia: null, Ben: null, Otto: 75 }),
  ];

  it('skips the episodes in which the role has a score', () => {
    expect(findNextEpisode(episodes, 'Mia')?.id).toBe('3');
  });

  it('skips the episodes without the character', () => {
    expect(findNextEpisode(episodes, 'Ben')?.id).toBe('2');
  });

  it('returns to the first episode once the role is complete', () => {
    expect(findNextEpisode(episodes, 'Otto')?.id).toBe('1');
  });
});
