import { describe, expect, it } from 'vitest';

import { rankClips, type ClipCandidate, type RankingProfile } from '../rankClips';

const PROFILE: RankingProfile = {
  level: 'B1',
  isLevelAssumed: false,
  identity: 'workingAdult',
  goal: 'travel',
  weakSoundIds: [],
};

const PLAIN_CLIP: ClipCandidate = {
  id: 'plain',
  level: 'B1',
  tags: [],
  lineCount: 4,
  bestScore: null,
  isLiked: false,
  followsDubbedEpisode: false,
  soundCounts: {},
  dueHeadwords: [],
};

function rankVariants(variants: Partial<ClipCandidate>[], profile: Partial<RankingProfile> = {}) {
  const candidates = variants.map((variant) => ({ ...PLAIN_CLIP, ...variant }));
  return rankClips(candidates, { ...PROFILE, ...profile });
}

function listRankedIds(...parameters: Parameters<typeof rankVariants>) {
  return rankVariants(...parameters).map((clip) => clip.id);
}

describe('order', () => {
  it("puts the learner's level first, then an easier level, then a harder one", () => {
    const levels = ['C2', 'B2', 'A2', 'B1'] as const;

    const rankedIds = listRankedIds(levels.map((level) => ({ id: level, level })));

    expect(rankedIds).toEqual(['B1', 'A2', 'B2', 'C2']);
  });

  it.each([
    ['serves the goal', { tags: ['travel'] }],
    ['suits the identity', { tags: ['work'] }],
    ['says a due word', { dueHeadwords: ['ferry'] }],
    ['is liked', { isLiked: true }],
    ['follows a dubbed episode', { followsDubbedEpisode: true }],
  ])('prefers a clip that %s', (_description, variant) => {
    expect(listRankedIds([{}, { id: 'preferred', ...variant }])).toEqual(['preferred', 'plain']);
  });

  it("puts children's clips last for an adult", () => {
    expect(listRankedIds([{ id: 'nursery', tags: ['kids'] }, {}])).toEqual(['plain', 'nursery']);
  });

  it('does not let topics outweigh a gap of two levels', () => {
    const hardClip = { id: 'hard', level: 'C1' as const, tags: ['travel', 'work'] };

    expect(listRankedIds([hardClip, {}])).toEqual(['plain', 'hard']);
  });

  it('puts dubbed clips last, the well dubbed after the poorly dubbed', () => {
    const variants = [{ id: 'good', bestScore: 92 }, { id: 'poor', bestScore: 55 }, {}];

    expect(listRankedIds(variants)).toEqual(['plain', 'poor', 'good']);
  });

  it('prefers the clip with the most occurrences of a weak sound per line', () => {
    const variants = [
      { id: 'long', lineCount: 40, soundCounts: { TH: 8 } },
      { id: 'dense', lineCount: 4, soundCounts: { TH: 4 } },
    ];

    expect(listRankedIds(variants, { weakSoundIds: ['TH'] })).toEqual(['dense', 'long']);
  });
});

describe('reasons', () => {
  it('gives the three most personal reasons', () => {
    const variant = { tags: ['travel', 'work'], soundCounts: { V: 3 }, dueHeadwords: ['wave'] };

    const [{ reasons }] = rankVariants([variant], { weakSoundIds: ['TH', 'V'] });

    expect(reasons).toEqual([
      { kind: 'weakSound', soundId: 'V', occurrenceCount: 3 },
      { kind: 'dueWords', headwords: ['wave'] },
      { kind: 'goal', goal: 'travel' },
    ]);
  });

  it('does not call a single occurrence of a sound practice', () => {
    const [{ reasons }] = rankVariants([{ soundCounts: { TH: 1 } }], { weakSoundIds: ['TH'] });

    expect(reasons).toEqual([{ kind: 'level', fit: 'same', level: 'B1' }]);
  });

  it("does not present an assumed level as the learner's level", () => {
    const [{ reasons }] = rankVariants([{}], { isLevelAssumed: true });

    expect(reasons).toEqual([{ kind: 'level', fit: 'assumed', level: 'B1' }]);
  });

  it('says only that a clip is new when nothing else holds', () => {
    expect(rankVariants([{ level: 'C2' }])[0].reasons).toEqual([{ kind: 'notDubbed' }]);
  });
});
