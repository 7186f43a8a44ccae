import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { evaluateQuickCheck, isQuickCheckAdvised } from '../quickCheck';

const check = {
  bandWordCount: 300,
  questions: range(40).map((index) => ({ word: { id: `en:word${index}` } })),
};
const createAnswers = (count, missIndexes = []) =>
  range(count).map((index) => !missIndexes.includes(index));

describe('evaluateQuickCheck', () => {
  it('continues after one miss', () => {
    expect(evaluateQuickCheck(check, createAnswers(3, [2])).isFinished).toBe(false);
  });

  it('passes the bands before the one with the second miss', () => {
    expect(evaluateQuickCheck(check, createAnswers(15, [12, 14]))).toEqual({
      isFinished: true,
      passedWordCount: 600,
      missedWordIds: [],
    });
  });

  it('keeps a missed word of a passed band in the plan', () => {
    expect(evaluateQuickCheck(check, createAnswers(8, [1, 7])).missedWordIds).toEqual(['en:word1']);
  });

  it('passes eight of the ten bands at most', () => {
    expect(evaluateQuickCheck(check, createAnswers(40))).toMatchObject({
      isFinished: true,
      passedWordCount: 2400,
    });
  });
});

describe('isQuickCheckAdvised', () => {
  it.each([
    ['B1', 3000, true],
    ['A2', 3000, false],
    [null, 3000, false],
    ['C1', 99, false],
  ])('at level %s with %i words left is %s', (level, remainingWordCount, expected) => {
    expect(isQuickCheckAdvised(level, remainingWordCount)).toBe(expected);
  });
});
