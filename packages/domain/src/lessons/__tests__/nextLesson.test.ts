import { expect, it } from 'vitest';

import { selectNextLesson } from '../nextLesson';

const TODAY = '2027-01-09';
const YESTERDAY = '2027-01-08';

function createLesson(id, { score, localDate = YESTERDAY, weakSoundScore = null } = {}) {
  return { id, weakSoundScore, latestResult: score === undefined ? null : { score, localDate } };
}

function describeNext(...lessons) {
  const { lesson, reason } = selectNextLesson(lessons, TODAY);
  return `${reason} ${lesson.id}`;
}

it('chooses the first unfinished lesson', () => {
  expect(describeNext(createLesson('a', { score: 10 }), createLesson('b'), createLesson('c'))).toBe(
    'new b',
  );
});

it('puts the weakest sound before new lessons', () => {
  expect(
    describeNext(
      createLesson('a'),
      createLesson('b', { weakSoundScore: 70 }),
      createLesson('c', { weakSoundScore: 40 }),
    ),
  ).toBe('weakSound c');
});

it('moves on from a weak sound that was practised today', () => {
  expect(
    describeNext(
      createLesson('a'),
      createLesson('b', { weakSoundScore: 40, score: 50, localDate: TODAY }),
    ),
  ).toBe('new a');
});

it('reviews the weakest lesson after the last', () => {
  expect(describeNext(createLesson('a', { score: 90 }), createLesson('b', { score: 55 }))).toBe(
    'review b',
  );
});

it('reviews the next weakest once the weakest was done today', () => {
  expect(
    describeNext(
      createLesson('a', { score: 90 }),
      createLesson('b', { score: 55, localDate: TODAY }),
    ),
  ).toBe('review a');
});
