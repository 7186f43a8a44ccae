import { expect, it } from 'vitest';

import { decideContest } from '../contests';

it('never gives the win to an entry with a copied take', () => {
  const contest = { state: 'active', expiresAt: new Date(9) };
  const entries = [
    { userId: 'copier', overall: 100, finishedAt: new Date(1), hasCopiedTake: true },
    { userId: 'speaker', overall: 60, finishedAt: new Date(2), hasCopiedTake: false },
  ];

  expect(decideContest(contest, entries, new Date(3)).winnerId).toBe('speaker');
});

it('waits past the deadline for an entry that was finished in time but is unscored', () => {
  const contest = { state: 'active', expiresAt: new Date(2) };
  const entry = { userId: 'speaker', overall: null, finishedAt: new Date(1), hasCopiedTake: false };

  expect(decideContest(contest, [entry], new Date(3))).toBeNull();
});
