import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import {
  calculatePracticeScore,
  calculateSpokenScore,
  getExerciseIndex,
  isAnswerCorrect,
  reducePractice,
  startPractice,
} from '../practice';

const createOptions = (texts) => texts.split(' ').map((text) => ({ text }));
const CHOICE = { type: 'choice', options: createOptions('is are'), answerIndexes: [0] };
const ORDER = { type: 'order', options: createOptions('a b c'), answerIndexes: [0, 1, 2] };
const LISTEN = { ...CHOICE, type: 'listen' };
const SPEAK = { type: 'speak' };

function chooseOption(practice, text) {
  const { options } = practice.exercises[getExerciseIndex(practice)];
  const chosenIndexes = [options.findIndex((option) => option.text === text)];
  return reducePractice(practice, { type: 'answered', chosenIndexes });
}

function answerQuestions(practice, texts) {
  return texts.reduce(
    (state, text) => reducePractice(chooseOption(state, text), { type: 'feedbackDismissed' }),
    practice,
  );
}

it('stays on a question while its feedback shows', () => {
  const practice = chooseOption(startPractice([CHOICE, SPEAK], true), 'is');

  expect(getExerciseIndex(practice)).toBe(0);
});

it('ignores a second answer to the same question', () => {
  const practice = chooseOption(startPractice([CHOICE, CHOICE], true), 'are');

  expect(chooseOption(practice, 'is')).toBe(practice);
});

it('repeats a wrong question once, at the end', () => {
  const practice = answerQuestions(startPractice([CHOICE], true), ['are', 'are']);

  expect(practice.exercises).toHaveLength(2);
  expect(getExerciseIndex(practice)).toBe(2);
});

it('scores first attempts only', () => {
  const practice = answerQuestions(startPractice([CHOICE, CHOICE], true), ['are', 'is', 'is']);

  expect(calculatePracticeScore(practice)).toBe(50);
});

it('averages in the score of a spoken exercise', () => {
  const practice = answerQuestions(startPractice([CHOICE, SPEAK], true), ['is']);

  expect(calculatePracticeScore(reducePractice(practice, { type: 'spoken', score: 60 }))).toBe(80);
});

it('leaves a skipped exercise out of the score', () => {
  const practice = answerQuestions(startPractice([CHOICE, SPEAK], true), ['is']);

  expect(calculatePracticeScore(reducePractice(practice, { type: 'skipped' }))).toBe(100);
});

it('gives no score when every exercise was skipped', () => {
  const practice = reducePractice(startPractice([SPEAK], true), { type: 'skipped' });

  expect(calculatePracticeScore(practice)).toBeNull();
});

it('leaves out listening when the device has no voice', () => {
  expect(startPractice([LISTEN, SPEAK], false).exercises).toEqual([SPEAK]);
});

it('shuffles a sentence out of its order and keeps the answer', () => {
  const { exercises } = startPractice(
    range(50).map(() => ORDER),
    true,
  );

  for (const { options, answerIndexes } of exercises) {
    expect(options).not.toEqual(ORDER.options);
    expect(answerIndexes.map((index) => options[index])).toEqual(ORDER.options);
  }
});

it('accepts either of two identical words in a sentence', () => {
  expect(isAnswerCorrect({ ...ORDER, options: createOptions('a b a') }, [2, 1, 0])).toBe(true);
});

it('caps the score of a spoken word at that of its target sound', () => {
  const phonemeScores = [
    { phoneme: 'TH', score: 20 },
    { phoneme: 'IH', score: 100 },
  ];
  const take = { score: 60, wordScores: [{ timeRange: {}, phonemeScores }] };

  expect(calculateSpokenScore(take, 'TH')).toBe(20);
  expect(calculateSpokenScore(take, null)).toBe(60);
});
